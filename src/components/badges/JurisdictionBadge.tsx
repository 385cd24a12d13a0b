import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UNKNOWN, type Jurisdiction } from '@/rules/jurisdictions';

import { Text } from '../base/Text';
import { TONES } from '../base/tones';
import { useTextScale } from '../theme/theme';

const WIDTH = 32;

export function JurisdictionBadge({ code }: { code: Jurisdiction }): ReactNode {
  const minWidth = WIDTH * useTextScale();
  const { text, ground } = TONES[code === UNKNOWN ? 'warning' : 'info'];
  return (
    <View className={`items-center rounded-md px-1 py-[3px] ${ground}`} style={{ minWidth }}>
      <Text variant="tag" className={text}>
        {code === UNKNOWN ? '?' : code}
      </Text>
    </View>
  );
}
