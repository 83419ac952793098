import { z } from 'zod';

import { getRetryDelayMs } from '../offline/backoff';

const SESSION_ENDED_CLOSE_CODE = 4401;

const liveEventSchema = z.looseObject({ type: z.string() });

export type LiveEvent = z.infer<typeof liveEventSchema>;

interface LiveEventsOptions {
  url: string;
  token: string;
  onEvent: (event: LiveEvent) => void;
  onSessionEnded: () => void;
}

/**
 * Keeps one WebSocket open, reconnecting with jittered backoff. The token travels in the first
 * message, because URLs reach proxy logs. Returns the function that disconnects.
 */
export function connectLiveEvents({
  url,
  token,
  onEvent,
  onSessionEnded,
}: LiveEventsOptions): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket() {
    socket = new WebSocket(url.replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onEvent(liveEventSchema.parse(JSON.parse(data)));
    };
    socket.onclose = ({ code }) => {
      if (code === SESSION_ENDED_CLOSE_CODE) return onSessionEnded();
      failureCount += 1;
      retryTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
    };
  }

  openSocket();

  return () => {
    clearTimeout(retryTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
