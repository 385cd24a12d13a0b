import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';

import { useTextScale } from '../theme/theme';

// Defined in global.css, and spelled out here so that Tailwind finds them.
const VARIANTS = {
  hero: 'type-hero',
  figure: 'type-figure',
  headline: 'type-headline',
  title: 'type-title',
  heading: 'type-heading',
  strong: 'type-strong',
  body: 'type-body',
  label: 'type-label',
  note: 'type-note',
  caption: 'type-caption',
  tag: 'type-tag',
};

// NativeWind drops the `tabular-nums` class on phones.
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Digits of one width, for figures that line up or tick. */
  tabular?: boolean;
}

/** A class such as `text-warning`, `text-lg` or `font-bold` overrides the variant's own. */
export function Text({
  variant = 'body',
  tabular,
  className = '',
  style,
  ...rest
}: Props): ReactNode {
  const scale = useTextScale();
  const limit = rest.maxFontSizeMultiplier;
  // react-native-web ignores `maxFontSizeMultiplier`.
  const capped = Platform.OS === 'web' && limit && scale > limit ? { zoom: limit / scale } : null;

  return (
    <NativeText
      // A browser otherwise refuses to shrink text below its longest word.
      className={`min-w-0 ${VARIANTS[variant]} ${className}`}
      style={[tabular && TABULAR, capped as TextStyle | null, style]}
      {...rest}
    />
  );
}
