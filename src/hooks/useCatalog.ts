import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { cursorPagination, flattenPages, requestApi } from '../api';

export function useContinents() {
  return useQuery({
    queryKey: ['continents'],
    queryFn: async ({ signal }) => (await requestApi('get', '/continents', { signal })).items,
  });
}

/** Every country with its public map count. One reply serves all continents and Search. */
export function useCountries() {
  return useQuery({
    queryKey: ['countries'],
    queryFn: async ({ signal }) => (await requestApi('get', '/countries', { signal })).items,
  });
}

export function useCountryMaps(code: string) {
  return useInfiniteQuery({
    queryKey: ['countries', code, 'maps'],
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/countries/{code}/maps', { path: { code }, query: { cursor }, signal }),
    select: flattenPages,
    ...cursorPagination,
  });
}
