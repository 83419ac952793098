import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
/** Excludes the bottom safe area. */
export const TAB_BAR_HEIGHT = 56;

export const MAX_FONT_SCALE = 2;
/** The limit for text in a region that cannot scroll. */
export const COMPACT_FONT_SCALE = 1.4;

export const fontFamilies = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semiBold: 'Rubik_600SemiBold',
  serif: 'FrankRuhlLibre_400Regular',
  serifBold: 'FrankRuhlLibre_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serifBold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fontFamilies.serifBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.serifBold, fontSize: 22, lineHeight: 28 },
  note: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 24 },
  noteSmall: { fontFamily: fontFamilies.serif, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
