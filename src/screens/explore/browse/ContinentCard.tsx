import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Continent, ContinentSummary } from '../../../api';
import { Card, Icon, Photo, Text, useIsLargeText } from '../../../components/ui';
import { joinDetails } from '../../../i18n';
import {
  fillGradients,
  fills,
  MIN_TOUCH_SIZE,
  radii,
  scrimGradient,
  spacing,
  textScrim,
  type FillName,
} from '../../../styles';

export const CONTINENT_CARD_HEIGHT = 124;

const continentFills: Record<Continent, FillName> = {
  EU: 'teal',
  AS: 'terracotta',
  NA: 'green',
  OC: 'blue',
  AF: 'amber',
  SA: 'plum',
  AN: 'slate',
};

export function ContinentCard({
  continent,
  onPress,
}: {
  continent: ContinentSummary;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  // Large text reaches the top of the card, where the usual scrim is clear.
  const scrim = useIsLargeText() ? ([textScrim, scrimGradient[1]] as const) : scrimGradient;
  const fillName = continentFills[continent.code];
  const name = t(`common.continents.${continent.code}`);
  const details =
    continent.mapCount === 0
      ? t('browse.noMapsYet')
      : joinDetails(
          t('common.countryCount', { count: continent.countryCount }),
          t('common.mapCount', { count: continent.mapCount }),
        );

  return (
    <Card padded={false} accessibilityLabel={`${name}, ${details}`} onPress={onPress}>
      <Photo
        media={continent.cover}
        size="full"
        fallback={{ gradient: fillGradients[fillName] }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={scrim} style={styles.content}>
        <View style={styles.text}>
          <Text variant="title" color="onMedia">
            {name}
          </Text>
          <Text variant="caption" color="onMedia">
            {details}
          </Text>
        </View>
        <View style={[styles.arrow, { backgroundColor: fills[fillName] }]}>
          <Icon name="arrow-forward" size={20} color="onMedia" />
        </View>
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: CONTINENT_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1 },
  arrow: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
