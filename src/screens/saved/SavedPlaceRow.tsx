import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '../../components/library';
import { DirectionsMenu } from '../../components/place/DirectionsMenu';
import {
  Card,
  Flag,
  IconButton,
  Photo,
  Text,
  Touchable,
  useIsLargeText,
} from '../../components/ui';
import { useLibrarySelector } from '../../contexts/LibraryContext';
import { useLocation } from '../../contexts/LocationContext';
import { useRemoveFromLibrary } from '../../hooks/useLibraryActions';
import { formatDate, joinDetails } from '../../i18n';
import { formatDistance } from '../../i18n/travel';
import { toMedia } from '../../offline/cards';
import type { Collection } from '../../offline/types';
import { radii, spacing } from '../../styles';
import { getDistanceMeters } from '../../utils/geo/coordinates';
import type { PlaceRow } from './savedRows';

export function SavedPlaceRow({ row, collection }: { row: PlaceRow; collection: Collection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position } = useLocation();
  const removeItem = useRemoveFromLibrary();
  const [isDirectionsOpen, setIsDirectionsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const { item, card } = row;
  // The saved map's token is the newer one if the map was shared again.
  const mapToken = useLibrarySelector(({ items }) => items.savedMaps.get(card.mapId)?.shareToken);
  const shareToken = mapToken ?? item.shareToken ?? undefined;

  const isVisit = collection === 'visits';
  const note = card.isAvailable ? card.noteExcerpt : t('library.placeUnavailable');
  const details = joinDetails(
    card.creator?.displayName,
    isVisit
      ? formatDate(item.savedAt)
      : position && formatDistance(getDistanceMeters(position, card)),
  );
  const content = (
    <>
      {!isLargeText && (
        <Photo
          media={card.thumbnail && toMedia(card.thumbnail)}
          category={card.category}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" userText numberOfLines={2}>
          {card.name}
        </Text>
        {note !== '' && (
          <Text
            variant={card.isAvailable ? 'noteSmall' : 'caption'}
            color={card.isAvailable ? 'text' : 'textSecondary'}
            userText
            numberOfLines={2}
          >
            {note}
          </Text>
        )}
        <View style={styles.details}>
          {card.countryCode && <Flag countryCode={card.countryCode} width={16} />}
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
            {details}
          </Text>
        </View>
      </View>
    </>
  );

  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        accessibilityLabel={[card.name, note, details].filter(Boolean).join('. ')}
        onPress={() =>
          card.isAvailable
            ? navigation.navigate('Place', { placeId: card.id, shareToken })
            : setIsDirectionsOpen(true)
        }
        style={styles.content}
      >
        {content}
      </Touchable>
      <View style={styles.controls}>
        <IconButton
          icon={isVisit ? 'checkmark-circle' : 'bookmark'}
          color={isVisit ? 'success' : 'primary'}
          accessibilityLabel={t('library.removeLabel', { name: card.name })}
          onPress={() => removeItem(collection, card.id)}
        />
        <SyncBadge syncState={item.syncState} isIconOnly iconSize={15} />
      </View>
      <DirectionsMenu
        destination={card}
        visible={isDirectionsOpen}
        onClose={() => setIsDirectionsOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingEnd: 0,
  },
  thumbnail: { width: '30%', maxWidth: 88, height: 88, borderRadius: radii.thumbnail },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  controls: { alignItems: 'center', justifyContent: 'space-between', paddingBottom: spacing.md },
});
