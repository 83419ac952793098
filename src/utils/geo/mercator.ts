/** Web Mercator in world units: x and y are in [0, 1], from the north-west corner. */
import { normalizeLongitude, RADIANS_PER_DEGREE, type Coordinates } from './coordinates';

export const TILE_SIZE = 256;

/** Returns the width and height of the world in pixels at `zoom`. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectLongitude(lng: number): number {
  return lng / 360 + 0.5;
}

/** Latitudes beyond ±85.05°, where the projection ends, are clamped to its edge. */
export function projectLatitude(lat: number): number {
  const y = 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return y < 0 ? 0 : y > 1 ? 1 : y;
}

/** `x` may lie outside [0, 1]; it wraps around the antimeridian. */
export function unprojectPoint(x: number, y: number): Coordinates {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lng: normalizeLongitude((x - 0.5) * 360),
  };
}

/** Returns the signed horizontal offset from `fromX` to `toX` by the shorter way round. */
export function getWrappedOffset(fromX: number, toX: number): number {
  const offset = toX - fromX;
  return offset - Math.round(offset);
}
