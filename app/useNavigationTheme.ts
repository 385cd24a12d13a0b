import type { Theme } from '@react-navigation/native';

import { useScheme } from '@/components';
import { COLORS, type Scheme } from '@/constants/colors';

function navigationTheme(scheme: Scheme): Theme {
  const colors = COLORS[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.brand,
      background: colors.surface,
      card: colors.surface,
      text: colors.main,
      border: colors.divider,
      notification: colors.dangerFill,
    },
    // Each family holds its own weight.
    fonts: {
      regular: { fontFamily: 'PublicSans-Regular', fontWeight: 'normal' },
      medium: { fontFamily: 'PublicSans-Medium', fontWeight: 'normal' },
      bold: { fontFamily: 'PublicSans-SemiBold', fontWeight: 'normal' },
      heavy: { fontFamily: 'PublicSans-Bold', fontWeight: 'normal' },
    },
  };
}

const THEMES = { light: navigationTheme('light'), dark: navigationTheme('dark') };

/** For a `NavigationContainer` inside `ThemeRoot`. */
export const useNavigationTheme = (): Theme => THEMES[useScheme()];
