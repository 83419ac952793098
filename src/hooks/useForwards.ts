import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { cursorPagination, flattenPages, isTransientError, requestApi } from '../api';
import {
  isForwardFinished,
  type ForwardJob,
  type PlaceSelection,
  type SaveDestination,
} from '../api/forwards';
import { useLibraryAccess } from '../contexts/LibraryContext';
import { useSession } from '../contexts/SessionContext';

/** Live events usually arrive sooner; polling covers a closed socket. */
const POLL_INTERVAL_MS = 1500;
const MIN_QUOTA_REFETCH_DELAY_MS = 30_000;

export const forwardKeys = {
  all: ['forwards'],
  list: ['forwards', 'list'],
  quota: ['forwards', 'quota'],
  getJob: (id: string) => ['forwards', 'job', id],
};

/** Refetches what a change to one job affects. */
export function invalidateForwardLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: forwardKeys.list });
  void queryClient.invalidateQueries({ queryKey: forwardKeys.quota });
}

export function storeNewForward(queryClient: QueryClient, job: ForwardJob): void {
  queryClient.setQueryData(forwardKeys.getJob(job.id), job);
  // The job can finish, and its live event can pass, before this reply is stored.
  void queryClient.invalidateQueries({ queryKey: forwardKeys.all });
}

export function useForwardJob(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: forwardKeys.getJob(id),
    async queryFn({ signal }) {
      const job = await requestApi('get', '/forwards/{id}', { path: { id }, signal });
      // A finished job may have returned its credit, and a custom map has created a map.
      if (isForwardFinished(job)) invalidateForwardLists(queryClient);
      if (job.mapId) void queryClient.invalidateQueries({ queryKey: ['maps'] });
      return job;
    },
    refetchInterval({ state: { data, error } }) {
      const isRunning = data !== undefined && !isForwardFinished(data);
      return isRunning && (!error || isTransientError(error)) && POLL_INTERVAL_MS;
    },
  });
}

export function useForwardList() {
  return useInfiniteQuery({
    queryKey: forwardKeys.list,
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/forwards', { query: { cursor: pageParam }, signal }),
    ...cursorPagination,
    enabled: useSession().status === 'signedIn',
    refetchInterval: ({ state: { data } }) =>
      data !== undefined && !flattenPages(data).every(isForwardFinished) && POLL_INTERVAL_MS,
  });
}

export function useForwardQuota() {
  return useQuery({
    queryKey: forwardKeys.quota,
    queryFn: ({ signal }) => requestApi('get', '/forwards/quota', { signal }),
    enabled: useSession().status === 'signedIn',
    refetchInterval: ({ state: { data } }) =>
      data !== undefined &&
      Math.max(Date.parse(data.resetsAt) - Date.now(), MIN_QUOTA_REFETCH_DELAY_MS),
  });
}

export function useSaveForward(id: string) {
  const { library } = useLibraryAccess();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { places: PlaceSelection[]; destination: SaveDestination }) =>
      requestApi('post', '/forwards/{id}/places', { path: { id }, body }),
    onSuccess() {
      void library?.sync();
      void queryClient.invalidateQueries({ queryKey: forwardKeys.all });
      void queryClient.invalidateQueries({ queryKey: ['maps'] });
    },
  });
}

export function useDeleteForward() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => requestApi('delete', '/forwards/{id}', { path: { id } }),
    onSuccess: () => invalidateForwardLists(queryClient),
  });
}
