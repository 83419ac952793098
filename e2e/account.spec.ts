import { readFile } from 'node:fs/promises';

import { expect, generateEmail, getStack, listMessages, test, waitForSignInCode } from './support';
import { confirmDialog, pressButton } from './support/authoring';
import { enterMailedCode } from './support/signIn';

const path = '/profile';

test('a mailed code creates an account that lasts across a restart', async ({ openApp }) => {
  const page = await openApp({ path });

  await pressButton(page, 'Sign in');
  await enterMailedCode(page, generateEmail());
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Ross');
  await pressButton(page, 'Continue');
  await page.getByRole('heading', { name: 'Maya Ross' }).waitFor();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Maya Ross' })).toBeVisible();
});

test('a password set on one phone signs in on another', async ({ openApp, user }) => {
  const firstPhone = await openApp({ path, user });
  await pressButton(firstPhone, 'Set a password');
  await firstPhone.getByLabel('New password').fill('correct horse');
  const knownMessageCount = (await listMessages(user.email)).length;
  await pressButton(firstPhone, 'Email me a code');
  const code = await waitForSignInCode(user.email, knownMessageCount);
  await firstPhone.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  await pressButton(firstPhone, 'Save');
  await firstPhone.getByText('Password saved').waitFor();

  const secondPhone = await openApp({ path });
  await pressButton(secondPhone, 'Sign in');
  await pressButton(secondPhone, 'Use a password');
  await secondPhone.getByRole('textbox', { name: 'Email' }).fill(user.email.toUpperCase());
  await secondPhone.getByLabel('Password', { exact: true }).fill('correct horse');
  await pressButton(secondPhone, 'Sign in');

  await expect(secondPhone.getByRole('button', { name: 'Change password' })).toBeVisible();
});

test('an edited bio shows on Profile', async ({ openApp, user }) => {
  const page = await openApp({ path, user });

  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('נועה');
  await page.getByRole('textbox', { name: 'About you' }).fill('Trains and bakeries 🥐');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'נועה' })).toBeVisible();
  expect(await user.api.get('/me')).toMatchObject({ bio: 'Trains and bakeries 🥐' });
});

test('signing out revokes the token', async ({ openApp, user }) => {
  const page = await openApp({ path, user });

  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(() => expect(user.api.get('/me')).rejects.toThrow('401')).toPass();
});

test('a session ended elsewhere asks for sign-in, which restores it', async ({ openApp, user }) => {
  const page = await openApp({ path, user });
  await page.getByText(user.email).waitFor();

  await user.api.delete('/auth/sessions/current');
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).first().click();
  await enterMailedCode(page, user.email);

  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
});

test('the export holds the account', async ({ openApp, user }) => {
  const page = await openApp({ path, user });
  const download = page.waitForEvent('download');

  await pressButton(page, /^Export my data/);

  expect(await readFile(await (await download).path(), 'utf8')).toContain(user.email);
});

test('deleting the account ends its session', async ({ openApp, user }) => {
  const page = await openApp({ path, user });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('401');
});

test('the dark appearance lasts across a restart', async ({ openApp }) => {
  const page = await openApp({ path, theme: 'light' });

  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Profile' })).toHaveCSS(
    'color',
    'rgb(241, 238, 233)',
  );
});

test('the web page deletes an account with a mailed code', async ({ page, user }) => {
  const knownMessageCount = (await listMessages(user.email)).length;
  await page.goto(`${getStack().apiUrl}/account/delete`);

  await page.getByLabel('The email you sign in with').fill(user.email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code').fill(await waitForSignInCode(user.email, knownMessageCount));
  await page.getByRole('button', { name: 'Delete my account for good' }).click();

  await expect(page.getByRole('heading', { name: 'Your account was deleted' })).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('401');
});
