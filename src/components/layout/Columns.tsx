import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '../theme/theme';

interface Props {
  /** The narrowest a column may be, at the usual text size. */
  minWidth?: number;
  gap?: number;
  children: ReactNode;
}

/** Equal columns, for fields or figures. They stack when the screen is narrow or text is large. */
export function Columns({ minWidth = 150, gap = 12, children }: Props): ReactNode {
  const flexBasis = minWidth * useTextScale();
  return (
    <View className="flex-row flex-wrap" style={{ gap }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className="shrink grow" style={{ flexBasis }}>
            {child}
          </View>
        ))}
    </View>
  );
}
