import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { TONES, type Tone } from '../base/tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'info', icon }: Props): ReactNode {
  const { color, text, ground } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-3xl px-2.5 py-1 ${ground}`}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" className={`shrink text-xs ${text}`}>
        {label}
      </Text>
    </View>
  );
}
