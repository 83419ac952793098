import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { isNetworkError } from '../api';

/** Refetches every map and place on screen, and resolves when the replies have arrived. */
export async function refreshMaps(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['maps'] }),
    queryClient.invalidateQueries({ queryKey: ['places'] }),
  ]);
}

interface MapWriteOptions {
  /** Set when the write can add a map to Browse, Search, Explore and the Feed, or remove one. */
  changesListings?: boolean;
  /** Writes with the same scope are sent one at a time, in order. */
  scopeId?: string;
}

/** A write to the user's maps. It stays pending until the screens show the server's state. */
export function useMapWrite<Variables = void, Result = unknown>(
  write: (variables: Variables) => Promise<Result>,
  { changesListings = false, scopeId }: MapWriteOptions = {},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write,
    scope: scopeId === undefined ? undefined : { id: scopeId },
    onSettled(_result, error) {
      if (isNetworkError(error)) return;
      if (changesListings) void queryClient.invalidateQueries();
      return refreshMaps(queryClient);
    },
  });
}
