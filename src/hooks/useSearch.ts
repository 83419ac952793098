import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { requestApi } from '../api';

/** Keeps the previous results on screen while those of `query` load. */
export function useSearch(query: string) {
  return useQuery({
    queryKey: ['search', query],
    queryFn: async ({ signal }) => ({
      query,
      ...(await requestApi('get', '/search', { query: { query }, signal })),
    }),
    placeholderData: keepPreviousData,
  });
}
