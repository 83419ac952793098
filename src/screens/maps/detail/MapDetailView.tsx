import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapDetail } from '../../../api';
import { StateView } from '../../../components/feedback';
import { MapControl, PlaceMap, type MapPin, type PlaceMapHandle } from '../../../components/map';
import { SharePublicMapButton } from '../../../components/sharing/SharePublicMapButton';
import { SafetyButton } from '../../../components/social';
import { useIsOnline } from '../../../contexts/ConnectivityContext';
import { useLocation } from '../../../contexts/LocationContext';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { spacing } from '../../../styles';
import { ListPanel, usePanelHeights, type PanelStop } from './ListPanel';
import { MapHeader } from './MapHeader';
import { MapToolbar, TOOLBAR_HEIGHT } from './MapToolbar';
import { PlaceRow, type NumberedPlace } from './PlaceRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 150 };
/** After a pin press the list scrolls by itself, which must not change the selection. */
const AUTO_SCROLL_DURATION_MS = 1_500;

interface MapDetailViewProps {
  map: MapDetail;
  shareToken: string | undefined;
}

/** A map and its list in step: a pin scrolls to its row, and scrolling selects the top row's pin. */
export function MapDetailView({ map, shareToken }: MapDetailViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { position } = useLocation();
  const openPlace = useOpenPlace(shareToken);
  const mapRef = useRef<PlaceMapHandle>(null);
  const listRef = useRef<FlashListRef<NumberedPlace>>(null);
  const autoScrollEndTimeRef = useRef(0);
  const [selectedId, setSelectedId] = useState<string>();
  const [chosenStop, setChosenStop] = useState<PanelStop>();
  // The basemap needs a connection, so the list comes first without one.
  const stop = chosenStop ?? (isOnline ? 'half' : 'full');
  const toolbarHeight = insets.top + TOOLBAR_HEIGHT;
  const panelHeights = usePanelHeights(toolbarHeight);
  const bottomPadding = Math.min(panelHeights[stop], panelHeights.half);
  const places = useMemo(
    () => map.places.map((place, index) => ({ ...place, number: index + 1 })),
    [map.places],
  );

  const showAllPlaces = useEffectEvent(() => mapRef.current?.fitPoints(places));
  useEffect(() => showAllPlaces(), [places.length]);

  function selectPin(pin: MapPin) {
    const index = places.findIndex((place) => place.id === pin.id);
    const place = map.places[index];
    if (place && pin.id === selectedId) return openPlace(place);
    setSelectedId(pin.id);
    setChosenStop('half');
    autoScrollEndTimeRef.current = Date.now() + AUTO_SCROLL_DURATION_MS;
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  function followTopRow(place: NumberedPlace | undefined) {
    if (!place || Date.now() < autoScrollEndTimeRef.current) return;
    // The first row is at the top before any scrolling, when the overview should stay as it is.
    if (place.number === 1 && selectedId === undefined) return;
    setSelectedId(place.id);
    mapRef.current?.revealPin(place);
  }

  const showOnMap = useCallback((place: NumberedPlace) => {
    setSelectedId(place.id);
    setChosenStop('half');
    mapRef.current?.revealPin(place);
  }, []);

  return (
    <View style={styles.screen}>
      <PlaceMap
        ref={mapRef}
        points={places}
        selectedId={selectedId}
        padding={{ top: toolbarHeight, bottom: bottomPadding }}
        userPosition={position}
        onPinPress={selectPin}
      />
      <MapToolbar>
        <SharePublicMapButton map={map} />
        <SafetyButton
          variant="floating"
          target={{ kind: 'map', id: map.id, shareToken }}
          author={map.owner}
          title={map.title}
          onBlocked={navigation.goBack}
        />
      </MapToolbar>
      {places.length > 0 && stop !== 'full' && (
        <MapControl
          icon="scan-outline"
          accessibilityLabel={t('mapDetail.showAllPlaces')}
          bottom={bottomPadding}
          onPress={() => mapRef.current?.fitPoints(places)}
        />
      )}
      <ListPanel heights={panelHeights} stop={stop} onStopChange={setChosenStop}>
        <FlashList
          ref={listRef}
          testID="map-places"
          data={places}
          keyExtractor={(place) => place.id}
          renderItem={({ item }) => (
            <PlaceRow
              place={item}
              shareToken={shareToken}
              isSelected={item.id === selectedId}
              onOpen={openPlace}
              onShowOnMap={showOnMap}
            />
          )}
          ListHeaderComponent={<MapHeader map={map} shareToken={shareToken} />}
          ListEmptyComponent={
            <StateView
              icon="location-outline"
              title={t('mapDetail.empty.title')}
              message={t('mapDetail.empty.message')}
            />
          }
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) => followTopRow(viewableItems[0]?.item)}
        />
      </ListPanel>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
