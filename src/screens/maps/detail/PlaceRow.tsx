import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '../../../api';
import { VisitedCheckbox } from '../../../components/library';
import { CategoryLabel, TravelTime } from '../../../components/place';
import { Photo, Text, Touchable } from '../../../components/ui';
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '../../../styles';

/** `number` is the 1-based position in the map, which the place's pin shows too. */
export interface NumberedPlace extends Place {
  number: number;
}

interface PlaceRowProps {
  place: NumberedPlace;
  shareToken: string | undefined;
  isSelected: boolean;
  onOpen(place: Place): void;
  onShowOnMap(place: NumberedPlace): void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  shareToken,
  isSelected,
  onOpen,
  onShowOnMap,
}: PlaceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="place-row" style={[styles.frame, isSelected && styles.selected]}>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={t('mapDetail.showOnMap', { name: place.name })}
          onPress={() => onShowOnMap(place)}
        >
          <Photo media={place.media[0]} category={place.category} style={styles.thumbnail}>
            <View style={styles.numberBadge}>
              <Text variant="tab" align="center" allowFontScaling={false}>
                {place.number}
              </Text>
            </View>
          </Photo>
        </Touchable>
        <Touchable
          accessibilityLabel={[place.name, place.note].join('. ')}
          aria-selected={isSelected}
          onPress={() => onOpen(place)}
          style={styles.text}
        >
          <Text variant="bodyStrong" userText numberOfLines={2}>
            {place.name}
          </Text>
          <View style={styles.details}>
            <CategoryLabel category={place.category} />
            {place.layer && (
              <Text variant="caption" color="textSecondary" userText numberOfLines={1}>
                {place.layer}
              </Text>
            )}
            <TravelTime place={place} />
          </View>
          <Text variant="noteSmall" userText numberOfLines={3}>
            {place.note || place.address}
          </Text>
        </Touchable>
        <VisitedCheckbox place={place} shareToken={shareToken} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { paddingHorizontal: SCREEN_MARGIN },
  selected: { backgroundColor: colors.primaryContainer },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  thumbnail: { width: 76, height: 76, borderRadius: radii.thumbnail },
  numberBadge: {
    position: 'absolute',
    top: spacing.xs,
    start: spacing.xs,
    minWidth: 22,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, minHeight: 76, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
}));
