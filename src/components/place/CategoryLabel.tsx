import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../api';
import { getCategoryStyle, spacing } from '../../styles';
import { Icon, Text } from '../ui';
import { useCategoryTint } from './useCategoryTint';

export function CategoryLabel({ category }: { category: Category | null }) {
  const { t } = useTranslation();
  const getTint = useCategoryTint();
  if (!category) return null;
  return (
    <View style={styles.row}>
      <Icon name={getCategoryStyle(category).icon} size={14} tint={getTint(category)} />
      <Text variant="caption" color="textSecondary">
        {t(`common.categories.${category}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
