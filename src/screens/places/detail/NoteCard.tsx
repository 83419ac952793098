import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '../../../api';
import { Avatar, Icon, Text, Touchable } from '../../../components/ui';
import { joinDetails } from '../../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../styles';

interface NoteCardProps {
  place: Place;
  shareToken: string | undefined;
}

/** Why the place is on the map, in the creator's words. The byline opens that map. */
export function NoteCard({ place, shareToken }: NoteCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  // A place that was forwarded to Saved belongs to no visible map.
  if (!place.note && place.mapTitle === null) return null;
  return (
    <View style={styles.card}>
      {place.note ? (
        <Text variant="note" userText selectable style={styles.note}>
          {place.note}
        </Text>
      ) : null}
      {place.mapTitle !== null && (
        <Touchable
          accessibilityLabel={joinDetails(
            t('place.openMap'),
            place.mapTitle,
            place.creator.displayName,
          )}
          onPress={() => navigation.navigate('MapDetail', { mapId: place.mapId, shareToken })}
          style={styles.byline}
        >
          <Avatar user={place.creator} size={32} />
          <View style={styles.names}>
            <Text variant="captionStrong" userText numberOfLines={1}>
              {place.creator.displayName}
            </Text>
            <Text variant="caption" color="textSecondary" userText numberOfLines={1}>
              {place.mapTitle}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="outline" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  note: { marginTop: 6 },
  byline: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
}));
