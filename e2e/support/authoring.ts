import { expect, type Page } from '@playwright/test';

import type { MapDetail, Place } from '../../src/api/types';
import type { TestUser } from './users';

export const samplePlaces = [
  {
    name: 'Café Santiago',
    lat: 41.1466,
    lng: -8.6047,
    category: 'food',
    address: 'Rua de Passos Manuel 226, Porto',
    note: 'Come before noon, and split one francesinha between two.',
  },
  {
    name: 'Miradouro da Vitória',
    lat: 41.1432,
    lng: -8.6157,
    category: 'viewpoint',
    note: 'It looks like a car park. Walk to the far wall.',
  },
  {
    name: 'Capela Incomum',
    lat: 41.1499,
    lng: -8.6187,
    category: 'bar',
    note: 'Wine in a chapel.',
  },
];

/** Creates a private map of `user` with `places`, and returns it as its owner sees it. */
export async function createOwnMap(
  user: TestUser,
  places: object[] = samplePlaces,
  details: object = {},
): Promise<MapDetail> {
  const { id } = await user.api.post<MapDetail>('/maps', {
    title: 'A weekend in Porto',
    countryCode: 'PT',
    ...details,
  });
  for (const place of places) await user.api.post<Place>(`/maps/${id}/places`, place);
  return user.api.get(`/maps/${id}`);
}

export function makeCreator(user: TestUser) {
  return user.api.put('/me/creator', {
    displayName: 'Maya Ross',
    bio: 'Night trains and bakeries.',
    acceptsTerms: true,
  });
}

export function getPlaceFormPath(map: MapDetail, placeIndex = 0): string {
  return `/maps/${map.id}/place-form/${map.places[placeIndex]?.id ?? ''}`;
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Presses the last button of that name, which is the one in a sheet or dialog when there is one. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Confirms the place picker's pin, once the picker has looked up its name. */
export async function confirmPin(page: Page) {
  const button = page.getByRole('button', { name: 'Use this spot' });
  await expect(button).toBeEnabled();
  await expect(button).toHaveAttribute('aria-busy', 'false');
  await button.click();
}

export function confirmDialog(page: Page, name: string) {
  return page.getByTestId('confirm-dialog').getByRole('button', { name, exact: true }).click();
}
