import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { requestApi, type Category, type Place } from '../api';
import { useIsOnline } from '../contexts/ConnectivityContext';
import { useLocation } from '../contexts/LocationContext';
import { readLastNearbyPlaces, writeLastNearbyPlaces } from '../offline/lastNearbyPlaces';
import type { Coordinates } from '../utils/geo/coordinates';

const NEARBY_PLACE_COUNT = 20;

async function fetchNearbyPlaces(
  roundedPosition: Coordinates,
  category: Category | undefined,
  signal: AbortSignal,
): Promise<Place[]> {
  const query = { ...roundedPosition, category, limit: NEARBY_PLACE_COUNT };
  const { items } = await requestApi('get', '/places/nearby', { query, signal });
  // A full disk costs only the offline copy, so it must not fail the request.
  if (!category) await writeLastNearbyPlaces(items).catch(console.warn);
  return items;
}

/**
 * Returns the public places nearest to the user. When the server cannot be reached, `places` is the
 * last result, even from an earlier launch.
 */
export function useNearbyPlaces(category: Category | undefined) {
  const { roundedPosition } = useLocation();
  const isOnline = useIsOnline();
  const { data, error, failureCount, refetch } = useQuery({
    queryKey: ['places', 'nearby', roundedPosition, category],
    queryFn: roundedPosition
      ? ({ signal }) => fetchNearbyPlaces(roundedPosition, category, signal)
      : skipToken,
  });
  const needsLastResult = !data && roundedPosition !== null && (failureCount > 0 || !isOnline);
  const { data: lastPlaces } = useQuery({
    queryKey: ['places', 'last-nearby'],
    queryFn: readLastNearbyPlaces,
    enabled: needsLastResult,
    staleTime: 0,
  });

  const places = useMemo(() => {
    if (!needsLastResult) return data;
    return lastPlaces?.filter((place) => !category || place.category === category);
  }, [data, needsLastResult, lastPlaces, category]);
  return { places, error, refetch };
}
