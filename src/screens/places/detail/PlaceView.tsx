import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '../../../api';
import { OfflineBanner } from '../../../components/feedback';
import { VisitedTile } from '../../../components/library';
import { ActionTileRow, CategoryLabel, TravelTime } from '../../../components/place';
import { PlaceSocialTiles } from '../../../components/social';
import { Flag, Text } from '../../../components/ui';
import { getCountryName } from '../../../i18n';
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '../../../styles';
import { AddToMapTile } from './AddToMapTile';
import { BookingCard } from './BookingCard';
import { DirectionsButton } from './DirectionsButton';
import { EditPlaceTile } from './EditPlaceTile';
import { MediaCarousel } from './MediaCarousel';
import { NoteCard } from './NoteCard';
import { PlaceAddress } from './PlaceAddress';
import { PlaceCredit } from './PlaceCredit';
import { PLACE_TOOLBAR_HEIGHT, PlaceToolbar } from './PlaceToolbar';

/** The share of the window's height that the media takes, with and without any media. */
const MEDIA_HEIGHT_RATIO = 0.42;
const FALLBACK_HEIGHT_RATIO = 0.28;
/** Names longer than this take the smaller heading style. */
const LONG_NAME_LENGTH = 40;

interface PlaceViewProps {
  place: Place;
  shareToken: string | undefined;
}

export function PlaceView({ place, shareToken }: PlaceViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const mediaHeight =
    height * (place.media.length > 0 ? MEDIA_HEIGHT_RATIO : FALLBACK_HEIGHT_RATIO);
  const toolbarHeight = insets.top + PLACE_TOOLBAR_HEIGHT;
  const [isMediaVisible, setIsMediaVisible] = useState(true);

  return (
    <View style={styles.screen}>
      {isFocused && isMediaVisible && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsMediaVisible(nativeEvent.contentOffset.y < mediaHeight - radii.sheet - toolbarHeight)
        }
      >
        <MediaCarousel place={place} height={mediaHeight} isVisible={isFocused && isMediaVisible} />
        <View style={styles.body}>
          <View style={styles.heading}>
            <View style={styles.details}>
              <CategoryLabel category={place.category} />
              {place.countryCode && (
                <View style={styles.country}>
                  <Flag countryCode={place.countryCode} width={16} />
                  <Text variant="caption" color="textSecondary">
                    {getCountryName(place.countryCode)}
                  </Text>
                </View>
              )}
              <TravelTime place={place} />
            </View>
            <Text
              accessibilityRole="header"
              variant={place.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
              userText
            >
              {place.name}
            </Text>
          </View>
          <NoteCard place={place} shareToken={shareToken} />
          <ActionTileRow>
            <AddToMapTile place={place} shareToken={shareToken} />
            <EditPlaceTile place={place} />
            <VisitedTile place={place} shareToken={shareToken} />
            <PlaceSocialTiles place={place} />
          </ActionTileRow>
          <PlaceCredit place={place} />
          <BookingCard place={place} shareToken={shareToken} />
          <PlaceAddress place={place} />
        </View>
      </ScrollView>
      <PlaceToolbar place={place} shareToken={shareToken} isOnMedia={isMediaVisible} />
      <OfflineBanner />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <DirectionsButton destination={place} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: SCREEN_MARGIN,
    paddingTop: 20,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  heading: { gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  country: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
