const LIGHT_COLORS = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  /** Surfaces that float above cards: the tab bar and the map's buttons. */
  raised: '#FFFFFF',
  wash: '#E0F3F6',
  line: '#DEDFE5',
  text: '#111418',
  muted: '#5B616B',
  accent: '#0B7285',
  onAccent: '#FFFFFF',
  green: '#17753F',
  amber: '#955C00',
  red: '#C22A30',
  grey: '#666B74',
  greenDot: '#1F9D55',
  amberDot: '#D98200',
  redDot: '#E5484D',
  greyDot: '#8B9099',
  scrim: '#00000080',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ThemeName = 'light' | 'dark';

const DARK_COLORS: Colors = {
  page: '#121214',
  card: '#232326',
  raised: '#303035',
  wash: '#12343A',
  line: '#38383C',
  text: '#F5F5F7',
  muted: '#A9ADB5',
  accent: '#22B8CD',
  onAccent: '#04262B',
  green: '#30D158',
  amber: '#FFC53D',
  red: '#FF7A70',
  grey: '#9A9EA6',
  greenDot: '#30D158',
  amberDot: '#FFC53D',
  redDot: '#FF7A70',
  greyDot: '#9A9EA6',
  scrim: '#000000A6',
};

export const COLORS: Record<ThemeName, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
