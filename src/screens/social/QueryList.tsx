import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadNextPage, PageFooter, QueryState, type PagedQuery } from '../../components/feedback';
import { PeopleSkeleton } from '../../components/social/PeopleSkeleton';
import { useListPadding } from '../../components/ui';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles';

interface ListQuery<Item> {
  data: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  query: ListQuery<Item> | (ListQuery<Item> & PagedQuery);
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: ReactNode;
  header?: ReactElement;
  skeleton?: ReactNode;
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A list of cards with a query's loading, error and empty states, pull to refresh and paging. */
export function QueryList<Item>(props: QueryListProps<Item>) {
  const { query, getKey, renderItem, empty, header, skeleton = <PeopleSkeleton /> } = props;
  const refreshProps = usePullToRefresh(query.refetch);
  const listPadding = useListPadding();
  const pagedQuery = 'fetchNextPage' in query ? query : null;
  return (
    <QueryState query={query} skeleton={skeleton}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <FlashList
            {...refreshProps}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item }) => renderItem(item)}
            // A new first item must appear, not push itself above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={listPadding}
            ItemSeparatorComponent={Separator}
            ListHeaderComponent={header}
            ListFooterComponent={pagedQuery && <PageFooter query={pagedQuery} />}
            onEndReached={() => pagedQuery && loadNextPage(pagedQuery)}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
