import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { requestApi, type MapDetail } from '../../api';
import type { Visibility } from '../../api/maps';
import { useSession } from '../../contexts/SessionContext';
import { useMapWrite } from '../../hooks/useMapWrite';
import { useConfirm, type ConfirmOptions } from '../feedback';

async function sendVisibility(map: MapDetail, visibility: Visibility): Promise<void> {
  const path = { id: map.id };
  if (visibility === 'private') {
    await requestApi('delete', '/maps/{id}/share', { path });
  } else if (visibility === 'public') {
    await requestApi('put', '/maps/{id}/publication', { path, body: { hasVisitedPlaces: true } });
  } else {
    // The token comes first, because unpublishing a map without one makes it private.
    await requestApi('put', '/maps/{id}/share', { path });
    if (map.visibility === 'public') await requestApi('delete', '/maps/{id}/publication', { path });
  }
}

/** Shares, revokes, publishes and unpublishes `map`, asking first where others gain or lose it. */
export function useVisibilityChange(map: MapDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { account } = useSession();
  const write = useMapWrite((visibility: Visibility) => sendVisibility(map, visibility), {
    changesListings: account?.isCreator,
  });

  function getConfirmation(visibility: Visibility): ConfirmOptions | null {
    const wasPublic = map.visibility === 'public';
    if (visibility === 'shared' && !wasPublic) return null;
    const kind = (
      { public: 'publish', shared: 'unpublish', private: wasPublic ? 'hide' : 'revoke' } as const
    )[visibility];
    return {
      title: t(`sharing.${kind}.title`),
      message: t(`sharing.${kind}.message`),
      confirmLabel: t(`sharing.${kind}.action`),
      destructive: visibility !== 'public',
    };
  }

  /** Returns what keeps the map from being published and how to resolve it, or null. */
  function findPublishingObstacle(): { dialog: ConfirmOptions; resolve: () => void } | null {
    const createDialog = (kind: 'needsCreator' | 'needsPlace' | 'needsNotes', name = '') => ({
      title: t(`sharing.${kind}.title`),
      message: t(`sharing.${kind}.message`, { name }),
      confirmLabel: t(`sharing.${kind}.action`),
    });
    const editPlace = (placeId?: string) =>
      navigation.navigate('PlaceForm', { mapId: map.id, placeId });
    const placeWithoutNote = map.places.find(({ note }) => note === '');

    if (!account?.isCreator) {
      const resolve = () => navigation.navigate('BecomeCreator');
      return { dialog: createDialog('needsCreator'), resolve };
    }
    if (map.places.length === 0) return { dialog: createDialog('needsPlace'), resolve: editPlace };
    if (!placeWithoutNote) return null;
    const resolve = () => editPlace(placeWithoutNote.id);
    return { dialog: createDialog('needsNotes', placeWithoutNote.name), resolve };
  }

  async function changeVisibility(visibility: Visibility) {
    const obstacle = visibility === 'public' ? findPublishingObstacle() : null;
    if (obstacle) {
      if (await confirm(obstacle.dialog)) obstacle.resolve();
      return;
    }
    const confirmation = getConfirmation(visibility);
    if (!confirmation || (await confirm(confirmation))) write.mutate(visibility);
  }

  return {
    changeVisibility,
    pendingVisibility: write.isPending ? write.variables : null,
    error: write.error,
  };
}
