import type { Category } from '../../api';
import type { Coordinates } from '../../utils/geo/coordinates';

/** A place on a map. It shows `number` when it has one, else its category's icon. */
export interface MapPin extends Coordinates {
  id: string;
  name: string;
  category?: Category | null;
  number?: number;
}

/** Places that the server has merged because their tile holds too many. */
export interface ServerCluster extends Coordinates {
  count: number;
  /** The root mean square distance of the places from this centroid. */
  spreadDegrees: number;
  /** A place that this marker stands for, so that selecting the place highlights the marker. */
  knownPin?: MapPin;
}

export type MapPoint = MapPin | ServerCluster;

export function isPin(point: MapPoint): point is MapPin {
  return 'id' in point;
}

/** Returns the pin itself, or two corners of the area that holds most of a cluster's places. */
export function getExtentPoints(point: MapPoint): Coordinates[] {
  if (isPin(point)) return [point];
  const { lat, lng } = point;
  const offset = point.spreadDegrees * 1.5;
  return [
    { lat: lat - offset, lng: lng - offset },
    { lat: lat + offset, lng: lng + offset },
  ];
}
