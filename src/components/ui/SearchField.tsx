import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<InputProps, 'style' | 'accessibilityLabel'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={20} color="textSecondary" />
      <Input
        accessibilityLabel={inputProps.placeholder}
        returnKeyType="search"
        autoCorrect={false}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textSecondary"
          accessibilityLabel={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

interface SearchButtonProps {
  onPress: () => void;
  /** Casts a stronger shadow, for a button that lies on a map. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a search field and opens the Search screen. */
export function SearchButton({ onPress, floating = false, style }: SearchButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={t('common.search')}
      onPress={onPress}
      style={[styles.field, floating && styles.floating, style]}
    >
      <Icon name="search" size={20} color="textSecondary" />
      <Text
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.placeholder}
      >
        {t('common.searchPlaceholder')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  floating: { boxShadow: shadows.floating },
  placeholder: { flex: 1 },
}));
