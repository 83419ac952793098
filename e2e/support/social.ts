import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { PlaceDetail } from '../../src/api/social';
import { i18n } from '../../src/i18n/instance';
import type { ApiClient } from './apiClient';
import { signInUser } from './users';

/** The Feed's visible page. */
export function getFeedPage(page: Page) {
  return page.getByTestId('feed-page');
}

export async function swipeFeed(page: Page): Promise<void> {
  await page.getByTestId('pager').evaluate((pager) => pager.scrollBy(0, pager.clientHeight));
}

/** Returns the Feed's nearest place to `position`. */
export async function findFeedPlace(api: ApiClient, position: { lat: number; lng: number }) {
  const { items } = await api.get<{ items: PlaceDetail[] }>(
    `/feed?lat=${position.lat}&lng=${position.lng}`,
  );
  if (!items[0]) throw new Error(`the Feed is empty at ${position.lat}, ${position.lng}`);
  return items[0];
}

export async function signInNamedUser(displayName: string) {
  const user = await signInUser();
  await user.api.patch('/me', { displayName });
  return user;
}

/** A new creator with one public place, far from the seeded ones and without media. */
export async function publishPlace() {
  const name = `Creator ${randomUUID().slice(0, 8)}`;
  const creator = await signInUser();
  await creator.api.put('/me/creator', { displayName: name, bio: 'Harbours.', acceptsTerms: true });
  const map = await creator.api.post<{ id: string }>('/maps', {
    title: 'Faroese harbours',
    countryCode: 'FO',
  });
  const place = await creator.api.post<PlaceDetail>(`/maps/${map.id}/places`, {
    name: 'Tinganes',
    lat: 62.008,
    lng: -6.769,
    note: 'Walk to the very end of the rocks.',
    bookingUrl: 'https://example.com/tours',
  });
  await creator.api.put(`/maps/${map.id}/publication`, { hasVisitedPlaces: true });
  return { creator: { ...creator, name }, place };
}

export async function openComments(page: Page): Promise<void> {
  await page.getByRole('button', { name: `${i18n.t('social.comments.action')}, ` }).click();
  // An action on a sheet that is still sliding in would scroll the whole page to reach it.
  const heading = page.getByRole('heading', { name: i18n.t('social.comments.title'), exact: true });
  await expect(heading).toBeInViewport();
  await heading.click({ trial: true });
}

export async function postComment(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: i18n.t('social.comments.field') }).fill(text);
  await page.getByRole('button', { name: i18n.t('social.comments.send'), exact: true }).click();
}
