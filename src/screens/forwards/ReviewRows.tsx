import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UnresolvedPlace } from '../../api/forwards';
import { Badge, Button, Checkbox, Text, useIsLargeText } from '../../components/ui';
import { joinDetails } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../styles';
import { MIN_CHECKED_CONFIDENCE, type ReviewPlace } from './reviewState';

const HIGH_CONFIDENCE = 0.7;

/** The top of a card whose rows are separate list items. */
export function SectionTitleRow({
  title,
  hint,
  action,
}: {
  title: string;
  hint?: string;
  action?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.titleRow]}>
      <RowContent trailing={action}>
        <View style={styles.titleText}>
          <Text accessibilityRole="header" variant="bodyStrong">
            {title}
          </Text>
          {hint && <Caption text={hint} />}
        </View>
      </RowContent>
    </View>
  );
}

function CardRow({ isLast, children }: { isLast: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isLast && styles.lastSegment]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

/** Text with a badge or button at its end, or below it when the text is large. */
function RowContent({ children, trailing }: { children: ReactNode; trailing: ReactNode }) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stackedContent : styles.content}>
      <View style={[styles.text, !isStacked && styles.fill]}>{children}</View>
      <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
    </View>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" userText>
      {text}
    </Text>
  );
}

function PlaceText({
  name,
  details,
  note,
}: {
  name: string;
  details: string | null;
  note: string;
}) {
  return (
    <>
      <Text variant="bodyStrong" userText>
        {name}
      </Text>
      {details ? <Caption text={details} /> : null}
      {note !== '' && (
        <Text variant="noteSmall" userText align="start" numberOfLines={2}>
          {note}
        </Text>
      )}
    </>
  );
}

function useConfidenceBadge({ confidence, isSaved }: ReviewPlace) {
  const { t } = useTranslation();
  if (isSaved)
    return { label: t('forwards.review.saved'), tone: 'primary', icon: 'checkmark' } as const;
  if (confidence === null)
    return { label: t('forwards.review.placedByYou'), tone: 'primary' } as const;
  if (confidence === 1) return { label: t('forwards.review.exact'), tone: 'success' } as const;
  // Rounding down keeps an unchecked 0.399 below 40%. The epsilon absorbs binary rounding.
  const label = t('forwards.review.match', { percent: Math.floor(confidence * 100 + 1e-9) });
  if (confidence < MIN_CHECKED_CONFIDENCE) return { label, tone: 'accent' } as const;
  return { label, tone: confidence < HIGH_CONFIDENCE ? 'neutral' : 'success' } as const;
}

interface CandidateRowProps {
  place: ReviewPlace;
  isLast: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CandidateRow({ place, isLast, onChange }: CandidateRowProps) {
  const styles = useStyles();
  const badge = useConfidenceBadge(place);
  return (
    <CardRow isLast={isLast}>
      <Checkbox
        label={[place.name, place.address, badge.label].filter(Boolean).join(', ')}
        checked={place.isChecked}
        onChange={onChange}
        style={styles.checkbox}
      >
        <RowContent trailing={<Badge {...badge} />}>
          <PlaceText
            name={place.name}
            details={place.layer ? joinDetails(place.layer, place.address) : place.address}
            note={place.note}
          />
        </RowContent>
      </Checkbox>
    </CardRow>
  );
}

interface UnresolvedRowProps {
  place: UnresolvedPlace;
  isLast: boolean;
  onFind: () => void;
}

export function UnresolvedRow({ place, isLast, onFind }: UnresolvedRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const address = place.address === place.name ? null : place.address;
  const findButton = (
    <Button
      compact
      variant="tonal"
      icon="locate-outline"
      label={t('forwards.review.findOnMap')}
      accessibilityLabel={t('forwards.review.findNameOnMap', { name: place.name })}
      onPress={onFind}
      style={styles.findButton}
    />
  );
  return (
    <CardRow isLast={isLast}>
      <View style={styles.checkbox}>
        <RowContent trailing={findButton}>
          <PlaceText
            name={place.name}
            details={joinDetails(place.isSaved && t('forwards.review.saved'), address)}
            note={place.note}
          />
        </RowContent>
      </View>
    </CardRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  titleRow: {
    marginTop: spacing.md,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  titleText: { paddingVertical: 14 },
  lastSegment: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  checkbox: { paddingVertical: spacing.md },
  stackedContent: { gap: spacing.xs },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  text: { gap: 1 },
  trailing: { maxWidth: '50%' },
  stackedTrailing: { alignItems: 'flex-start' },
  findButton: { paddingHorizontal: spacing.md },
}));
