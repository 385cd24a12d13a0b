import type { ColorName } from '@/constants/colors';

export type Tone = 'info' | 'good' | 'warning' | 'error' | 'neutral';

/** Pairs of ink and ground that keep a contrast of 4.5 in both themes. */
export const TONES: Record<Tone, { color: ColorName; text: string; ground: string }> = {
  info: { color: 'brand', text: 'text-brand', ground: 'bg-chip' },
  good: { color: 'good', text: 'text-good', ground: 'bg-good-ground' },
  warning: { color: 'warning', text: 'text-warning', ground: 'bg-warning-ground' },
  error: { color: 'error', text: 'text-error', ground: 'bg-error-ground' },
  neutral: { color: 'soft', text: 'text-soft', ground: 'bg-divider' },
};

/** Over a large area, blue is the paler panel. */
export const wideGround = (tone: Tone): string =>
  tone === 'info' ? 'bg-panel' : TONES[tone].ground;
