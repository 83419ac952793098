import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapSummary } from '../api';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../styles';
import { loadNextPage, PageFooter, type PagedQuery } from './feedback';
import { MapCard } from './MapCard';
import { useListPadding } from './ui';

interface MapCardListProps {
  query: PagedQuery & { data: MapSummary[] | undefined };
  onRefresh: () => Promise<unknown>;
  byline: 'owner' | 'country';
  header?: ReactElement;
  empty?: ReactElement;
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A paged list of public maps, each of which opens Map Detail. */
export function MapCardList({ query, onRefresh, byline, header, empty }: MapCardListProps) {
  const navigation = useNavigation();
  return (
    <FlashList
      {...usePullToRefresh(onRefresh)}
      data={query.data}
      keyExtractor={({ id }) => id}
      contentContainerStyle={useListPadding()}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={<PageFooter query={query} />}
      ItemSeparatorComponent={Separator}
      onEndReached={() => loadNextPage(query)}
      renderItem={({ item }) => (
        <MapCard
          map={item}
          byline={byline}
          onPress={() => navigation.navigate('MapDetail', { mapId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.md } });
