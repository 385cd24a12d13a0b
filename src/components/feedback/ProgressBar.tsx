import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Without one, the bar only pictures a figure beside it, and screen readers skip it. */
  label?: string;
  thin?: boolean;
  className?: string;
}

export function ProgressBar({ fraction, label, thin, className = '' }: Props): ReactNode {
  const percent = 100 * Math.min(1, Math.max(0, fraction || 0));
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={`overflow-hidden rounded-full bg-chip ${thin ? 'h-1.5' : 'h-2'} ${className}`}
    >
      <View className="h-full rounded-full bg-progress" style={{ width: `${percent}%` }} />
    </View>
  );
}
