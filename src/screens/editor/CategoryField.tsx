import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../api';
import { useCategoryTint } from '../../components/place/useCategoryTint';
import { Chip, Text } from '../../components/ui';
import { categories, getCategoryStyle, spacing } from '../../styles';

interface CategoryFieldProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps) {
  const { t } = useTranslation();
  const getTint = useCategoryTint();
  return (
    <View style={styles.container}>
      <Text variant="label">{t('editor.place.fields.category')}</Text>
      <View style={styles.chips}>
        {categories.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            icon={getCategoryStyle(category).icon}
            iconTint={getTint(category)}
            selected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
