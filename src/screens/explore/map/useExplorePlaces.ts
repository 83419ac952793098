import { useMemo, useState } from 'react';

import type { Category } from '../../../api';
import { isPin, type MapPin, type MapPoint } from '../../../components/map';
import { useLocation } from '../../../contexts/LocationContext';
import { useNearbyPlaces } from '../../../hooks/useNearbyPlaces';
import { useTilePoints } from '../../../hooks/useTilePoints';
import { getDistanceMeters } from '../../../utils/geo/coordinates';
import { filterByViewport, isInViewport, type Viewport } from '../../../utils/geo/viewport';

const AREA_CARD_COUNT = 12;
/** Farther out than this, single places are too arbitrary a choice to show as cards. */
const MIN_AREA_CARD_ZOOM = 7;
const NO_POINTS: MapPoint[] = [];

/** Keeps the previous tiles' points until every new tile has arrived, so the map never blinks. */
function useMapPoints(viewport: Viewport | null, category: Category | undefined) {
  const { points, isComplete, error } = useTilePoints(viewport, category);
  const [loaded, setLoaded] = useState<{ points: MapPoint[]; category: Category | undefined }>();
  if (isComplete && (loaded?.points !== points || loaded.category !== category)) {
    setLoaded({ points, category });
  }
  return { points: loaded && loaded.category === category ? loaded.points : undefined, error };
}

/** Returns the pins closest to the centre of `area`, or undefined while its tiles load. */
function useAreaPins(area: Viewport | null, category: Category | undefined) {
  const { points, isComplete } = useTilePoints(area, category);
  return useMemo(() => {
    if (!area || !isComplete) return { pins: undefined, hasPlaces: false };
    const visiblePoints = filterByViewport<MapPoint>(points, area);
    const pins = (area.zoom < MIN_AREA_CARD_ZOOM ? [] : visiblePoints.filter(isPin))
      .map((pin) => ({ pin, distance: getDistanceMeters(area.center, pin) }))
      .sort((a, b) => a.distance - b.distance)
      .slice(0, AREA_CARD_COUNT)
      .map(({ pin }) => pin);
    return { pins, hasPlaces: visiblePoints.length > 0 };
  }, [area, points, isComplete]);
}

/**
 * The markers and cards of Explore. The cards are the places nearest to the user until both the
 * user and the selected card leave the screen; then they are the places in view.
 */
export function useExplorePlaces(category: Category | undefined) {
  const { position } = useLocation();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  /** The area that the cards describe, or null for the user's surroundings. */
  const [cardArea, setCardArea] = useState<Viewport | null>(null);
  const [selection, setSelection] = useState<{ cardsKey: string; pinId: string }>();
  const nearby = useNearbyPlaces(category);
  const tiles = useMapPoints(viewport, category);
  const area = useAreaPins(cardArea, category);

  const isNearby = cardArea === null;
  const cards: MapPin[] | undefined = isNearby ? nearby.places : area.pins;
  const cardsKey = cards?.map((pin) => pin.id).join() ?? '';
  const selectedPin =
    selection?.cardsKey === cardsKey
      ? cards?.find((pin) => pin.id === selection.pinId)
      : cards?.[0];

  function updateViewport(nextViewport: Viewport) {
    setViewport(nextViewport);
    const isUserVisible = position !== null && isInViewport(position, nextViewport);
    const isCloseUp = nextViewport.zoom >= MIN_AREA_CARD_ZOOM;
    if (isCloseUp && selectedPin && isInViewport(selectedPin, nextViewport)) return;
    setCardArea(isUserVisible ? null : nextViewport);
  }

  return {
    points: tiles.points?.length ? tiles.points : (nearby.places ?? NO_POINTS),
    error: nearby.error ?? tiles.error,
    nearbyPlaces: nearby.places,
    nearestPlace: nearby.places?.[0],
    viewport,
    isNearby,
    /** Undefined while loading. */
    cards,
    /** Changes whenever the list of cards does. */
    cardsKey,
    hasPlacesInView: area.hasPlaces,
    selectedPin,
    selectPin: (pin: MapPin) => setSelection({ cardsKey, pinId: pin.id }),
    showNearbyCards: () => position && setCardArea(null),
    updateViewport,
  };
}

export type ExplorePlaces = ReturnType<typeof useExplorePlaces>;
