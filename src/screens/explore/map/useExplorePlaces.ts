import { useMemo, useState } from 'react';

import type { Category } from '../../../api';
import { isPin, type MapPin, type MapPoint } from '../../../components/map';
import { useLocation } from '../../../contexts/LocationContext';
import { useNearbyPlaces } from '../../../hooks/useNearbyPlaces';
import { useTilePoints } from '../../../hooks/useTilePoints';
import { getDistanceMeters, type Coordinates } from '../../../utils/geo/coordinates';
import {
  ALL_PINS_ZOOM,
  filterByViewport,
  isInViewport,
  MAX_TILE_ZOOM,
  type Viewport,
} from '../../../utils/geo/viewport';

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

function sortByDistance<Point extends Coordinates>(points: Point[], origin: Coordinates): Point[] {
  return points
    .map((point) => ({ point, distance: getDistanceMeters(origin, point) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ point }) => point);
}

/** Returns the pins closest to the centre of `area`, or undefined while its tiles load. */
function useAreaPins(area: Viewport | null, category: Category | undefined) {
  const tiles = useTilePoints(area, category);
  // Clusters hide the places of a dense district, so its central tile is loaded with every pin.
  const isDense = area !== null && area.zoom >= MAX_TILE_ZOOM && !tiles.points.every(isPin);
  const centralTile = useTilePoints(
    isDense ? { center: area.center, zoom: ALL_PINS_ZOOM, width: 0, height: 0 } : null,
    category,
  );
  const isComplete = tiles.isComplete && (!isDense || centralTile.isComplete);
  const result = useMemo(() => {
    if (!area || !isComplete) return { pins: undefined, hasPlaces: false };
    const points = filterByViewport<MapPoint>([...tiles.points, ...centralTile.points], area);
    const pinsById = new Map(points.filter(isPin).map((pin) => [pin.id, pin]));
    const pins = area.zoom < MIN_AREA_CARD_ZOOM ? [] : [...pinsById.values()];
    return {
      pins: sortByDistance(pins, area.center).slice(0, AREA_CARD_COUNT),
      hasPlaces: points.length > 0,
    };
  }, [area, tiles.points, centralTile.points, isComplete]);
  return { ...result, error: centralTile.error };
}

/** Lets the nearest server cluster stand for `pin`, if `points` does not list it. */
function attachPin(points: MapPoint[], pin: MapPin): MapPoint[] {
  if (points.some((point) => isPin(point) && point.id === pin.id)) return points;
  const [cluster] = sortByDistance(
    points.filter((point) => !isPin(point)),
    pin,
  );
  return points.map((point) => (point === cluster ? { ...point, knownPin: pin } : point));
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

  const mapPoints = tiles.points?.length ? tiles.points : (nearby.places ?? NO_POINTS);
  const visiblePin = selectedPin && viewport && isInViewport(selectedPin, viewport) && selectedPin;
  const points = useMemo(
    () => (visiblePin ? attachPin(mapPoints, visiblePin) : mapPoints),
    [mapPoints, visiblePin],
  );

  function updateViewport(nextViewport: Viewport) {
    setViewport(nextViewport);
    const isUserVisible = position !== null && isInViewport(position, nextViewport);
    const isCloseUp = nextViewport.zoom >= MIN_AREA_CARD_ZOOM;
    if (isCloseUp && selectedPin && isInViewport(selectedPin, nextViewport)) return;
    setCardArea(isUserVisible ? null : nextViewport);
  }

  return {
    points,
    error: nearby.error ?? tiles.error ?? area.error,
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
