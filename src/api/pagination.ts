import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** Options for `useInfiniteQuery` on a route that replies with `{items, nextCursor}`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: Pick<Page<unknown>, 'nextCursor'>) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
