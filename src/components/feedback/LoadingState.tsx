import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '../theme/theme';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator accessible aria-label={label} size="large" color={colors.brand} />
    </View>
  );
}
