import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildMapDetail, buildPlace, buildUserSummary } from '../../../test/builders';
import {
  buildLibraryChanges,
  openTestLibrary,
  storeLargeLibrary,
} from '../../../test/libraryFixtures';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { SavedScreen } from './SavedScreen';

const porto = buildMapDetail({
  id: 'porto',
  title: 'Cafés of Porto',
  places: [buildPlace({ mapId: 'porto' })],
});
const kyoto = buildMapDetail({
  id: 'kyoto',
  title: 'Kyoto at dawn',
  countryCode: 'JP',
  continent: 'AS',
  owner: buildUserSummary({ id: 'creator-2', displayName: 'Kenji Sato' }),
  places: [buildPlace({ id: 'place-2', mapId: 'kyoto', lat: 35, lng: 135.7 })],
});

/** Stores a guest's saves, oldest first, and opens Saved offline. */
async function renderSavedMaps(options = {}) {
  const { library } = await openTestLibrary(AsyncStorage, null);
  for (const [index, map] of [porto, kyoto].entries()) {
    await library.saveMap(map, null);
    await library.store.addItem(
      'savedMaps',
      { targetId: map.id, savedAt: `202${index}-01-01T00:00:00Z`, shareToken: null },
      {},
    );
  }
  await library.addVisit(porto.places[0], null);
  const result = renderScreen(SavedScreen, { isOnline: false, ...options });
  await screen.findByText(porto.title);
  return result;
}

function listTitles() {
  return screen.queryAllByText(/Cafés of Porto|Kyoto at dawn/).map(({ props }) => props.children);
}

test('lists saved maps newest first', async () => {
  await renderSavedMaps();
  expect(listTitles()).toEqual([kyoto.title, porto.title]);
});

test('marks a guest’s maps as stored on this phone', async () => {
  await renderSavedMaps();
  expect(screen.getAllByLabelText('On this phone')).toHaveLength(2);
});

test('shows the visited progress of a map', async () => {
  await renderSavedMaps();
  expect(screen.getByRole('progressbar', { name: /1.* of .*1.* visited/ })).toBeOnTheScreen();
});

test.each([
  ['Continent', 'Asia, 1'],
  ['Country', 'Japan, 1'],
  ['Creator', 'Kenji Sato, 1'],
])('filters by %s', async (chipName, optionName) => {
  await renderSavedMaps();

  fireEvent.press(screen.getByRole('button', { name: chipName }));
  fireEvent.press(await screen.findByRole('button', { name: optionName }));

  expect(listTitles()).toEqual([kyoto.title]);
});

test.each(['CAFES', 'porto inês', 'פורטוגל'])('finds a map by the text %s', async (query) => {
  await renderSavedMaps();

  fireEvent.press(screen.getByRole('button', { name: 'Search your library' }));
  fireEvent.changeText(screen.getByPlaceholderText('Search your library'), query);

  await waitFor(() => expect(listTitles()).toEqual([porto.title]));
});

test('offers to clear a search that matches nothing', async () => {
  await renderSavedMaps();
  fireEvent.press(screen.getByRole('button', { name: 'Search your library' }));
  fireEvent.changeText(screen.getByPlaceholderText('Search your library'), 'zzz');

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  await waitFor(() => expect(listTitles()).toHaveLength(2));
});

test('removes a visit and restores it with Undo', async () => {
  await renderSavedMaps();
  fireEvent.press(screen.getByRole('tab', { name: 'Visited' }));

  fireEvent.press(await screen.findByRole('button', { name: /^Remove .*Café da Praça/ }));
  await screen.findByText('No visits yet');
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Café da Praça')).toBeOnTheScreen();
});

test('keeps a revoked map as a row that says so', async () => {
  const { setOnline } = await renderSavedMaps();
  mockApi({ 'POST /library/revisions': { items: [] } });

  setOnline(true);

  await waitFor(() => expect(screen.getAllByText('Map not available')).toHaveLength(2));
});

test('does not call a library empty before its first sync has succeeded', async () => {
  renderScreen(SavedScreen, { user: buildAccount() });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi({ 'GET /library': buildLibraryChanges(), 'POST /library/revisions': { items: [] } });

  fireEvent.press(retryButton);

  expect(await screen.findByText('No saved maps yet')).toBeOnTheScreen();
});

test('reports unreadable storage and recovers on Retry', async () => {
  await (await openTestLibrary(AsyncStorage, null)).library.saveMap(porto, null);
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('read failed'));
  renderScreen(SavedScreen, { isOnline: false });

  await screen.findByText('We couldn’t open your library');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(porto.title)).toBeOnTheScreen();
});

test('scrolls through 5,000 visits while mounting only a screenful', async () => {
  const user = buildAccount();
  await storeLargeLibrary(AsyncStorage, user.id);
  renderScreen(SavedScreen, { user, isOnline: false });
  fireEvent.press(screen.getByRole('tab', { name: 'Visited' }));
  await screen.findByText('Place 0');

  fireEvent.scroll(screen.getByTestId('saved-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 250_000 },
      contentSize: { width: 400, height: 500_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  await waitFor(() => expect(screen.queryByText('Place 0')).toBeNull());
  expect(screen.getAllByTestId('saved-row').length).toBeLessThan(50);
});
