import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ForwardJob, UnresolvedPlace } from '../../api/forwards';
import { Notice } from '../../components/feedback';
import { Button } from '../../components/ui';
import { SCREEN_MARGIN, spacing } from '../../styles';
import { ImportReportNotice } from './ImportReportNotice';
import { CandidateRow, SectionTitleRow, UnresolvedRow } from './ReviewRows';
import type { Review, ReviewPlace } from './reviewState';
import { SourceCard } from './SourceCard';

type Row =
  | { kind: 'candidatesTitle' | 'unresolvedTitle'; place?: undefined }
  | { kind: 'candidate'; place: ReviewPlace }
  | { kind: 'unresolved'; place: UnresolvedPlace };

interface ReviewListProps {
  job: ForwardJob;
  review: Review;
  onCheck: (indexes: number[], isChecked: boolean) => void;
  onFind: (place: UnresolvedPlace) => void;
}

function buildRows({ places, unresolved }: Review, isUnresolvedFirst: boolean): Row[] {
  const candidateRows = places.map((place): Row => ({ kind: 'candidate', place }));
  const unresolvedRows = unresolved.map((place): Row => ({ kind: 'unresolved', place }));
  if (places.length > 0) candidateRows.unshift({ kind: 'candidatesTitle' });
  if (unresolved.length > 0) unresolvedRows.unshift({ kind: 'unresolvedTitle' });
  return isUnresolvedFirst
    ? [...unresolvedRows, ...candidateRows]
    : [...candidateRows, ...unresolvedRows];
}

export function ReviewList({ job, review, onCheck, onFind }: ReviewListProps) {
  const { t } = useTranslation();
  const { places, unresolved, selections } = review;
  // A custom map's located places are already saved, so the others need the attention.
  const rows = useMemo(() => buildRows(review, job.mapId !== null), [review, job.mapId]);
  const pins = useMemo(
    () => places.map((place) => ({ ...place, id: String(place.index) })),
    [places],
  );
  const areAllChecked = selections.length === places.length;

  function renderRow({ item: row }: { item: Row }) {
    switch (row.kind) {
      case 'candidatesTitle':
        return (
          <SectionTitleRow
            title={t('forwards.review.foundCount', { count: places.length })}
            action={
              <Button
                compact
                variant="text"
                label={t(
                  areAllChecked ? 'forwards.review.selectNone' : 'forwards.review.selectAll',
                )}
                onPress={() =>
                  onCheck(
                    places.map((place) => place.index),
                    !areAllChecked,
                  )
                }
                style={styles.titleAction}
              />
            }
          />
        );
      case 'candidate':
        return (
          <CandidateRow
            place={row.place}
            isLast={row.place === places.at(-1)}
            onChange={(isChecked) => onCheck([row.place.index], isChecked)}
          />
        );
      case 'unresolvedTitle':
        return (
          <SectionTitleRow
            title={t('forwards.review.unresolvedCount', { count: unresolved.length })}
            hint={t('forwards.review.unresolvedHint')}
          />
        );
      case 'unresolved':
        return (
          <UnresolvedRow
            place={row.place}
            isLast={row.place === unresolved.at(-1)}
            onFind={() => onFind(row.place)}
          />
        );
    }
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => `${row.kind}-${row.place?.index}`}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <SourceCard job={job} pins={pins} />
          {job.mapId !== null && (
            <Notice
              tone="success"
              icon="checkmark-circle"
              message={t('forwards.review.mapImported', { total: job.report.addedCount })}
            />
          )}
          {job.sourceType === 'social_post' && job.candidateCount === 0 && (
            <Notice message={t('forwards.review.notCharged')} />
          )}
          <ImportReportNotice report={job.report} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN },
  header: { gap: spacing.md },
  titleAction: { paddingHorizontal: 0 },
});
