import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';

import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import type { Action } from './Button';

interface Props extends Required<Action> {
  size?: number;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  size = 24,
  color,
  className = '',
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      aria-label={label}
      className={`items-center justify-center rounded-full ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
