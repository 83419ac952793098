import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapDetail } from '../../api';
import { useLibrarySelector } from '../../contexts/LibraryContext';
import { useSyncState } from '../../hooks/useLibraryActions';
import { spacing } from '../../styles';
import { ProgressBar, Text } from '../ui';
import { SyncBadge } from './SyncBadge';

export function VisitedProgress({ visited, total }: { visited: number; total: number }) {
  const { t } = useTranslation();
  const label = t('library.progress', { visited, total });
  return (
    <View style={styles.progress}>
      <ProgressBar progress={visited / total} accessibilityLabel={label} style={styles.bar} />
      <Text aria-hidden variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Map Detail's visited progress, and the sync state of its save. */
export function MapProgress({ map }: { map: MapDetail }) {
  const syncState = useSyncState('savedMaps', map.id);
  const visited = useLibrarySelector(
    ({ items }) => map.places.filter(({ id }) => items.visits.has(id)).length,
  );
  if (map.places.length === 0) return null;
  return (
    <View style={styles.row}>
      <VisitedProgress visited={visited} total={map.places.length} />
      {syncState && <SyncBadge syncState={syncState} isIconOnly />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  bar: { flex: 1, minWidth: 48 },
  label: { flexShrink: 1 },
});
