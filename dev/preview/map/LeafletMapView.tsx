import 'leaflet/dist/leaflet.css';

import { map as createMap, type LatLng, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { MapMarker, MapViewProps } from '../../../src/services/map/types';
import { mapColors, type MapColors } from '../../../src/styles/mapColors';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../../../src/utils/geo/camera';
import type { Coordinates } from '../../../src/utils/geo/coordinates';
import { BasemapLayer } from './BasemapLayer';
import { LeafletMarker } from './LeafletMarker';

const ATTRIBUTION = '© OpenStreetMap contributors, GeoNames';

function toCoordinates(position: LatLng): Coordinates {
  const { lat, lng } = position.wrap();
  return { lat, lng };
}

/** Returns the position that is `offsetY` pixels below the camera's centre. */
function shiftCenter(map: LeafletMap, { center, zoom }: Camera, offsetY: number): LatLng {
  return map.unproject(map.project(center, zoom).add([0, offsetY]), zoom);
}

function createUserMarker(position: Coordinates, colors: MapColors): MapMarker {
  const style = {
    flex: 1,
    borderRadius: '50%',
    background: colors.userLocation,
    border: `3px solid ${mapColors.light.road}`,
    boxShadow: `0 0 0 11px color-mix(in srgb, ${colors.userLocation} 18%, transparent)`,
  };
  return {
    ...position,
    key: 'user',
    size: 18,
    zIndex: -1,
    accessibilityLabel: 'Your location',
    content: <div data-testid="user-position" style={style} />,
  };
}

/** The preview's stand-in for Google Maps. */
export function LeafletMapView({ ref, colorScheme, padding, markers, ...props }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);
  const [map, setMap] = useState<LeafletMap>();
  const colors = mapColors[colorScheme];
  // Leaflet centres on the whole element, a `Camera` on the area inside the padding.
  const offsetY = (padding.bottom - padding.top) / 2;
  const appliedOffsetRef = useRef(offsetY);

  const reportCamera = useEffectEvent((leafletMap: LeafletMap) => {
    const camera = { center: leafletMap.getCenter(), zoom: leafletMap.getZoom() };
    const center = toCoordinates(shiftCenter(leafletMap, camera, -appliedOffsetRef.current));
    props.onCameraChange({ center, zoom: camera.zoom });
  });
  const reportPress = useEffectEvent((position: LatLng) =>
    props.onPress?.(toCoordinates(position)),
  );
  const reportMarkerPress = useEffectEvent((key: string) => props.onMarkerPress(key));
  const createLeafletMap = useEffectEvent((container: HTMLElement) => {
    const { initialCamera, isInteractive } = props;
    const leafletMap = createMap(container, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      trackResize: false,
      // Leaflet's zoom transition ignores camera moves while it runs, and throws after unmount.
      zoomAnimation: false,
      dragging: isInteractive,
      keyboard: isInteractive,
      touchZoom: isInteractive,
      scrollWheelZoom: isInteractive,
      doubleClickZoom: isInteractive,
    });
    return leafletMap.setView(shiftCenter(leafletMap, initialCamera, offsetY), initialCamera.zoom);
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const leafletMap = createLeafletMap(container);
    leafletMap.on('moveend', () => reportCamera(leafletMap));
    leafletMap.on('click', (event) => reportPress(event.latlng));
    leafletMap.on('markerpress', (event) => {
      if ('markerKey' in event) reportMarkerPress(String(event.markerKey));
    });
    // A screen that is covered by another one has no size.
    const observer = new ResizeObserver(() => container.clientWidth && leafletMap.invalidateSize());
    observer.observe(container);
    mapRef.current = leafletMap;
    setMap(leafletMap);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    const layer = new BasemapLayer(colors).addTo(map);
    return () => void layer.remove();
  }, [map, colors]);

  // Like Google Maps, keep the camera's centre in the middle when the padding changes.
  useEffect(() => {
    const distance = offsetY - appliedOffsetRef.current;
    appliedOffsetRef.current = offsetY;
    if (distance !== 0) mapRef.current?.panBy([0, distance], { animate: false });
  }, [offsetY]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, { isAnimated }) {
      const leafletMap = mapRef.current;
      if (!leafletMap) return;
      const center = shiftCenter(leafletMap, camera, appliedOffsetRef.current);
      const isVisible = leafletMap.getContainer().clientWidth > 0;
      leafletMap.flyTo(center, camera.zoom, { animate: isAnimated && isVisible, duration: 0.4 });
    },
  }));

  const fillStyle = { position: 'absolute', inset: 0, isolation: 'isolate' } as const;
  return (
    <div dir="ltr" style={fillStyle}>
      <div ref={containerRef} data-testid="map" style={{ ...fillStyle, background: colors.land }} />
      <span
        style={{
          position: 'absolute',
          insetInlineStart: 16,
          bottom: padding.bottom + 4,
          font: '9px sans-serif',
          color: colors.label,
          pointerEvents: 'none',
        }}
      >
        {ATTRIBUTION}
      </span>
      {map && props.userPosition && (
        <LeafletMarker
          key={colorScheme}
          map={map}
          marker={createUserMarker(props.userPosition, colors)}
        />
      )}
      {map &&
        markers.map((marker) => (
          <LeafletMarker
            key={marker.key}
            map={map}
            marker={marker}
            isInteractive
            onDragEnd={props.onMarkerDragEnd}
          />
        ))}
    </div>
  );
}
