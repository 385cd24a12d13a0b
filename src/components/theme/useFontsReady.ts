import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

const FONTS = {
  ...Ionicons.font,
  'PublicSans-Regular': require('../../../assets/fonts/PublicSans-Regular.ttf'),
  'PublicSans-Medium': require('../../../assets/fonts/PublicSans-Medium.ttf'),
  'PublicSans-SemiBold': require('../../../assets/fonts/PublicSans-SemiBold.ttf'),
  'PublicSans-Bold': require('../../../assets/fonts/PublicSans-Bold.ttf'),
};

/** Also true when loading failed: the system's typeface is better than no app. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
