import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPagination, flattenPages, requestApi } from '../api';
import type { PlaceWithTotals } from '../api/social';
import { applyCommentChanges, type CommentChange } from '../utils/commentThreads';
import { getPlaceQueryOptions } from './usePlace';

function getCommentsKey(placeId: string) {
  return ['comments', placeId];
}

/** A place's comments, with the user's pending posts and deletions applied. */
export function useComments(placeId: string) {
  const query = useInfiniteQuery({
    queryKey: getCommentsKey(placeId),
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/places/{id}/comments', {
        path: { id: placeId },
        query: { cursor },
        signal,
      }),
    select: flattenPages,
    staleTime: 0,
    ...cursorPagination,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: getCommentsKey(placeId), status: 'pending' },
    select: ({ state }) => state.variables as CommentChange,
  });
  return { query, comments: applyCommentChanges(query.data ?? [], pendingChanges) };
}

async function sendChange(change: CommentChange): Promise<void> {
  const { id, placeId, text } = change.comment;
  if (change.kind === 'delete') return requestApi('delete', '/comments/{id}', { path: { id } });
  await requestApi('post', '/places/{id}/comments', {
    path: { id: placeId },
    // The server notifies the author of `parentId`, and files the reply under that thread.
    body: { id, text, parentId: change.repliedCommentId },
  });
}

/** Returns a function that posts or deletes a comment, and rejects after the list has rolled back. */
export function useChangeComments(placeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: getCommentsKey(placeId),
    mutationFn: sendChange,
    onSuccess: () => {
      void queryClient.prefetchQuery({ ...getPlaceQueryOptions(placeId), staleTime: 0 });
      // Returning the refetch keeps the change pending, and so on screen, until the list has it.
      return queryClient.invalidateQueries({ queryKey: getCommentsKey(placeId) });
    },
  }).mutateAsync;
}

/** The newer of `place`'s total and that of its own request, which follows each change of comments. */
export function useCommentCount(place: PlaceWithTotals): number {
  const { data } = useQuery({ ...getPlaceQueryOptions(place.id), enabled: false });
  const cachedPlace: PlaceWithTotals = data ?? place;
  const isCacheNewer = (cachedPlace.requestedAt ?? 0) >= (place.requestedAt ?? 0);
  return (isCacheNewer ? cachedPlace : place).commentCount ?? 0;
}
