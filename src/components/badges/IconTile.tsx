import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../base/Icon';
import { TONES, wideGround, type Tone } from '../base/tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  /** What the icon means, where no text beside it says so. */
  label?: string;
}

export function IconTile({ icon, tone = 'info', label }: Props): ReactNode {
  return (
    <View className={`h-12 w-12 items-center justify-center rounded-xl ${wideGround(tone)}`}>
      <Icon name={icon} size={24} color={TONES[tone].color} label={label} />
    </View>
  );
}
