import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';

import { ApiError, hasErrorStatus, isTransientError, requestApi } from '../api';
import { forwardKeys, invalidateForwardLists, storeNewForward } from '../hooks/useForwards';
import {
  MAX_PENDING_FORWARD_COUNT,
  updatePendingForwards,
  type PendingForward,
} from '../offline/pendingForwards';
import { RetryingTask } from '../offline/retryingTask';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useIsOnline } from './ConnectivityContext';
import { useLiveEvent } from './LiveEventsContext';
import { useSession } from './SessionContext';

interface PendingForwards {
  /** Oldest first. */
  pendingForwards: PendingForward[];
  /** The job that each link became since the app started. */
  jobIdByPendingId: Record<string, string>;
  /** True after a request failed in a way that is being retried. */
  isServerUnreachable: boolean;
  /** Stores the link and resolves to its id, or to null when too many links are waiting. */
  addPendingForward: (text: string, caption?: string) => Promise<string | null>;
  resendPendingForward: (id: string) => Promise<void>;
  removePendingForward: (id: string) => Promise<void>;
}

const [PendingForwardsContext, usePendingForwards] =
  createRequiredContext<PendingForwards>('PendingForwardsContext');
export { usePendingForwards };

/** Keeps each forwarded link on the phone until the server has accepted it, and sends it. */
export function PendingForwardsProvider({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const { status, account } = useSession();
  const accountId = account?.id ?? null;
  const canSend = useIsOnline() && status === 'signedIn';
  const [storedForwards, setStoredForwards] = useState<PendingForward[]>([]);
  const [jobIdByPendingId, setJobIdByPendingId] = useState<Record<string, string>>({});
  const [isServerUnreachable, setIsServerUnreachable] = useState(false);
  const pendingForwards = useMemo(
    () => filterByAccount(storedForwards, accountId),
    [storedForwards, accountId],
  );

  const applyUpdate = useCallback(
    (update: (forwards: PendingForward[]) => PendingForward[]) =>
      updatePendingForwards(update).then(setStoredForwards),
    [],
  );

  useEffect(() => {
    // Loads the list, drops the links of an account that has left this phone, and gives a guest's
    // links to the account. After a failed read the list stays stored, and the next update loads it.
    applyUpdate((forwards) =>
      filterByAccount(forwards, accountId).map((forward) => ({ ...forward, accountId })),
    ).catch(() => undefined);
  }, [applyUpdate, accountId]);

  const actions = useMemo(
    () => ({
      async addPendingForward(text: string, caption?: string) {
        let id: string | null = randomUUID();
        const forward = { id, text, caption, accountId, createdAt: new Date().toISOString() };
        await applyUpdate((forwards) => {
          const others = forwards.filter(
            (other) => other.text !== text || other.caption !== caption,
          );
          if (others.length < MAX_PENDING_FORWARD_COUNT) return [...others, forward];
          id = null;
          return forwards;
        });
        return id;
      },
      resendPendingForward: (id: string) =>
        applyUpdate((forwards) => setRefusal(forwards, id, undefined)),
      removePendingForward: (id: string) =>
        applyUpdate((forwards) => forwards.filter((forward) => forward.id !== id)),
    }),
    [applyUpdate, accountId],
  );

  const nextForward = pendingForwards.find((forward) => !forward.refusal);

  const sendNextForward = useEffectEvent(async () => {
    if (!nextForward) return;
    const { id, text, caption } = nextForward;
    try {
      const job = await requestApi('post', '/forwards', { body: { url: text, caption } });
      storeNewForward(queryClient, job);
      setJobIdByPendingId((jobIds) => ({ ...jobIds, [id]: job.id }));
      await actions.removePendingForward(id);
    } catch (error) {
      if (!(error instanceof ApiError) || isTransientError(error) || hasErrorStatus(error, 401)) {
        setIsServerUnreachable(true);
        throw error;
      }
      const { code, status: errorStatus }: ApiError = error;
      invalidateForwardLists(queryClient);
      await applyUpdate((forwards) => setRefusal(forwards, id, { code, status: errorStatus }));
    }
    setIsServerUnreachable(false);
  });

  const nextId = nextForward?.id;
  useEffect(() => {
    if (!canSend || nextId === undefined) return;
    const task = new RetryingTask(() => sendNextForward());
    task.setEnabled(true);
    void task.run();
    return () => task.setEnabled(false);
  }, [canSend, nextId]);

  useLiveEvent('forward_changed', (event) => {
    void queryClient.invalidateQueries({ queryKey: forwardKeys.getJob(String(event.id)) });
    invalidateForwardLists(queryClient);
  });

  const value = useMemo(
    () => ({ pendingForwards, jobIdByPendingId, isServerUnreachable, ...actions }),
    [pendingForwards, jobIdByPendingId, isServerUnreachable, actions],
  );
  return <PendingForwardsContext value={value}>{children}</PendingForwardsContext>;
}

function filterByAccount(forwards: PendingForward[], accountId: string | null): PendingForward[] {
  return forwards.filter(
    (forward) => forward.accountId === null || forward.accountId === accountId,
  );
}

function setRefusal(
  forwards: PendingForward[],
  id: string,
  refusal: PendingForward['refusal'],
): PendingForward[] {
  return forwards.map((forward) => (forward.id === id ? { ...forward, refusal } : forward));
}
