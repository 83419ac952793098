import type { Page } from '@playwright/test';

import { signInUser } from '../support';
import type { Fixtures } from '../support/fixtures';
import {
  buildPostLink,
  forwardLink,
  pasteLink,
  sampleLinks,
  shareToApp,
} from '../support/forwards';
import { defineScene } from './defineScene';

async function openReview(openApp: Fixtures['openApp'], link: string): Promise<Page> {
  const user = await signInUser();
  const job = await forwardLink(user, link);
  const page = await openApp({ user, path: `/forwards/${job.id}/review` });
  await page.waitForLoadState('networkidle');
  return page;
}

defineScene('forward-review', ({ openApp, language }) =>
  openReview(openApp, (language === 'he' ? sampleLinks.hebrewPost : sampleLinks.post).text),
);
defineScene('forward-list', ({ openApp }) => openReview(openApp, sampleLinks.list.text));
defineScene('forward-custom-map', ({ openApp }) => openReview(openApp, sampleLinks.customMap.text));
defineScene('forward-no-places', ({ openApp }) => openReview(openApp, sampleLinks.emptyPost.text));
defineScene('forward-unreadable', ({ openApp }) =>
  openReview(openApp, sampleLinks.privatePost.text),
);

defineScene('forward-fetching', async ({ openApp, t }) => {
  const user = await signInUser();
  const job = await forwardLink(user, buildPostLink(1));
  const json = { ...job, status: 'fetching', title: null };
  const page = await openApp({
    user,
    path: `/forwards/${job.id}/review`,
    prepare: (newPage) =>
      newPage.route(`**/forwards/${job.id}`, async (route) =>
        route.fulfill({ response: await route.fetch(), json }),
      ),
  });
  await page.getByText(t('forwards.quota.buyPack')).waitFor();
  return page;
});

defineScene('forward-caption', async ({ openApp, t }) => {
  const page = await openReview(openApp, sampleLinks.privatePost.text);
  await page.getByRole('button', { name: t('forwards.caption.title') }).click();
  return page;
});

defineScene('forward-find-on-map', async ({ openApp, t }) => {
  const page = await openReview(openApp, sampleLinks.post.text);
  await page
    .getByRole('button', { name: t('forwards.review.findOnMap') })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('textbox').fill('Taberna');
  await page.getByRole('button', { name: 'Taberna dos Mercadores' }).waitFor();
  return page;
});

defineScene('forward-choose-map', async ({ openApp, t }) => {
  const user = await signInUser();
  await forwardLink(user, sampleLinks.customMap.text);
  const job = await forwardLink(user, buildPostLink(1));
  const page = await openApp({ user, path: `/forwards/${job.id}/review` });
  await page.getByRole('button', { name: t('forwards.review.addToMap') }).click();
  await page.getByRole('dialog').getByText('Douro Valley road trip').waitFor();
  return page;
});

defineScene('forward-quota-used', async ({ openApp, t }) => {
  const user = await signInUser();
  for (const number of [1, 2, 3]) await forwardLink(user, buildPostLink(number));
  const page = await openApp({ user, path: '/saved' });
  await pasteLink(page, buildPostLink(4));
  await page
    .getByRole('button', { name: t('common.close'), exact: true })
    .last()
    .click();
  await page.getByText(t('forwards.exhausted.title')).waitFor();
  return page;
});

defineScene('forward-signed-out', async ({ openApp, t }) => {
  const page = await openApp();
  await shareToApp(page, sampleLinks.post.text);
  await page.getByText(t('forwards.signIn.title')).waitFor();
  return page;
});

defineScene('forward-offline', async ({ openApp, t }) => {
  const page = await openApp({ user: await signInUser(), path: '/saved' });
  await page.getByRole('textbox', { name: t('forwards.paste.label') }).waitFor();
  await page.context().setOffline(true);
  await pasteLink(page, sampleLinks.post.text);
  await page.getByText(t('forwards.waiting.title')).waitFor();
  return page;
});

defineScene('forward-saved-tab', async ({ openApp }) => {
  const user = await signInUser();
  await forwardLink(user, sampleLinks.list.text);
  const page = await openApp({ user, path: '/saved' });
  await page.getByText('Lisbon weekend').waitFor();
  return page;
});

defineScene('forward-history', async ({ openApp }) => {
  const user = await signInUser();
  const { privatePost, list, customMap, place, tiktok, youtube } = sampleLinks;
  await Promise.all(
    [privatePost, list, customMap, place, tiktok, youtube].map(({ text }) =>
      forwardLink(user, text),
    ),
  );
  const page = await openApp({ user, path: '/forwards' });
  await page.getByText('Lisbon weekend').waitFor();
  return page;
});

defineScene('forward-history-empty', async ({ openApp, t }) => {
  const page = await openApp({ user: await signInUser(), path: '/forwards' });
  await page.getByText(t('forwards.history.emptyTitle')).waitFor();
  return page;
});

defineScene('forward-removed', async ({ openApp, t }) => {
  const path = `/forwards/${crypto.randomUUID()}/review`;
  const page = await openApp({ user: await signInUser(), path });
  await page.getByText(t('forwards.removed.title')).waitFor();
  return page;
});
