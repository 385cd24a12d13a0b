import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import type { Option } from './option';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row rounded-xl bg-canvas">
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className="shrink grow p-1"
          >
            <View
              className={`min-h-10 justify-center rounded-lg border px-2 ${checked ? 'border-divider bg-surface' : 'border-canvas bg-canvas'}`}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.5}
                className={`text-center ${checked ? 'text-brand' : 'text-muted'}`}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
