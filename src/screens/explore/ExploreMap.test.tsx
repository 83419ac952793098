import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlace } from '../../../test/builders';
import { createFakeLocation, TEST_POSITION } from '../../../test/fakeServices';
import { layOutMap } from '../../../test/layOutMap';
import { createErrorReply, getRequests, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { readLastNearbyPlaces, writeLastNearbyPlaces } from '../../offline/lastNearbyPlaces';
import { getViewportTiles } from '../../utils/geo/viewport';
import { ExploreMap } from './ExploreMap';

const NEARBY_ROUTE = 'GET /places/nearby';
const PLACE = buildPlace({ distanceMeters: 20 });

/** Answers the tiles around `camera`, and puts `pins` in the first of them. */
function mockTiles(camera, pins = []) {
  const tiles = getViewportTiles({ ...camera, width: 1500, height: 1500 });
  for (const { z, x, y } of tiles)
    mockApi({ [`GET /tiles/${z}/${x}/${y}`]: { pins: [], clusters: [] } });
  const [{ z, x, y }] = getViewportTiles({ ...camera, width: 0, height: 0 });
  mockApi({ [`GET /tiles/${z}/${x}/${y}`]: { pins, clusters: [] } });
}

function mockNearby(places) {
  mockApi({ [NEARBY_ROUTE]: { items: places, nextCursor: null } });
  mockTiles({ center: TEST_POSITION, zoom: 14 }, places);
}

async function renderExplore(location = createFakeLocation('granted'), options = {}) {
  const onBrowse = jest.fn();
  const result = renderScreen(() => <ExploreMap modeSwitch={null} onBrowse={onBrowse} />, {
    services: { location },
    ...options,
  });
  await layOutMap();
  return { ...result, onBrowse };
}

describe('with location', () => {
  test('shows a nearby place with its note', async () => {
    mockNearby([PLACE]);
    await renderExplore();
    expect(await screen.findByText(PLACE.note)).toBeOnTheScreen();
  });

  test('sends the position with 3 decimals', async () => {
    mockNearby([PLACE]);
    await renderExplore();
    await screen.findByText(PLACE.note);
    expect(getRequests(NEARBY_ROUTE)).toMatchObject([{ query: { lat: 41.147, lng: -8.611 } }]);
  });

  test('a pin opens the Place Sheet', async () => {
    mockNearby([PLACE]);
    const { navigate } = await renderExplore();
    fireEvent.press(await screen.findByLabelText(PLACE.name));
    expect(navigate).toHaveBeenCalledWith('Place', { placeId: PLACE.id });
  });

  test('zooms out to a nearest place that is off screen', async () => {
    mockNearby([buildPlace({ lat: 41.3 })]);
    await renderExplore();
    expect(await screen.findByLabelText(PLACE.name)).toBeOnTheScreen();
  });

  test('a filter requests its category', async () => {
    mockNearby([PLACE]);
    await renderExplore();
    fireEvent.press(await screen.findByLabelText('Bars'));
    await waitFor(() => expect(getRequests(NEARBY_ROUTE).at(-1)?.query.category).toBe('bar'));
  });

  test('says when there are no places nearby', async () => {
    mockNearby([]);
    await renderExplore();
    expect(await screen.findByText('No places nearby yet')).toBeOnTheScreen();
  });

  test('panning away shows the places in view without sending another position', async () => {
    const kyotoPlace = buildPlace({ id: 'kyoto', lat: 35.03, lng: 135.72, note: 'Go early.' });
    const { id, name, lat, lng } = kyotoPlace;
    const camera = { center: { lat, lng }, zoom: 12 };
    mockNearby([PLACE]);
    mockTiles(camera, [{ id, name, lat, lng }]);
    mockApi({ 'GET /places/kyoto': kyotoPlace });
    await renderExplore();
    await screen.findByText(PLACE.note);
    fireEvent(screen.getByTestId('map'), 'cameraChange', camera);
    expect(await screen.findByText('Go early.')).toBeOnTheScreen();
    expect(getRequests(NEARBY_ROUTE)).toHaveLength(1);
  });
});

describe('in a dense district', () => {
  const NEIGHBOR = { id: 'next', name: 'Next door', lat: PLACE.lat, lng: PLACE.lng + 0.001 };

  /** Answers the tile at `center` with one cluster, or with `pins` on request. */
  function mockDenseTile(center, pins) {
    const [{ z, x, y }] = getViewportTiles({ center, zoom: 14, width: 0, height: 0 });
    const route = `GET /tiles/${z}/${x}/${y}`;
    const clusters = [{ ...center, count: pins.length, spreadDegrees: 0.0004 }];
    mockApi({
      [route]: ({ query }) => (query.allPins ? { pins, clusters: [] } : { pins: [], clusters }),
    });
    return route;
  }

  test('the first load requests no pins of a bubble', async () => {
    mockNearby([PLACE]);
    const route = mockDenseTile(TEST_POSITION, [PLACE, NEIGHBOR]);
    await renderExplore();
    await screen.findByLabelText('2 places');
    expect(getRequests(route).map(({ query }) => query.allPins)).toEqual([undefined]);
  });

  test('a tap on a bubble loads its pins', async () => {
    mockNearby([PLACE]);
    mockDenseTile(TEST_POSITION, [PLACE, NEIGHBOR]);
    await renderExplore();
    fireEvent.press(await screen.findByLabelText('2 places'));
    expect(await screen.findByLabelText('Next door')).toBeOnTheScreen();
  });

  test('the cards show places that a bubble hides', async () => {
    const center = { lat: 35.03, lng: 135.72 };
    const pins = ['shrine', 'garden'].map((id) => ({ id, name: id, ...center }));
    mockNearby([PLACE]);
    mockTiles({ center, zoom: 14 });
    mockDenseTile(center, pins);
    mockApi({ 'GET /places/shrine': buildPlace({ ...pins[0], note: 'Go early.' }) });
    await renderExplore();
    await screen.findByText(PLACE.note);
    fireEvent(screen.getByTestId('map'), 'cameraChange', { center, zoom: 14 });
    expect(await screen.findByText('Go early.')).toBeOnTheScreen();
  });
});

describe('without location', () => {
  test('explains the permission before asking for it', async () => {
    mockNearby([PLACE]);
    const location = createFakeLocation('undetermined');
    await renderExplore(location);
    await screen.findByText(/never stored or sold/);
    expect(location.requestPermission).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText('Use my location'));
    expect(await screen.findByText(PLACE.note)).toBeOnTheScreen();
  });

  test('a denied permission offers to choose a country', async () => {
    const { onBrowse } = await renderExplore(createFakeLocation('denied'));
    fireEvent.press(await screen.findByText('Choose a country'));
    expect(onBrowse).toHaveBeenCalled();
  });

  test('a permanently denied permission leads to Settings', async () => {
    const location = createFakeLocation('blocked');
    await renderExplore(location);
    fireEvent.press(await screen.findByText('Open Settings'));
    expect(location.openSettings).toHaveBeenCalled();
  });

  test('says when the phone gets no fix', async () => {
    await renderExplore(createFakeLocation('granted', null));
    expect(await screen.findByText('We can’t find you')).toBeOnTheScreen();
  });
});

