import type { Palette } from '@/constants/colors';

import type { ThemeChoice } from './theme';

export function applyTheme(choice: ThemeChoice, colors: Palette): void {
  const colorScheme = choice === 'system' ? 'light dark' : choice;
  document.documentElement.style.colorScheme = colorScheme;
  document.body.style.backgroundColor = colors.canvas;
  try {
    // public/index.html reads this before the app loads.
    localStorage.setItem('color-scheme', colorScheme);
  } catch {
    // With storage blocked, the next load starts in the system's theme.
  }
}
