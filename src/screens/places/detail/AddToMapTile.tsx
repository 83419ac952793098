import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, requestApi, type MapSummary, type Place } from '../../../api';
import { createMap } from '../../../api/maps';
import { useSnackbar } from '../../../components/feedback';
import { CountryPicker } from '../../../components/pickers/CountryPicker';
import { MapPicker } from '../../../components/pickers/MapPicker';
import { ActionTile } from '../../../components/place';
import { useRequireAccount } from '../../../contexts/SignInGateContext';
import { useMapWrite } from '../../../hooks/useMapWrite';
import { CopyNoteSheet } from './CopyNoteSheet';

type Step =
  | { kind: 'map' }
  /** A new map for a place whose country is unknown. */
  | { kind: 'country'; title: string }
  /** A public map, which takes no place without the user's own note. */
  | { kind: 'note'; map: MapSummary };

type Destination = { map: MapSummary; note?: string } | { title: string; countryCode: string };

interface AddToMapTileProps {
  place: Place;
  shareToken: string | undefined;
}

/** "Add to my map": copies the place's name and position to a map that the user chooses. */
export function AddToMapTile({ place, shareToken }: AddToMapTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const showSnackbar = useSnackbar();
  const [step, setStep] = useState<Step | null>(null);
  const [newMapId, setNewMapId] = useState(randomUUID);

  const copyPlace = useMapWrite(async (destination: Destination) => {
    const { map, note } =
      'map' in destination
        ? destination
        : { map: await createMap(newMapId, destination), note: undefined };
    const copy = await requestApi('post', '/places/{id}/copies', {
      path: { id: place.id },
      query: { shareToken },
      body: { mapId: map.id, note },
    });
    return { map, copy };
  });

  function addPlaceTo(destination: Destination) {
    copyPlace.mutate(destination, {
      onSuccess({ map, copy }) {
        setStep(null);
        setNewMapId(randomUUID());
        showSnackbar({
          message: t('editor.addToMap.done', { title: map.title }),
          action: {
            label: t(copy.note ? 'common.edit' : 'editor.addNote'),
            onPress: () => navigation.navigate('PlaceForm', { mapId: map.id, placeId: copy.id }),
          },
        });
      },
      onError(error) {
        // The map was published after the list was loaded.
        if (hasErrorCode(error, 'note_required') && 'map' in destination) {
          setStep({ kind: 'note', map: destination.map });
        }
      },
    });
  }

  function showStep(nextStep: Step | null) {
    copyPlace.reset();
    setStep(nextStep);
  }

  return (
    <>
      <ActionTile
        icon="add-circle-outline"
        label={t('editor.addToMap.action')}
        onPress={() => requireAccount(() => showStep({ kind: 'map' }))}
      />
      <MapPicker
        key={newMapId}
        visible={step?.kind === 'map'}
        isBusy={copyPlace.isPending}
        error={copyPlace.error}
        getDisabledReason={({ id }) =>
          id === place.mapId ? t('editor.errors.place_already_in_map') : null
        }
        onSelect={(map) =>
          map.visibility === 'public' ? showStep({ kind: 'note', map }) : addPlaceTo({ map })
        }
        onCreate={(title) =>
          place.countryCode
            ? addPlaceTo({ title, countryCode: place.countryCode })
            : showStep({ kind: 'country', title })
        }
        onClose={() => showStep(null)}
      />
      {step?.kind === 'country' && (
        <CountryPicker
          visible
          onSelect={(countryCode) => {
            showStep({ kind: 'map' });
            addPlaceTo({ title: step.title, countryCode });
          }}
          onClose={() => showStep({ kind: 'map' })}
        />
      )}
      <CopyNoteSheet
        visible={step?.kind === 'note'}
        placeName={place.name}
        isBusy={copyPlace.isPending}
        error={copyPlace.error}
        onSubmit={(note) => step?.kind === 'note' && addPlaceTo({ map: step.map, note })}
        onClose={() => showStep(null)}
      />
    </>
  );
}
