import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { pickOption } from '../pickers/pickOption';
import type { Option } from './option';

interface Props<Value> {
  /** What is filtered by, such as "Truck". It titles the sheet. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterPill<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const shown = options.find((option) => option.value === value)?.label ?? 'Choose';

  async function choose(): Promise<void> {
    const picked = await pickOption({ title: label, options, selected: value });
    if (picked !== undefined) onChange(picked);
  }

  return (
    <Pressable
      aria-label={`${label}: ${shown}`}
      onPress={choose}
      className="max-w-44 justify-center"
    >
      <View className="flex-row items-center gap-1 rounded-full border border-divider px-3 py-1.5">
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="shrink font-medium"
        >
          {shown}
        </Text>
        <Icon name="chevron-down" size={14} />
      </View>
    </Pressable>
  );
}
