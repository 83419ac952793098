import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ForwardJob, SaveDestination, UnresolvedPlace } from '../../api/forwards';
import { ErrorNotice, useSnackbar } from '../../components/feedback';
import { useQuotaFooter } from '../../components/forwards/useQuotaFooter';
import { MapPicker } from '../../components/pickers/MapPicker';
import { PlacePicker } from '../../components/pickers/PlacePicker';
import { Button, Screen } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveForward } from '../../hooks/useForwards';
import { joinDetails } from '../../i18n';
import { spacing } from '../../styles';
import { ReviewList } from './ReviewList';
import { buildReview, type ReviewEdits } from './reviewState';

/** The places of a ready job, to check, position and save. */
export function ReviewView({ job }: { job: ForwardJob }) {
  const { t } = useTranslation();
  const quotaFooter = useQuotaFooter();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const saveForward = useSaveForward(job.id);
  const [edits, setEdits] = useState<ReviewEdits>({ checked: {}, placements: {} });
  const [placeToFind, setPlaceToFind] = useState<UnresolvedPlace | null>(null);
  const [isMapPickerOpen, setIsMapPickerOpen] = useState(false);
  // One id for every attempt, so that a retry after a lost reply creates no second map.
  const [newMapId] = useState(randomUUID);
  const review = useMemo(() => buildReview(job, edits), [job, edits]);
  const disableDiscardGuard = useDiscardGuard(Object.keys(edits.placements).length > 0);
  const count = review.selections.length;

  function openMap(mapId: string) {
    navigation.dispatch(StackActions.replace('MapDetail', { mapId }));
  }

  function savePlaces(destination: SaveDestination) {
    if (saveForward.isPending) return;
    saveForward.mutate(
      { places: review.selections, destination },
      {
        onSuccess({ mapId, addedCount, duplicateCount }) {
          const message = joinDetails(
            addedCount > 0 && t('forwards.status.saved', { count: addedCount }),
            duplicateCount > 0 && t('forwards.review.alreadyThere', { count: duplicateCount }),
          );
          showSnackbar({ message });
          disableDiscardGuard();
          if (mapId) openMap(mapId);
          else
            navigation.dispatch(
              StackActions.popTo('Tabs', {
                screen: 'Saved',
                params: { collection: 'savedPlaces' },
              }),
            );
        },
      },
    );
  }

  function checkPlaces(indexes: number[], isChecked: boolean) {
    const changes = Object.fromEntries(indexes.map((index) => [index, isChecked]));
    setEdits({ ...edits, checked: { ...edits.checked, ...changes } });
  }

  const importedMapId = job.mapId;
  const actions = importedMapId ? (
    <Button
      label={
        count > 0 ? t('forwards.review.addToImportedMap', { count }) : t('forwards.review.openMap')
      }
      loading={saveForward.isPending}
      onPress={() =>
        count > 0 ? savePlaces({ kind: 'map', mapId: importedMapId }) : openMap(importedMapId)
      }
    />
  ) : (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        label={t('forwards.review.addToMap')}
        disabled={count === 0}
        onPress={() => {
          saveForward.reset();
          setIsMapPickerOpen(true);
        }}
        style={styles.action}
      />
      <Button
        label={count > 0 ? t('forwards.review.savePlaces', { count }) : t('common.save')}
        disabled={count === 0}
        loading={saveForward.isPending && !isMapPickerOpen}
        onPress={() => savePlaces({ kind: 'saved_places' })}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen
      title={t(`forwards.titles.${job.sourceType}`)}
      footer={
        <>
          {!isMapPickerOpen && <ErrorNotice error={saveForward.error} />}
          {quotaFooter}
          {actions}
        </>
      }
    >
      <ReviewList job={job} review={review} onCheck={checkPlaces} onFind={setPlaceToFind} />
      {placeToFind && (
        <PlacePicker
          title={t('forwards.review.findOnMap')}
          initialQuery={placeToFind.name}
          near={placeToFind.near ?? review.places[0]}
          onClose={() => setPlaceToFind(null)}
          onPick={(placement) => {
            setEdits({
              ...edits,
              placements: { ...edits.placements, [placeToFind.index]: placement },
            });
            setPlaceToFind(null);
          }}
        />
      )}
      <MapPicker
        visible={isMapPickerOpen}
        suggestedTitle={
          job.sourceType === 'map_list' || job.sourceType === 'file' ? (job.title ?? '') : ''
        }
        isBusy={saveForward.isPending}
        error={saveForward.error}
        getDisabledReason={(map) =>
          map.visibility === 'public' ? t('forwards.review.publicMap') : null
        }
        onClose={() => setIsMapPickerOpen(false)}
        onSelect={(map) => savePlaces({ kind: 'map', mapId: map.id })}
        onCreate={(title) => savePlaces({ kind: 'new_map', mapId: newMapId, title })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
