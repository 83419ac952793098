import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

const STALE_TIME_MS = 60_000;
/** At least the longest `staleTime` of any query, which is that of travel times. */
const GC_TIME_MS = 10 * 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With `networkMode: 'always'` an offline request fails, so its screen can offer Retry.
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
