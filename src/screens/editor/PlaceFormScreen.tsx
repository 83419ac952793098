import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { DraftGate } from './DraftGate';
import { OwnMapGate } from './OwnMapGate';
import { PlaceForm } from './PlaceForm';

/** Adds a place to a map, or with `placeId` edits one. */
export function PlaceFormScreen({ navigation, route }: RootScreenProps<'PlaceForm'>) {
  const { t } = useTranslation();
  const { mapId, placeId } = route.params;
  const title = t(placeId ? 'editor.place.editTitle' : 'editor.place.newTitle');

  return (
    <OwnMapGate title={title} mapId={mapId}>
      {(map) => {
        const place = map.places.find(({ id }) => id === placeId);
        if (placeId && !place) {
          return (
            <Screen title={title} leading="close">
              <StateView
                icon="location-outline"
                title={t('place.unavailable.title')}
                message={t('editor.place.unavailable')}
                action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
              />
            </Screen>
          );
        }
        const formKey = `place.${mapId}.${placeId ?? 'new'}`;
        return (
          <DraftGate title={title} accountId={map.ownerId} formKey={formKey}>
            {(loadedDraft) => (
              <PlaceForm title={title} map={map} place={place} loadedDraft={loadedDraft} />
            )}
          </DraftGate>
        );
      }}
    </OwnMapGate>
  );
}
