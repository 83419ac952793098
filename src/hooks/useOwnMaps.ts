import { useInfiniteQuery } from '@tanstack/react-query';

import { cursorPagination, requestApi } from '../api';
import { useSession } from '../contexts/SessionContext';

/** The signed-in user's maps, most recently updated first. */
export function useOwnMaps() {
  return useInfiniteQuery({
    queryKey: ['maps', 'own'],
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/me/maps', { query: { cursor: pageParam }, signal }),
    ...cursorPagination,
    enabled: useSession().status === 'signedIn',
  });
}
