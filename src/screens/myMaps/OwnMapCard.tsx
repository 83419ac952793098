import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapCard } from '../../components/MapCard';
import { VisibilityBadge } from '../../components/sharing/VisibilityBadge';
import { IconButton } from '../../components/ui';
import { spacing } from '../../styles';
import type { OwnMap } from './useOwnMapList';

export function OwnMapCard({ map }: { map: OwnMap }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View testID="own-map" style={styles.item}>
      <MapCard
        map={map}
        byline="country"
        onPress={() => navigation.navigate('MapDetail', { mapId: map.id })}
        trailing={
          <IconButton
            icon="create-outline"
            variant="tonal"
            iconSize={20}
            accessibilityLabel={t('myMaps.editLabel', { title: map.title })}
            onPress={() => navigation.navigate('MapEditor', { mapId: map.id })}
          />
        }
      />
      <VisibilityBadge visibility={map.visibility} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
  badge: { position: 'absolute', top: spacing.md, start: spacing.md, pointerEvents: 'none' },
});
