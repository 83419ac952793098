import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapStatistics } from '../../api/social';
import { CardsSkeleton, StateView } from '../../components/feedback';
import { Card, Flag, Icon, Text, Touchable, useIsLargeText } from '../../components/ui';
import { useMapStatistics } from '../../hooks/useSocialLists';
import { formatNumber } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import { AccountScreen } from './AccountScreen';
import { QueryList } from './QueryList';

const totals = [
  { name: 'saveCount', icon: 'map-outline' },
  { name: 'placeSaveCount', icon: 'bookmark-outline' },
  { name: 'visitCount', icon: 'checkmark-circle-outline' },
  { name: 'likeCount', icon: 'heart-outline' },
  { name: 'bookingTapCount', icon: 'ticket-outline' },
] as const;

export function StatisticsScreen() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('social.statistics.title')}>
      <StatisticsList />
    </AccountScreen>
  );
}

function StatisticsList() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Statistics'>['navigation']>();
  const query = useMapStatistics();
  const maps = query.data ?? [];

  const header = (
    <View style={styles.header}>
      {maps.length > 1 && (
        <Card style={styles.card}>
          <Text accessibilityRole="header" variant="heading">
            {t('social.statistics.allMaps')}
          </Text>
          <TotalsGrid maps={maps} />
        </Card>
      )}
      <Text variant="caption" color="textSecondary" style={styles.privacy}>
        {t('social.statistics.privacy')}
      </Text>
    </View>
  );

  return (
    <QueryList
      query={query}
      skeleton={<CardsSkeleton height={190} />}
      header={header}
      getKey={({ mapId }) => mapId}
      renderItem={(map) => (
        <Card style={[styles.card, styles.mapCard]}>
          <Touchable
            accessibilityRole="link"
            accessibilityLabel={map.title}
            onPress={() => navigation.navigate('MapDetail', { mapId: map.mapId })}
            style={styles.titleRow}
          >
            <Flag countryCode={map.countryCode} />
            <Text variant="bodyStrong" userText style={styles.title}>
              {map.title}
            </Text>
            <Icon name="chevron-forward" size={18} color="outline" />
          </Touchable>
          <TotalsGrid maps={[map]} />
        </Card>
      )}
      empty={
        <StateView
          icon="stats-chart-outline"
          title={t('social.statistics.emptyTitle')}
          message={t('social.statistics.emptyMessage')}
          action={{
            label: t('social.statistics.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'MyMaps' }),
          }}
        />
      }
    />
  );
}

/** Each total, summed over `maps`. */
function TotalsGrid({ maps }: { maps: MapStatistics[] }) {
  const { t } = useTranslation();
  const isTwoColumns = useIsLargeText();
  return (
    <View style={styles.grid}>
      {totals.map(({ name, icon }) => {
        const label = t(`social.statistics.${name}`);
        const value = formatNumber(maps.reduce((sum, map) => sum + map[name], 0));
        return (
          <View
            key={name}
            accessible
            accessibilityLabel={`${label}: ${value}`}
            style={[styles.total, isTwoColumns && styles.wideTotal]}
          >
            <View style={styles.valueRow}>
              <Icon name={icon} size={17} color="primary" />
              <Text variant="heading">{value}</Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  privacy: { paddingHorizontal: spacing.xs },
  card: { gap: spacing.md },
  mapCard: { gap: spacing.xs, paddingTop: spacing.sm },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  total: { minWidth: '33.3%', paddingEnd: spacing.xs },
  wideTotal: { width: '50%' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
