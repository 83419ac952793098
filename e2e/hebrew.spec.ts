import type { Locator } from '@playwright/test';

import { expect, test } from './support';

test.use({ language: 'he' });

async function getCenterX(locator: Locator): Promise<number> {
  await locator.waitFor();
  const box = await locator.boundingBox();
  return box ? box.x + box.width / 2 : NaN;
}

test('acceptance 10: the tabs are in Hebrew and run right to left', async ({ openApp }) => {
  const page = await openApp();

  const exploreX = await getCenterX(page.getByRole('tab', { name: 'גילוי' }));
  const profileX = await getCenterX(page.getByRole('tab', { name: 'פרופיל' }));

  expect(exploreX).toBeGreaterThan(profileX);
});

test('acceptance 10: text is in Hebrew and runs right to left', async ({ openApp }) => {
  const page = await openApp({ path: '/?mode=browse' });

  const continentName = page.getByText('אירופה', { exact: true });

  await expect(continentName).toHaveCSS('direction', 'rtl');
  await expect(continentName).toHaveCSS('text-align', 'right');
});

test('the back button lies to the right of the title', async ({ openApp }) => {
  const page = await openApp({ path: '/countries/PT' });

  const backX = await getCenterX(page.getByRole('button', { name: 'חזרה' }));
  const titleX = await getCenterX(page.getByRole('heading', { name: 'פורטוגל' }));

  expect(backX).toBeGreaterThan(titleX);
});

test('the link placeholder fits its field on a 320 px screen', async ({ openApp, t }) => {
  const page = await openApp({ path: '/saved' });
  await page.setViewportSize({ width: 320, height: 568 });
  const field = page.getByRole('textbox', { name: t('forwards.paste.label') });

  const spareWidth = await field.evaluate(async (input: HTMLInputElement) => {
    await document.fonts.ready;
    const context = document.createElement('canvas').getContext('2d');
    context.font = getComputedStyle(input).font;
    return input.clientWidth - context.measureText(input.placeholder).width;
  });

  expect(spareWidth).toBeGreaterThan(0);
});
