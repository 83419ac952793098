import type { Page } from '@playwright/test';

import { signInSeedUser, signInUser, type ApiClient } from '../support';
import { findFeedPlace, openComments, postComment } from '../support/social';
import { defineScene } from './defineScene';

const CAFE_GUARANY = { lat: 41.147, lng: -8.611 };
const LISBON = { lat: 38.712, lng: -9.138 };

async function getPlacePath(api: ApiClient, position = CAFE_GUARANY): Promise<string> {
  return `/places/${(await findFeedPlace(api, position)).id}`;
}

/** Leaves the seeded entries unread for the next variant. */
function blockReadMarks(page: Page) {
  return page.route('**/me/activity/read', (route) => route.abort());
}

defineScene('social-place', async ({ openApp, api, t }) => {
  const page = await openApp({
    path: await getPlacePath(api),
    user: await signInSeedUser('tiago@example.com'),
  });
  await page
    .getByRole('button', { name: `${t('social.comments.action')}, ` })
    .scrollIntoViewIfNeeded();
  return page;
});

defineScene('social-comments', async ({ openApp }) => {
  const page = await openApp({ path: '/feed', user: await signInSeedUser('ines@example.com') });
  await openComments(page);
  await page.getByTestId('comment').first().waitFor();
  return page;
});

defineScene('social-comments-reply-failed', async ({ openApp, api, t }) => {
  const page = await openApp({
    path: await getPlacePath(api),
    user: await signInSeedUser('dana@example.com'),
  });
  await openComments(page);
  await page.getByText(t('social.comments.reply'), { exact: true }).first().click();
  await page.route('**/comments', (route) => route.abort());
  await postComment(page, 'Thanks, we will go early too.');
  await page.getByRole('alert').waitFor();
  return page;
});

defineScene('social-comments-empty-guest', async ({ openApp, api, t }) => {
  const page = await openApp({ path: await getPlacePath(api, LISBON) });
  await openComments(page);
  await page.getByText(t('social.comments.emptyTitle')).waitFor();
  return page;
});

defineScene('social-terms', async ({ openApp, api, t }) => {
  const page = await openApp({ path: await getPlacePath(api), user: await signInUser() });
  await openComments(page);
  await postComment(page, 'Lovely!');
  await page.getByText(t('social.terms.title')).waitFor();
  return page;
});

defineScene('social-creator-menu', async ({ openApp, api, t }) => {
  const { creator } = await findFeedPlace(api, CAFE_GUARANY);
  const page = await openApp({ path: `/users/${creator.id}` });
  await page.getByRole('button', { name: t('social.safety.menu.user') }).click();
  return page;
});

defineScene('social-report', async ({ openApp, api, t }) => {
  const page = await openApp({
    path: await getPlacePath(api),
    user: await signInSeedUser('sam@example.com'),
  });
  await page.getByRole('button', { name: t('social.safety.menu.place') }).click();
  await page.getByRole('button', { name: t('social.safety.report.place') }).click();
  await page.getByRole('radio').first().click();
  return page;
});

defineScene('social-profile', async ({ openApp, t }) => {
  const page = await openApp({ path: '/profile', user: await signInSeedUser('ines@example.com') });
  await page.getByTestId('tab-badge').waitFor();
  await page.getByText(t('social.statistics.title')).scrollIntoViewIfNeeded();
  return page;
});

for (const [name, text] of [
  ['activity', 'Jardim do Morro'],
  ['following', 'Tiago Moura'],
  ['statistics', 'Porto after six'],
] as const) {
  defineScene(`social-${name}`, async ({ openApp }) => {
    const user = await signInSeedUser('ines@example.com');
    const page = await openApp({ path: `/${name}`, user, prepare: blockReadMarks });
    await page.getByText(text).last().waitFor();
    return page;
  });
}

defineScene('social-blocked', async ({ openApp, api }) => {
  const user = await signInUser();
  const { creator } = await findFeedPlace(api, CAFE_GUARANY);
  await user.api.put(`/users/${creator.id}/block`);
  const page = await openApp({ path: '/blocked', user });
  await page.getByText(creator.displayName).waitFor();
  return page;
});

for (const [name, titleKey] of [
  ['activity', 'social.activity.emptyTitle'],
  ['following', 'social.follow.emptyTitle'],
  ['statistics', 'social.statistics.emptyTitle'],
  ['blocked', 'social.safety.noBlocksTitle'],
] as const) {
  defineScene(`social-${name}-empty`, async ({ openApp, t }) => {
    const page = await openApp({ path: `/${name}`, user: await signInUser() });
    await page.getByText(t(titleKey)).waitFor();
    return page;
  });
}

defineScene('social-signed-out', async ({ openApp, t }) => {
  const page = await openApp({ path: '/activity' });
  await page.getByText(t('social.signedOut.title')).waitFor();
  return page;
});
