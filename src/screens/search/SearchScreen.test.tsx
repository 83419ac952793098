import { fireEvent, screen } from '@testing-library/react-native';

import { buildCreator, buildMapSummary, buildPlace } from '../../../test/builders';
import { getRequests, mockApi, networkFailure } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { SearchScreen } from './SearchScreen';

const noResults = { creators: [], maps: [], places: [] };
const results = {
  creators: [buildCreator({ countryCodes: ['PT', 'ES'] })],
  maps: [buildMapSummary()],
  places: [buildPlace()],
};

function renderSearch(reply) {
  mockApi({
    'GET /search': reply,
    'GET /countries': {
      items: [
        { code: 'PT', mapCount: 5 },
        { code: 'ES', mapCount: 0 },
      ],
    },
  });
  return renderScreen(SearchScreen);
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Creators, maps, places'), text);
}

test('an empty field suggests the countries that have maps', async () => {
  renderSearch(results);
  expect(await screen.findByRole('button', { name: 'Portugal' })).toBeOnTheScreen();
  expect(screen.queryByText('Spain')).toBeNull();
});

test('fast typing sends one trimmed query', async () => {
  renderSearch(results);

  for (const text of ['L', 'Lis', 'Lisbon ']) typeQuery(text);
  await screen.findByText('Café da Praça');

  expect(getRequests('GET /search').map(({ query }) => query)).toEqual([{ query: 'Lisbon' }]);
});

test.each([
  ['Inês Moura, Portugal · Spain', 'Creator', { userId: 'creator-1' }],
  [/^Slow mornings in Porto/, 'MapDetail', { mapId: 'map-1' }],
  [/^Café da Praça/, 'Place', { placeId: 'place-1' }],
])('the row %s opens %s', async (name, expectedRoute, expectedParams) => {
  const { navigate } = renderSearch(results);
  typeQuery('Porto');

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(navigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

test('a long section expands on request', async () => {
  const places = [1, 2, 3, 4, 5].map((number) =>
    buildPlace({ id: `${number}`, name: `Bar ${number}` }),
  );
  renderSearch({ ...noResults, places });
  typeQuery('bar');
  await screen.findByText('Bar 4');
  expect(screen.queryByText('Bar 5')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show all: Places' }));

  expect(screen.getByText('Bar 5')).toBeOnTheScreen();
});

test('a query without results is named in the empty state', async () => {
  renderSearch(noResults);
  typeQuery('zzxq');
  expect(await screen.findByText('Nothing found for “zzxq”')).toBeOnTheScreen();
});

test('a search without a connection offers Retry', async () => {
  renderSearch(networkFailure);
  typeQuery('Porto');
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a query past the limit is refused without a request', async () => {
  renderSearch(results);
  typeQuery('a'.repeat(201));
  expect(await screen.findByText('Search with 200 characters or fewer.')).toBeOnTheScreen();
  expect(getRequests('GET /search')).toEqual([]);
});
