import type { Page } from '@playwright/test';

import type { ForwardQuota } from '../src/api/forwards';
import { expect, test } from './support';
import { createOwnMap, pressButton } from './support/authoring';
import { buildPostLink, forwardLink, pasteLink, sampleLinks, shareToApp } from './support/forwards';
import { signUpInApp } from './support/signIn';

const getCandidate = (page: Page, name: string) => page.getByRole('checkbox', { name });

test('acceptance 7: a fourth post opens the store, and a map place still works', async ({
  openApp,
  user,
  t,
}) => {
  const page = await openApp({ user, path: '/saved' });
  const remainingTexts = [
    t('forwards.quota.freeRemaining', { count: 2 }),
    t('forwards.quota.freeRemaining', { count: 1 }),
    t('forwards.quota.noneFree'),
  ];
  for (const [index, remainingText] of remainingTexts.entries()) {
    await pasteLink(page, buildPostLink(index));
    await expect(getCandidate(page, 'Casa Guedes')).toBeChecked();
    await expect(page.getByText(remainingText)).toBeVisible();
    await pressButton(page, t('common.back'));
  }

  await pasteLink(page, buildPostLink(3));
  await expect(page.getByRole('heading', { name: t('store.title') })).toBeVisible();

  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await pasteLink(page, sampleLinks.place.text);
  await expect(getCandidate(page, 'Casa da Música')).toBeChecked();
});

test('acceptance 8: a forward without places leaves the counter unchanged', async ({
  openApp,
  user,
  t,
}) => {
  await forwardLink(user, buildPostLink(1));
  const page = await openApp({ user, path: '/saved' });
  await pasteLink(page, sampleLinks.emptyPost.text);

  await expect(page.getByRole('heading', { name: t('forwards.empty.title') })).toBeVisible();
  await expect(page.getByText(t('forwards.quota.freeRemaining', { count: 2 }))).toBeVisible();
  expect(await user.api.get<ForwardQuota>('/forwards/quota')).toMatchObject({ freeUsed: 1 });
});

test('a shared post shows its progress, and its checked places reach Saved', async ({
  openApp,
  user,
  t,
}) => {
  const page = await openApp({ user });
  await shareToApp(page, sampleLinks.post.text);
  await expect(page.getByText(t('forwards.progress.hint'))).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(1);

  await pressButton(page, t('forwards.review.savePlaces', { count: 3 }));
  await expect(page.getByTestId('saved-row')).toHaveCount(3);
  await expect(page.getByTestId('saved-list')).toContainText('Livraria Lello');
});

test('a name placed by hand is saved to a new map', async ({ openApp, user, t }) => {
  const job = await forwardLink(user, sampleLinks.post.text);
  const page = await openApp({ user, path: `/forwards/${job.id}/review` });
  await pressButton(page, t('forwards.review.selectAll'));
  await pressButton(page, t('forwards.review.selectNone'));
  await page.getByRole('button', { name: 'Tasquinha da Avó Zita' }).click();
  await page
    .getByRole('dialog')
    .getByTestId('place-map')
    .click({ position: { x: 150, y: 400 } });
  await pressButton(page, t('pickers.place.confirm'));

  await pressButton(page, t('forwards.review.addToMap'));
  await pressButton(page, t('pickers.map.newMap'));
  await page.getByRole('textbox', { name: t('pickers.map.titleLabel') }).fill('Porto ideas');
  await pressButton(page, t('pickers.map.create'));

  await expect(page.getByRole('heading', { name: 'Porto ideas' })).toBeVisible();
  const maps = await user.api.get('/me/maps');
  expect(maps).toMatchObject({
    items: [{ placeCount: 1, countryCode: 'PT', visibility: 'private' }],
  });
});

test('a post’s places are added to an existing map', async ({ openApp, user, t }) => {
  const map = await createOwnMap(user, []);
  const job = await forwardLink(user, sampleLinks.post.text);
  const page = await openApp({ user, path: `/forwards/${job.id}/review` });

  await pressButton(page, t('forwards.review.addToMap'));
  await page.getByRole('button', { name: map.title }).click();

  await expect(page.getByRole('heading', { name: map.title })).toBeVisible();
  await expect(page.getByTestId('map-places')).toContainText('Livraria Lello');
});

