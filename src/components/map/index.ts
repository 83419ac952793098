export { MapControl } from './MapControl';
export { PlaceMap, type PlaceMapHandle } from './PlaceMap';
export { isPin, type MapPin, type MapPoint } from './types';
export { PLACE_ZOOM, WORLD_CAMERA } from './useMapCamera';
