import { en } from '../src/i18n/en';
import { he } from '../src/i18n/he';
import { expect, test } from './support';
import { askAssistant } from './support/assistant';

test('acceptance 11: "quiet rooftop bar" near me gives cards with reasons, and gibberish no match', async ({
  openApp,
  t,
}) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Ask the assistant' }).click();
  await expect(page.getByRole('button', { name: 'Near me', exact: true })).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await askAssistant(page, t, 'quiet rooftop bar');

  await expect(page.getByText('3 creator picks near you.')).toBeVisible();
  const cards = page.getByTestId('place-card').filter({ visible: true });
  await expect(cards).toHaveCount(3);
  for (const card of await cards.all()) {
    await expect(card.getByTestId('highlight').first()).toBeVisible();
  }
  await expect(cards.getByText(/^“A quiet rooftop bar on the seventeenth floor/)).toBeVisible();

  await askAssistant(page, t, 'xqzv blorptang');

  await expect(page.getByText(/^No creator picks match that near you/)).toBeInViewport();
});

test('a card opens the Place Sheet, and the thread is kept behind it', async ({ openApp, t }) => {
  const page = await openApp({ path: '/assistant' });
  await askAssistant(page, t, 'quiet rooftop bar in Porto');

  await page.getByText(/^“A quiet rooftop bar/).click();
  await expect(page).toHaveURL(/\/places\//);
  await page.goBack();

  await expect(page.getByText('3 creator picks for “Porto”.')).toBeVisible();
});

test('no match near me widens to the world in one tap', async ({ openApp, t }) => {
  const page = await openApp({ path: '/assistant' });
  await page.locator('[aria-label="Near me"][aria-selected="true"]').waitFor();
  await askAssistant(page, t, 'glacier');

  await page.getByRole('button', { name: 'Search everywhere' }).click();

  await expect(page.getByText(/from around the world\.$/)).toBeInViewport();
});

test('Browse opens the assistant', async ({ openApp }) => {
  const page = await openApp({ path: '/?mode=browse' });

  await page.getByRole('button', { name: 'Ask the assistant' }).click();

  await expect(page.getByRole('heading', { name: 'Assistant' })).toBeVisible();
});

test('every example and suggestion finds a seeded place', async ({ api }) => {
  for (const { assistant } of [en, he]) {
    for (const text of Object.values({ ...assistant.examples, ...assistant.suggestions })) {
      const { cards } = await api.post<{ cards: unknown[] }>('/assistant', { text });
      expect.soft(cards, text).not.toEqual([]);
    }
  }
});

test.describe('in Hebrew', () => {
  test.use({ language: 'he' });

  test('a Hebrew request finds an English note', async ({ openApp, t }) => {
    const page = await openApp({ path: '/assistant' });

    await askAssistant(page, t, 'בר שקט על הגג בפורטו');

    await expect(page.getByText(/^“A quiet rooftop bar/)).toBeVisible();
  });
});
