import type { QueryFunctionContext } from '@tanstack/react-query';

import { hasErrorStatus } from '../api/errors';
import { useLibraryAccess } from '../contexts/LibraryContext';
import type { Detail } from '../offline/detailCache';
import type { Library } from '../offline/library';

/**
 * Returns a wrapper for the query function of a map or place. The query shows the library's copy
 * at once and keeps it if the request fails; a reply replaces the copy.
 */
export function useOfflineCopy() {
  const { getLibrary } = useLibraryAccess();

  return async function fetchWithOfflineCopy<Data extends Detail>(
    { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
    shareToken: string | undefined,
    readCopy: (library: Library) => Promise<Data | null>,
    fetchDetail: () => Promise<Data>,
  ): Promise<Data> {
    // Unreadable storage must not prevent reading from the server.
    const library = await getLibrary().catch(() => null);
    if (library && client.getQueryData(queryKey) === undefined) {
      const copy = await readCopy(library).catch(() => null);
      if (copy) client.setQueryData(queryKey, copy);
    }
    try {
      const detail = await fetchDetail();
      void library?.cacheDetail(detail);
      if (shareToken && 'places' in detail) {
        // After a failed write the old token stays, and the next visit tries again.
        library?.renewShareToken(detail, shareToken).catch(() => undefined);
      }
      return detail;
    } catch (error) {
      // The sync confirms the revocation and removes the copy.
      if (hasErrorStatus(error, 404)) void library?.sync();
      throw error;
    }
  };
}
