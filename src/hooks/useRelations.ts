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

interface RelationChange {
  kind: keyof typeof relationPaths;
  targetId: string;
  isActive: boolean;
}

const MUTATION_KEY = ['relations'];

interface RecordedChange extends RelationChange {
  /** When the server's reply arrived, in Unix milliseconds. Infinity while it is pending. */
  savedAt: number;
}

/**
 * The changes that are pending or saved, oldest first. Screens show them over the server's data, so
 * a change appears everywhere at once and is gone if it fails.
 */
function useRelationChanges(): RecordedChange[] {
  return useMutationState({
    filters: {
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) => state.status === 'pending' || state.status === 'success',
    },
    select: ({ state }) => ({
      ...(state.variables as RelationChange),
      savedAt: (state.data as number | undefined) ?? Infinity,
    }),
  });
}

/**
 * Returns the last change to `targetId` that a record requested at `requestedAt` may lack. A later
 * record includes it, and also what the user has done on other devices since.
 */
function findNewerChange(changes: RecordedChange[], targetId: string, requestedAt = 0) {
  return changes.findLast(
    (change) => change.targetId === targetId && change.savedAt >= requestedAt,
  );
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
    async mutationFn({ kind, targetId, isActive }: RelationChange) {
      await requestApi(isActive ? 'put' : 'delete', relationPaths[kind], {
        path: { id: targetId },
      });
      return Date.now();
    },
    onSuccess: (_savedAt, change) => {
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

function useToggle(
  kind: 'like' | 'follow',
  targetId: string,
  isActiveOnServer: boolean,
  requestedAt: number | undefined,
) {
  const requireAccount = useRequireAccount();
  const changeRelation = useChangeRelation();
  const lastChange = findNewerChange(useRelationChanges(), targetId, requestedAt);
  // Blocking a user ends the follow, and unblocking does not restore it.
  const isActive = lastChange ? lastChange.kind === kind && lastChange.isActive : isActiveOnServer;

  function toggleRelation() {
    playHaptic('selection');
    requireAccount(() => changeRelation({ kind, targetId, isActive: !isActive }));
  }

  return {
    isActive,
    countDelta: Number(isActive) - Number(isActiveOnServer),
    toggle: toggleRelation,
  };
}

export function useLike({ id, isLiked = false, likeCount = 0, requestedAt }: PlaceWithTotals) {
  const { isActive, countDelta, toggle } = useToggle('like', id, isLiked, requestedAt);
  return { isLiked: isActive, likeCount: likeCount + countDelta, toggle };
}

export function useFollow(
  userId: string,
  isFollowedOnServer: boolean,
  requestedAt: number | undefined,
) {
  const { isActive, countDelta, toggle } = useToggle(
    'follow',
    userId,
    isFollowedOnServer,
    requestedAt,
  );
  return { isFollowed: isActive, followerCountDelta: countDelta, toggle };
}

/** Returns a function that finds this phone's last block or unblock of a user since `requestedAt`. */
export function useBlockChange() {
  const changes = useRelationChanges();
  return useMemo(() => {
    const blockChanges = changes.filter(({ kind }) => kind === 'block');
    return function findBlockChange(userId: string, requestedAt: number | undefined) {
      return findNewerChange(blockChanges, userId, requestedAt);
    };
  }, [changes]);
}
