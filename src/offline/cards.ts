import type { Category, MapDetail, MapSummary, Media, Place, UserSummary } from '../api/types';
import type { LibraryChanges } from './types';

const NOTE_EXCERPT_LENGTH = 140;

export type Thumbnail = Pick<Media, 'thumbnailUrl' | 'placeholderHash'>;

interface Card {
  id: string;
  /** The server's revision of the map when the card was fetched, or null until it is. */
  revision: string | null;
  isAvailable: boolean;
}

/** What a list shows of a map. Cards stay in memory, so they hold little. */
export interface MapCard extends Card {
  /** Null if the map became unavailable before this device fetched it. */
  summary:
    | (Pick<
        MapSummary,
        'title' | 'owner' | 'countryCode' | 'continent' | 'placeCount' | 'visibility' | 'updatedAt'
      > & {
        covers: Thumbnail[];
        /** The position of the first place, for sorting by distance. */
        position: { lat: number; lng: number } | null;
      })
    | null;
}

/** What a list shows of a place. */
export interface PlaceCard extends Card {
  mapId: string;
  name: string;
  lat: number;
  lng: number;
  category: Category;
  countryCode: string | null;
  creator: Pick<UserSummary, 'id' | 'displayName'> | null;
  noteExcerpt: string;
  thumbnail: Thumbnail | null;
}

type PlaceSnapshot = LibraryChanges['visits'][number]['place'];

function toThumbnail({ thumbnailUrl, placeholderHash }: Media): Thumbnail {
  return { thumbnailUrl, placeholderHash };
}

/** Presents a stored thumbnail as a photo, for components that show `Media`. */
export function toMedia({ thumbnailUrl, placeholderHash }: Thumbnail): Media {
  const size = { width: 0, height: 0, durationSec: null };
  const urls = { url: thumbnailUrl, thumbnailUrl, posterUrl: null };
  return { id: thumbnailUrl, kind: 'photo', placeholderHash, ...urls, ...size };
}

export function toMapCard(map: MapDetail, revision: string | null): MapCard {
  const { id, title, owner, countryCode, continent, placeCount, visibility, updatedAt } = map;
  const [firstPlace] = map.places;
  const position = firstPlace ? { lat: firstPlace.lat, lng: firstPlace.lng } : null;
  const covers = map.covers.map(toThumbnail);
  return {
    id,
    revision,
    isAvailable: true,
    summary: {
      title,
      owner,
      countryCode,
      continent,
      placeCount,
      visibility,
      updatedAt,
      covers,
      position,
    },
  };
}

/** A card for a place whose note and media have not been fetched. */
export function toBarePlaceCard(id: string, place: PlaceSnapshot): PlaceCard {
  const { mapId, name, lat, lng, category, countryCode } = place;
  return {
    id,
    revision: null,
    isAvailable: true,
    mapId,
    name,
    lat,
    lng,
    category,
    countryCode,
    creator: null,
    noteExcerpt: '',
    thumbnail: null,
  };
}

export function toPlaceCard(place: Place, revision: string | null): PlaceCard {
  const [firstMedia] = place.media;
  return {
    ...toBarePlaceCard(place.id, place),
    revision,
    creator: { id: place.creator.id, displayName: place.creator.displayName },
    noteExcerpt: [...place.note].slice(0, NOTE_EXCERPT_LENGTH).join(''),
    thumbnail: firstMedia ? toThumbnail(firstMedia) : null,
  };
}

/** Keeps the title, so that the user can tell which map is gone, and drops the media. */
export function toUnavailableMapCard(id: string, card: MapCard | undefined): MapCard {
  const summary = card?.summary ? { ...card.summary, covers: [], position: null } : null;
  return { id, revision: null, isAvailable: false, summary };
}

/** Keeps the name and coordinates, and drops the note and media. */
export function toUnavailablePlaceCard(card: PlaceCard, revision: string | null): PlaceCard {
  return { ...toBarePlaceCard(card.id, card), revision, isAvailable: false };
}
