import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { requestApi, type ApiReply } from '../api';
import { roundCoordinates, type Coordinates } from '../utils/geo/coordinates';

export type GeocodeResult = ApiReply<'get', '/geocode'>['items'][number];

/** Returns the gazetteer's nearest entry to `pin`, or null when none is close. */
export function useReverseGeocode(pin: Coordinates | null) {
  const query = pin && { lat: pin.lat, lng: pin.lng };
  return useQuery({
    queryKey: ['geocode', 'reverse', query],
    queryFn: query
      ? async ({ signal }) =>
          (await requestApi('get', '/geocode/reverse', { query, signal })).items[0] ?? null
      : skipToken,
  });
}

/** Looks `query` up in the server's geocoder, preferring places around `near`. */
export function useGeocode(query: string, near?: Coordinates) {
  const parameters = { query: query.trim(), ...(near && roundCoordinates(near)) };
  return useQuery({
    queryKey: ['geocode', parameters],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/geocode', { query: parameters, signal })).items,
    enabled: parameters.query !== '',
    placeholderData: keepPreviousData,
  });
}
