import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';

import { Inert } from '../base/Inert';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { useColors } from '../theme/theme';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the system's switch only shows its state. */
export function SwitchRow({ label, detail, value, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      className="min-h-13 flex-row items-center gap-3 py-2"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="note">{detail}</Text> : null}
      </View>
      <Inert>
        <Switch
          value={value}
          trackColor={{ true: colors.progress, false: colors.outline }}
          thumbColor={colors.onFill}
          {...Platform.select<object>({ web: { activeThumbColor: colors.onFill } })}
        />
      </Inert>
    </Pressable>
  );
}
