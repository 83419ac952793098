import type { Page } from '@playwright/test';

import type { MapDetail, Place } from '../../src/api/types';
import type { Coordinates } from '../../src/utils/geo/coordinates';
import type { ApiClient } from './apiClient';

export const PORTO: Coordinates = { lat: 41.1472231, lng: -8.6112468 };
export const KYOTO: Coordinates = { lat: 35.039, lng: 135.729 };
/** The seed has no place within 25 km of it. */
export const ULAANBAATAR: Coordinates = { lat: 47.9184676, lng: 106.9177016 };

/** The pins and bubbles of the visible map. */
export function getMarkers(page: Page) {
  return page.getByTestId('map').filter({ visible: true }).getByRole('button');
}

export async function zoomOut(page: Page, levelCount: number) {
  for (let level = 0; level < levelCount; level++) await page.getByTestId('map').press('Minus');
}

export async function listNearbyPlaces(api: ApiClient, { lat, lng }: Coordinates) {
  return (await api.get<{ items: Place[] }>(`/places/nearby?lat=${lat}&lng=${lng}`)).items;
}

export async function findSeededPlace(api: ApiClient, name: string, near = PORTO): Promise<Place> {
  const place = (await listNearbyPlaces(api, near)).find((candidate) => candidate.name === name);
  if (!place) throw new Error(`the seed has no place named ${name} near ${near.lat},${near.lng}`);
  return place;
}

/** Returns the seeded Porto map that holds the place `placeName`. */
export async function findSeededMap(api: ApiClient, placeName: string): Promise<MapDetail> {
  return api.get(`/maps/${(await findSeededPlace(api, placeName)).mapId}`);
}