describe('when the server is slow or unreachable', () => {
  test('shows the last result of an earlier launch', async () => {
    await writeLastNearbyPlaces([PLACE]);
    await renderExplore(undefined, { isOnline: false });
    expect(await screen.findByText(PLACE.note)).toBeOnTheScreen();
    expect(screen.getByText(/These are the last places we found/)).toBeOnTheScreen();
  });

  test('shows the last result of the same area while the request is pending', async () => {
    await writeLastNearbyPlaces([PLACE]);
    mockApi({ [NEARBY_ROUTE]: () => new Promise(() => {}) });
    await renderExplore();
    expect(await screen.findByText(PLACE.note)).toBeOnTheScreen();
  });

  test('the stored result holds no distance from the user', async () => {
    mockNearby([PLACE]);
    await renderExplore();
    await screen.findByText(PLACE.note);
    expect(await readLastNearbyPlaces()).toEqual([{ ...PLACE, distanceMeters: null }]);
  });

  test('Retry loads the places', async () => {
    mockApi({ [NEARBY_ROUTE]: createErrorReply(500, 'internal_error') });
    const { queryClient } = await renderExplore();
    await screen.findByText(/Fondmap is having trouble/);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    mockNearby([PLACE]);
    fireEvent.press(await screen.findByRole('button', { name: 'Retry', busy: false }));
    expect(await screen.findByText(PLACE.note)).toBeOnTheScreen();
  });
});
