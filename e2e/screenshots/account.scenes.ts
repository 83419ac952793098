import type { Page } from '@playwright/test';

import { generateEmail, signInUser } from '../support';
import type { Fixtures } from '../support/fixtures';
import { enterMailedCode } from '../support/signIn';
import { defineScene } from './defineScene';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openProfile(openApp: Fixtures['openApp']) {
  const user = await signInUser();
  await user.api.patch('/me', {
    displayName: 'Maya Ross',
    bio: 'Night trains, bakeries and anywhere with a ferry.',
  });
  const page = await openApp({ path: '/profile', user });
  await page.getByText('Maya Ross').waitFor();
  return page;
}

defineScene('account-guest', async ({ openApp, t }) => {
  const page = await openApp({ path: '/profile' });
  await page.getByText(t('account.profile.guestName')).waitFor();
  return page;
});

defineScene('account-sign-in', async ({ openApp, t }) => {
  const page = await openApp({ path: '/profile' });
  await pressButton(page, t('common.signIn'));
  await page.getByText(t('account.signIn.emailTitle')).waitFor();
  return page;
});

defineScene('account-code', async ({ openApp, t }) => {
  const page = await openApp({ path: '/profile' });
  await pressButton(page, t('common.signIn'));
  await page.getByRole('textbox').fill(generateEmail());
  await pressButton(page, t('account.signIn.sendCode'));
  await page.getByLabel(t('account.signIn.code')).fill('4821');
  return page;
});

defineScene('account-profile', ({ openApp }) => openProfile(openApp));

defineScene('account-sign-out', async ({ openApp, t }) => {
  const page = await openProfile(openApp);
  await pressButton(page, t('account.signOut.action'));
  return page;
});

defineScene('account-edit', async ({ openApp, t }) => {
  const page = await openProfile(openApp);
  await pressButton(page, t('account.profile.edit'));
  return page;
});

defineScene('account-delete', async ({ openApp, t }) => {
  const page = await openProfile(openApp);
  await pressButton(page, t('account.deletion.title'));
  return page;
});

defineScene('account-attributions', async ({ openApp, t }) => {
  const page = await openApp({ path: '/legal/attributions' });
  await page.getByText(t('legal.attributions.title')).first().waitFor();
  return page;
});

defineScene('account-sign-in-refused', async ({ openApp, t }) => {
  const page = await openApp({ path: '/profile' });
  await pressButton(page, t('common.signIn'));
  await pressButton(page, t('account.signIn.usePassword'));
  await page.getByLabel(t('account.signIn.email'), { exact: true }).fill(generateEmail());
  const passwordField = page.getByLabel(t('account.signIn.password'), { exact: true });
  await passwordField.fill('wrong-password');
  await passwordField.press('Enter');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  return page;
});

defineScene('account-name', async ({ openApp, t }) => {
  const page = await openApp({ path: '/profile' });
  await pressButton(page, t('common.signIn'));
  await enterMailedCode(page, generateEmail());
  await page.getByText(t('account.signIn.nameTitle')).waitFor();
  return page;
});

defineScene('account-password', async ({ openApp, t }) => {
  const page = await openProfile(openApp);
  await pressButton(page, t('account.password.set'));
  return page;
});

defineScene('account-password-code', async ({ openApp, t }) => {
  const page = await openProfile(openApp);
  await pressButton(page, t('account.password.set'));
  await page.getByLabel(t('account.password.label')).fill('correct horse');
  await pressButton(page, t('account.signIn.sendCode'));
  await page.getByLabel(t('account.signIn.code')).fill('4821');
  return page;
});

defineScene('account-settings', async ({ openApp, t }) => {
  const page = await openProfile(openApp);
  await page.getByText(t('account.settings.locationHint')).scrollIntoViewIfNeeded();
  return page;
});
