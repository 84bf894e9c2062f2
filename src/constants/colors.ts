/** Every colour of the app. Each name is also a Tailwind colour: `bg-card`, `text-muted`. */
export const LIGHT_COLORS = {
  background: '#F5F6F8',
  card: '#FFFFFF',
  foreground: '#27272A',
  muted: '#66666F',
  fill: '#E9EAED',
  border: '#DCDDE1',
  'input-border': '#8A8A94',
  primary: '#DBEE69',
  // `ink` and `paper` are the same in both themes, for text on lime and on priority colours.
  ink: '#18181B',
  paper: '#FFFFFF',
  error: '#B42318',
  'error-fill': '#FEE4E2',
  warning: '#93370D',
  'warning-fill': '#FEF0C7',
  info: '#1849C6',
  'info-fill': '#E3EDFF',
  success: '#05603A',
  'success-fill': '#DCFAE6',
  'priority-1': '#D92D20',
  'priority-2': '#F79009',
  'priority-3': '#FAC515',
  'priority-4': '#6E4AF0',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#09090B',
  card: '#18181B',
  foreground: '#FAFAFA',
  muted: '#A1A1AA',
  fill: '#27272A',
  border: '#3F3F46',
  'input-border': '#71717A',
  error: '#FDA29B',
  'error-fill': '#55160C',
  warning: '#FEC84B',
  'warning-fill': '#4E1D09',
  info: '#9DC0FF',
  'info-fill': '#102A56',
  success: '#75E0A7',
  'success-fill': '#053321',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The materials of the 3D assets, the same in both themes. */
export const MODEL_COLORS = {
  steel: '#C3C8D0',
  darkSteel: '#6F7682',
  glass: '#AEB8C6',
  active: '#6FA3D8',
  inactive: '#9A9AA2',
  warning: '#C98A3B',
};

export const CARD_SHADOW = { boxShadow: '0 2px 10px rgba(24, 24, 27, 0.05)' };
export const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(24, 24, 27, 0.14)' };
