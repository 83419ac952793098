import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type { MapDetail, Place } from '../../api';
import { StateView } from '../../components/feedback';
import { ShareSheet } from '../../components/sharing/ShareSheet';
import { ActionMenu, Button, Screen, type MenuAction } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { EditorHeader } from './EditorHeader';
import { EditorPlaceRow } from './EditorPlaceRow';
import { MapMenu } from './MapMenu';
import { OwnMapGate } from './OwnMapGate';
import { usePlaceList } from './usePlaceList';

/** Vertical travel, in points, that starts the list's pan; it leaves the back swipe alone. */
const PAN_ACTIVATION_OFFSET = 10;

export function MapEditorScreen({ route: { params } }: RootScreenProps<'MapEditor'>) {
  const { t } = useTranslation();
  return (
    <OwnMapGate title={t('editor.title')} mapId={params.mapId}>
      {(map) => <MapEditor map={map} />}
    </OwnMapGate>
  );
}

function MapEditor({ map }: { map: MapDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { places, movePlace, deletePlace } = usePlaceList(map);
  const [menuPlaceId, setMenuPlaceId] = useState<string | null>(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET]),
    [],
  );
  const menuIndex = places.findIndex(({ id }) => id === menuPlaceId);
  const menuPlace = places[menuIndex];

  const openPlaceForm = (placeId?: string) =>
    navigation.navigate('PlaceForm', { mapId: map.id, placeId });

  function listActions(place: Place, index: number): MenuAction[] {
    const moves = [
      { label: t('editor.moveUp'), icon: 'arrow-up', toIndex: index - 1 },
      { label: t('editor.moveDown'), icon: 'arrow-down', toIndex: index + 1 },
    ] as const;
    return [
      ...moves
        .filter(({ toIndex }) => places[toIndex])
        .map(({ label, icon, toIndex }) => ({
          label,
          icon,
          onPress() {
            movePlace(index, toIndex);
            AccessibilityInfo.announceForAccessibility(
              t('editor.placeMoved', { name: place.name, number: toIndex + 1 }),
            );
          },
        })),
      {
        label: t('editor.deletePlace'),
        icon: 'trash',
        destructive: true,
        onPress: () => deletePlace(place),
      },
    ];
  }

  return (
    <Screen
      title={t('editor.title')}
      actions={<MapMenu map={map} />}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            icon="share-outline"
            label={t('common.share')}
            onPress={() => setIsShareSheetOpen(true)}
          />
          <Button
            icon="add"
            label={t('editor.addPlace')}
            onPress={() => openPlaceForm()}
            style={styles.fill}
          />
        </View>
      }
    >
      <ReorderableList
        data={places}
        keyExtractor={({ id }) => id}
        panGesture={panGesture}
        onReorder={({ from, to }) => movePlace(from, to)}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={<EditorHeader map={map} places={places} />}
        ListEmptyComponent={
          <StateView
            icon="location-outline"
            title={t('editor.empty.title')}
            message={t('editor.empty.message')}
          />
        }
        renderItem={({ item, index }) => (
          <EditorPlaceRow
            place={item}
            index={index}
            actions={listActions(item, index)}
            onEdit={() => openPlaceForm(item.id)}
            onOpenMenu={() => setMenuPlaceId(item.id)}
          />
        )}
      />
      {menuPlace && (
        <ActionMenu
          visible
          title={menuPlace.name}
          onClose={() => setMenuPlaceId(null)}
          actions={[
            { label: t('common.edit'), icon: 'create', onPress: () => openPlaceForm(menuPlace.id) },
            ...listActions(menuPlace, menuIndex),
          ]}
        />
      )}
      <ShareSheet map={map} visible={isShareSheetOpen} onClose={() => setIsShareSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { flexGrow: 1, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
