const defaults = require('tailwindcss/defaultTheme');
const { COLORS } = require('./src/constants/colors');

const mapEntries = (table, change) => Object.fromEntries(Object.entries(table).map(change));
const kebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

// Text is in rem and all else in px, so larger text leaves the gutters as they are.
const inPixels = (scale) =>
  mapEntries(scale, ([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]);
const text = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,src,dev}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // No class uses `dark:`, but NativeWind's web runtime throws under the default, `media`.
  darkMode: 'class',
  // A phone needs a family for each weight, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    // ThemeRoot sets the variables.
    colors: {
      transparent: 'transparent',
      ...mapEntries(COLORS.light, ([name]) => [kebabCase(name), `var(--${name})`]),
    },
    fontFamily: {
      normal: 'PublicSans-Regular',
      medium: 'PublicSans-Medium',
      semibold: 'PublicSans-SemiBold',
      bold: 'PublicSans-Bold',
    },
    fontSize: {
      '2xs': text(12, 16),
      xs: text(13, 18),
      sm: text(14, 20),
      base: text(16, 22),
      lg: text(18, 24),
      xl: text(20, 26),
      '2xl': text(24, 30),
      '3xl': text(28, 34),
      '4xl': text(36, 44),
      '8xl': text(92, 100),
    },
    spacing: inPixels({ ...defaults.spacing, 13: '3.25rem' }),
    borderRadius: inPixels(defaults.borderRadius),
    extend: {
      maxWidth: { column: '560px' },
      keyframes: { rise: { from: { transform: 'translateY(100%)' } } },
      animation: { rise: 'rise 200ms cubic-bezier(0.2, 0.8, 0.2, 1)' },
    },
  },
};
