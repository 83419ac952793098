import * as Clipboard from 'expo-clipboard';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '../../../api';
import { useSnackbar } from '../../../components/feedback';
import { PlaceMap } from '../../../components/map';
import { IconButton, Text } from '../../../components/ui';
import { useIsOnline } from '../../../contexts/ConnectivityContext';
import { createThemedStyles, radii, spacing } from '../../../styles';
import { isolateLeftToRight } from '../../../utils/text';

/** Where the place is: a small map, and its address or else its coordinates, ready to copy. */
export function PlaceAddress({ place }: { place: Place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const points = useMemo(() => [place], [place]);
  const address = place.address || `${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}`;

  async function copyAddress() {
    await Clipboard.setStringAsync(address);
    showSnackbar({ message: t('place.addressCopied') });
  }

  return (
    <View style={styles.card}>
      {isOnline && <PlaceMap isStatic points={points} selectedId={place.id} style={styles.map} />}
      <View style={styles.row}>
        <Text variant="label" userText style={styles.address}>
          {place.address || isolateLeftToRight(address)}
        </Text>
        <IconButton
          icon="copy-outline"
          iconSize={20}
          color="primary"
          accessibilityLabel={t('place.copyAddress')}
          onPress={copyAddress}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  map: { height: 140 },
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: 14, padding: spacing.xs },
  address: { flex: 1 },
}));
