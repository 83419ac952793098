import { expect, test } from './support';

test.use({ viewport: { width: 1280, height: 900 } });

test('on a desktop, the app lays itself out for the phone frame', async ({ openApp }) => {
  const page = await openApp();
  const card = page.getByRole('button', { name: /^Café Guarany/ }).filter({ hasText: 'musicians' });

  const cardBox = await card.boundingBox();

  const frameWidth = await page.evaluate(() => document.body.clientWidth);
  expect(cardBox?.width).toBeLessThan(frameWidth - 32);
});
