/** Public Sans, by family name. A phone needs a family for each weight. */
export const FONT_FILES = {
  'PublicSans-Regular': require('../../assets/fonts/PublicSans-Regular.ttf'),
  'PublicSans-Medium': require('../../assets/fonts/PublicSans-Medium.ttf'),
  'PublicSans-SemiBold': require('../../assets/fonts/PublicSans-SemiBold.ttf'),
  'PublicSans-Bold': require('../../assets/fonts/PublicSans-Bold.ttf'),
};
