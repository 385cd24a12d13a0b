import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';

interface Props {
  label: string;
  detail?: string;
  left?: ReactNode;
  checked: boolean;
  onPress: () => void;
}

export function OptionRow({ label, detail, left, checked, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={detail}
      onPress={onPress}
      className="min-h-13 flex-row items-center gap-3 border-b border-divider py-2.5"
    >
      {left}
      <View className="flex-1">
        <Text className={checked ? 'font-bold text-brand' : 'font-medium'}>{label}</Text>
        {detail ? <Text variant="note">{detail}</Text> : null}
      </View>
      {checked && <Icon name="checkmark" size={22} color="brand" />}
    </Pressable>
  );
}
