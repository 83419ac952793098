import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';

import { hasErrorCode, requestApi, type MapDetail, type Place } from '../../api';
import { useSnackbar } from '../../components/feedback';
import { useMapWrite } from '../../hooks/useMapWrite';
import { getErrorMessage } from '../../i18n';

interface ListChange {
  /** What the list shows until the server has answered. */
  expectedPlaces?: Place[];
  send: () => Promise<unknown>;
}

/** A map's places with changes that show at once, and roll back if the server refuses them. */
export function usePlaceList(map: MapDetail) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const write = useMapWrite(({ send }: ListChange) => send(), {
    scopeId: map.id,
    changesListings: map.visibility === 'public',
  });
  const places = (write.isPending && write.variables.expectedPlaces) || map.places;

  function applyChange(change: ListChange) {
    write.mutateAsync(change).catch((error: unknown) => {
      const isConflict = hasErrorCode(error, 'version_conflict');
      showSnackbar({ message: isConflict ? t('editor.orderConflict') : getErrorMessage(error) });
    });
  }

  function movePlace(fromIndex: number, toIndex: number) {
    const expectedPlaces = reorderItems(places, fromIndex, toIndex);
    const body = { placeIds: expectedPlaces.map(({ id }) => id) };
    applyChange({
      expectedPlaces,
      send: () => requestApi('put', '/maps/{id}/place-order', { path: { id: map.id }, body }),
    });
  }

  function deletePlace({ id, name }: Place) {
    applyChange({
      expectedPlaces: places.filter((place) => place.id !== id),
      send: () => requestApi('delete', '/places/{id}', { path: { id } }),
    });
    showSnackbar({
      message: t('editor.placeDeleted', { name }),
      onUndo: () =>
        applyChange({ send: () => requestApi('post', '/places/{id}/restore', { path: { id } }) }),
    });
  }

  return { places, movePlace, deletePlace };
}
