import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Visibility } from '../../api/maps';
import { createThemedStyles, radii, spacing, useTheme } from '../../styles';
import { Icon, Text, Touchable } from '../ui';
import { visibilityStyles } from './VisibilityBadge';

const OPTIONS: Visibility[] = ['private', 'shared', 'public'];

interface VisibilitySelectorProps {
  value: Visibility;
  /** The option whose request is in flight. */
  pendingValue: Visibility | null;
  onChange: (visibility: Visibility) => void;
}

export function VisibilitySelector({ value, pendingValue, onChange }: VisibilitySelectorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('sharing.whoCanSee')} style={styles.group}>
      <Text variant="label" color="textSecondary">
        {t('sharing.whoCanSee')}
      </Text>
      {OPTIONS.map((option) => {
        const isSelected = option === value;
        const name = t(`sharing.visibility.${option}.name`);
        const description = t(`sharing.visibility.${option}.description`);
        return (
          <Touchable
            key={option}
            accessibilityRole="radio"
            accessibilityLabel={`${name}, ${description}`}
            aria-checked={isSelected}
            onPress={() => !isSelected && pendingValue === null && onChange(option)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={visibilityStyles[option].icon}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <View style={styles.text}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="caption" color="textSecondary">
                {description}
              </Text>
            </View>
            {option === pendingValue ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'primary' : 'outline'}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
}));
