import type { Locator, Page } from '@playwright/test';

import { generateEmail, getStack, signInSeedUser, test } from '../support';
import { askAssistant } from '../support/assistant';
import { createOwnMap, getField, pressButton } from '../support/authoring';
import { buildPostLink, forwardLink } from '../support/forwards';
import { addToLibrary, findCountryMap, openTab } from '../support/library';
import { findSeededPlace, getMarkers } from '../support/map';
import { getFeedPage, openComments } from '../support/social';
import { auditScreen } from './audit';

/** Audits the page of `content` once that is visible. */
async function audit(screenName: string, content: Locator) {
  await content.filter({ visible: true }).first().waitFor();
  await auditScreen(content.page(), screenName);
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

test.describe.configure({ mode: 'parallel' });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('a guest, in English and light', () => {
  test('the welcome', async ({ openApp, t }) => {
    const page = await openApp({ isFirstLaunch: true });
    await audit('Welcome', getHeading(page, t('welcome.discover.title')));
  });

  test('Explore, Browse and Search', async ({ openApp, t }) => {
    const page = await openApp();
    await getMarkers(page).first().waitFor();
    await audit('Explore', page.getByTestId('place-card'));
    await openTab(page, t('browse.modes.browse'));
    await audit('Browse', page.getByText('Europe'));
    await page.getByText('Oceania').click();
    await audit('Countries', page.getByText('New Zealand'));
    await page.getByText('New Zealand').click();
    await audit('Country maps', page.getByText(/\d+ places/));
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pressButton(page, 'Search');
    await audit('Search', page.getByText(t('browse.search.destinations')));
    await page.getByRole('textbox').fill('Lisbon');
    await audit('Search results', getHeading(page, t('browse.search.creators')));
    await page.getByRole('button', { name: 'Tiago Moura' }).first().click();
    await audit('Creator', page.getByText(t('browse.creator.countriesCovered')));
  });

  test('Map Detail and Place Sheet', async ({ openApp, api, t }) => {
    const place = await findSeededPlace(api, 'Café Guarany');
    const page = await openApp({ path: `/places/${place.id}` });
    await audit('Place Sheet', getHeading(page, place.name));
    await page.getByTestId('media-carousel').getByRole('button').first().click();
    await audit('Photo viewer', page.getByTestId('photo-viewer'));
    await pressButton(page, 'Close');
    await page.getByTestId('photo-viewer').waitFor({ state: 'detached' });
    await page.getByRole('button', { name: t('place.openMap') }).click();
    await audit('Map Detail', getMarkers(page));
  });

  test('the other tabs and sign-in', async ({ openApp, t }) => {
    const page = await openApp({ permission: 'denied' });
    await audit('Explore without location', page.getByText(t('location.denied.title')));
    await openTab(page, 'Feed');
    await audit('Feed', getFeedPage(page));
    await openTab(page, 'Saved');
    await audit('empty Saved', page.getByText(t('library.empty.savedMaps.title')));
    await openTab(page, 'My Maps');
    await audit('signed-out My Maps', page.getByText(t('myMaps.signedOut.title')));
    await openTab(page, 'Profile');
    await audit('signed-out Profile', page.getByText(t('account.profile.guestName')));
    await pressButton(page, t('legal.privacy.title'));
    await audit('Legal', getHeading(page, t('legal.privacy.title')));
    await pressButton(page, 'Back');
    await pressButton(page, 'Sign in');
    await audit('Sign in', getField(page, 'Email'));
    await getField(page, 'Email').fill(generateEmail());
    await pressButton(page, t('account.signIn.sendCode'));
    await audit('Sign-in code', page.getByText(t('account.signIn.codeTitle')));
  });

  test('Assistant', async ({ openApp, t }) => {
    const page = await openApp({ path: '/assistant' });
    await audit('Assistant', page.getByText(t('assistant.welcome.title')));
    await askAssistant(page, t, 'quiet rooftop bar');
    await audit('Assistant cards', page.getByTestId('highlight'));
  });

  test('the server’s web pages', async ({ page, api }) => {
    const map = await findCountryMap(api, 'PT');
    for (const path of [`/maps/${map.id}/page`, '/m/0000000000000000000000', '/account/delete']) {
      await page.goto(getStack().apiUrl + path);
      await auditScreen(page, path);
    }
  });
});

test.describe('a signed-in user, in Hebrew and dark', () => {
  test.use({ language: 'he', colorScheme: 'dark' });

  test('Saved, forwards and the store', async ({ openApp, api, user, t }) => {
    const map = await findCountryMap(api, 'IT');
    await addToLibrary(user, 'save_map', [map]);
    await addToLibrary(user, 'add_visit', map.places.slice(0, 2));
    await forwardLink(user, buildPostLink(1));
    const page = await openApp({ user, path: '/saved' });
    await audit('Saved maps', page.getByText(map.title));
    await openTab(page, t('library.tabs.visits'));
    await audit('Visited places', page.getByText(map.places[0].name));
    await page.getByText(t('forwards.history.seeAll')).click();
    await audit('Recent forwards', getHeading(page, t('forwards.history.title')));
    await page.getByRole('button', { name: 'Porto' }).first().click();
    await audit('Forward Review', page.getByRole('checkbox'));
    await pressButton(page, t('forwards.quota.buyPack'));
    await audit('Store', page.getByRole('radio'));
  });

  test('My Maps and the editor', async ({ openApp, user, t }) => {
    const map = await createOwnMap(user);
    const page = await openApp({ user, path: '/my-maps' });
    await audit('My Maps', page.getByTestId('own-map'));
    await pressButton(page, t('myMaps.newMap'));
    await audit('New map', getField(page, t('editor.map.fields.title')));
    await pressButton(page, t('common.close'));
    await pressButton(page, t('myMaps.editLabel', { title: map.title }));
    await audit('Map Editor', page.getByTestId('editor-place'));
    await pressButton(page, t('common.share'));
    await audit('Share', page.getByRole('radiogroup'));
    await page.getByRole('radio').last().click();
    await audit('Confirmation', page.getByTestId('confirm-dialog'));
    await pressButton(page, t('sharing.needsCreator.action'));
    await audit('Become a creator', page.getByText(t('sharing.creator.intro')));
  });

  test('the place form', async ({ openApp, user, t }) => {
    const map = await createOwnMap(user);
    const page = await openApp({ user, path: `/maps/${map.id}/place-form/${map.places[0].id}` });
    await audit('Place form', getField(page, t('editor.place.fields.name')));
    await pressButton(page, t('editor.place.changeLocation'));
    await audit('Place picker', page.getByText(t('pickers.place.confirm')));
  });

  test('Profile and its screens', async ({ openApp, t }) => {
    const page = await openApp({
      user: await signInSeedUser('tiago@example.com'),
      path: '/profile',
    });
    await audit('Profile', page.getByText('Tiago Moura'));
    for (const title of [
      t('social.activity.title'),
      t('social.follow.title'),
      t('social.statistics.title'),
      t('social.safety.blockedUsers'),
      t('account.profile.edit'),
      t('account.password.change'),
      t('account.deletion.title'),
    ]) {
      await page.getByRole('button', { name: title }).first().click();
      await getHeading(page, title).waitFor();
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await auditScreen(page, title);
      await pressButton(page, t('common.back'));
    }
  });

  test('comments and reports', async ({ openApp, user, t }) => {
    const page = await openApp({ user, path: '/feed' });
    await openComments(page);
    await audit('Comments', page.getByTestId('comment'));
    await page
      .getByRole('button', { name: t('social.safety.menu.comment') })
      .first()
      .click();
    await audit('Comment menu', page.getByText(t('social.safety.report.comment')));
    await pressButton(page, t('social.safety.report.comment'));
    await audit('Report', page.getByRole('radio'));
  });
});
