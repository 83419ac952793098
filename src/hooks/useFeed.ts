import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { cursorPagination, flattenPages, requestApi } from '../api';
import type { Coordinates } from '../utils/geo/coordinates';
import { useBlockChanges } from './useRelations';

/**
 * The Feed around `roundedPosition`, or worldwide for null. Its pages never go stale, because a
 * background refetch would reorder them; a new `passIndex` starts again from the first page.
 */
export function useFeed(roundedPosition: Coordinates | null, passIndex: number) {
  const blockChanges = useBlockChanges();
  const query = useInfiniteQuery({
    queryKey: ['feed', roundedPosition, passIndex],
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/feed', { query: { ...roundedPosition, cursor }, signal }),
    select: flattenPages,
    staleTime: Infinity,
    gcTime: 0,
    ...cursorPagination,
  });
  const places = useMemo(
    () => query.data?.filter(({ creator }) => !blockChanges.get(creator.id)) ?? [],
    [query.data, blockChanges],
  );
  return { query, places };
}
