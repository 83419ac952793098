import { expect, type Page } from '@playwright/test';

import type { ForwardJob } from '../../src/api/forwards';
import { i18n } from '../../src/i18n/instance';
import type { TestUser } from './users';

export { default as sampleLinks } from '../../dev/seed/links/samples.json';

/** The dev server answers every TikTok post at once, with places in Porto. */
export function buildPostLink(number: number): string {
  return `https://www.tiktok.com/@maya/video/${7400 + number}`;
}

export async function waitForJob(user: TestUser, id: string): Promise<ForwardJob> {
  const fetchJob = () => user.api.get<ForwardJob>(`/forwards/${id}`);
  await expect.poll(async () => (await fetchJob()).status).toMatch(/ready|failed/);
  return fetchJob();
}

/** Forwards `url` through the API and returns the finished job. */
export async function forwardLink(user: TestUser, url: string): Promise<ForwardJob> {
  return waitForJob(user, (await user.api.post<ForwardJob>('/forwards', { url })).id);
}

/** Submits `text` in the Saved tab's link field, which must be on screen. */
export async function pasteLink(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: i18n.t('forwards.paste.label') }).fill(text);
  await page.getByRole('button', { name: i18n.t('forwards.paste.submit'), exact: true }).click();
}

/** Shares `text` to the app as another app would, once the tabs have rendered. */
export async function shareToApp(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { includeHidden: true }).first().waitFor({ state: 'attached' });
  await page.evaluate((data) => dispatchEvent(new MessageEvent('fondmap:share', { data })), text);
}
