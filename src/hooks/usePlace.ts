import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import { addRequestTime, requestApi, type Place } from '../api';
import { useOfflineCopy } from './useOfflineCopy';

function fetchPlace(placeId: string, shareToken: string | undefined, signal: AbortSignal) {
  return addRequestTime(
    requestApi('get', '/places/{id}', {
      path: { id: placeId },
      query: { shareToken },
      signal,
    }),
  );
}

/** Invalidate `['places']` after changing a place. */
export function getPlaceQueryOptions(placeId: string, shareToken?: string) {
  return queryOptions({
    queryKey: ['places', placeId, 'detail', shareToken],
    queryFn: ({ signal }): Promise<Place> => fetchPlace(placeId, shareToken, signal),
  });
}

/** Stores a place that a list already holds, so that its sheet opens at once and offline. */
export function cachePlace(queryClient: QueryClient, place: Place, shareToken?: string) {
  queryClient.setQueryData(getPlaceQueryOptions(place.id, shareToken).queryKey, (cached) => ({
    ...cached,
    ...place,
  }));
}

export function usePlace(placeId: string, shareToken?: string) {
  const fetchWithOfflineCopy = useOfflineCopy();
  return useQuery({
    ...getPlaceQueryOptions(placeId, shareToken),
    queryFn: (context): Promise<Place> =>
      fetchWithOfflineCopy(
        context,
        shareToken,
        (library) => library.readCachedPlace(placeId),
        () => fetchPlace(placeId, shareToken, context.signal),
      ),
    refetchOnMount: 'always',
  });
}
