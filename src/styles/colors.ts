export type Gradient = readonly [start: string, end: string];

const light = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  /** A panel or field that lies on `surface`. */
  surfaceMuted: '#F6F3EE',
  border: '#E9E4DC',
  /** The outline of a control, with a contrast of 3:1 against `surface`. */
  outline: '#868F92',
  text: '#1F2A2E',
  textSecondary: '#5F6A6E',
  primary: '#0E7490',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F3F8',
  accent: '#7A5C14',
  accentContainer: '#F7EDD2',
  success: '#1B7A55',
  successContainer: '#E3F4EA',
  error: '#B23A48',
  errorContainer: '#FBE9EB',
  onHeader: '#12303A',
  headerControl: 'rgba(255, 255, 255, 0.5)',
  inverseSurface: '#1F2A2E',
  onInverseSurface: '#F1EEE9',
  inversePrimary: '#5CC4E2',
  skeleton: '#E9E4DC',
  backdrop: 'rgba(13, 23, 28, 0.55)',
  /** Text and icons on photos, category colors and other dark fills, in both schemes. */
  onMedia: '#FFFFFF',
  mediaControl: 'rgba(13, 23, 28, 0.62)',
  mediaBackground: '#0D171C',
  like: '#E5485F',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#0D171C',
  surface: '#16242B',
  surfaceMuted: '#1E3038',
  border: '#273840',
  outline: '#71838B',
  text: '#F1EEE9',
  textSecondary: '#A5B3B9',
  primary: '#5CC4E2',
  onPrimary: '#06222C',
  primaryContainer: '#15384A',
  accent: '#E5C77F',
  accentContainer: '#3A3118',
  success: '#62CFA0',
  successContainer: '#14382C',
  error: '#F2929B',
  errorContainer: '#41222A',
  onHeader: '#F1EEE9',
  headerControl: 'rgba(6, 34, 44, 0.4)',
  inverseSurface: '#F1EEE9',
  onInverseSurface: '#1F2A2E',
  inversePrimary: '#0E7490',
  skeleton: '#22343D',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  like: '#FF7A8A',
};

export const colorSchemes = { light, dark };

export const headerGradients = {
  light: ['#58BEDB', '#EADFCB'],
  dark: ['#134B5E', '#4A4130'],
} satisfies Record<string, Gradient>;

/** Darkens a photo from transparent to the edge that carries text. */
export const scrimGradient: Gradient = ['rgba(6, 16, 20, 0)', 'rgba(6, 16, 20, 0.82)'];

/** The lightest scrim on which `onMedia` text keeps a contrast of 4.5:1 over a white photo. */
export const textScrim = 'rgba(6, 16, 20, 0.6)';

/** Fills that have a contrast of at least 4.5:1 against `onMedia`. */
export const fills = {
  teal: '#0E7490',
  terracotta: '#C2502F',
  bronze: '#96682B',
  plum: '#8A4FA3',
  green: '#2E7D4F',
  blue: '#2563A8',
  berry: '#A83A62',
  indigo: '#5B57B5',
  amber: '#B05A0C',
  slate: '#566A73',
};

export type FillName = keyof typeof fills;

/** The gradient that replaces a missing photo, for each fill. */
export const fillGradients: Record<FillName, Gradient> = {
  teal: ['#3FA9C6', '#0B5A70'],
  terracotta: ['#E58A5F', '#A33E21'],
  bronze: ['#CBA05E', '#7A521E'],
  plum: ['#B583CB', '#6B3882'],
  green: ['#66B284', '#21603C'],
  blue: ['#5E9AD8', '#1B4B82'],
  berry: ['#D9759B', '#86294B'],
  indigo: ['#908CDD', '#434092'],
  amber: ['#E39A45', '#8F4708'],
  slate: ['#8CA0A9', '#41535B'],
};

const fillNames = Object.keys(fills) as FillName[];

/** Selects a fill that is stable for `id`. */
export function selectFillName(id: string): FillName {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return fillNames[checksum % fillNames.length] ?? 'teal';
}
