import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { addRequestTime, cursorPagination, flattenPages, requestApi } from '../api';

export function useCreator(id: string) {
  return useQuery({
    queryKey: ['users', id],
    queryFn: ({ signal }) =>
      addRequestTime(requestApi('get', '/users/{id}', { path: { id }, signal })),
  });
}

export function useCreatorMaps(id: string) {
  return useInfiniteQuery({
    queryKey: ['users', id, 'maps'],
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/users/{id}/maps', { path: { id }, query: { cursor }, signal }),
    select: flattenPages,
    ...cursorPagination,
  });
}
