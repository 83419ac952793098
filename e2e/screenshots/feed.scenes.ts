import type { Page } from '@playwright/test';

import { getFeedPage, swipeFeed } from '../support/social';
import { defineScene } from './defineScene';

const VERNAZZA = { lat: 44.135, lng: 9.683 };
const BROOKLYN = { lat: 40.701, lng: -73.996 };
const ULAANBAATAR = { lat: 47.918, lng: 106.918 };
const isFeedRequest = ({ pathname, searchParams }: URL) =>
  pathname === '/feed' && !searchParams.has('lang');

const LONG_NOTE =
  'Walk ten minutes up the Monterosso path after the last ferry leaves. The harbour lights come on one by one, and the day trippers are all on the train by then. Bring a torch for the steps down, and stop at the first bench, because the second one faces a fence.';

/** Gives every place a note that needs more than three lines. */
function lengthenNotes(page: Page) {
  return page.route(isFeedRequest, async (route) => {
    const response = await route.fetch();
    const reply = await response.json();
    for (const place of reply.items) place.note = LONG_NOTE;
    await route.fulfill({ response, json: reply });
  });
}

defineScene('feed-photo', async ({ openApp }) => {
  const page = await openApp({ path: '/feed', location: VERNAZZA });
  await getFeedPage(page).waitFor();
  return page;
});

defineScene('feed-video', async ({ openApp, t }) => {
  const page = await openApp({ path: '/feed', location: BROOKLYN });
  await page
    .getByRole('button', { name: t('place.media.pause') })
    .click({ position: { x: 100, y: 120 } });
  return page;
});

defineScene('feed-long-note', async ({ openApp, t }) => {
  const page = await openApp({ path: '/feed', prepare: lengthenNotes });
  await getFeedPage(page).getByText(t('feed.expandNote')).click();
  return page;
});

defineScene('feed-location-denied', async ({ openApp }) => {
  const page = await openApp({ path: '/feed', permission: 'denied' });
  await getFeedPage(page).waitFor();
  return page;
});

defineScene('feed-empty', async ({ openApp, t }) => {
  const page = await openApp({ path: '/feed', location: ULAANBAATAR });
  await page.getByText(t('feed.empty.near.title')).waitFor();
  return page;
});

defineScene('feed-end', async ({ openApp, t }) => {
  const page = await openApp({ path: '/feed', location: VERNAZZA });
  await getFeedPage(page).waitFor();
  while ((await getFeedPage(page).count()) > 0) await swipeFeed(page);
  await page.getByText(t('feed.end.near.title')).waitFor();
  return page;
});

defineScene('feed-broken-media', async ({ openApp, t }) => {
  const page = await openApp({
    path: '/feed',
    location: VERNAZZA,
    prepare: (newPage) => newPage.route('**/media/**', (route) => route.abort()),
  });
  await getFeedPage(page).getByText(t('feed.mediaFailed.photo')).waitFor();
  return page;
});
