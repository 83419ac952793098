import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapSummary } from '../api';
import { getCountryName, joinDetails } from '../i18n';
import { fillGradients, selectFillName, spacing } from '../styles';
import { Card, CompactText, Flag, Photo, Text, Touchable } from './ui';

export const MAP_CARD_HEIGHT = 204;

type MapCardData = Pick<
  MapSummary,
  'id' | 'title' | 'countryCode' | 'owner' | 'placeCount' | 'covers'
>;

interface MapCardProps {
  map: MapCardData;
  onPress: () => void;
  /** What precedes the place count. */
  byline?: 'owner' | 'country';
  /** A badge or a button beside the title. */
  trailing?: ReactNode;
  /** A row below the title, such as visited progress. */
  footer?: ReactNode;
}

/** The gradient and icon of a map without photos; stable for the map. */
export function getMapFallback(map: Pick<MapSummary, 'id'>) {
  return { gradient: fillGradients[selectFillName(map.id)], icon: 'map' } as const;
}

function Collage({ map }: { map: MapCardData }) {
  const [mainCover, ...sideCovers] = map.covers;
  const fallback = getMapFallback(map);
  return (
    <View style={[styles.collage, !mainCover && styles.emptyCollage]}>
      <Photo
        media={mainCover}
        size={sideCovers.length > 0 ? 'thumbnail' : 'full'}
        fallback={fallback}
        iconSize={36}
        style={styles.mainPhoto}
      />
      {sideCovers.length > 0 && (
        <View style={styles.sidePhotos}>
          {sideCovers.slice(0, 2).map((cover) => (
            <Photo key={cover.id} media={cover} fallback={fallback} style={styles.fill} />
          ))}
        </View>
      )}
    </View>
  );
}

export function MapCard({ map, onPress, byline = 'owner', trailing, footer }: MapCardProps) {
  const { t } = useTranslation();
  const details = joinDetails(
    byline === 'owner' ? map.owner.displayName : getCountryName(map.countryCode),
    t('common.placeCount', { count: map.placeCount }),
  );
  return (
    <Card padded={false}>
      {/* The title row is the accessible control, so that `trailing` can be a separate one. */}
      <Touchable aria-hidden tabIndex={-1} accessibilityLabel="" onPress={onPress}>
        <Collage map={map} />
      </Touchable>
      <View style={styles.titleRow}>
        <Touchable
          accessibilityLabel={`${map.title}, ${details}`}
          onPress={onPress}
          style={styles.text}
        >
          <Text variant="bodyStrong" userText numberOfLines={2}>
            {map.title}
          </Text>
          <View style={styles.detailsRow}>
            <Flag countryCode={map.countryCode} width={18} />
            <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.fill}>
              {details}
            </Text>
          </View>
        </Touchable>
        {trailing && (
          <View style={styles.trailing}>
            <CompactText>{trailing}</CompactText>
          </View>
        )}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  collage: { height: 140, flexDirection: 'row', gap: 2 },
  emptyCollage: { height: 96 },
  mainPhoto: { flex: 2 },
  sidePhotos: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
  detailsRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailing: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', paddingEnd: 14 },
  footer: { paddingHorizontal: 14, paddingBottom: 14 },
});
