import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapPin } from '../../../components/map';
import { PlaceCardSkeleton } from '../../../components/place';
import { Text } from '../../../components/ui';
import { useIsOnline } from '../../../contexts/ConnectivityContext';
import { useLocation } from '../../../contexts/LocationContext';
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '../../../styles';
import { MapMessage } from './MapMessage';
import { PlaceCarousel } from './PlaceCarousel';
import type { ExplorePlaces } from './useExplorePlaces';

/** The height of the carousel. Shorter content keeps it, so that the map does not shift. */
const MIN_FOOTER_HEIGHT = 136;

interface ExploreFooterProps {
  places: ExplorePlaces;
  onSelect(pin: MapPin): void;
  onOpen(pin: MapPin): void;
  onBrowse(): void;
  /** Set while a category filter is on. */
  onClearFilter: (() => void) | undefined;
}

/** The bottom of the map: the place cards, or the reason that there are none. */
export function ExploreFooter({
  places,
  onSelect,
  onOpen,
  onBrowse,
  onClearFilter,
}: ExploreFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { problem, requestLocation } = useLocation();
  const isOnline = useIsOnline();
  const { cards } = places;
  const browseAction = { label: t('explore.chooseCountry'), onPress: onBrowse };

  function renderMessage() {
    if (problem) {
      const locationAction = { label: t(`location.${problem}.action`), onPress: requestLocation };
      return (
        <MapMessage
          icon="navigate"
          title={t(`location.${problem}.title`)}
          message={t(`location.${problem}.message`)}
          action={problem === 'undetermined' ? locationAction : browseAction}
          secondaryAction={problem === 'undetermined' ? browseAction : locationAction}
        />
      );
    }
    if (places.error || !isOnline) return null;
    if (!cards) return <PlaceCardSkeleton />;
    if (places.isNearby) {
      return (
        <MapMessage
          icon="compass"
          title={t('explore.empty.title')}
          message={t(onClearFilter ? 'explore.empty.filteredMessage' : 'explore.empty.message')}
          action={
            onClearFilter
              ? { label: t('explore.empty.clearFilter'), onPress: onClearFilter }
              : browseAction
          }
        />
      );
    }
    return (
      <View style={styles.hint}>
        <Text variant="label" align="center">
          {t(places.hasPlacesInView ? 'explore.zoomInHint' : 'explore.emptyArea')}
        </Text>
      </View>
    );
  }

  if (!cards?.length) return <View style={styles.message}>{renderMessage()}</View>;
  return (
    <PlaceCarousel
      key={places.cardsKey}
      pins={cards}
      selectedPin={places.selectedPin}
      onSelect={onSelect}
      onOpen={onOpen}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  message: {
    minHeight: MIN_FOOTER_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
