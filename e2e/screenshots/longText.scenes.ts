/** Screens whose names, titles and notes are close to their length limits. */
import { textLimits } from '../../src/constants/limits';
import { getStack, signInUser, type AppOptions } from '../support';
import { createOwnMap, samplePlaces } from '../support/authoring';
import { addToLibrary, openTab } from '../support/library';
import { defineScene, type SceneFixtures } from './defineScene';

const SENTENCES = {
  en: 'The wonderfully unpronounceable bakery behind the old harbour station. ',
  he: 'המאפייה המשפחתית הוותיקה שמסתתרת מאחורי תחנת הרכבת הישנה בנמל. ',
};

function createText(language: SceneFixtures['language'], length: number): string {
  return ''.padEnd(length, SENTENCES[language]).trim();
}

/** A new user with a private map, saved and with its places saved. */
async function createLongMap(language: SceneFixtures['language']) {
  const fill = (field: keyof typeof textLimits) => createText(language, textLimits[field]);
  const user = await signInUser();
  await user.api.patch('/me', { displayName: fill('displayName'), bio: fill('bio') });
  const places = samplePlaces.map((place) => ({
    ...place,
    name: fill('placeName'),
    note: fill('note'),
    address: fill('address'),
    discountText: fill('discountText'),
    bookingUrl: 'https://reservations.old-harbour-station-bakery.example.com/tables',
  }));
  const map = await createOwnMap(user, places, {
    title: fill('mapTitle'),
    description: fill('mapDescription'),
  });
  await addToLibrary(user, 'save_place', map.places);
  return { user, map };
}

type LongMap = Awaited<ReturnType<typeof createLongMap>>['map'];

const paths: Record<string, (map: LongMap) => AppOptions['path']> = {
  'map-detail': (map) => `/maps/${map.id}`,
  place: (map) => `/places/${map.places[0]?.id}`,
  editor: (map) => `/maps/${map.id}/edit`,
  'my-maps': () => '/my-maps',
  'account-profile': () => '/profile',
};

for (const [name, getPath] of Object.entries(paths)) {
  defineScene(`${name}-long-text`, async ({ openApp, language }) => {
    const { user, map } = await createLongMap(language);
    const page = await openApp({ user, path: getPath(map) });
    await page.getByText(createText(language, 20)).last().waitFor();
    return page;
  });
}

defineScene('place-long-text-scrolled', async ({ openApp, language, t }) => {
  const { user, map } = await createLongMap(language);
  const page = await openApp({ user, path: `/places/${map.places[0]?.id}` });
  await page.getByText(t('place.booking.title'), { exact: true }).scrollIntoViewIfNeeded();
  return page;
});

defineScene('saved-places-long-text', async ({ openApp, language, t }) => {
  const { user } = await createLongMap(language);
  const page = await openApp({ user, path: '/saved' });
  await openTab(page, t('library.tabs.savedPlaces'));
  await page.getByTestId('saved-row').first().waitFor();
  return page;
});

defineScene('web-shared-map-long-text', async ({ openApp, language }) => {
  const { user, map } = await createLongMap(language);
  const { shareToken } = await user.api.put<{ shareToken: string }>(`/maps/${map.id}/share`);
  const page = await openApp();
  await page.goto(`${getStack().apiUrl}/m/${shareToken}?lang=${language}`);
  return page;
});
