import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { WORLD_CAMERA, type PlaceMapHandle } from '../../../components/map';
import { useLocation } from '../../../contexts/LocationContext';
import { useLocationPrompt } from '../../../hooks/useLocationPrompt';
import {
  getDistanceMeters,
  normalizeLongitude,
  type Coordinates,
} from '../../../utils/geo/coordinates';
import { isInViewport } from '../../../utils/geo/viewport';
import type { ExplorePlaces } from './useExplorePlaces';

const NEIGHBORHOOD_ZOOM = 15.3;
/** Roughly half the width of a phone at `NEIGHBORHOOD_ZOOM`. */
const NEIGHBORHOOD_RADIUS_METERS = 500;
/** After a smaller move the map stays where the user left it. */
const RECENTER_DISTANCE_METERS = 2_000;

/** Centres the map on the user, far enough out to show `nearestPlace`. */
export function useUserCamera(
  mapRef: RefObject<PlaceMapHandle | null>,
  { nearestPlace, viewport }: Pick<ExplorePlaces, 'nearestPlace' | 'viewport'>,
) {
  const { position } = useLocation();
  const promptForLocation = useLocationPrompt();
  const centeredPositionRef = useRef(position);

  useEffect(() => {
    if (!position) return;
    const previous = centeredPositionRef.current;
    if (previous && getDistanceMeters(previous, position) < RECENTER_DISTANCE_METERS) return;
    centeredPositionRef.current = position;
    const camera = { center: position, zoom: NEIGHBORHOOD_ZOOM };
    mapRef.current?.moveCamera(camera, { isAnimated: false });
  }, [mapRef, position]);

  /** Returns whether it had to move the camera. */
  function zoomOutToNearestPlace(center: Coordinates): boolean {
    if (!nearestPlace || getDistanceMeters(center, nearestPlace) < NEIGHBORHOOD_RADIUS_METERS) {
      return false;
    }
    // Fitting the place together with its mirror image keeps the user in the middle.
    const mirrorImage = {
      lat: 2 * center.lat - nearestPlace.lat,
      lng: normalizeLongitude(2 * center.lng - nearestPlace.lng),
    };
    mapRef.current?.fitPoints([nearestPlace, mirrorImage]);
    return true;
  }

  // A new result moves the camera only if the user is on screen and no place of it is.
  const showNearestPlace = useEffectEvent(() => {
    if (!position || !nearestPlace) return;
    if (viewport && !isInViewport(position, viewport)) return;
    // A square in the middle of the map is clear of the toolbar and the cards.
    if (viewport && isInViewport(nearestPlace, { ...viewport, height: viewport.width })) return;
    zoomOutToNearestPlace(position);
  });
  useEffect(() => showNearestPlace(), [nearestPlace?.id]);

  async function centerOnUser() {
    const center = await promptForLocation();
    if (center && !zoomOutToNearestPlace(center)) {
      mapRef.current?.moveCamera({ center, zoom: NEIGHBORHOOD_ZOOM });
    }
  }

  return {
    initialCamera: position ? { center: position, zoom: NEIGHBORHOOD_ZOOM } : WORLD_CAMERA,
    centerOnUser,
  };
}
