import type { Page } from '@playwright/test';

import type { Fixtures } from './fixtures';

/** Types `text` into the open assistant and sends it. */
export async function askAssistant(page: Page, t: Fixtures['t'], text: string): Promise<void> {
  await page.getByRole('textbox', { name: t('assistant.placeholder') }).fill(text);
  await page.getByRole('button', { name: t('assistant.send'), exact: true }).click();
}
