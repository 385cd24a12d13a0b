import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import type { Action } from './Button';

interface Props extends Action {
  /** Says more than a short label can: "Add jurisdiction" for "Add". */
  spokenLabel?: string;
  disabled?: boolean;
}

/** A small pill inside a full-size target. */
export function ChipButton({ label, spokenLabel = label, icon, ...rest }: Props): ReactNode {
  return (
    <Pressable
      aria-label={spokenLabel}
      className={`max-w-full items-center justify-center py-1 ${rest.disabled ? 'opacity-40' : ''}`}
      {...rest}
    >
      <View className="max-w-full flex-row items-center gap-1 rounded-full bg-chip px-3 py-1.5">
        {icon && <Icon name={icon} size={15} color="brand" />}
        <Text variant="label" className="shrink text-xs text-brand">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
