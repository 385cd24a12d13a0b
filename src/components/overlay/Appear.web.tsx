import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AppearProps } from './Appear';

// Plain CSS: Reanimated hides an entering view at first, so a field in it couldn't take focus.
export function Appear({ rising, ...rest }: AppearProps): ReactNode {
  return <View className={rising ? 'web:motion-safe:animate-rise' : ''} {...rest} />;
}
