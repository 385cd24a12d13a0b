import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { SafeFrame } from './SafeFrame';
import { ScrollBody } from './ScrollBody';

interface Props {
  header?: ReactNode;
  /** Stays in sight under the body, and above the keyboard. */
  footer?: ReactNode;
  /** False when the body is a list that scrolls by itself. */
  scroll?: boolean;
  /** A gray body, to go behind cards. */
  canvas?: boolean;
  /** Styles the body, which has no padding of its own. */
  className?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  canvas,
  className = '',
  children,
}: Props): ReactNode {
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeFrame bottom={!aboveTabBar} className="bg-surface">
      {header}
      <View className={`flex-1 ${canvas ? 'bg-canvas' : 'bg-surface'}`}>
        {scroll ? (
          <ScrollBody className={className}>{children}</ScrollBody>
        ) : (
          <View className={`flex-1 ${className}`}>{children}</View>
        )}
      </View>
      {footer ? <View className="gap-2 border-t border-divider px-4 py-3">{footer}</View> : null}
    </SafeFrame>
  );
}
