/** Names for the reply types that several areas share. */

export type Category =
  | 'food'
  | 'cafe'
  | 'bar'
  | 'sight'
  | 'viewpoint'
  | 'nature'
  | 'beach'
  | 'stay'
  | 'culture'
  | 'shopping'
  | 'activity'
  | 'other';
export type Continent = 'AF' | 'AN' | 'AS' | 'EU' | 'NA' | 'OC' | 'SA';

export interface UserSummary {
  id: string;
  displayName: string;
  avatarUrl: string | null;
}

export interface Media {
  id: string;
  kind: 'photo' | 'video';
  url: string;
  thumbnailUrl: string;
  posterUrl: string | null;
  placeholderHash: string | null;
  width: number;
  height: number;
  durationSec: number | null;
}

export interface Place {
  id: string;
  mapId: string;
  mapTitle: string | null;
  countryCode: string | null;
  creator: UserSummary;
  name: string;
  lat: number;
  lng: number;
  address: string | null;
  category: Category | null;
  note: string;
  order: number;
  bookingUrl: string | null;
  discountText: string | null;
  isPublic: boolean;
  media: Media[];
  createdAt: string;
  version: number;
  distanceMeters: number | null;
}

export interface MapSummary {
  id: string;
  ownerId: string;
  owner: UserSummary;
  title: string;
  description: string | null;
  countryCode: string;
  continent: Continent;
  visibility: 'private' | 'shared' | 'public';
  source: 'manual' | 'forwarded_post' | 'imported_list';
  placeCount: number;
  covers: Media[];
  createdAt: string;
  updatedAt: string;
  version: number;
}

export interface MapDetail extends MapSummary {
  places: Place[];
  ownerMapCount: number;
  ownerCountryCount: number;
  shareToken: string | null;
  shareUrl: string | null;
}

export interface Creator extends UserSummary {
  bio: string | null;
  isCreator: boolean;
  mapCount: number;
  countryCodes: string[];
}

export interface Account extends UserSummary {
  email: string;
  bio: string | null;
  isCreator: boolean;
  hasPassword: boolean;
  termsAcceptedAt: string | null;
  createdAt: string;
}
