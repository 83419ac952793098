import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useLocale } from '../../i18n';
import { MIN_TOUCH_SIZE, typography, useTheme } from '../../styles';
import { detectDirection } from '../../utils/text';
import { useMaxFontScale } from './fontScale';
import { getInputTextStyle } from './textAlignment';

export interface InputProps extends TextInputProps {
  accessibilityLabel: string;
  ref?: Ref<TextInput>;
}

/** A frameless text input that takes the direction of its value. Its container draws the focus. */
export function Input({ style, ...inputProps }: InputProps) {
  const { colors, scheme } = useTheme();
  const { direction } = useLocale();
  const maxFontScale = useMaxFontScale();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      style={[
        styles.input,
        { color: colors.text },
        getInputTextStyle(detectDirection(inputProps.value ?? '') ?? direction),
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
