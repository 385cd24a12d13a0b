import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  kind?: keyof typeof MARKS;
  label: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
  right?: ReactNode;
}

/** A boxed answer to a question. */
export function Choice({
  kind = 'radio',
  label,
  detail,
  checked,
  onPress,
  right,
}: Props): ReactNode {
  return (
    <Pressable
      role={kind}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={detail}
      onPress={onPress}
      className={`min-h-13 flex-row items-center gap-2.5 rounded-lg border p-3 ${checked ? 'border-brand' : 'border-divider'}`}
    >
      <Icon
        name={MARKS[kind][checked ? 'on' : 'off']}
        size={22}
        color={checked ? 'brand' : 'outline'}
      />
      <View className="flex-1 gap-0.5">
        <Text className={checked ? 'font-bold text-brand' : 'font-medium text-soft'}>{label}</Text>
        {detail ? <Text variant="note">{detail}</Text> : null}
      </View>
      {right}
    </Pressable>
  );
}
