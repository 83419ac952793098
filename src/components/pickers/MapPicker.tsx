import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { flattenPages, type MapSummary } from '../../api';
import { textLimits } from '../../constants/limits';
import { useOwnMaps } from '../../hooks/useOwnMaps';
import { getCountryName, joinDetails } from '../../i18n';
import { SCREEN_MARGIN, spacing } from '../../styles';
import { createTextSchema } from '../../utils/validation';
import { ErrorNotice, RowsSkeleton } from '../feedback';
import { Button, Flag, ListRow, Sheet, TextField } from '../ui';

interface MapPickerProps {
  visible: boolean;
  /** The initial title of a new map. */
  suggestedTitle?: string;
  /** True while the caller saves to the chosen map. */
  isBusy: boolean;
  error: unknown;
  /** Returns why `map` cannot be chosen, or null. */
  getDisabledReason?: (map: MapSummary) => string | null;
  onSelect: (map: MapSummary) => void;
  onCreate: (title: string) => void;
  onClose: () => void;
}

const newMapSchema = z.object({ title: createTextSchema(textLimits.mapTitle, { required: true }) });

/** A sheet in which the user chooses one of their maps, or names a new one. */
export function MapPicker(props: MapPickerProps) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  // The form outlives the sheet, so closing the sheet loses no typed title.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newMapSchema),
    defaultValues: { title: props.suggestedTitle ?? '' },
  });
  const submitTitle = () => void handleSubmit(({ title }) => props.onCreate(title))();

  return (
    <Sheet
      visible={props.visible}
      title={t(isCreating ? 'pickers.map.newMap' : 'pickers.map.title')}
      padded={false}
      onClose={() => {
        setIsCreating(false);
        props.onClose();
      }}
    >
      <ErrorNotice error={props.error} style={styles.notice} />
      {isCreating ? (
        <View style={styles.form}>
          <TextField
            control={control}
            name="title"
            label={t('pickers.map.titleLabel')}
            hint={t('pickers.map.privateHint')}
            maxCharacters={textLimits.mapTitle}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submitTitle}
          />
          <Button label={t('pickers.map.create')} loading={props.isBusy} onPress={submitTitle} />
        </View>
      ) : (
        <>
          <ListRow
            icon="add"
            title={t('pickers.map.newMap')}
            disabled={props.isBusy}
            onPress={() => setIsCreating(true)}
          />
          <OwnMapRows {...props} />
        </>
      )}
    </Sheet>
  );
}

function OwnMapRows({ isBusy, getDisabledReason, onSelect }: MapPickerProps) {
  const { t } = useTranslation();
  const query = useOwnMaps();
  if (query.isPending) return <RowsSkeleton count={2} />;
  return (
    <>
      {(query.data ? flattenPages(query.data) : []).map((map) => {
        const disabledReason = getDisabledReason?.(map) ?? null;
        return (
          <ListRow
            key={map.id}
            leading={<Flag countryCode={map.countryCode} width={36} />}
            title={map.title}
            subtitle={
              disabledReason ??
              joinDetails(
                getCountryName(map.countryCode),
                t('common.placeCount', { count: map.placeCount }),
              )
            }
            trailing={null}
            disabled={isBusy || disabledReason !== null}
            onPress={() => onSelect(map)}
          />
        );
      })}
      <ErrorNotice error={query.error} onRetry={query.refetch} style={styles.notice} />
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.more')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm },
  form: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN },
});
