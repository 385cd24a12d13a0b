import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';

interface Props {
  count: number;
  /** Small and red, to sit on the corner of an icon. */
  urgent?: boolean;
}

/** Draws nothing for zero. */
export function CountBadge({ count, urgent }: Props): ReactNode {
  if (count === 0) return null;
  return urgent ? (
    <View className="min-w-[18px] items-center rounded-full bg-danger-fill px-1 py-px">
      <Text variant="tag" maxFontSizeMultiplier={1.2} numberOfLines={1} className="text-on-fill">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : (
    <View className="min-w-[26px] items-center rounded-full bg-warning-ground px-2 py-1">
      <Text variant="tag" className="text-xs text-warning">
        {count}
      </Text>
    </View>
  );
}
