import { useTranslation } from 'react-i18next';

import type { MapDetail, Place } from '../api';
import { useSnackbar } from '../components/feedback';
import { useLibraryAccess, useLibrarySelector } from '../contexts/LibraryContext';
import type { Library, Undo } from '../offline/library';
import type { Collection, SyncState } from '../offline/types';
import { playHaptic } from '../utils/haptics';

/** The sync state of a map or place in `collection`, or undefined when it is not a member. */
export function useSyncState(collection: Collection, targetId: string): SyncState | undefined {
  return useLibrarySelector(({ items }) => items[collection].get(targetId)?.syncState);
}

/** Returns a function that makes a change, confirms it with Undo, and reports a failed write. */
function useLibraryChange() {
  const { t } = useTranslation();
  const { getLibrary } = useLibraryAccess();
  const showSnackbar = useSnackbar();
  const reportFailure = () => showSnackbar({ message: t('library.writeFailed') });

  return function changeLibrary(message: string, change: (library: Library) => Promise<Undo>) {
    getLibrary()
      .then(change)
      .then((undo) => showSnackbar({ message, onUndo: () => void undo().catch(reportFailure) }))
      .catch(reportFailure);
  };
}

export function useRemoveFromLibrary(): (collection: Collection, targetId: string) => void {
  const { t } = useTranslation();
  const changeLibrary = useLibraryChange();
  return (collection, targetId) =>
    changeLibrary(t(`library.removed.${collection}`), (library) =>
      library.removeItem(collection, targetId),
    );
}

function useToggle(
  collection: Collection,
  targetId: string,
  addItem: (library: Library) => Promise<Undo>,
) {
  const { t } = useTranslation();
  const syncState = useSyncState(collection, targetId);
  const changeLibrary = useLibraryChange();
  const removeItem = useRemoveFromLibrary();

  function toggleItem() {
    if (syncState) return removeItem(collection, targetId);
    playHaptic(collection === 'visits' ? 'success' : 'selection');
    changeLibrary(t(`library.added.${collection}`), addItem);
  }

  return { isActive: syncState !== undefined, syncState, toggle: toggleItem };
}

export function useSaveMap(map: MapDetail, shareToken?: string) {
  return useToggle('savedMaps', map.id, (library) => library.saveMap(map, shareToken ?? null));
}

export function useSavePlace(place: Place, shareToken?: string) {
  return useToggle('savedPlaces', place.id, (library) =>
    library.savePlace(place, shareToken ?? null),
  );
}

export function useVisit(place: Place, shareToken?: string) {
  return useToggle('visits', place.id, (library) => library.addVisit(place, shareToken ?? null));
}
