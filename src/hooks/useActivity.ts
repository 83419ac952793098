import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cursorPagination, flattenPages, requestApi } from '../api';
import { useLiveEvent } from '../contexts/LiveEventsContext';
import { useSession } from '../contexts/SessionContext';

const UNREAD_COUNT_KEY = ['activity', 'unread'];

/** Keeps the inbox, its unread count and open comments current. Call it once, above the tabs. */
export function useLiveActivity(): void {
  const queryClient = useQueryClient();
  async function refetchActivity() {
    // Invalidation alone would reuse a first request that was sent before the event.
    await queryClient.cancelQueries({ queryKey: ['activity'] });
    void queryClient.invalidateQueries({ queryKey: ['activity'] });
    void queryClient.invalidateQueries({ queryKey: ['comments'] });
  }
  useLiveEvent('ready', refetchActivity);
  useLiveEvent('activity_changed', refetchActivity);
}

export function useUnreadActivityCount(): number {
  const isSignedIn = useSession().status === 'signedIn';
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: ({ signal }) => requestApi('get', '/me/activity/unread', { signal }),
    enabled: isSignedIn,
  });
  return isSignedIn ? (data?.count ?? 0) : 0;
}

export function useActivity() {
  return useInfiniteQuery({
    queryKey: ['activity', 'list'],
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/me/activity', { query: { cursor }, signal }),
    select: flattenPages,
    // Each visit starts from the first page and from the server's read marks.
    gcTime: 0,
    ...cursorPagination,
  });
}

/** Returns a function that marks the entry `lastId` and all older ones as read. */
export function useMarkActivityRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (lastId: number) => requestApi('put', '/me/activity/read', { body: { lastId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
  }).mutate;
}
