import { useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewHandle } from '../../services/map/types';
import { fitCamera, MIN_ZOOM, type Camera, type Size } from '../../utils/geo/camera';
import type { Coordinates } from '../../utils/geo/coordinates';
import { getViewport, type MapPadding } from '../../utils/geo/viewport';
import { MARKER_SIZE } from './MarkerViews';

export const WORLD_CAMERA: Camera = { center: { lat: 30, lng: 10 }, zoom: MIN_ZOOM };
/** Shows a few streets around a place. */
export const PLACE_ZOOM = 16;

interface MapCameraOptions {
  size: Size;
  padding: MapPadding;
  /** Without it, the camera starts fitted to `points`. */
  initialCamera: Camera | undefined;
  points: readonly Coordinates[];
}

/** Tracks the camera of a `MapView` and derives the areas that it shows. */
export function useMapCamera({ size, padding, initialCamera, points }: MapCameraOptions) {
  const mapViewRef = useRef<MapViewHandle>(null);
  const isMotionReduced = useReducedMotion();
  const { width, height } = size;
  const { top, bottom } = padding;
  /** The area in which a marker is whole and clear of the overlays. */
  const clearSize = {
    width: width - MARKER_SIZE * 1.5,
    height: height - top - bottom - MARKER_SIZE,
  };

  function getFittedCamera(targets: readonly Coordinates[]): Camera {
    return targets.length > 0 ? fitCamera(targets, clearSize, PLACE_ZOOM) : WORLD_CAMERA;
  }

  const [startCamera] = useState(() => initialCamera ?? getFittedCamera(points));
  const [camera, setCamera] = useState(startCamera);
  const viewport = useMemo(
    () => getViewport(camera, { width, height }, { top, bottom }),
    [camera, width, height, top, bottom],
  );

  return {
    mapViewRef,
    startCamera,
    camera,
    setCamera,
    viewport,
    clearSize,
    getFittedCamera,
    moveCamera(target: Camera, { isAnimated } = { isAnimated: true }) {
      // A jump needs no confirmation, so its tiles can load while the native map starts.
      if (!isAnimated) setCamera(target);
      mapViewRef.current?.moveCamera(target, { isAnimated: isAnimated && !isMotionReduced });
    },
  };
}
