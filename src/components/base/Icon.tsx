import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';

import { useColors } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something the text beside it doesn't. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'soft', label }: Props): ReactNode {
  const colors = useColors();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
