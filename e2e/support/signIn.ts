import { expect, type Page } from '@playwright/test';

import { i18n } from '../../src/i18n/instance';
import { generateEmail, listMessages, waitForSignInCode } from './users';

/** On the open sign-in screen, asks for a code for `email` and enters it. */
export async function enterMailedCode(page: Page, email: string): Promise<void> {
  const knownMessageCount = (await listMessages(email)).length;
  await page.getByRole('textbox', { name: i18n.t('account.signIn.email') }).fill(email);
  await page.getByRole('button', { name: i18n.t('account.signIn.sendCode') }).click();
  const code = await waitForSignInCode(email, knownMessageCount);
  const codeField = page.getByRole('textbox', { name: i18n.t('account.signIn.code') });
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}

/** On the open sign-in screen, creates an account, skips the name, and returns the address. */
export async function signUpInApp(page: Page): Promise<string> {
  const email = generateEmail();
  await enterMailedCode(page, email);
  await page.getByRole('button', { name: i18n.t('account.signIn.skip') }).click();
  return email;
}
