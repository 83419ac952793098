import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { requestApi, type ApiReply } from '../api';
import { roundCoordinates, type Coordinates } from '../utils/geo/coordinates';

export type GeocodeResult = ApiReply<'get', '/geocode'>['items'][number];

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
