import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` components. */
interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  // Nested text without a size inherits the scaled one.
  if (!allowFontScaling || fontSize === undefined) return props;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    fontSize: fontSize * multiplier,
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
  return { ...props, style: [style, scaledStyle] };
}

/**
 * Simulates the phone's text size setting, which react-native-web ignores: font sizes and line
 * heights grow, and `Dimensions` reports `fontScale`. Call it before the first render.
 */
export function simulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  Dimensions.get('window').fontScale = fontScale;
  // Each resize creates new dimensions. This listener runs before those of the components.
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
}
