import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MapDetail } from '../../api';
import { createMap, updateMap, type MapInput } from '../../api/maps';
import { ErrorNotice, Notice } from '../../components/feedback';
import { Button, Screen, TextField } from '../../components/ui';
import { textLimits } from '../../constants/limits';
import { useSession } from '../../contexts/SessionContext';
import { useMapWrite } from '../../hooks/useMapWrite';
import { getCountryName } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { CountryField } from './CountryField';
import { DraftGate } from './DraftGate';
import { DraftNotice } from './DraftNotice';
import { OwnMapGate } from './OwnMapGate';
import { getMapValues, mapSchema } from './schemas';
import { SignedOutState } from './SignedOutState';
import { useDraftForm, type LoadedDraft } from './useDraftForm';

/** New map, or with `mapId` that map's title, country and description. */
export function MapFormScreen({ route: { params } }: RootScreenProps<'MapForm'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const mapId = params?.mapId;
  const title = t(mapId ? 'editor.map.editTitle' : 'myMaps.newMap');

  if (!user) {
    return (
      <Screen title={title} leading="close">
        <SignedOutState />
      </Screen>
    );
  }
  const renderForm = (map?: MapDetail) => (
    <DraftGate title={title} accountId={user.id} formKey={`map.${mapId ?? 'new'}`}>
      {(loadedDraft) => <MapForm title={title} map={map} loadedDraft={loadedDraft} />}
    </DraftGate>
  );
  if (!mapId) return renderForm();
  return (
    <OwnMapGate title={title} mapId={mapId}>
      {renderForm}
    </OwnMapGate>
  );
}

interface MapFormProps {
  title: string;
  map: MapDetail | undefined;
  loadedDraft: LoadedDraft;
}

function MapForm({ title, map, loadedDraft }: MapFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'MapForm'>['navigation']>();
  const savedValues = getMapValues(map);
  const draftForm = useDraftForm(loadedDraft, mapSchema, savedValues);
  const { control, handleSubmit } = draftForm.form;

  const saveMap = useMapWrite(
    async (input: MapInput) => {
      const savedMap = await (map ? updateMap(map, input) : createMap(draftForm.newId, input));
      await draftForm.finish();
      return savedMap;
    },
    { changesListings: map?.visibility === 'public' },
  );
  const submitForm = handleSubmit((input) =>
    saveMap.mutate(input, {
      onSuccess: ({ id }) =>
        map ? navigation.goBack() : navigation.replace('MapEditor', { mapId: id }),
    }),
  );

  const savedTexts = { ...savedValues, countryCode: getCountryName(savedValues.countryCode) };
  const conflicts = (['title', 'countryCode', 'description'] as const)
    .filter((field) => !saveMap.isPending && draftForm.conflictingFields.includes(field))
    .map((field) => ({ label: t(`editor.map.fields.${field}`), value: savedTexts[field] }));

  return (
    <Screen
      scroll
      title={title}
      leading="close"
      footer={
        <>
          <ErrorNotice error={saveMap.error} />
          <Button
            label={t(
              conflicts.length > 0
                ? 'editor.conflict.saveMine'
                : map
                  ? 'common.save'
                  : 'pickers.map.create',
            )}
            loading={saveMap.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <DraftNotice
        isRestored={draftForm.isRestored}
        conflicts={conflicts}
        onDiscard={draftForm.discard}
      />
      <TextField
        control={control}
        name="title"
        label={t('editor.map.fields.title')}
        placeholder={t('editor.map.titlePlaceholder')}
        maxCharacters={textLimits.mapTitle}
      />
      <Controller
        control={control}
        name="countryCode"
        render={({ field, fieldState }) => (
          <CountryField
            countryCode={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('editor.map.fields.description')}
        placeholder={t('editor.map.descriptionPlaceholder')}
        hint={t('editor.optional')}
        maxCharacters={textLimits.mapDescription}
      />
      {!map && <Notice icon="lock-closed" message={t('pickers.map.privateHint')} />}
    </Screen>
  );
}
