import type { Account, MapDetail, MapSummary, Media, Place, UserSummary } from '../src/api';
import type { CreatorProfile } from '../src/api/social';
import { TEST_API_URL } from './mockApi';

const CREATED_AT = '2026-05-01T09:00:00Z';

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: 'creator-1', displayName: 'Inês Moura', avatarUrl: null, ...overrides };
}

export function buildCreator(overrides: Partial<CreatorProfile> = {}): CreatorProfile {
  return {
    ...buildUserSummary(),
    bio: 'Slow mornings and long lunches.',
    isCreator: true,
    mapCount: 1,
    countryCodes: ['PT'],
    followerCount: 0,
    followingCount: 0,
    isFollowed: false,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'user-1',
    email: 'dana@example.com',
    displayName: 'Dana Levi',
    avatarUrl: null,
    bio: null,
    isCreator: false,
    hasPassword: false,
    termsAcceptedAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  return {
    id: 'media-1',
    kind: 'photo',
    url: `${TEST_API_URL}/media/1`,
    thumbnailUrl: `${TEST_API_URL}/media/1/thumbnail`,
    posterUrl: null,
    placeholderHash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    width: 1500,
    height: 1000,
    durationSec: null,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'place-1',
    mapId: 'map-1',
    mapTitle: 'Slow mornings in Porto',
    countryCode: 'PT',
    creator: buildUserSummary(),
    name: 'Café da Praça',
    lat: 41.147,
    lng: -8.611,
    address: 'Praça da Liberdade, Porto',
    providerPlaceId: null,
    category: 'cafe',
    note: 'Take the window seat before ten.',
    order: 0,
    bookingUrl: null,
    discountText: null,
    isPublic: true,
    media: [],
    createdAt: CREATED_AT,
    version: 1,
    distanceMeters: null,
    ...overrides,
  };
}

export function buildMapSummary(overrides: Partial<MapSummary> = {}): MapSummary {
  const owner = overrides.owner ?? buildUserSummary();
  return {
    id: 'map-1',
    ownerId: owner.id,
    owner,
    title: 'Slow mornings in Porto',
    description: null,
    countryCode: 'PT',
    continent: 'EU',
    visibility: 'public',
    source: 'manual',
    shareToken: null,
    shareUrl: null,
    placeCount: 1,
    covers: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    version: 1,
    ...overrides,
  };
}

export function buildMapDetail(overrides: Partial<MapDetail> = {}): MapDetail {
  const places = overrides.places ?? [buildPlace()];
  return {
    ...buildMapSummary({ placeCount: places.length, ...overrides }),
    places,
    ownerMapCount: 1,
    ownerCountryCount: 1,
    ...overrides,
  };
}