test('a private post is read from its pasted caption', async ({ openApp, user, t }) => {
  const page = await openApp({ user, path: '/saved' });
  await pasteLink(page, sampleLinks.privatePost.text);
  await expect(page.getByText(t('forwards.unreadable.title'))).toBeVisible();
  await pressButton(page, t('forwards.caption.title'));
  await page.getByRole('textbox', { name: t('forwards.caption.label') }).fill('📍 Livraria Lello');
  await pressButton(page, t('forwards.findPlaces'));
  await expect(getCandidate(page, 'Livraria Lello')).toBeChecked();
});

test('an unknown name on a plain caption line can be found on the map', async ({
  openApp,
  user,
  t,
}) => {
  const page = await openApp({ user, path: '/saved' });
  await pasteLink(page, sampleLinks.privatePost.text);
  await pressButton(page, t('forwards.caption.title'));
  await page
    .getByRole('textbox', { name: t('forwards.caption.label') })
    .fill('Porto\nLivraria Lello\nZorblat Taco Lab');
  await pressButton(page, t('forwards.findPlaces'));

  await expect(getCandidate(page, 'Livraria Lello')).toBeChecked();
  const name = t('forwards.review.findNameOnMap', { name: 'Zorblat Taco Lab' });
  await expect(page.getByRole('button', { name })).toBeVisible();
});

test('a guest’s link resumes after sign-in', async ({ openApp, t }) => {
  const page = await openApp();
  await shareToApp(page, sampleLinks.list.text);
  await pressButton(page, t('common.signIn'));
  await signUpInApp(page);
  await expect(getCandidate(page, 'Pastéis de Belém')).toBeChecked();
});

test('a link forwarded offline survives a restart and waits in Saved', async ({
  openApp,
  user,
  t,
}) => {
  const page = await openApp({ user, path: '/saved' });
  const savedUrl = page.url();
  await page.getByRole('textbox', { name: t('forwards.paste.label') }).waitFor();
  await page.context().setOffline(true);
  await pasteLink(page, sampleLinks.list.text);
  await expect(page.getByText(t('forwards.waiting.title'))).toBeVisible();

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(savedUrl);
  await page.getByRole('button', { name: 'Lisbon weekend' }).click();
  await expect(getCandidate(page, 'Pastéis de Belém')).toBeChecked();
});

test('a custom map link opens as a map of its own', async ({ openApp, user, t }) => {
  const page = await openApp({ user, path: '/saved' });
  await pasteLink(page, sampleLinks.customMap.text);
  await pressButton(page, t('forwards.review.openMap'));
  await expect(page.getByRole('heading', { name: 'Douro Valley road trip' })).toBeVisible();
  await expect(page.getByText('Go before the tour buses.')).toBeVisible();
});

test('a file is imported through the same review', async ({ openApp, user, t }) => {
  const page = await openApp({ user, path: '/saved' });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('forwards.paste.importFile'));
  const buffer = Buffer.from('\uFEFFName;Latitude;Longitude\r\nשוק הכרמל;32,0684;34,7686\r\n');
  await (await fileChooser).setFiles({ name: 'trip.csv', mimeType: 'text/csv', buffer });
  await expect(getCandidate(page, 'שוק הכרמל')).toBeChecked();
});

test('a list of 2,000 places is saved whole, under its own title', async ({ openApp, user, t }) => {
  const page = await openApp({ user, path: '/saved' });
  await pasteLink(page, sampleLinks.largeList.text);
  await pressButton(page, t('forwards.review.addToMap'));
  await pressButton(page, t('pickers.map.newMap'));
  await pressButton(page, t('pickers.map.create'));
  await expect(page.getByRole('heading', { name: 'A very long list' })).toBeVisible();
  expect(await user.api.get('/me/maps')).toMatchObject({ items: [{ placeCount: 2000 }] });
});
