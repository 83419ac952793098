import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../i18n';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../styles';
import { Input, Text } from './ui';

export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted `text`, which may be a whole sentence of the email. */
export function extractCode(text: string): string {
  const standaloneCode = /\b\d{6}\b/.exec(text)?.[0];
  return standaloneCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** Six boxes under one transparent input, so that paste and autofill work as in any field. */
export function CodeField({ code, onChange, isInvalid }: CodeFieldProps) {
  const { t } = useTranslation();
  const { isRtl } = useLocale();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={[styles.boxes, isRtl && styles.reversed]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.digit}
            >
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        autoFocus
        caretHidden
        accessibilityLabel={t('account.signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  // Digits run left to right in Hebrew too.
  reversed: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  digit: { fontSize: 24, lineHeight: 30 },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
