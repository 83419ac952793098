import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Country } from '../../../api';
import { Card, Flag, Text } from '../../../components/ui';
import { getCountryName } from '../../../i18n';
import { spacing } from '../../../styles';

/** A cell of the two-column grid. A country without maps takes the compact form. */
export function CountryTile({ country, onPress }: { country: Country; onPress: () => void }) {
  const { t } = useTranslation();
  const name = getCountryName(country.code);

  if (country.mapCount === 0) {
    return (
      <Card
        accessibilityLabel={`${name}, ${t('browse.noMapsYet')}`}
        onPress={onPress}
        style={styles.compactTile}
      >
        <Flag countryCode={country.code} width={28} />
        <Text variant="caption" style={styles.fill}>
          {name}
        </Text>
      </Card>
    );
  }

  const mapCountText = t('common.mapCount', { count: country.mapCount });
  return (
    <Card accessibilityLabel={`${name}, ${mapCountText}`} onPress={onPress} style={styles.tile}>
      <Flag countryCode={country.code} width={72} />
      <View>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="captionStrong" color="primary">
          {mapCountText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tile: { flexGrow: 1, gap: spacing.md },
  compactTile: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
