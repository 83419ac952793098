import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Place } from '../../api';
import { radii, spacing } from '../../styles';
import { Skeleton, SkeletonGroup } from '../feedback';
import { Avatar, Card, Photo, Text, Touchable, useIsLargeText } from '../ui';
import { TravelTime } from './TravelTime';

const THUMBNAIL_SIZE = 96;

interface PlaceCardProps {
  place: Place;
  onPress(): void;
  /** Replaces the creator's note, e.g. with highlighted text. */
  note?: ReactNode;
  noteLineCount?: number;
  /** A line under the name. */
  subtitle?: string;
  /** A control at the end of the card, outside its press target. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A place in a list or carousel: photo, name, the creator's note and the travel time. */
export function PlaceCard({
  place,
  onPress,
  note = place.note,
  noteLineCount = 2,
  subtitle,
  trailing,
  style,
}: PlaceCardProps) {
  const isStacked = useIsLargeText();
  return (
    <Card padded={false} style={[styles.card, style]} testID="place-card">
      <Touchable
        accessibilityLabel={[place.name, subtitle, place.creator.displayName, place.note]
          .filter(Boolean)
          .join('. ')}
        onPress={onPress}
        style={[styles.content, isStacked && styles.stacked]}
      >
        <Photo
          media={place.media[0]}
          category={place.category}
          style={isStacked ? styles.banner : styles.thumbnail}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong" userText numberOfLines={1}>
            {place.name}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <Text variant="noteSmall" userText numberOfLines={noteLineCount}>
            {note || place.address}
          </Text>
          <View style={styles.byline}>
            <Avatar user={place.creator} size={20} />
            <Text
              variant="caption"
              color="textSecondary"
              userText
              numberOfLines={1}
              style={styles.creator}
            >
              {place.creator.displayName}
            </Text>
            <TravelTime place={place} />
          </View>
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}

export function PlaceCardSkeleton({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <Card padded={false} style={[styles.card, style]}>
      <SkeletonGroup style={styles.content}>
        <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.thumbnail} />
        <View style={[styles.text, styles.skeletonLines]}>
          <Skeleton width="60%" height={16} />
          <Skeleton />
          <Skeleton width="40%" />
        </View>
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  thumbnail: {
    width: '30%',
    maxWidth: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  banner: { height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  text: { flexGrow: 1, flexShrink: 1, gap: 3 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  creator: { flexShrink: 1 },
  skeletonLines: { gap: spacing.md },
});
