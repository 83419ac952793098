import { askAssistant } from '../support/assistant';
import { defineScene } from './defineScene';

const path = '/assistant';

defineScene('assistant-welcome', async ({ openApp, t }) => {
  const page = await openApp({ path });
  await page.getByText(t('assistant.welcome.title')).waitFor();
  return page;
});

defineScene('assistant-picks', async ({ openApp, t }) => {
  const page = await openApp({ path });
  await page.getByText(t('assistant.examples.rooftop')).click();
  await page.getByTestId('highlight').first().waitFor();
  return page;
});

defineScene('assistant-loading', async ({ openApp, t }) => {
  const page = await openApp({ path });
  await page.getByRole('textbox').waitFor();
  await page.route('**/assistant', () => undefined);
  await askAssistant(page, t, t('assistant.examples.rooftop'));
  await page.getByText(t('assistant.searching')).waitFor();
  return page;
});

defineScene('assistant-no-match', async ({ openApp, t, language }) => {
  const page = await openApp({ path });
  await askAssistant(page, t, language === 'he' ? 'קרחון בליסבון' : 'A glacier in Lisbon');
  await page.getByRole('button', { name: t('assistant.widen') }).waitFor();
  return page;
});

defineScene('assistant-worldwide', async ({ openApp, t }) => {
  const page = await openApp({ path, permission: 'denied' });
  await page.getByText(t('assistant.suggestions.sunset')).click();
  await page.getByTestId('highlight').first().waitFor();
  return page;
});

defineScene('assistant-error-and-limit', async ({ openApp, t }) => {
  const page = await openApp({ path });
  await page.getByRole('textbox').waitFor();
  await page.route('**/assistant', (route) => route.abort());
  await askAssistant(page, t, t('assistant.examples.rooftop'));
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await page.getByRole('textbox').fill(t('assistant.welcome.message').repeat(9));
  return page;
});
