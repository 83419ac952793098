import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CardsSkeleton, OfflineState, RowsSkeleton, StateView } from '../../components/feedback';
import { useLibraryAccess, useLibrarySelector } from '../../contexts/LibraryContext';
import type { Collection } from '../../offline/types';

const ICONS = {
  savedMaps: 'map-outline',
  savedPlaces: 'bookmark-outline',
  visits: 'checkmark-circle-outline',
} as const;

interface SavedEmptyStateProps {
  collection: Collection;
  /** Set when the tab has rows, none of which matches. */
  onClearFilters: (() => void) | undefined;
}

/** Whatever takes the place of the rows: loading, failure, no match, or nothing saved yet. */
export function SavedEmptyState({ collection, onClearFilters }: SavedEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library, hasOpenFailed, retryOpen } = useLibraryAccess();
  const isFirstSyncDue = useLibrarySelector((snapshot) => snapshot.isFirstSyncDue);
  // Until the first sync, an empty list does not mean an empty library.
  const firstSync = useQuery({
    queryKey: ['library', 'firstSync'],
    queryFn: async () => (await library?.sync()) ?? false,
    enabled: isFirstSyncDue,
  });

  if (hasOpenFailed) {
    return (
      <StateView
        icon="alert-circle-outline"
        title={t('library.readFailed.title')}
        message={t('library.readFailed.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retryOpen }}
      />
    );
  }
  if (onClearFilters) {
    return (
      <StateView
        icon="search-outline"
        title={t('library.noMatches.title')}
        message={t('library.noMatches.message')}
        action={{ label: t('library.noMatches.action'), variant: 'tonal', onPress: onClearFilters }}
      />
    );
  }
  if (!library || (isFirstSyncDue && firstSync.isFetching)) {
    return collection === 'savedMaps' ? <CardsSkeleton count={3} /> : <RowsSkeleton />;
  }
  if (isFirstSyncDue) return <OfflineState onRetry={() => void firstSync.refetch()} />;
  return (
    <StateView
      icon={ICONS[collection]}
      title={t(`library.empty.${collection}.title`)}
      message={t(`library.empty.${collection}.message`)}
      action={{
        label: t('library.empty.action'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Explore', params: { mode: 'browse' } }),
      }}
    />
  );
}
