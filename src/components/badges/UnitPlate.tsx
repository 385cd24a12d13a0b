import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';

/** A truck's unit number, as painted on its door. */
export function UnitPlate({ unitNumber }: { unitNumber: string }): ReactNode {
  return (
    <View className="max-w-32 shrink rounded border border-on-plate bg-plate px-1.5 py-0.5">
      <Text variant="tag" maxFontSizeMultiplier={1.3} className="text-center text-on-plate">
        {unitNumber}
      </Text>
    </View>
  );
}
