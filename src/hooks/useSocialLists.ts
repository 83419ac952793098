import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { addItemRequestTimes, cursorPagination, flattenPages, requestApi } from '../api';

// These lists change on other screens, so `staleTime: 0` fetches them on each visit.

export function useFollowedCreators() {
  return useInfiniteQuery({
    queryKey: ['following'],
    queryFn: ({ pageParam: cursor, signal }) =>
      addItemRequestTimes(requestApi('get', '/me/following', { query: { cursor }, signal })),
    select: flattenPages,
    staleTime: 0,
    ...cursorPagination,
  });
}

export function useBlockedUsers() {
  return useQuery({
    queryKey: ['blocks'],
    queryFn: async ({ signal }) =>
      (await addItemRequestTimes(requestApi('get', '/me/blocks', { signal }))).items,
    staleTime: 0,
  });
}

export function useMapStatistics() {
  return useQuery({
    queryKey: ['mapStatistics'],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/me/map-statistics', { signal })).items,
    staleTime: 0,
  });
}
