import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { addItemRequestTimes, cursorPagination, flattenPages, requestApi } from '../api';
import type { Coordinates } from '../utils/geo/coordinates';
import { useBlockChange } from './useRelations';

/**
 * The Feed around `roundedPosition`, or worldwide for null. Its pages never go stale, because a
 * background refetch would reorder them; a new `passIndex` starts again from the first page.
 */
export function useFeed(roundedPosition: Coordinates | null, passIndex: number) {
  const findBlockChange = useBlockChange();
  const query = useInfiniteQuery({
    queryKey: ['feed', roundedPosition, passIndex],
    queryFn: ({ pageParam: cursor, signal }) =>
      addItemRequestTimes(
        requestApi('get', '/feed', { query: { ...roundedPosition, cursor }, signal }),
      ),
    select: flattenPages,
    staleTime: Infinity,
    gcTime: 0,
    ...cursorPagination,
  });
  const places = useMemo(
    () =>
      query.data?.filter(
        ({ creator, requestedAt }) => !findBlockChange(creator.id, requestedAt)?.isActive,
      ) ?? [],
    [query.data, findBlockChange],
  );
  return { query, places };
}
