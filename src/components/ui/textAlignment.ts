import { I18nManager, type TextStyle } from 'react-native';

import type { Direction } from '../../utils/text';

/**
 * Returns the `textAlign` value for the edge at which text of `direction` starts.
 * React Native swaps `left` and `right` on a Text while `I18nManager.isRTL` is set.
 */
export function getTextAlign(direction: Direction): TextStyle['textAlign'] {
  const isSwapped = I18nManager.getConstants().isRTL;
  return (direction === 'rtl') === isSwapped ? 'left' : 'right';
}

/** The same for a TextInput, on which `left` and `right` are never swapped. */
export function getInputTextStyle(direction: Direction): TextStyle {
  return { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' };
}
