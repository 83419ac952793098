import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceDetail } from '../../api/social';
import { ErrorState, loadNextPage } from '../../components/feedback';
import { useFeed } from '../../hooks/useFeed';
import { useReconnection } from '../../hooks/useReconnection';
import { useServices } from '../../services/ServicesContext';
import type { Coordinates } from '../../utils/geo/coordinates';
import type { Playback } from './FeedMedia';
import { FeedPage } from './FeedPage';
import { FeedEnd, FeedSkeleton } from './FeedStates';
import { FEED_TOOLBAR_HEIGHT } from './FeedToolbar';
import { findRetainedIndex } from './findRetainedIndex';

/** The next page of places is requested when this many remain. */
const PREFETCH_PLACE_COUNT = 4;

interface FeedListProps {
  center: Coordinates | null;
  passIndex: number;
  playback: Playback;
  onRestart(): void;
  onShowWorldwide(): void;
}

/** The pager's index, which stays on its place when places before it are added or removed. */
function usePagerPosition(places: PlaceDetail[]) {
  const [position, setPosition] = useState({ places, index: 0, pagerKey: 0 });
  if (position.places !== places) {
    const index = findRetainedIndex(position.places, position.index, places);
    const pagerKey = position.pagerKey + Number(index !== position.index);
    setPosition({ places, index, pagerKey });
  }
  const setIndex = (index: number) => setPosition((current) => ({ ...current, index }));
  return { index: position.index, pagerKey: position.pagerKey, setIndex };
}

/** One pass through the Feed. Only the visible page and its two neighbours are mounted. */
export function FeedList({ center, passIndex, playback, ...endActions }: FeedListProps) {
  const { Pager } = useServices();
  const insets = useSafeAreaInsets();
  const { query, places } = useFeed(center, passIndex);
  const { index, pagerKey, setIndex } = usePagerPosition(places);
  const { fetchNextPage, isFetchNextPageError } = query;

  const isNearEnd = places.length - index <= PREFETCH_PLACE_COUNT;
  useEffect(() => {
    if (isNearEnd) loadNextPage(query);
  });

  useReconnection(() => isFetchNextPageError && void fetchNextPage());

  function renderStatus() {
    const isComplete = query.data !== undefined && !query.hasNextPage;
    if (!isComplete && (query.isFetching || !query.error)) return <FeedSkeleton />;
    return (
      <View style={[styles.status, { paddingTop: insets.top + FEED_TOOLBAR_HEIGHT }]}>
        {isComplete ? (
          <FeedEnd
            mode={center ? 'near' : 'worldwide'}
            isEmpty={places.length === 0}
            {...endActions}
          />
        ) : (
          <ErrorState
            error={query.error}
            onRetry={() => (query.data ? fetchNextPage() : query.refetch())}
          />
        )}
      </View>
    );
  }

  function renderPage(pageIndex: number) {
    const offset = pageIndex - index;
    if (Math.abs(offset) > 1) return null;
    const place = places[pageIndex];
    if (!place) return renderStatus();
    return <FeedPage key={place.id} place={place} offset={offset} playback={playback} />;
  }

  if (places.length === 0) return renderStatus();
  return (
    <Pager
      key={pagerKey}
      pageCount={places.length + 1}
      initialIndex={index}
      renderPage={renderPage}
      onIndexChange={setIndex}
    />
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
