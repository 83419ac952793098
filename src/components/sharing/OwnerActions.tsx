import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapDetail } from '../../api';
import { useSession } from '../../contexts/SessionContext';
import { useRequireAccount } from '../../contexts/SignInGateContext';
import { spacing } from '../../styles';
import { Button } from '../ui';
import { ShareSheet } from './ShareSheet';
import { VisibilityBadge } from './VisibilityBadge';

/** Edit and Share on Map Detail. It renders nothing for anyone but the owner. */
export function OwnerActions({ map }: { map: MapDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { account } = useSession();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  if (map.ownerId !== account?.id) return null;

  return (
    <View style={styles.row}>
      <Button
        compact
        variant="tonal"
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('MapEditor', { mapId: map.id })}
        style={styles.button}
      />
      <Button
        compact
        icon="share-outline"
        label={t('common.share')}
        onPress={() => requireAccount(() => setIsShareSheetOpen(true))}
        style={styles.button}
      />
      <ShareSheet map={map} visible={isShareSheetOpen} onClose={() => setIsShareSheetOpen(false)} />
    </View>
  );
}

export function OwnerVisibilityBadge({ map }: { map: MapDetail }) {
  const { account } = useSession();
  return map.ownerId === account?.id ? <VisibilityBadge visibility={map.visibility} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
