import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card } from '../ui';
import { ForwardEntryRow } from './ForwardEntryRow';
import { useForwardEntries } from './useForwardEntries';

/** The latest forward, with the way to all of them. Renders nothing before the first one. */
export function RecentForwards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latestEntry] = useForwardEntries().entries;
  if (!latestEntry) return null;
  return (
    <Card padded={false} style={styles.card}>
      <ForwardEntryRow entry={latestEntry} />
      <Button
        compact
        variant="text"
        label={t('forwards.history.seeAll')}
        accessibilityLabel={t('forwards.history.title')}
        onPress={() => navigation.navigate('Forwards')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
