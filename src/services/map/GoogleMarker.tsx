import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Callout, Marker, type LatLng } from 'react-native-maps';

import { isSameMarker } from './isSameMarker';
import type { MapMarker } from './types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BLANK_CALLOUT_SIZE = { width: 1, height: 1 };
/** Long enough for the native view to lay out and draw its glyph. */
const DRAW_DURATION_MS = 500;

interface GoogleMarkerProps {
  marker: MapMarker;
  /** Set on the marker, because the iOS map does not report the drags of its markers. */
  onDragEnd?(position: LatLng): void;
}

function GoogleMarkerView({ marker, onDragEnd }: GoogleMarkerProps) {
  // While it tracks changes, Google Maps copies the view to a bitmap on every frame.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.key}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      draggable={marker.isDraggable}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(nativeEvent.coordinate)}
      tracksViewChanges={tracksViewChanges}
      // Google draws the marker itself and gives screen readers its title, not its view's label.
      title={marker.accessibilityLabel}
      stopPropagation
    >
      {/* Android clips a marker whose view is flattened or has no fixed size. */}
      <View collapsable={false} style={{ width: marker.size, height: marker.size }}>
        {marker.content}
      </View>
      {/* Replaces the window that shows a title on a tap. Android ignores an empty callout. */}
      <Callout tooltip>
        <View collapsable={false} style={BLANK_CALLOUT_SIZE} />
      </Callout>
    </Marker>
  );
}

export const GoogleMarker = memo(GoogleMarkerView, isSameMarker);
