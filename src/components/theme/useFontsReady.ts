import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FILES } from '@/constants/fonts';

const FONTS = { ...Ionicons.font, ...FONT_FILES };

/** Also true when loading failed: the system's typeface is better than no app. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
