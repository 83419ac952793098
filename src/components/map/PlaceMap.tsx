import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLibrarySelector } from '../../contexts/LibraryContext';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles';
import type { Camera, Size } from '../../utils/geo/camera';
import {
  clusterPoints,
  findIsolationZoom,
  findSplitCamera,
  type Cluster,
} from '../../utils/geo/cluster';
import type { Coordinates } from '../../utils/geo/coordinates';
import {
  ALL_PINS_ZOOM,
  expandViewport,
  filterByViewport,
  isInViewport,
  type MapPadding,
  type Viewport,
} from '../../utils/geo/viewport';
import { createClusterMarker, createDraftMarker } from './createMarkers';
import { PinListSheet } from './PinListSheet';
import { getExtentPoints, isPin, type MapPin, type MapPoint } from './types';
import { useMapCamera } from './useMapCamera';

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };
/** Markers this many pixels off screen are drawn too, so that a short pan shows no gap. */
const OVERSCAN_PIXELS = 160;

export interface PlaceMapHandle {
  moveCamera(camera: Camera, options?: { isAnimated: boolean }): void;
  fitPoints(points: readonly Coordinates[]): void;
  /** Brings `pin` into view and zooms in until it leaves its bubble. */
  revealPin(pin: MapPin): void;
}

export interface PlaceMapProps {
  ref?: Ref<PlaceMapHandle>;
  /** Memoize the array: it is clustered again whenever it changes. */
  points: readonly MapPoint[];
  selectedId?: string | null;
  /** Without it, the map starts fitted to `points`. */
  initialCamera?: Camera;
  padding?: MapPadding;
  userPosition?: Coordinates | null;
  /** A picture that takes no input and always fits `points`. */
  isStatic?: boolean;
  /** A pin that the user positions by tapping the map or dragging it. */
  draftPin?: Coordinates | null;
  onDraftPinChange?(coordinates: Coordinates): void;
  onPinPress?(pin: MapPin): void;
  /** Called at the start and whenever the camera comes to rest. */
  onViewportChange?(viewport: Viewport): void;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

/** A map of places, clustered at 60 px. A bubble zooms in until it splits, or lists its places. */
export function PlaceMap({ style = StyleSheet.absoluteFill, ...props }: PlaceMapProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="place-map"
      style={[style, props.isStatic && styles.static]}
      aria-hidden={props.isStatic}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MeasuredPlaceMap {...props} size={size} />}
    </View>
  );
}

function MeasuredPlaceMap({ ref, points, size, ...props }: PlaceMapProps & { size: Size }) {
  const { padding = NO_PADDING, initialCamera, isStatic = false, onPinPress } = props;
  const { MapView } = useServices();
  const theme = useTheme();
  const libraryItems = useLibrarySelector(({ items }) => items);
  const [listedPins, setListedPins] = useState<MapPin[]>([]);
  const { mapViewRef, camera, viewport, clearSize, moveCamera, getFittedCamera, ...cameraState } =
    useMapCamera({ size, padding, initialCamera, points });

  const clusters = useMemo(() => clusterPoints(points, camera.zoom), [points, camera.zoom]);
  const clusterMarkers = useMemo(
    () =>
      filterByViewport(clusters, expandViewport(viewport, OVERSCAN_PIXELS)).map((cluster) =>
        createClusterMarker(cluster, props.selectedId, theme, libraryItems),
      ),
    [clusters, viewport, props.selectedId, theme, libraryItems],
  );
  const draftMarkers = props.draftPin ? [createDraftMarker(props.draftPin, theme)] : [];

  const reportViewport = useEffectEvent(() => props.onViewportChange?.(viewport));
  useEffect(() => reportViewport(), [viewport]);

  const fitAllPoints = useEffectEvent(() => moveCamera(getFittedCamera(points)));
  useEffect(() => {
    if (isStatic) fitAllPoints();
  }, [isStatic, points]);

  useImperativeHandle(ref, () => ({
    moveCamera,
    fitPoints: (targets) => moveCamera(getFittedCamera(targets)),
    revealPin(pin) {
      const otherPoints = points.filter((point) => !isPin(point) || point.id !== pin.id);
      const isInServerCluster = otherPoints.length === points.length && !points.every(isPin);
      const minZoom = isInServerCluster ? Math.max(ALL_PINS_ZOOM, camera.zoom) : camera.zoom;
      const zoom = findIsolationZoom(pin, otherPoints, minZoom);
      const isInView = isInViewport(pin, { ...camera, ...clearSize });
      if (zoom !== camera.zoom || !isInView) moveCamera({ center: pin, zoom });
    },
  }));

  function openCluster(cluster: Cluster<MapPoint>) {
    const pins = cluster.members.filter(isPin);
    if (cluster.count === 1 && pins[0]) return onPinPress?.(pins[0]);

    const extentPoints = cluster.members.flatMap(getExtentPoints);
    const splitCamera = findSplitCamera(extentPoints, camera.zoom, clearSize);
    if (splitCamera) {
      moveCamera(splitCamera);
    } else if (pins.length < cluster.members.length) {
      moveCamera({ center: cluster, zoom: Math.max(ALL_PINS_ZOOM, camera.zoom + 1) });
    } else {
      setListedPins(pins);
    }
  }

  return (
    <>
      <MapView
        ref={mapViewRef}
        initialCamera={cameraState.startCamera}
        colorScheme={theme.scheme}
        padding={padding}
        markers={[...clusterMarkers, ...draftMarkers]}
        userPosition={props.userPosition ?? null}
        isInteractive={!isStatic}
        onCameraChange={cameraState.setCamera}
        onPress={props.onDraftPinChange}
        onMarkerDragEnd={props.onDraftPinChange}
        onMarkerPress={(key) => {
          const marker = clusterMarkers.find((candidate) => candidate.key === key);
          if (marker) openCluster(marker.cluster);
        }}
      />
      <PinListSheet pins={listedPins} onClose={() => setListedPins([])} onSelect={onPinPress} />
    </>
  );
}

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
