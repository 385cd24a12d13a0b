import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLORS, type Scheme } from '@/constants/colors';

import { applyTheme } from './applyTheme';
import { ThemeContext, type ThemeChoice } from './theme';
import { useSystemTextScale } from './useSystemTextScale';

const VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

interface Props {
  choice: ThemeChoice;
  children: ReactNode;
}

/** Themes everything inside it, and keeps it to a centered column in a wide window. */
export function ThemeRoot({ choice, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme: Scheme = choice === 'system' ? systemScheme : choice;
  const textScale = useSystemTextScale();
  const theme = useMemo(() => ({ scheme, textScale }), [scheme, textScale]);

  useLayoutEffect(() => applyTheme(choice, COLORS[scheme]), [choice, scheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 items-center bg-canvas" style={VARIABLES[scheme]}>
        <View className="w-full max-w-column flex-1 bg-surface web:overflow-clip">{children}</View>
      </View>
    </ThemeContext>
  );
}
