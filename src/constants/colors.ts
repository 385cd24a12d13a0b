const light = {
  surface: '#FFFFFF',
  canvas: '#F5F5F5',
  divider: '#E8E8E8',
  outline: '#909090',
  main: '#121212',
  soft: '#414141',
  muted: '#6B6B6B',
  brand: '#1E42A6',
  fill: '#1E42A6',
  dangerFill: '#B8262C',
  onFill: '#FFFFFF',
  panel: '#F1F5FF',
  chip: '#E4EBFF',
  progress: '#397AFF',
  good: '#17703D',
  goodGround: '#E7F6EC',
  warning: '#8A4B0F',
  warningGround: '#FFF4DC',
  error: '#B8262C',
  errorGround: '#FFEFEF',
  plate: '#FFE27A',
  onPlate: '#121212',
  toast: '#23262E',
  // Behind the camera and a full-screen photo, in both themes.
  viewer: '#000000',
  scrim: '#00000073',
  shadow: '#00000014',
  deepShadow: '#00000040',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  surface: '#171B24',
  canvas: '#0E1117',
  divider: '#2A303C',
  outline: '#6B7385',
  main: '#F3F4F7',
  soft: '#C9CDD6',
  muted: '#9AA1AF',
  brand: '#A3BBFE',
  fill: '#3F66D4',
  dangerFill: '#C9333A',
  panel: '#1B2440',
  chip: '#25335C',
  progress: '#688DF4',
  good: '#7CD296',
  goodGround: '#15301F',
  warning: '#F2C177',
  warningGround: '#38290F',
  error: '#FF9A9D',
  errorGround: '#3B191B',
  toast: '#3A4152',
  scrim: '#000000A6',
};

/** Every color in the app, its icons and its PDF. `goodGround` is the class `bg-good-ground`. */
export const COLORS = { light, dark };

export type Scheme = keyof typeof COLORS;
