/** States that come from the phone or the session, and not from one screen's request. */
import type { Page, Route } from '@playwright/test';

import { getStack, signInUser } from '../support';
import { createOwnMap, getPlaceFormPath, pressButton } from '../support/authoring';
import { defineScene } from './defineScene';

function routeApi(page: Page, pattern: RegExp, handleRequest: (route: Route) => unknown) {
  const isMatch = (url: URL) => url.origin === getStack().apiUrl && pattern.test(url.pathname);
  return page.route(isMatch, handleRequest);
}

defineScene('saved-loading', async ({ openApp }) => {
  const page = await openApp({
    path: '/saved',
    user: await signInUser(),
    prepare: (newPage) => routeApi(newPage, /library/, () => undefined),
  });
  await page.getByRole('progressbar').last().waitFor();
  return page;
});

defineScene('saved-first-sync-failed', async ({ openApp, t }) => {
  const page = await openApp({
    path: '/saved',
    user: await signInUser(),
    prepare: (newPage) => routeApi(newPage, /library/, (route) => route.abort()),
  });
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  return page;
});

defineScene('account-expired', async ({ openApp, t }) => {
  const user = await signInUser();
  const page = await openApp({ path: '/profile', user });
  await page.getByText(t('account.profile.edit')).waitFor();
  await user.api.delete('/auth/sessions/current');
  await page.reload();
  await page.getByText(t('account.signIn.expired')).first().waitFor();
  return page;
});

defineScene('editor-camera-denied', async ({ openApp, t }) => {
  const user = await signInUser();
  const path = `${getPlaceFormPath(await createOwnMap(user), 0)}?camera=denied`;
  const page = await openApp({ path, user });
  await pressButton(page, t('media.addLabel'));
  await pressButton(page, t('media.takePhoto'));
  await page.getByText(t('media.cameraDenied')).waitFor();
  return page;
});

defineScene('crash', async ({ openApp, t }) => {
  const page = await openApp({
    path: '/?mode=browse',
    async prepare(newPage) {
      // React logs the render error that this scene causes.
      await newPage.addInitScript(() => (console.error = () => undefined));
      await routeApi(newPage, /^\/continents/, (route) =>
        route.fulfill({ json: { items: [null] } }),
      );
    },
  });
  await page.getByText(t('common.crash.message')).waitFor();
  return page;
});
