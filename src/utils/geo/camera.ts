import type { Coordinates } from './coordinates';
import { projectLatitude, projectLongitude, TILE_SIZE, unprojectPoint } from './mercator';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;

/** `zoom` may be fractional; the world is 256 × 2^zoom pixels wide. */
export interface Camera {
  center: Coordinates;
  zoom: number;
}

/** A size in density-independent pixels. */
export interface Size {
  width: number;
  height: number;
}

/** The visible area as the native map reports it. */
interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/**
 * Converts the `region` of a map that is `width` pixels wide. Across the antimeridian the native
 * map reports east minus west, which is negative. The zoom is rounded to 2 decimals so that a pan
 * does not change it.
 */
export function getRegionCamera(region: Region, width: number): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const longitudeSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const northY = projectLatitude(latitude + latitudeDelta / 2);
  const southY = projectLatitude(latitude - latitudeDelta / 2);
  const zoom = Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
  return {
    center: unprojectPoint(projectLongitude(longitude), (northY + southY) / 2),
    zoom: Math.round(zoom * 100) / 100,
  };
}

/** Returns the narrowest range that holds every x: the complement of the widest empty gap. */
function getHorizontalRange(points: readonly Coordinates[]): { start: number; span: number } {
  const sortedXs = Float64Array.from(points, (point) => projectLongitude(point.lng)).sort();
  let previousX = Math.max(...sortedXs) - 1;
  let widestGap = { end: 0, span: 0 };
  for (const x of sortedXs) {
    if (x - previousX > widestGap.span) widestGap = { end: x, span: x - previousX };
    previousX = x;
  }
  return { start: widestGap.end, span: Math.max(0, 1 - widestGap.span) };
}

/** Returns the closest camera, up to `maxZoom`, that shows all `points` (one or more) in `size`. */
export function fitCamera(points: readonly Coordinates[], size: Size, maxZoom: number): Camera {
  const { start, span } = getHorizontalRange(points);
  const ys = points.map((point) => projectLatitude(point.lat));
  const northY = Math.min(...ys);
  const southY = Math.max(...ys);
  const worldSize = Math.min(
    Math.max(1, size.width) / span,
    Math.max(1, size.height) / (southY - northY),
  );
  const zoom = Math.floor(Math.log2(worldSize / TILE_SIZE) * 100) / 100;
  return {
    center: unprojectPoint(start + span / 2, (northY + southY) / 2),
    zoom: Math.max(MIN_ZOOM, Math.min(maxZoom, zoom)),
  };
}
