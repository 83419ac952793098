import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountryPicker } from '../../components/pickers/CountryPicker';
import { Flag, Icon, Text, Touchable } from '../../components/ui';
import { getCountryName } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../styles';

interface CountryFieldProps {
  /** Empty until the user chooses. */
  countryCode: string;
  errorMessage: string | undefined;
  onChange: (countryCode: string) => void;
}

export function CountryField({ countryCode, errorMessage, onChange }: CountryFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = countryCode ? getCountryName(countryCode) : t('pickers.country.title');
  return (
    <View style={styles.container}>
      <Text variant="label">{t('editor.map.fields.countryCode')}</Text>
      <Touchable
        accessibilityLabel={`${t('editor.map.fields.countryCode')}, ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.frame, errorMessage !== undefined && styles.invalid]}
      >
        {countryCode !== '' && <Flag countryCode={countryCode} width={26} />}
        <Text color={countryCode ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="outline" />
      </Touchable>
      {errorMessage !== undefined && (
        <Text variant="caption" color="error" accessibilityRole="alert">
          {errorMessage}
        </Text>
      )}
      <CountryPicker
        visible={isPickerOpen}
        selectedCode={countryCode}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(code) => {
          setIsPickerOpen(false);
          onChange(code);
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  text: { flex: 1, paddingVertical: spacing.md },
}));
