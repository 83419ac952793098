import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../api';
import { MapControl, PlaceMap, type MapPin, type PlaceMapHandle } from '../../components/map';
import { useLocation } from '../../contexts/LocationContext';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { ExploreFooter } from './map/ExploreFooter';
import { ExploreToolbar } from './map/ExploreToolbar';
import { useExplorePlaces } from './map/useExplorePlaces';
import { useUserCamera } from './map/useUserCamera';

interface ExploreMapProps {
  /** The Map and Browse switch, drawn before the category filters. */
  modeSwitch: ReactNode;
  onBrowse(): void;
}

/** The map of creators' places: around the user at first, then wherever they pan. */
export function ExploreMap({ modeSwitch, onBrowse }: ExploreMapProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const { position } = useLocation();
  const mapRef = useRef<PlaceMapHandle>(null);
  const [category, setCategory] = useState<Category>();
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const places = useExplorePlaces(category);
  const { initialCamera, centerOnUser } = useUserCamera(mapRef, places);

  const { nearbyPlaces } = places;
  const openPin = useCallback(
    ({ id }: MapPin) => {
      const place = nearbyPlaces?.find((candidate) => candidate.id === id);
      if (place) openPlace(place);
      else navigation.navigate('Place', { placeId: id });
    },
    [nearbyPlaces, openPlace, navigation],
  );

  return (
    <View style={styles.screen}>
      <PlaceMap
        ref={mapRef}
        points={places.points}
        selectedId={places.selectedPin?.id}
        initialCamera={initialCamera}
        padding={{ top: toolbarHeight, bottom: footerHeight }}
        userPosition={position}
        onPinPress={openPin}
        onViewportChange={places.updateViewport}
      />
      <View
        style={styles.overlay}
        onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
      >
        <ExploreToolbar
          modeSwitch={modeSwitch}
          category={category}
          onCategoryChange={setCategory}
          error={places.error}
          hasLastResult={places.points.length > 0}
        />
      </View>
      <MapControl
        icon="locate"
        accessibilityLabel={t('explore.showMyLocation')}
        bottom={footerHeight}
        onPress={() => {
          places.showNearbyCards();
          void centerOnUser();
        }}
      />
      <View
        style={styles.overlay}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ExploreFooter
          places={places}
          onSelect={(pin) => {
            places.selectPin(pin);
            mapRef.current?.revealPin(pin);
          }}
          onOpen={openPin}
          onBrowse={onBrowse}
          onClearFilter={category && (() => setCategory(undefined))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  overlay: { pointerEvents: 'box-none' },
});
