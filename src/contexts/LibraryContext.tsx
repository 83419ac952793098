import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { createLibraryApi } from '../api/library';
import { useIsForeground } from '../hooks/useIsForeground';
import { Library } from '../offline/library';
import { ScopedStorage } from '../offline/scopedStorage';
import { EMPTY_SNAPSHOT, type LibrarySnapshot } from '../offline/snapshot';
import type { ImageCache } from '../offline/types';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useIsOnline } from './ConnectivityContext';
import { useLiveEvent } from './LiveEventsContext';
import { useSession } from './SessionContext';

interface LibraryAccess {
  /** Null while it is read from storage, and after that has failed. */
  library: Library | null;
  hasOpenFailed: boolean;
  retryOpen: () => void;
  /** Waits for the current account's library. Rejects if storage cannot be read. */
  getLibrary: () => Promise<Library>;
}

interface OpenResult {
  userId: string | null;
  library: Library | null;
}

const imageCache: ImageCache = {
  prefetch: (urls) => Image.prefetch(urls, 'disk'),
  clear: () => Image.clearDiskCache(),
};

const [LibraryContext, useLibraryAccess] = createRequiredContext<LibraryAccess>('LibraryContext');
export { useLibraryAccess };

const openLibraries = new Map<string | null, Promise<Library | null>>();

/** Deletes an account's library and images from this phone. Call it after its session has ended. */
export async function destroyLibrary(userId: string): Promise<void> {
  // React may not have closed it yet, and a reply in flight would write to it again.
  (await openLibraries.get(userId))?.close();
  await new ScopedStorage(AsyncStorage, userId).destroy();
  await imageCache.clear();
}

/** Opens the library of the account that owns this phone's data, or the guest's, and syncs it. */
export function LibraryProvider({ children }: { children: ReactNode }) {
  const userId = useSession().account?.id ?? null;
  const [openResult, setOpenResult] = useState<OpenResult>();
  const [attemptCount, setAttemptCount] = useState(0);
  const openingRef = useRef<Promise<Library>>(null);

  useLayoutEffect(() => {
    let isCurrent = true;
    const opening = Library.open({
      userId,
      storage: AsyncStorage,
      createApi: createLibraryApi,
      images: imageCache,
      createId: randomUUID,
    });
    const openedLibrary = opening.catch(() => null);
    openingRef.current = opening;
    openLibraries.set(userId, openedLibrary);
    void openedLibrary.then((library) => isCurrent && setOpenResult({ userId, library }));
    return () => {
      isCurrent = false;
      setOpenResult(undefined);
      openLibraries.delete(userId);
      void openedLibrary.then((library) => library?.close());
    };
  }, [userId, attemptCount]);

  // The previous account's library is never rendered for the next one.
  const currentResult = openResult?.userId === userId ? openResult : undefined;
  const library = currentResult?.library ?? null;
  const hasOpenFailed = currentResult?.library === null;
  useLibrarySync(library);

  const getLibrary = useCallback(
    () => openingRef.current ?? Promise.reject(new Error('LibraryProvider is not mounted')),
    [],
  );
  const retryOpen = useCallback(() => setAttemptCount((count) => count + 1), []);
  const access = useMemo(
    () => ({ library, hasOpenFailed, retryOpen, getLibrary }),
    [library, hasOpenFailed, retryOpen, getLibrary],
  );
  return <LibraryContext value={access}>{children}</LibraryContext>;
}

/** Syncs on start, on reconnecting, on returning to the foreground and on the server's events. */
function useLibrarySync(library: Library | null): void {
  const { status } = useSession();
  const canSync = useIsOnline() && status !== 'expired';
  const isForeground = useIsForeground();

  // A layout effect, so that the library is offline before the session changes the API's token.
  useLayoutEffect(() => {
    library?.setOnline(canSync);
    return () => library?.setOnline(false);
  }, [library, canSync]);

  useEffect(() => {
    if (canSync && isForeground) void library?.sync();
  }, [library, canSync, isForeground]);

  const syncLibrary = () => void library?.sync();
  useLiveEvent('ready', syncLibrary);
  useLiveEvent('library_changed', syncLibrary);
  useLiveEvent('maps_changed', syncLibrary);
}

function subscribeToNothing() {
  return () => undefined;
}

/** Re-renders when the selected value changes. `select` must return a primitive or a stored object. */
export function useLibrarySelector<Value>(select: (snapshot: LibrarySnapshot) => Value): Value {
  const store = useLibraryAccess().library?.store;
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    select(store?.getSnapshot() ?? EMPTY_SNAPSHOT),
  );
}

export function useLibrarySnapshot(): LibrarySnapshot {
  return useLibrarySelector((snapshot) => snapshot);
}

/** The counts on Profile. They come from this phone, so they hold for guests and offline. */
export function useLibrarySummary() {
  const { items, placeCards, pendingOperationCount } = useLibrarySnapshot();
  return useMemo(() => {
    const countryCodes = [...items.visits.keys()].flatMap(
      (placeId) => placeCards.get(placeId)?.countryCode ?? [],
    );
    return {
      visitedPlaceCount: items.visits.size,
      visitedCountryCount: new Set(countryCodes).size,
      savedMapCount: items.savedMaps.size,
      pendingOperationCount,
    };
  }, [items, placeCards, pendingOperationCount]);
}
