import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardsSkeleton, QueryState } from '../../../components/feedback';
import { Screen, SearchButton } from '../../../components/ui';
import { useContinents } from '../../../hooks/useCatalog';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { SCREEN_MARGIN, spacing } from '../../../styles';
import { AssistantButton } from '../../assistant/AssistantButton';
import { CONTINENT_CARD_HEIGHT, ContinentCard } from './ContinentCard';

export function ExploreBrowse({ modeSwitch }: { modeSwitch: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const continentsQuery = useContinents();
  const refreshProps = usePullToRefresh(continentsQuery.refetch);

  return (
    <Screen title={t('common.tabs.explore')} leading="none" actions={modeSwitch}>
      <View style={styles.searchRow}>
        <SearchButton onPress={() => navigation.navigate('Search')} style={styles.search} />
        <AssistantButton />
      </View>
      <QueryState
        query={continentsQuery}
        skeleton={<CardsSkeleton count={6} height={CONTINENT_CARD_HEIGHT} />}
      >
        {(continents) => (
          <FlatList
            {...refreshProps}
            data={[...continents].sort((first, second) => second.mapCount - first.mapCount)}
            keyExtractor={({ code }) => code}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <ContinentCard
                continent={item}
                onPress={() => navigation.navigate('Countries', { continent: item.code })}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  list: { gap: spacing.md, padding: SCREEN_MARGIN, paddingTop: spacing.sm },
});
