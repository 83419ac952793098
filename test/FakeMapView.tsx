import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../src/services/map/types';

/** Draws each marker as a button and finishes every camera move at once. */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => props.onCameraChange(camera) }));
  return (
    <View testID="map" {...props}>
      {props.markers.map((marker) => (
        <Pressable
          key={marker.key}
          testID="marker"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => props.onMarkerPress(marker.key)}
        />
      ))}
    </View>
  );
}
