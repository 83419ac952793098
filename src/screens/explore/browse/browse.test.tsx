import { fireEvent, screen } from '@testing-library/react-native';

import { buildMapSummary } from '../../../../test/builders';
import { createErrorReply, getRequests, mockApi, networkFailure } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/render';
import { CountriesScreen } from './CountriesScreen';
import { CountryMapsScreen } from './CountryMapsScreen';
import { ExploreBrowse } from './ExploreBrowse';

describe('continents', () => {
  const continents = {
    items: [
      { code: 'AN', countryCount: 0, mapCount: 0, cover: null },
      { code: 'EU', countryCount: 9, mapCount: 21, cover: null },
    ],
  };

  test('a continent shows its counts and opens its countries', async () => {
    mockApi({ 'GET /continents': continents });
    const { navigate } = renderScreen(ExploreBrowse);

    fireEvent.press(await screen.findByRole('button', { name: 'Europe, 9 countries · 21 maps' }));

    expect(navigate).toHaveBeenCalledWith('Countries', { continent: 'EU' });
  });

  test('a skeleton shows until the reply arrives', async () => {
    mockApi({ 'GET /continents': continents });
    renderScreen(ExploreBrowse);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await screen.findByText('Europe');
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('Retry loads the list after a server error', async () => {
    mockApi({ 'GET /continents': createErrorReply(500, 'internal_error') });
    renderScreen(ExploreBrowse);
    await screen.findByText('We couldn’t load this');

    mockApi({ 'GET /continents': continents });
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Europe')).toBeOnTheScreen();
  });

  test('the offline state clears by itself on reconnection', async () => {
    mockApi({ 'GET /continents': networkFailure });
    const { setOnline } = renderScreen(ExploreBrowse, { isOnline: false });
    await screen.findByText('You’re offline');

    mockApi({ 'GET /continents': continents });
    setOnline(true);

    expect(await screen.findByText('Europe')).toBeOnTheScreen();
  });
});

describe('countries', () => {
  async function renderEurope() {
    mockApi({
      'GET /countries': {
        items: [
          { code: 'AX', continent: 'EU', mapCount: 0 },
          { code: 'IT', continent: 'EU', mapCount: 1 },
          { code: 'JP', continent: 'AS', mapCount: 7 },
          { code: 'PT', continent: 'EU', mapCount: 5 },
        ],
      },
    });
    renderScreen(CountriesScreen, { params: { continent: 'EU' } });
    await screen.findByText('Portugal');
  }

  function getCountryLabels() {
    return screen
      .queryAllByRole('button', { name: /, .*map/ })
      .map((tile) => tile.props.accessibilityLabel);
  }

  test('the continent’s countries are ordered by map count', async () => {
    await renderEurope();
    expect(getCountryLabels()).toEqual([
      'Portugal, 5 maps',
      'Italy, 1 map',
      'Åland Islands, No maps yet',
    ]);
  });

  test.each([
    ['PORT ', 'Portugal, 5 maps'],
    ['פורטוגל', 'Portugal, 5 maps'],
    ['aland', 'Åland Islands, No maps yet'],
  ])('the filter "%s" finds %s', async (text, expectedLabel) => {
    await renderEurope();
    fireEvent.changeText(screen.getByLabelText('Find a country'), text);
    expect(getCountryLabels()).toEqual([expectedLabel]);
  });

  test('a filter without matches says so', async () => {
    await renderEurope();
    fireEvent.changeText(screen.getByLabelText('Find a country'), 'Japan');
    expect(screen.getByText('No country by that name')).toBeOnTheScreen();
  });
});

describe('a country’s maps', () => {
  const ROUTE = 'GET /countries/PT/maps';
  const options = { params: { countryCode: 'PT' } };
  const firstPage = { items: [buildMapSummary()], nextCursor: 'cursor-1' };

  test('a map opens Map Detail', async () => {
    mockApi({ [ROUTE]: { ...firstPage, nextCursor: null } });
    const { navigate } = renderScreen(CountryMapsScreen, options);

    fireEvent.press(await screen.findByRole('button', { name: /^Slow mornings in Porto/ }));

    expect(navigate).toHaveBeenCalledWith('MapDetail', { mapId: 'map-1' });
  });

  test('a country without maps says so', async () => {
    mockApi({ [ROUTE]: { items: [], nextCursor: null } });
    renderScreen(CountryMapsScreen, options);
    expect(await screen.findByText('No maps of Portugal yet')).toBeOnTheScreen();
  });

  test('the end of the list loads the next page', async () => {
    const secondPage = {
      items: [buildMapSummary({ id: 'map-2', title: 'Lisbon' })],
      nextCursor: null,
    };
    mockApi({ [ROUTE]: ({ query }) => (query.cursor === 'cursor-1' ? secondPage : firstPage) });
    renderScreen(CountryMapsScreen, options);
    expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
  });

  test('a failed next page keeps the list and waits for Retry', async () => {
    mockApi({ [ROUTE]: ({ query }) => (query.cursor ? networkFailure : firstPage) });
    renderScreen(CountryMapsScreen, options);

    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getByText('Slow mornings in Porto')).toBeOnTheScreen();
    expect(getRequests(ROUTE)).toHaveLength(2);
  });
});
