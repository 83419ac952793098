import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, type MapDetail, type Place } from '../../api';
import { createPlace, updatePlace, type PlaceInput } from '../../api/maps';
import { ErrorNotice } from '../../components/feedback';
import { Button, Screen, TextField } from '../../components/ui';
import { textLimits } from '../../constants/limits';
import { useUploadQueue } from '../../contexts/UploadsContext';
import { useMapWrite } from '../../hooks/useMapWrite';
import { CategoryField } from './CategoryField';
import { DraftNotice } from './DraftNotice';
import { LocationField } from './LocationField';
import { MediaField } from './MediaField';
import { createPlaceSchema, getPlaceValues } from './schemas';
import { useDraftForm, type LoadedDraft } from './useDraftForm';

const LABELLED_FIELDS = [
  'name',
  'note',
  'category',
  'address',
  'bookingUrl',
  'discountText',
  'lat',
] as const;

interface PlaceFormProps {
  title: string;
  map: MapDetail;
  place: Place | undefined;
  loadedDraft: LoadedDraft;
}

export function PlaceForm({ title, map, place, loadedDraft }: PlaceFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uploadQueue = useUploadQueue();
  const isPublic = map.visibility === 'public';
  const savedValues = getPlaceValues(place);
  const schema = createPlaceSchema({ isNoteRequired: isPublic });
  const draftForm = useDraftForm(loadedDraft, schema, savedValues);
  const { form } = draftForm;
  const { control } = form;
  const placeId = place?.id ?? draftForm.newId;

  const savePlace = useMapWrite(
    async (input: PlaceInput) => {
      const { id } = await (place
        ? updatePlace(place, input)
        : createPlace(map.id, placeId, input));
      uploadQueue.release(placeId, id);
      await draftForm.finish();
    },
    { changesListings: isPublic },
  );
  const submitForm = form.handleSubmit((input) =>
    savePlace.mutate(input, {
      onSuccess: () => navigation.goBack(),
      onError(error) {
        if (!(error instanceof ApiError) || error.field !== 'bookingUrl') return;
        const message = t('editor.place.invalidBookingUrl');
        form.setError('bookingUrl', { message }, { shouldFocus: true });
      },
    }),
  );

  const savedTexts = {
    ...savedValues,
    category: t(`common.categories.${savedValues.category}`),
    lat: t('editor.conflict.movedPin'),
  };
  const conflicts = LABELLED_FIELDS.filter(
    (field) => !savePlace.isPending && draftForm.conflictingFields.includes(field),
  ).map((field) => ({ label: t(`editor.place.fields.${field}`), value: savedTexts[field] }));

  return (
    <Screen
      scroll
      title={title}
      leading="close"
      footer={
        <>
          <ErrorNotice error={savePlace.error} />
          <Button
            label={t(conflicts.length > 0 ? 'editor.conflict.saveMine' : 'editor.place.save')}
            loading={savePlace.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <DraftNotice
        isRestored={draftForm.isRestored}
        conflicts={conflicts}
        onDiscard={() => {
          uploadQueue.cancel((upload) => upload.placeId === placeId && upload.isHeld);
          draftForm.discard();
        }}
      />
      <TextField
        control={control}
        name="name"
        label={t('editor.place.fields.name')}
        maxCharacters={textLimits.placeName}
        autoCapitalize="words"
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('editor.place.fields.note')}
        placeholder={t('editor.place.notePlaceholder')}
        maxCharacters={textLimits.note}
      />
      <MediaField placeId={placeId} storedMedia={place?.media} />
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      <LocationField form={form} map={map} placeId={placeId} />
      <TextField
        control={control}
        name="address"
        label={t('editor.place.fields.address')}
        hint={t('editor.optional')}
      />
      <TextField
        control={control}
        name="bookingUrl"
        label={t('editor.place.fields.bookingUrl')}
        hint={t('editor.place.bookingUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="discountText"
        label={t('editor.place.fields.discountText')}
        hint={t('editor.place.discountHint')}
        maxCharacters={textLimits.discountText}
      />
    </Screen>
  );
}
