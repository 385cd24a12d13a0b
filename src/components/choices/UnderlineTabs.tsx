import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '../badges/CountBadge';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { useLargeText } from '../theme/theme';
import type { Option } from './option';

interface Props<Value> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value>({ options, value, onChange }: Props<Value>): ReactNode {
  const width = useLargeText() ? 'shrink grow' : 'flex-1';
  return (
    <View role="tablist" className="flex-row border-b border-divider">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`flex-row items-center justify-center gap-2 border-b-2 p-1 ${width} ${selected ? 'border-main' : 'border-surface'}`}
          >
            <Text
              maxFontSizeMultiplier={1.5}
              className={`shrink text-center ${selected ? 'font-bold' : 'text-muted'}`}
            >
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </Pressable>
        );
      })}
    </View>
  );
}
