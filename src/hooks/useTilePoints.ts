import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { requestApi, type ApiReply, type Category } from '../api';
import { ALL_PINS_ZOOM, getViewportTiles, type Viewport } from '../utils/geo/viewport';

type Tile = ApiReply<'get', '/tiles/{z}/{x}/{y}'>;

const TILE_STALE_TIME_MS = 5 * 60_000;

function combineTiles(results: UseQueryResult<Tile>[]) {
  return {
    points: results.flatMap(({ data }) => (data ? [...data.clusters, ...data.pins] : [])),
    /** True when every tile of the viewport has arrived. */
    isComplete: results.length > 0 && results.every(({ data }) => data !== undefined),
    error: results.find(({ error }) => error)?.error ?? null,
  };
}

/** Loads the pins and server clusters in `viewport`. The requests name tiles, never a position. */
export function useTilePoints(viewport: Viewport | null, category: Category | undefined) {
  const query = { category, allPins: (viewport && viewport.zoom >= ALL_PINS_ZOOM) || undefined };
  return useQueries({
    queries: (viewport ? getViewportTiles(viewport) : []).map((tile) => ({
      queryKey: ['places', 'tiles', tile, query],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        requestApi('get', '/tiles/{z}/{x}/{y}', { path: tile, query, signal }),
      staleTime: TILE_STALE_TIME_MS,
    })),
    combine: combineTiles,
  });
}
