import { createContext, useContext } from 'react';

import { COLORS, type Palette, type Scheme } from '@/constants/colors';

export type ThemeChoice = Scheme | 'system';

export const ThemeContext = createContext({ scheme: 'light' as Scheme, textScale: 1 });

export const useScheme = (): Scheme => useContext(ThemeContext).scheme;

/** For what a class can't color: drawings, shadows and native controls. */
export const useColors = (): Palette => COLORS[useScheme()];

/** The reader's text size, where 1 is the usual. */
export const useTextScale = (): number => useContext(ThemeContext).textScale;

/** True once text is so large that things set side by side should stack. */
export const useLargeText = (): boolean => useTextScale() > 1.3;
