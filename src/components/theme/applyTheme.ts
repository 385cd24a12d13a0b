import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Palette } from '@/constants/colors';

import type { ThemeChoice } from './theme';

/** Themes what the system draws: keyboards, pickers and the window behind the app. */
export function applyTheme(choice: ThemeChoice, colors: Palette): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(colors.surface);
}
