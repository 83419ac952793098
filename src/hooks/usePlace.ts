import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import { requestApi, type Place } from '../api';

/** Invalidate `['places']` after changing a place. */
export function getPlaceQueryOptions(placeId: string, shareToken?: string) {
  return queryOptions({
    queryKey: ['places', placeId, 'detail', shareToken],
    queryFn: ({ signal }): Promise<Place> =>
      requestApi('get', '/places/{id}', { path: { id: placeId }, query: { shareToken }, signal }),
  });
}

/** Stores a place that a list already holds, so that its sheet opens at once and offline. */
export function cachePlace(queryClient: QueryClient, place: Place, shareToken?: string) {
  queryClient.setQueryData(getPlaceQueryOptions(place.id, shareToken).queryKey, place);
}

export function usePlace(placeId: string, shareToken?: string) {
  return useQuery({ ...getPlaceQueryOptions(placeId, shareToken), refetchOnMount: 'always' });
}
