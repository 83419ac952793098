import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTravelEstimate } from '../../hooks/useTravelEstimate';
import { formatDistance, formatTravelDuration } from '../../i18n/travel';
import { spacing } from '../../styles';
import type { Coordinates } from '../../utils/geo/coordinates';
import { Icon, Text } from '../ui';

const MODE_ICONS = { walking: 'walk', driving: 'car' } as const;

/** The time from the user to `place`, else its distance. Renders nothing without a position. */
export function TravelTime({ place }: { place: Coordinates }) {
  const { t } = useTranslation();
  const estimate = useTravelEstimate(place);
  if (!estimate) return null;

  const { mode, durationSeconds, distanceMeters } = estimate;
  const duration = durationSeconds === null ? null : formatTravelDuration(durationSeconds);
  const hasTime = mode !== null && duration !== null;
  return (
    <View style={styles.row}>
      <Icon
        name={hasTime ? MODE_ICONS[mode] : 'navigate-outline'}
        size={14}
        color="textSecondary"
      />
      <Text
        variant="caption"
        color="textSecondary"
        accessibilityLabel={hasTime ? t(`place.travelMode.${mode}`, { duration }) : undefined}
      >
        {duration ?? formatDistance(distanceMeters)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
