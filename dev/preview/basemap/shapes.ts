import { projectLatitude, projectLongitude } from '../../../src/utils/geo/mercator';
import type { Shape } from './types';

/** GeoJSON order: longitude, latitude. */
export type Position = [lng: number, lat: number];

/** Projects `rings` and rounds them to `decimalCount` decimals, which keeps the files small. */
export function createShape(kind: Shape['kind'], rings: Position[][], decimalCount: number): Shape {
  const bounds: Shape['bounds'] = [Infinity, Infinity, -Infinity, -Infinity];
  const projectedRings = rings.map((ring) =>
    ring.flatMap(([lng, lat]) => {
      const x = Number(projectLongitude(lng).toFixed(decimalCount));
      const y = Number(projectLatitude(lat).toFixed(decimalCount));
      bounds[0] = Math.min(bounds[0], x);
      bounds[1] = Math.min(bounds[1], y);
      bounds[2] = Math.max(bounds[2], x);
      bounds[3] = Math.max(bounds[3], y);
      return [x, y];
    }),
  );
  return { kind, bounds, rings: projectedRings };
}
