import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

interface Props extends Omit<ViewProps, 'style'> {
  when?: boolean;
}

/** Stays in sight, but out of reach of touch, the keyboard and screen readers. */
export function Inert({ when = true, ...rest }: Props): ReactNode {
  return (
    <View
      // Flattening and restoring this view would move its native children each time.
      collapsable={false}
      aria-hidden={when}
      style={{ pointerEvents: when ? 'none' : 'auto' }}
      {...Platform.select<object>({ web: { inert: when } })}
      {...rest}
    />
  );
}
