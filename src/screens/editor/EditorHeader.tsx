import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapDetail, Place } from '../../api';
import { PlaceMap } from '../../components/map';
import { VisibilityBadge } from '../../components/sharing/VisibilityBadge';
import { Card, Flag, Icon, Text, Touchable } from '../../components/ui';
import { getCountryName, joinDetails } from '../../i18n';
import { SCREEN_MARGIN, spacing } from '../../styles';

const MAP_HEIGHT_RATIO = 0.2;

/** The map's pins, and its details as a button that edits them. */
export function EditorHeader({ map, places }: { map: MapDetail; places: Place[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const pins = useMemo(
    () => places.map((place, index) => ({ ...place, number: index + 1 })),
    [places],
  );
  return (
    <View style={styles.header}>
      <Card padded={false}>
        {pins.length > 0 && <PlaceMap isStatic points={pins} style={{ height: mapHeight }} />}
        <Touchable
          accessibilityLabel={`${map.title}, ${t('editor.map.editTitle')}`}
          onPress={() => navigation.navigate('MapForm', { mapId: map.id })}
          style={styles.details}
        >
          <View style={styles.row}>
            <Text variant="heading" userText style={styles.fill}>
              {map.title}
            </Text>
            <Icon name="create-outline" color="primary" />
          </View>
          <View style={styles.row}>
            <Flag countryCode={map.countryCode} />
            <Text variant="caption" color="textSecondary" style={styles.fill}>
              {joinDetails(
                getCountryName(map.countryCode),
                t('common.placeCount', { count: places.length }),
              )}
            </Text>
            <VisibilityBadge visibility={map.visibility} />
          </View>
          {map.description ? (
            <Text variant="noteSmall" color="textSecondary" userText numberOfLines={2}>
              {map.description}
            </Text>
          ) : null}
        </Touchable>
      </Card>
      {places.length > 1 && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('editor.reorderHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: SCREEN_MARGIN, paddingBottom: spacing.sm },
  details: { gap: spacing.xs, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs },
});
