/** The loading, error and offline states of each screen that waits for a request. */
import type { Page, Route } from '@playwright/test';

import { getStack, signInSeedUser } from '../support';
import type { Fixtures } from '../support/fixtures';
import { openComments } from '../support/social';
import { findSeededPlace } from '../support/map';
import { defineScene, type SceneFixtures } from './defineScene';

interface RequestScreen {
  /** The app's path, or a function that returns it. */
  path: string | ((api: Fixtures['api']) => Promise<string>);
  /** Matches the API paths that the screen waits for. */
  request: RegExp;
  /** Starts the request, when opening `path` does not. */
  start?: (page: Page) => Promise<void>;
  /** The role of what shows while it waits. The default is `progressbar`. */
  loadingRole?: 'status';
}

/** Its requests never reach the server, so no row needs it. */
const ID = '00000000-0000-4000-8000-000000000000';

const screens: Record<string, RequestScreen> = {
  'explore-map': { path: '/', request: /^\/(places\/nearby|tiles)/ },
  'browse-continents': { path: '/?mode=browse', request: /^\/continents/ },
  'browse-countries': { path: '/continents/AS', request: /^\/countries/ },
  'browse-country-maps': { path: '/countries/PT', request: /^\/countries/ },
  'browse-creator': { path: `/users/${ID}`, request: /^\/users/ },
  search: {
    path: '/search',
    request: /^\/search/,
    start: (page) => page.getByRole('textbox').fill('Lisbon'),
  },
  feed: { path: '/feed', request: /^\/feed/ },
  'map-detail': { path: `/maps/${ID}`, request: /^\/maps/ },
  place: { path: `/places/${ID}`, request: new RegExp(`^/places/${ID}`) },
  'my-maps': { path: '/my-maps', request: /^\/(me\/maps|library)/ },
  editor: { path: `/maps/${ID}/edit`, request: /^\/maps/ },
  'forward-history': { path: '/forwards', request: /^\/forwards$/ },
  'forward-review': {
    path: `/forwards/${ID}/review`,
    request: new RegExp(`^/forwards/${ID}`),
    loadingRole: 'status',
  },
  'social-activity': { path: '/activity', request: /^\/me\/activity$/ },
  'social-following': { path: '/following', request: /^\/me\/following/ },
  'social-statistics': { path: '/statistics', request: /^\/me\/map-statistics/ },
  'social-blocked': { path: '/blocked', request: /^\/me\/blocks/ },
  'social-comments': {
    path: async (api) => `/places/${(await findSeededPlace(api, 'Café Guarany')).id}`,
    request: /\/comments$/,
    start: openComments,
  },
};

async function openScreen(
  { openApp, api }: SceneFixtures,
  { path, request, start }: RequestScreen,
  handleRequest: (route: Route) => unknown,
): Promise<Page> {
  const isScreenRequest = (url: URL) =>
    url.origin === getStack().apiUrl && request.test(url.pathname);
  const page = await openApp({
    path: typeof path === 'string' ? path : await path(api),
    user: await signInSeedUser('sam@example.com'),
    prepare: (newPage) => newPage.route(isScreenRequest, handleRequest),
  });
  await start?.(page);
  return page;
}

function waitForRetryButton(page: Page, t: Fixtures['t']): Promise<void> {
  return page
    .getByRole('button', { name: t('common.retry') })
    .last()
    .waitFor();
}

for (const [name, screen] of Object.entries(screens)) {
  defineScene(`${name}-loading`, async (fixtures) => {
    const page = await openScreen(fixtures, screen, () => undefined);
    await page
      .getByRole(screen.loadingRole ?? 'progressbar')
      .last()
      .waitFor();
    return page;
  });

  defineScene(`${name}-error`, async (fixtures) => {
    const page = await openScreen(fixtures, screen, (route) => route.fulfill({ status: 500 }));
    await waitForRetryButton(page, fixtures.t);
    return page;
  });

  defineScene(`${name}-offline`, async (fixtures) => {
    const page = await openScreen(fixtures, screen, (route) => route.abort());
    await waitForRetryButton(page, fixtures.t);
    await page.context().setOffline(true);
    return page;
  });
}
