import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';

const fade = { entering: FadeIn.duration(150), exiting: FadeOut.duration(150) };
const slide = {
  entering: SlideInDown.duration(220).easing(Easing.out(Easing.cubic)),
  exiting: SlideOutDown.duration(150),
};

export interface AppearProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Slides up from the bottom edge instead of fading in. */
  rising?: boolean;
}

/** Animates in and out, unless the system asks for less motion. */
export function Appear({ rising, ...rest }: AppearProps): ReactNode {
  return <Animated.View {...(rising ? slide : fade)} {...rest} />;
}
