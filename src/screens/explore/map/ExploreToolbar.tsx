import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Category } from '../../../api';
import { useCategoryTint } from '../../../components/place';
import { Chip, ChipRow, SearchButton } from '../../../components/ui';
import { categories, getCategoryStyle, SCREEN_MARGIN, spacing } from '../../../styles';
import { AssistantButton } from '../../assistant/AssistantButton';
import { ConnectionNotice } from './ConnectionNotice';

interface ExploreToolbarProps {
  modeSwitch: ReactNode;
  category: Category | undefined;
  onCategoryChange(category: Category | undefined): void;
  error: Error | null;
  hasLastResult: boolean;
}

/** The controls at the top of the map: search, the mode switch and the category filters. */
export const ExploreToolbar = memo(function ExploreToolbar({
  modeSwitch,
  category,
  onCategoryChange,
  ...noticeProps
}: ExploreToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const getTint = useCategoryTint();
  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.searchRow}>
        <SearchButton
          floating
          style={styles.search}
          onPress={() => navigation.navigate('Search')}
        />
        <AssistantButton floating />
      </View>
      <ChipRow>
        {modeSwitch}
        {categories.map((option) => (
          <Chip
            key={option}
            floating
            label={t(`explore.filters.${option}`)}
            icon={getCategoryStyle(option).icon}
            iconTint={getTint(option)}
            selected={option === category}
            trailingIcon={option === category ? 'close' : undefined}
            onPress={() => onCategoryChange(option === category ? undefined : option)}
          />
        ))}
      </ChipRow>
      <ConnectionNotice {...noticeProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, pointerEvents: 'box-none' },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  search: { flex: 1 },
});
