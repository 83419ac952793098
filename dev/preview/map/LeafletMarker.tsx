import { divIcon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import { memo, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { isSameMarker } from '../../../src/services/map/isSameMarker';
import type { MapMarker } from '../../../src/services/map/types';
import { normalizeLongitude, type Coordinates } from '../../../src/utils/geo/coordinates';

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  /** A press fires `markerpress` on `map`. Without this flag the marker is only a picture. */
  isInteractive?: boolean;
  onDragEnd?(coordinates: Coordinates): void;
}

/** Renders a marker's React Native view inside a Leaflet marker. */
function LeafletMarkerView({ map, marker, isInteractive = false, onDragEnd }: LeafletMarkerProps) {
  const { lat, lng, size, zIndex = 0, isDraggable, accessibilityLabel } = marker;
  const [container] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => map.fire('markerpress', { markerKey: marker.key }));
  const handleDragEnd = useEffectEvent((coordinates: Coordinates) => onDragEnd?.(coordinates));

  useEffect(() => {
    // Leaflet draws a marker on one copy of the world; use the copy that is in view.
    const getPosition = () => {
      const centerLng = map.getCenter().lng;
      return { lat, lng: centerLng + normalizeLongitude(lng - centerLng) };
    };
    const layer = createMarker(getPosition(), {
      icon: divIcon({ html: container, className: '', iconSize: [size, size] }),
      zIndexOffset: zIndex * 1000,
      draggable: isDraggable,
      interactive: isInteractive,
      keyboard: isInteractive,
      autoPanOnFocus: false,
    }).addTo(map);
    layer.getElement()?.setAttribute('aria-label', accessibilityLabel);
    if (!isInteractive) layer.getElement()?.setAttribute('role', 'img');
    layer.on('click keypress', () => handlePress());
    layer.on('dragend', () => {
      const position = layer.getLatLng().wrap();
      handleDragEnd({ lat: position.lat, lng: position.lng });
    });
    const updatePosition = () => layer.setLatLng(getPosition());
    map.on('moveend', updatePosition);
    return () => {
      map.off('moveend', updatePosition);
      layer.remove();
    };
  }, [map, container, lat, lng, size, zIndex, isDraggable, isInteractive, accessibilityLabel]);

  return createPortal(
    <div style={{ display: 'flex', width: size, height: size }}>{marker.content}</div>,
    container,
  );
}

export const LeafletMarker = memo(LeafletMarkerView, isSameMarker);
