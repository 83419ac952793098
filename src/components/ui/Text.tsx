import { Children, isValidElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useLocale } from '../../i18n';
import {
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../styles';
import { detectDirection } from '../../utils/text';
import { useIsLargeText, useMaxFontScale } from './fontScale';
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
/** As on iOS and Android, headings grow less than body text. */
const HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.6,
};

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
  maxFontSizeMultiplier = HEADING_FONT_SCALES[variant],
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
  const maxFontScale = Math.min(useMaxFontScale(), maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  // Large text gets twice the lines, so that about as many words fit.
  const lineMultiplier = useIsLargeText(maxFontScale) ? 2 : 1;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && numberOfLines * lineMultiplier}
      {...textProps}
      style={[typography[variant], { color: colors[color], writingDirection, textAlign }, style]}
    />
  );
}
