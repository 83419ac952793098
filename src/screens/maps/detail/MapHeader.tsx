import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapDetail } from '../../../api';
import { OfflineBanner } from '../../../components/feedback';
import { MapProgress, SaveMapButton } from '../../../components/library';
import { OwnerActions, OwnerVisibilityBadge } from '../../../components/sharing/OwnerActions';
import { Avatar, Flag, Text, Touchable, useIsLargeText } from '../../../components/ui';
import { getCountryName, joinDetails } from '../../../i18n';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../../styles';

/** A title that would not fit on one line at this width a character takes the smaller style. */
const TITLE_CHARACTER_WIDTH = 14;

interface MapHeaderProps {
  map: MapDetail;
  shareToken: string | undefined;
}

/** The top of Map Detail's list: country, title, owner and description. */
export const MapHeader = memo(function MapHeader({ map, shareToken }: MapHeaderProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText();
  return (
    <View style={styles.header}>
      <View>
        <View style={styles.row}>
          <Flag countryCode={map.countryCode} />
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {joinDetails(
              getCountryName(map.countryCode),
              t('common.placeCount', { count: map.places.length }),
            )}
          </Text>
        </View>
        <Text
          accessibilityRole="header"
          variant={map.title.length * TITLE_CHARACTER_WIDTH > width ? 'heading' : 'title'}
          userText
          style={styles.title}
        >
          {map.title}
        </Text>
      </View>
      <View style={isStacked ? styles.column : styles.row}>
        <OwnerLink map={map} />
        <OwnerVisibilityBadge map={map} />
        <SaveMapButton map={map} shareToken={shareToken} />
      </View>
      <OwnerActions map={map} />
      {map.description ? (
        <Text variant="noteSmall" color="textSecondary" userText>
          {map.description}
        </Text>
      ) : null}
      <MapProgress map={map} />
      <OfflineBanner />
    </View>
  );
});

function OwnerLink({ map }: { map: MapDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = map.owner.displayName;
  const content = (
    <>
      <Avatar user={map.owner} />
      <View style={styles.fill}>
        <Text variant="label" userText numberOfLines={1}>
          {name}
        </Text>
        {map.ownerMapCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('common.mapCount', { count: map.ownerMapCount }),
              t('common.countryCount', { count: map.ownerCountryCount }),
            )}
          </Text>
        )}
      </View>
    </>
  );
  // An owner without a public map has no profile to open.
  if (map.ownerMapCount === 0) return <View style={styles.owner}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={name}
      onPress={() => navigation.navigate('Creator', { userId: map.ownerId })}
      style={styles.owner}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { alignItems: 'flex-start', gap: spacing.sm },
  title: { marginTop: spacing.xs },
  owner: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  fill: { flex: 1 },
});
