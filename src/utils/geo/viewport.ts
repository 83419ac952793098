import type { Camera, Size } from './camera';
import type { Coordinates } from './coordinates';
import {
  getWorldSize,
  getWrappedOffset,
  projectLatitude,
  projectLongitude,
  unprojectPoint,
} from './mercator';

/** The server has no finer tiles, so a tile request never reveals an exact position. */
export const MAX_TILE_ZOOM = 14;
/** From this zoom on, the clusters of the finest tiles would be over 90 pixels apart. */
export const ALL_PINS_ZOOM = 15.5;

/** A rectangle of `width` × `height` pixels around `center`. */
export interface Viewport extends Camera, Size {}

/** The heights of the overlays on a map, in pixels. A camera is centred between them. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Returns the whole area of a map of `size`, including the parts under `padding`. */
export function getViewport(camera: Camera, size: Size, padding: MapPadding): Viewport {
  const offsetY = (padding.bottom - padding.top) / 2 / getWorldSize(camera.zoom);
  const center = unprojectPoint(
    projectLongitude(camera.center.lng),
    projectLatitude(camera.center.lat) + offsetY,
  );
  return { center, zoom: camera.zoom, ...size };
}

/** Adds `margin` pixels to every side; a negative `margin` shrinks the viewport. */
export function expandViewport(viewport: Viewport, margin: number): Viewport {
  return { ...viewport, width: viewport.width + 2 * margin, height: viewport.height + 2 * margin };
}

export function filterByViewport<Point extends Coordinates>(
  points: readonly Point[],
  { center, zoom, width, height }: Viewport,
): Point[] {
  const worldSize = getWorldSize(zoom);
  const centerX = projectLongitude(center.lng);
  const centerY = projectLatitude(center.lat);
  return points.filter(
    ({ lat, lng }) =>
      Math.abs(getWrappedOffset(centerX, projectLongitude(lng))) * worldSize <= width / 2 &&
      Math.abs(projectLatitude(lat) - centerY) * worldSize <= height / 2,
  );
}

/** Returns each tile that intersects the viewport once, wrapping at the antimeridian. */
export function getViewportTiles({ center, zoom, width, height }: Viewport): TileAddress[] {
  const z = Math.max(0, Math.min(MAX_TILE_ZOOM, Math.floor(zoom)));
  const tileCount = 2 ** z;
  const tileSize = getWorldSize(zoom) / tileCount;
  const centerColumn = projectLongitude(center.lng) * tileCount;
  const centerRow = projectLatitude(center.lat) * tileCount;
  const firstColumn = Math.floor(centerColumn - width / 2 / tileSize);
  const lastColumn = Math.min(
    firstColumn + tileCount - 1,
    Math.floor(centerColumn + width / 2 / tileSize),
  );
  const firstRow = Math.max(0, Math.floor(centerRow - height / 2 / tileSize));
  const lastRow = Math.min(tileCount - 1, Math.floor(centerRow + height / 2 / tileSize));

  const tiles: TileAddress[] = [];
  for (let y = firstRow; y <= lastRow; y++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      tiles.push({ z, x: ((column % tileCount) + tileCount) % tileCount, y });
    }
  }
  return tiles;
}

export function isInViewport(point: Coordinates, viewport: Viewport): boolean {
  return filterByViewport([point], viewport).length > 0;
}
