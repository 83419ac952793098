import { createContext, useContext, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../../styles';

/** From this scale, a phone's width holds only a few words. */
const LARGE_FONT_SCALE = 1.5;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits text to `COMPACT_FONT_SCALE` in a region that cannot scroll, such as a bar or a map. */
export function CompactText({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** True when text is so large that a row should stack its parts. */
export function useIsLargeText(maxFontScale = MAX_FONT_SCALE): boolean {
  return Math.min(PixelRatio.getFontScale(), useMaxFontScale(), maxFontScale) >= LARGE_FONT_SCALE;
}
