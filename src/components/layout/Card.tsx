import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useColors } from '../theme/theme';

const VARIANTS = {
  raised: 'bg-surface',
  outline: 'border border-divider',
  panel: 'bg-panel',
};

interface Props extends Omit<ViewProps, 'style'> {
  /** `raised` goes on the gray canvas; the others go on the surface. */
  variant?: keyof typeof VARIANTS;
}

export function Card({ variant = 'raised', className = '', ...rest }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      className={`card ${VARIANTS[variant]} ${className}`}
      style={variant === 'raised' ? { boxShadow: `0 2px 8px ${colors.shadow}` } : undefined}
      {...rest}
    />
  );
}
