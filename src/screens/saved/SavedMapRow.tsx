import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../components/feedback';
import { SyncBadge, VisitedProgress } from '../../components/library';
import { MAP_CARD_HEIGHT, MapCard } from '../../components/MapCard';
import { Button, Card, ListRow } from '../../components/ui';
import { useRemoveFromLibrary } from '../../hooks/useLibraryActions';
import { joinDetails } from '../../i18n';
import { toMedia } from '../../offline/cards';
import { radii } from '../../styles';
import type { MapRow } from './savedRows';

export function SavedMapRow({ row }: { row: MapRow }) {
  const navigation = useNavigation();
  const { item, card, visitedCount } = row;
  if (!card) return <Skeleton height={MAP_CARD_HEIGHT} radius={radii.card} />;
  if (!card.isAvailable || !card.summary) return <UnavailableMapRow row={row} />;

  const { covers, placeCount } = card.summary;
  const shareToken = item.shareToken ?? undefined;
  return (
    <MapCard
      map={{ ...card.summary, id: card.id, covers: covers.map(toMedia) }}
      onPress={() => navigation.navigate('MapDetail', { mapId: card.id, shareToken })}
      trailing={<SyncBadge syncState={item.syncState} />}
      footer={
        visitedCount > 0 && (
          <VisitedProgress visited={visitedCount} total={Math.max(placeCount, visitedCount)} />
        )
      }
    />
  );
}

function UnavailableMapRow({ row: { item, card } }: { row: MapRow }) {
  const { t } = useTranslation();
  const removeItem = useRemoveFromLibrary();
  const title = t('library.mapUnavailable');
  const failure = item.syncState === 'failed' && t('library.syncStates.failed');
  return (
    <Card padded={false}>
      <ListRow
        icon="eye-off-outline"
        title={title}
        subtitle={joinDetails(card?.summary?.title, failure)}
        trailing={
          <Button
            compact
            variant="text"
            label={t('library.remove')}
            accessibilityLabel={t('library.removeLabel', { name: card?.summary?.title ?? title })}
            onPress={() => removeItem('savedMaps', item.targetId)}
          />
        }
      />
    </Card>
  );
}
