import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { requestApi } from '../api';
import type { PlaceWithTotals } from '../api/social';
import { useSnackbar } from '../components/feedback';
import { useRequireAccount } from '../contexts/SignInGateContext';
import { getErrorMessage } from '../i18n';
import { playHaptic } from '../utils/haptics';

const relationPaths = {
  like: '/places/{id}/like',
  follow: '/users/{id}/follow',
  block: '/users/{id}/block',
} as const;

export interface RelationChange {
  kind: keyof typeof relationPaths;
  targetId: string;
  isActive: boolean;
}

const MUTATION_KEY = ['relations'];

/**
 * The changes that are pending or saved, oldest first. Screens show them over the server's data, so
 * a change appears everywhere at once, outlasts a reply that predates it, and is gone if it fails.
 */
function useRelationChanges(): RelationChange[] {
  return useMutationState({
    filters: {
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) => state.status === 'pending' || state.status === 'success',
    },
    select: ({ state }) => state.variables as RelationChange,
  });
}

/** Sends changes one at a time, in order, and reports a failure in the snackbar. */
export function useChangeRelation(onSaved?: (change: RelationChange) => void) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'relations' },
    gcTime: Infinity,
    mutationFn: ({ kind, targetId, isActive }: RelationChange) =>
      requestApi(isActive ? 'put' : 'delete', relationPaths[kind], { path: { id: targetId } }),
    onSuccess: (_reply, change) => {
      if (change.kind === 'block') {
        // The Feed filters its own pages; fetching them again would reorder what was read.
        void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'feed' });
      }
      onSaved?.(change);
    },
    onError: (error) =>
      showSnackbar({ message: t('social.changeFailed', { reason: getErrorMessage(error) }) }),
  }).mutate;
}

function useToggle(kind: 'like' | 'follow', targetId: string, isActiveOnServer: boolean) {
  const requireAccount = useRequireAccount();
  const changeRelation = useChangeRelation();
  const lastChange = useRelationChanges().findLast((change) => change.targetId === targetId);
  // Blocking a user ends the follow, and unblocking does not restore it.
  const isActive = lastChange ? lastChange.kind === kind && lastChange.isActive : isActiveOnServer;

  function toggle() {
    playHaptic('selection');
    requireAccount(() => changeRelation({ kind, targetId, isActive: !isActive }));
  }

  return { isActive, countDelta: Number(isActive) - Number(isActiveOnServer), toggle };
}

export function useLike({ id, isLiked = false, likeCount = 0 }: PlaceWithTotals) {
  const { isActive, countDelta, toggle } = useToggle('like', id, isLiked);
  return { isLiked: isActive, likeCount: likeCount + countDelta, toggle };
}

export function useFollow(userId: string, isFollowedOnServer: boolean) {
  const { isActive, countDelta, toggle } = useToggle('follow', userId, isFollowedOnServer);
  return { isFollowed: isActive, followerCountDelta: countDelta, toggle };
}

/** Whether each user is blocked, for the users whose block has changed since the app started. */
export function useBlockChanges(): Map<string, boolean> {
  const changes = useRelationChanges();
  return useMemo(() => {
    const blocks = changes.filter(({ kind }) => kind === 'block');
    return new Map(blocks.map(({ targetId, isActive }) => [targetId, isActive]));
  }, [changes]);
}
