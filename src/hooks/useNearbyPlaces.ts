import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { requestApi, type Category, type Place } from '../api';
import { useIsOnline } from '../contexts/ConnectivityContext';
import { useLocation } from '../contexts/LocationContext';
import { readLastNearbyPlaces, writeLastNearbyPlaces } from '../offline/lastNearbyPlaces';
import { getDistanceMeters, type Coordinates } from '../utils/geo/coordinates';

const NEARBY_PLACE_COUNT = 20;
/** Within this distance of its first place, the last result stands in while the new one loads. */
const SAME_AREA_METERS = 2_000;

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
 * Returns the public places nearest to the user. When the server is slow or cannot be reached,
 * `places` is the last result, even from an earlier launch.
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
  const isUnreachable = failureCount > 0 || !isOnline;
  const { data: lastPlaces } = useQuery({
    queryKey: ['places', 'last-nearby'],
    queryFn: readLastNearbyPlaces,
    enabled: !data && roundedPosition !== null,
    staleTime: 0,
  });

  const places = useMemo(() => {
    if (data || !roundedPosition || !lastPlaces?.[0]) return data;
    if (isUnreachable)
      return lastPlaces.filter((place) => !category || place.category === category);
    const isSameArea = getDistanceMeters(roundedPosition, lastPlaces[0]) < SAME_AREA_METERS;
    return isSameArea && !category ? lastPlaces : undefined;
  }, [data, roundedPosition, isUnreachable, lastPlaces, category]);
  return { places, error, refetch };
}
