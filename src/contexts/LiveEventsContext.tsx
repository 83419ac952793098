import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { getApiUrl } from '../api';
import { connectLiveEvents, type LiveEvent } from '../api/liveEvents';
import { useIsForeground } from '../hooks/useIsForeground';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useIsOnline } from './ConnectivityContext';
import { useSession } from './SessionContext';

type Listener = (event: LiveEvent) => void;

const [LiveEventsContext, useListeners] = createRequiredContext<Set<Listener>>('LiveEventsContext');

/** Holds the app's one WebSocket while the user is signed in, online and in the foreground. */
export function LiveEventsProvider({ children }: { children: ReactNode }) {
  const [listeners] = useState(() => new Set<Listener>());
  const { token, expireSession } = useSession();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (token === null || !isOnline || !isForeground) return;
    return connectLiveEvents({
      url: getApiUrl('/events'),
      token,
      onEvent: (event) => listeners.forEach((listener) => listener(event)),
      onSessionEnded: expireSession,
    });
  }, [token, isOnline, isForeground, listeners, expireSession]);

  return <LiveEventsContext value={listeners}>{children}</LiveEventsContext>;
}

/**
 * Calls `handler` for each server event of `eventType`. Events are lost while the socket is closed;
 * `ready` arrives after every connection, as the signal to catch up.
 */
export function useLiveEvent(eventType: string, handler: Listener): void {
  const listeners = useListeners();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener: Listener = (event) => {
      if (event.type === eventType) handleEvent(event);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, eventType]);
}
