import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Place } from '../../../api';
import type { MapPin } from '../../../components/map';
import { PagedScrollView } from '../../../components/PagedScrollView';
import { PlaceCard, PlaceCardSkeleton } from '../../../components/place';
import { Card, ListRow } from '../../../components/ui';
import { getPlaceQueryOptions } from '../../../hooks/usePlace';
import { createThemedStyles, getCategoryStyle, SCREEN_MARGIN, spacing } from '../../../styles';

/** How much of the next page shows beside the current one. */
const PEEK_WIDTH = 36;
const MAX_PAGE_WIDTH = 400;

interface PlaceCarouselProps {
  pins: MapPin[];
  selectedPin: MapPin | undefined;
  onSelect(pin: MapPin): void;
  onOpen(pin: MapPin): void;
}

export function PlaceCarousel({ pins, selectedPin, onSelect, onOpen }: PlaceCarouselProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const pageWidth = Math.min(
    MAX_PAGE_WIDTH,
    width - (pins.length > 1 ? PEEK_WIDTH : SCREEN_MARGIN),
  );
  const selectedIndex = pins.findIndex((pin) => pin === selectedPin);
  return (
    <PagedScrollView
      testID="place-carousel"
      pageWidth={pageWidth}
      endInset={width - pageWidth}
      onPageChange={(index) => pins[index] && onSelect(pins[index])}
    >
      {pins.map((pin, index) => (
        <View key={pin.id} style={styles.page}>
          <PinCard pin={pin} isReached={index <= selectedIndex + 1} onOpen={onOpen} />
        </View>
      ))}
    </PagedScrollView>
  );
}

function isPlace(pin: MapPin): pin is Place {
  return 'note' in pin;
}

interface PinCardProps {
  pin: MapPin;
  isReached: boolean;
  onOpen(pin: MapPin): void;
}

/** A tile's pin has no note or photo, so its card loads the place once the user gets near it. */
const PinCard = memo(function PinCard({ pin, isReached, onOpen }: PinCardProps) {
  const styles = useStyles();
  const { data, isError } = useQuery({
    ...getPlaceQueryOptions(pin.id),
    enabled: isReached && !isPlace(pin),
  });
  const onPress = () => onOpen(pin);
  const place = isPlace(pin) ? pin : data;
  if (place) return <PlaceCard place={place} onPress={onPress} style={styles.card} />;
  if (!isReached) return null;
  if (!isError) return <PlaceCardSkeleton style={styles.card} />;
  return (
    <Card padded={false} style={styles.card}>
      <ListRow title={pin.name} icon={getCategoryStyle(pin.category).icon} onPress={onPress} />
    </Card>
  );
});

const useStyles = createThemedStyles(({ shadows }) => ({
  page: {
    flexGrow: 1,
    paddingStart: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  card: { flexGrow: 1, justifyContent: 'center', boxShadow: shadows.floating },
}));
