import type { PlaceDetail } from '../src/api/social';
import { expect, test } from './support';
import { KYOTO } from './support/map';
import { findFeedPlace, getFeedPage, swipeFeed } from './support/social';

const BROOKLYN = { lat: 40.701, lng: -73.996 };

test('acceptance 2: Near me with location denied switches to Worldwide and shows a notice', async ({
  openApp,
  t,
}) => {
  const page = await openApp({ permission: 'denied' });

  await page.getByRole('tab', { name: t('common.tabs.feed') }).click();

  await expect(
    page.getByRole('tab', { name: t('feed.modes.worldwide'), selected: true }),
  ).toBeVisible();
  await expect(page.getByText(t('feed.locationNotice'))).toBeVisible();
  await expect(getFeedPage(page)).toBeVisible();
});

test('swiping shows the nearby places in order across pages, then the end', async ({
  openApp,
  api,
  t,
}) => {
  const places: PlaceDetail[] = [];
  let cursorParameter = '';
  do {
    const { items, nextCursor } = await api.get<{
      items: PlaceDetail[];
      nextCursor: string | null;
    }>(`/feed?lat=41.147&lng=-8.611${cursorParameter}`);
    places.push(...items);
    cursorParameter = nextCursor ? `&cursor=${nextCursor}` : '';
  } while (cursorParameter);
  const page = await openApp({ path: '/feed' });

  for (const place of places) {
    await expect(getFeedPage(page).getByText(place.name, { exact: true })).toBeInViewport();
    await swipeFeed(page);
  }

  expect(places.length).toBeGreaterThan(10);
  await expect(page.getByText(t('feed.end.near.title'))).toBeInViewport();
});

test('pressing the tab again reloads the Feed from its first place', async ({
  openApp,
  api,
  t,
}) => {
  const { name } = await findFeedPlace(api, { lat: 41.147, lng: -8.611 });
  const page = await openApp({ path: '/feed' });
  const firstPlace = getFeedPage(page).getByText(name, { exact: true });
  await firstPlace.waitFor();
  await swipeFeed(page);
  await expect(firstPlace).toBeHidden();
  const reload = page.waitForRequest(/\/feed\?(?!.*cursor)/);

  await page.getByRole('tab', { name: t('common.tabs.feed') }).click();

  await reload;
  await expect(firstPlace).toBeInViewport();
});

test('a video plays muted and stops on another tab', async ({ openApp, t }) => {
  const page = await openApp({ path: '/feed', location: BROOKLYN });
  const video = getFeedPage(page).locator('video');
  await expect(video).toHaveJSProperty('muted', true);
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);

  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();

  await expect(video).toHaveJSProperty('paused', true);
});

test('a sideways swipe shows the place’s next photo', async ({ openApp }) => {
  const page = await openApp({ path: '/feed' });
  await expect(getFeedPage(page).getByLabel('1 of 2')).toBeVisible();

  await getFeedPage(page)
    .getByTestId('feed-media')
    .evaluate((carousel) => carousel.scrollBy(carousel.clientWidth, 0));

  await expect(getFeedPage(page).getByLabel('2 of 2')).toBeVisible();
});

test('Open map shows the map, and Back returns to the same page', async ({ openApp, t }) => {
  const page = await openApp({ path: '/feed' });
  const firstText = await getFeedPage(page).innerText();
  await swipeFeed(page);
  await expect(getFeedPage(page)).not.toHaveText(firstText, { useInnerText: true });
  const secondText = await getFeedPage(page).innerText();

  await page.getByRole('button', { name: t('feed.openMap') }).click();
  await expect(page.getByTestId('map-places')).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();

  await expect(getFeedPage(page)).toBeInViewport({ ratio: 0.9 });
  await expect(getFeedPage(page)).toHaveText(secondText, { useInnerText: true });
});

test('a place saved in the Feed reaches the account’s library', async ({ openApp, user, t }) => {
  const place = await findFeedPlace(user.api, KYOTO);
  const page = await openApp({ path: '/feed', location: KYOTO, user });

  await page.getByRole('button', { name: t('common.save'), exact: true }).click();

  await expect
    .poll(() => user.api.get('/library'))
    .toMatchObject({ savedPlaces: [{ placeId: place.id }] });
});

test('blocking a creator removes their places from the Feed', async ({ openApp, user, t }) => {
  const { creator } = await findFeedPlace(user.api, KYOTO);
  const page = await openApp({ path: '/feed', location: KYOTO, user });

  await page.getByRole('button', { name: t('social.safety.menu.place') }).click();
  await page
    .getByRole('button', { name: t('social.safety.blockUser', { name: creator.displayName }) })
    .click();
  await page.getByRole('button', { name: t('social.safety.block'), exact: true }).click();

  await expect(page.getByText(t('feed.empty.near.title'))).toBeVisible();
});
