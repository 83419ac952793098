import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchTravelEstimate, type TravelEstimate } from '../api/travelTimes';
import { useLocation } from '../contexts/LocationContext';
import { getDistanceMeters, type Coordinates } from '../utils/geo/coordinates';

const CACHE_DURATION_MS = 10 * 60_000;
/** The server gives no travel time beyond this distance. */
const MAX_TRAVEL_DISTANCE_METERS = 500_000;

/**
 * Returns the trip from the user to a place, or null without a position. While the server has not
 * answered, and when it fails, the estimate holds only the straight-line distance.
 */
export function useTravelEstimate({ lat, lng }: Coordinates): TravelEstimate | null {
  const { roundedPosition: origin } = useLocation();
  const distanceMeters = origin ? getDistanceMeters(origin, { lat, lng }) : Infinity;
  const { data } = useQuery({
    queryKey: ['travel-times', origin, { lat, lng }],
    queryFn:
      origin && distanceMeters <= MAX_TRAVEL_DISTANCE_METERS
        ? () => fetchTravelEstimate(origin, { lat, lng })
        : skipToken,
    staleTime: CACHE_DURATION_MS,
  });
  if (!origin) return null;
  return data ?? { distanceMeters, mode: null, durationSeconds: null };
}
