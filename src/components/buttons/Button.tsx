import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { useColors } from '../theme/theme';

const VARIANTS = {
  filled: { box: 'bg-fill', text: 'text-on-fill', color: 'onFill' },
  outline: { box: 'border border-outline bg-surface', text: 'text-soft', color: 'soft' },
  text: { box: '', text: 'font-semibold text-brand', color: 'brand' },
  danger: { box: 'bg-danger-fill', text: 'text-on-fill', color: 'onFill' },
} as const;

/** What any button needs. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof VARIANTS;
  large?: boolean;
  /** Shows a spinner and takes no more presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  large,
  busy,
  disabled,
  className = '',
}: Props): ReactNode {
  const colors = useColors();
  const { box, text, color } = VARIANTS[variant];
  const size = large ? 'min-h-14' : '';
  const dimmed = disabled ? 'opacity-40' : '';

  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`button ${box} ${size} ${dimmed} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text variant="heading" className={`shrink text-center ${text} ${large ? 'text-lg' : ''}`}>
        {label}
      </Text>
    </Pressable>
  );
}
