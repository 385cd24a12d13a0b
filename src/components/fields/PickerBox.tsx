import { useContext, useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { RevealContext } from '../layout/ScrollBody';
import type { FieldState } from './Bound';
import { FieldFrame, type FieldLook } from './FieldFrame';

export interface PickerLook extends FieldLook {
  placeholder?: string;
}

interface FaceProps extends Pick<PickerLook, 'placeholder' | 'disabled'> {
  /** The value in words, if there is one. */
  shown: string | undefined;
  icon?: IconName;
}

const PLACEHOLDER = 'Choose';

export function PickerFace({
  shown,
  placeholder = PLACEHOLDER,
  icon = 'chevron-down',
  disabled,
}: FaceProps): ReactNode {
  return (
    <View aria-hidden className="min-h-12 flex-1 flex-row items-center gap-1 px-3 py-2">
      <Text className={`flex-1 ${shown ? '' : 'text-muted'}`}>{shown ?? placeholder}</Text>
      {!disabled && <Icon name={icon} size={18} color="muted" />}
    </View>
  );
}

interface Props<Value> extends PickerLook, FaceProps, Omit<FieldState<Value>, 'value'> {
  pick: () => Promise<Value | undefined>;
}

/** A field that opens a picker. It is a button named "Label: value". */
export function PickerBox<Value>({
  pick,
  onChange,
  onBlur,
  ref,
  ...look
}: Props<Value>): ReactNode {
  const box = useRef<View>(null);
  const reveal = useContext(RevealContext);
  // A form focuses its first wrong field. A phone can't focus a button, so it scrolls there.
  useImperativeHandle(ref, () => ({
    focus: () => (Platform.OS === 'web' ? box.current?.focus() : reveal(box.current)),
  }));

  async function choose(): Promise<void> {
    const picked = await pick();
    if (picked !== undefined) onChange(picked);
    onBlur?.();
  }

  return (
    <FieldFrame {...look}>
      <Pressable
        ref={box}
        aria-label={`${look.label}: ${look.shown ?? look.placeholder ?? PLACEHOLDER}`}
        accessibilityHint={look.error ?? look.hint}
        disabled={look.disabled}
        onPress={choose}
        className="flex-1 flex-row rounded-lg"
      >
        <PickerFace {...look} />
      </Pressable>
    </FieldFrame>
  );
}
