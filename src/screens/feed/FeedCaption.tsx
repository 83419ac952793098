import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceDetail } from '../../api/social';
import { FollowButton } from '../../components/social';
import { Avatar, Flag, Icon, Text, Touchable } from '../../components/ui';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { getCountryName, joinDetails } from '../../i18n';
import { formatDistance } from '../../i18n/travel';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import { FeedNote } from './FeedNote';

export const FeedCaption = memo(function FeedCaption({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const { creator, countryCode, distanceMeters } = place;
  const mapLabel = joinDetails(t('feed.openMap'), place.mapTitle);
  const details = joinDetails(
    countryCode && getCountryName(countryCode),
    place.category && t(`common.categories.${place.category}`),
    distanceMeters !== null && formatDistance(distanceMeters),
  );

  return (
    <>
      <View style={[styles.row, styles.byline]}>
        <Touchable
          accessibilityRole="link"
          accessibilityLabel={creator.displayName}
          onPress={() => navigation.navigate('Creator', { userId: creator.id })}
          style={[styles.row, styles.creator]}
        >
          <Avatar user={creator} size={34} />
          <Text
            variant="bodyStrong"
            color="onMedia"
            userText
            numberOfLines={1}
            style={styles.shrink}
          >
            {creator.displayName}
          </Text>
        </Touchable>
        <FollowButton
          variant="media"
          user={creator}
          isFollowed={place.isCreatorFollowed}
          requestedAt={place.requestedAt}
        />
      </View>
      <Touchable
        accessibilityLabel={joinDetails(t('feed.openPlace', { name: place.name }), details)}
        onPress={() => openPlace(place)}
        style={styles.heading}
      >
        <Text
          variant="title"
          color="onMedia"
          userText
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
        >
          {place.name}
        </Text>
        <View style={styles.row}>
          {countryCode && <Flag countryCode={countryCode} width={18} />}
          <Text variant="caption" color="onMedia" style={styles.shrink}>
            {details}
          </Text>
        </View>
      </Touchable>
      {place.note ? <FeedNote note={place.note} /> : null}
      <Touchable
        accessibilityLabel={mapLabel}
        onPress={() => navigation.navigate('MapDetail', { mapId: place.mapId })}
        style={[styles.row, styles.mapButton]}
      >
        <Icon name="map-outline" size={18} color="onMedia" />
        <Text variant="label" color="onMedia" style={styles.fixed}>
          {`${t('feed.openMap')} ·`}
        </Text>
        <Text variant="label" color="onMedia" userText numberOfLines={1} style={styles.mapTitle}>
          {place.mapTitle}
        </Text>
      </Touchable>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  byline: { pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrink: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  creator: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  heading: { gap: 2 },
  mapButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.mediaControl,
  },
  mapTitle: { flexShrink: 1, marginStart: -spacing.xs },
}));
