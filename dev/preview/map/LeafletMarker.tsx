import { divIcon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../src/services/map/types';
import { normalizeLongitude, type Coordinates } from '../../../src/utils/geo/coordinates';

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  /** A marker without it is a picture that takes no input. */
  onPress?(key: string): void;
  onDragEnd?(coordinates: Coordinates): void;
}

/** Renders a marker's React Native view inside a Leaflet marker. */
export function LeafletMarker({ map, marker, onPress, onDragEnd }: LeafletMarkerProps) {
  const { lat, lng, size, zIndex = 0, isDraggable, accessibilityLabel } = marker;
  const isInteractive = onPress !== undefined;
  const [container] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => onPress?.(marker.key));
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
