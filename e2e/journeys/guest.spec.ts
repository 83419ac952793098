import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { expect, getStack, signInUser } from '../support';
import { pressButton } from '../support/authoring';
import { buildPostLink, pasteLink, sampleLinks, shareToApp } from '../support/forwards';
import { findCountryMap, openTab } from '../support/library';
import { enterMailedCode, signUpInApp } from '../support/signIn';
import { JOURNEY_TIMEOUT_MS, test } from './fixtures';

const LATENCY_MS = 400;
const RETRIED_WRITE_PATHS = ['/library/sync', '/forwards'];

/** Delays every API request, and loses the reply to the first sync and the first forward. */
function degradeConnection(page: Page) {
  const pathsToFail = new Set(RETRIED_WRITE_PATHS);
  return page.route(`${getStack().apiUrl}/**`, async (route) => {
    const request = route.request();
    await sleep(LATENCY_MS);
    if (request.method() === 'POST' && pathsToFail.delete(new URL(request.url()).pathname)) {
      await route.fetch();
      return route.abort();
    }
    return route.continue();
  });
}

function getSavedRow(page: Page, text: string) {
  return page.getByTestId('saved-row').filter({ hasText: text, visible: true });
}

test.use({ language: 'he' });

test('a Hebrew-speaking guest on a poor connection saves, forwards, signs in and changes phones', async ({
  openApp,
  api,
  t,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const israelMap = await findCountryMap(api, 'IL');
  const japanMap = await findCountryMap(api, 'JP');
  const phone = await openApp({ prepare: degradeConnection });

  await test.step('saves a map from Browse', async () => {
    await openTab(phone, t('browse.modes.browse'));
    await phone.getByText(t('common.continents.AS')).click();
    await phone.getByText('ישראל').click();
    await phone.getByText(israelMap.title).click();
    await pressButton(phone, t('library.saveMapLabel'));
    await expect(phone.getByText(t('library.added.savedMaps'))).toBeVisible();
    await pressButton(phone, t('common.back'));
    await pressButton(phone, t('common.back'));
  });

  await test.step('saves another map after the connection drops', async () => {
    await phone.getByText('יפן').click();
    await phone.getByText(japanMap.title).click();
    await expect(phone.getByText(japanMap.places[0].note)).toBeVisible();
    await phone.context().setOffline(true);
    await pressButton(phone, t('library.saveMapLabel'));
    for (let screenCount = 3; screenCount > 0; screenCount--) {
      await pressButton(phone, t('common.back'));
    }
    await openTab(phone, t('common.tabs.saved'));
    for (const { title } of [israelMap, japanMap]) {
      await expect(getSavedRow(phone, title)).toContainText(t('library.syncStates.local'));
    }
    await phone.context().setOffline(false);
  });

  const email = await test.step('shares a post, signs in and saves its places', async () => {
    await shareToApp(phone, buildPostLink(1));
    await pressButton(phone, t('common.signIn'));
    const newEmail = await signUpInApp(phone);
    await expect(phone.getByRole('checkbox', { name: 'Casa Guedes' })).toBeChecked();
    await expect(phone.getByText(t('forwards.quota.freeRemaining', { count: 2 }))).toBeVisible();
    const count = await phone.getByRole('checkbox', { checked: true }).count();
    await pressButton(phone, t('forwards.review.savePlaces', { count }));
    await expect(getSavedRow(phone, 'Casa Guedes')).toBeVisible();
    return newEmail;
  });

  await test.step('turns a list of 300 places into a map', async () => {
    await pasteLink(phone, sampleLinks.mediumList.text);
    await expect(phone.getByText(t('forwards.review.foundCount', { count: 300 }))).toBeVisible();
    await pressButton(phone, t('forwards.review.addToMap'));
    await pressButton(phone, t('pickers.map.newMap'));
    await pressButton(phone, t('pickers.map.create'));
    await expect(phone.getByRole('heading', { name: 'A year in Porto' })).toBeVisible();
  });

  await test.step('finds everything on a new phone', async () => {
    const newPhone = await openApp({ path: '/profile' });
    await pressButton(newPhone, t('common.signIn'));
    await enterMailedCode(newPhone, email);
    await openTab(newPhone, t('common.tabs.saved'));
    for (const { title } of [israelMap, japanMap]) {
      const syncBadge = getSavedRow(newPhone, title).getByLabel(t('library.syncStates.synced'));
      await expect(syncBadge).toBeVisible();
    }
    await openTab(newPhone, t('library.tabs.savedPlaces'));
    await expect(getSavedRow(newPhone, 'Casa Guedes')).toBeVisible();
    await openTab(newPhone, t('common.tabs.myMaps'));
    await expect(newPhone.getByTestId('own-map')).toContainText(
      t('common.placeCount', { count: 300 }),
    );
  });

  await test.step('was charged once for the post whose reply was lost', async () => {
    const user = await signInUser(email);
    expect(await user.api.get('/forwards/quota')).toMatchObject({ freeUsed: 1 });
  });
});
