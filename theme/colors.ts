const light = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  'surface-muted': '#F2EBE1',
  border: '#E4DACD',
  connector: '#9A8D82',
  foreground: '#211813',
  'foreground-muted': '#6B5F56',
  primary: '#B4451A',
  'on-primary': '#FFFFFF',
  'primary-muted': '#FCEBE0',
  success: '#42623A',
  'success-muted': '#E9F1E3',
  warning: '#76560A',
  'warning-muted': '#FBF0D2',
  danger: '#B3261E',
  'danger-muted': '#FCE9E7',
  /** For icons only: its contrast on light surfaces is below 4.5:1. */
  preferred: '#B9770A',
  scrim: '#17120F99',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  background: '#17120F',
  surface: '#241C17',
  'surface-muted': '#31271F',
  border: '#40342B',
  connector: '#75685D',
  foreground: '#F7F0E8',
  'foreground-muted': '#B8AA9D',
  primary: '#F08E5C',
  'on-primary': '#2A1206',
  'primary-muted': '#3E2417',
  success: '#A9C79A',
  'success-muted': '#25321F',
  warning: '#E8C46A',
  'warning-muted': '#3A2E10',
  danger: '#F2988F',
  'danger-muted': '#42201C',
  preferred: '#F0B840',
  scrim: '#000000A6',
};

export const palettes = { light, dark };
