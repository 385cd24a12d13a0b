import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The gray strip between sections. */
export function Band(): ReactNode {
  return <View className="h-2 bg-canvas" />;
}
