import { useQuery } from '@tanstack/react-query';

import { requestApi } from '../api';
import type { Coordinates } from '../utils/geo/coordinates';

export interface AssistantRequest {
  text: string;
  /** The rounded position of a near-me request. */
  position: Coordinates | null;
}

export function useAssistantReply({ text, position }: AssistantRequest) {
  return useQuery({
    queryKey: ['assistant', text, position],
    queryFn: ({ signal }) =>
      requestApi('post', '/assistant', { body: { text, ...position }, signal }),
    // A second attempt would double the wait for the retry message.
    retry: false,
    // An answer in the thread stays as it was read; only a failed request is sent again.
    refetchOnWindowFocus: false,
    refetchOnReconnect: (query) => query.state.status === 'error',
  });
}
