import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';

interface Props {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function SectionTitle({ title, left, right }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="min-h-12 shrink flex-row items-center gap-2">
        {left}
        <Text variant="heading" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
      </View>
      {right}
    </View>
  );
}
