import { useQuery } from '@tanstack/react-query';

import { requestApi, type MapDetail } from '../api';
import { useOfflineCopy } from './useOfflineCopy';

/** Names a map by its id, by its share token, or by both. */
interface MapReference {
  mapId?: string;
  shareToken?: string;
}

function fetchMapDetail({ mapId, shareToken }: MapReference, signal: AbortSignal) {
  return mapId === undefined
    ? requestApi('get', '/shared/{token}', { path: { token: shareToken ?? '' }, signal })
    : requestApi('get', '/maps/{id}', { path: { id: mapId }, query: { shareToken }, signal });
}

/** Invalidate `['maps']` after changing a map or its places. */
export function useMapDetail({ mapId, shareToken }: MapReference) {
  const fetchWithOfflineCopy = useOfflineCopy();
  return useQuery({
    queryKey: ['maps', mapId, 'detail', shareToken],
    queryFn: (context): Promise<MapDetail> =>
      fetchWithOfflineCopy(
        context,
        shareToken,
        (library) => library.readCachedMap(mapId, shareToken),
        () => fetchMapDetail({ mapId, shareToken }, context.signal),
      ),
    // Each visit checks that the map is still shared.
    refetchOnMount: 'always',
  });
}
