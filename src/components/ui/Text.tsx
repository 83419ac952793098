import { Children, isValidElement, type ReactNode } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useLocale } from '../../i18n';
import { typography, useTheme, type ColorName, type TextVariant } from '../../styles';
import { detectDirection } from '../../utils/text';
import { getTextAlign } from './textAlignment';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Marks text that a user wrote, which takes the direction of its first letter. */
  userText?: boolean;
  /**
   * `start` and `end` follow the layout; `content` follows the text's own direction.
   * User text in a paragraph variant defaults to `content`, all other text to `start`.
   */
  align?: 'start' | 'center' | 'end' | 'content';
}

const PARAGRAPH_VARIANTS: TextVariant[] = ['note', 'noteSmall', 'body'];
const MAX_FONT_SCALE = 2;
/** From this scale, one line holds too little of a name, so single-line text gets a second. */
const LARGE_FONT_SCALE = 1.5;

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<TextProps>(child) ? getPlainText(child.props.children) : child))
    .join('');
}

export function Text({
  variant = 'body',
  color = 'text',
  userText = false,
  align = userText && PARAGRAPH_VARIANTS.includes(variant) ? 'content' : 'start',
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const { direction, isRtl } = useLocale();
  const writingDirection =
    (userText ? detectDirection(getPlainText(textProps.children)) : null) ?? direction;
  const edges = {
    start: direction,
    end: isRtl ? 'ltr' : 'rtl',
    content: writingDirection,
  } as const;
  const textAlign = align === 'center' ? align : getTextAlign(edges[align]);
  const isLarge =
    Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier ?? Infinity) >= LARGE_FONT_SCALE;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={numberOfLines === 1 && isLarge ? 2 : numberOfLines}
      {...textProps}
      style={[typography[variant], { color: colors[color], writingDirection, textAlign }, style]}
    />
  );
}
