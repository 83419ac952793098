import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';

import { getRegionCamera, MAX_ZOOM, MIN_ZOOM, type Camera } from '../../utils/geo/camera';
import { normalizeLongitude, type Coordinates } from '../../utils/geo/coordinates';
import { googleMapStyles } from './googleMapStyle';
import { GoogleMarker } from './GoogleMarker';
import type { MapViewProps } from './types';

const ANIMATION_DURATION_MS = 400;

function toNativeCamera({ center, zoom }: Camera) {
  return { center: { latitude: center.lat, longitude: center.lng }, zoom, heading: 0, pitch: 0 };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: normalizeLongitude(longitude) };
}

/** The phone's map: react-native-maps with the Google provider on both platforms. */
export function GoogleMapView({
  ref,
  initialCamera,
  colorScheme,
  padding,
  markers,
  userPosition,
  isInteractive,
  onCameraChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const widthRef = useRef(0);
  // The native map ignores camera moves and padding until it is ready.
  const [isReady, setIsReady] = useState(false);
  // Android reports `ready` again whenever its screen returns, so this follows every move.
  const latestCameraRef = useRef(initialCamera);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, { isAnimated }) {
      latestCameraRef.current = camera;
      if (!isReady) return;
      if (isAnimated) {
        mapRef.current?.animateCamera(toNativeCamera(camera), { duration: ANIMATION_DURATION_MS });
      } else {
        mapRef.current?.setCamera(toNativeCamera(camera));
      }
    },
  }));

  function handleMapReady() {
    setIsReady(true);
    mapRef.current?.setCamera(toNativeCamera(latestCameraRef.current));
  }

  function handleRegionChange(region: Region) {
    if (widthRef.current === 0) return;
    const camera = getRegionCamera(region, widthRef.current);
    if (isReady) latestCameraRef.current = camera;
    onCameraChange(camera);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={googleMapStyles[colorScheme]}
      userInterfaceStyle={colorScheme}
      initialCamera={toNativeCamera(initialCamera)}
      // eslint-disable-next-line no-restricted-syntax -- the native prop has physical sides only
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={userPosition !== null}
      onLayout={(event) => {
        widthRef.current = event.nativeEvent.layout.width;
      }}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinates(nativeEvent.coordinate));
      }}
      onMarkerPress={({ nativeEvent }) => onMarkerPress(nativeEvent.id)}
    >
      {markers.map((marker) => (
        <GoogleMarker
          key={marker.key}
          marker={marker}
          onDragEnd={(position) => onMarkerDragEnd?.(toCoordinates(position))}
        />
      ))}
    </MapView>
  );
}
