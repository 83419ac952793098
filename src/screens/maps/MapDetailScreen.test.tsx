import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMapDetail, buildPlace } from '../../../test/builders';
import { layOutMap } from '../../../test/layOutMap';
import { createErrorReply, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { MapDetailScreen } from './MapDetailScreen';

const TOWER = buildPlace({ id: 'place-2', name: 'The bell tower', note: 'Go early.', lng: -8.62 });
const MAP = buildMapDetail({ places: [buildPlace(), TOWER] });

function renderMapDetail(map = MAP, options = {}) {
  mockApi({ 'GET /maps/map-1': map });
  return renderScreen(MapDetailScreen, { params: { mapId: 'map-1' }, ...options });
}

test('shows the title, the owner, the country and each note', async () => {
  renderMapDetail();
  expect(await screen.findByText(MAP.title)).toBeOnTheScreen();
  for (const text of ['Inês Moura', 'Portugal · 2 places', TOWER.note]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the layer of an imported place', async () => {
  renderMapDetail(buildMapDetail({ places: [buildPlace({ layer: 'Day 1' })] }));
  expect(await screen.findByText('Day 1')).toBeOnTheScreen();
});

test('a share token opens the map and passes on to its places', async () => {
  mockApi({ 'GET /shared/token-1': MAP });
  const { navigate } = renderScreen(MapDetailScreen, { params: { shareToken: 'token-1' } });
  fireEvent.press(await screen.findByText(TOWER.name));
  expect(navigate).toHaveBeenCalledWith('Place', { placeId: TOWER.id, shareToken: 'token-1' });
});

test('a pin selects its row', async () => {
  renderMapDetail();
  await layOutMap();
  await act(async () => fireEvent.press(screen.getByLabelText(TOWER.name)));
  expect(screen.getByRole('button', { name: `${TOWER.name}. ${TOWER.note}` })).toBeSelected();
});

test('the selected pin opens the Place Sheet', async () => {
  const { navigate } = renderMapDetail();
  await layOutMap();
  fireEvent.press(screen.getByLabelText(`Show ${TOWER.name} on the map`));
  fireEvent.press(screen.getByLabelText(TOWER.name));
  expect(navigate).toHaveBeenCalledWith('Place', { placeId: TOWER.id });
});

test('renders only a screenful of 5,000 places', async () => {
  const places = Array.from({ length: 5000 }, (_, index) =>
    buildPlace({ id: `place-${index}`, lat: 41 + (index % 70) / 100, lng: index / 7000 }),
  );
  renderMapDetail(buildMapDetail({ places }));
  await layOutMap();
  expect(screen.getAllByTestId('place-row').length).toBeLessThan(30);
  expect(screen.getAllByTestId('marker').length).toBeLessThan(100);
});

test('opens on the list when offline', async () => {
  renderMapDetail(MAP, { isOnline: false });
  expect(await screen.findByLabelText('Show the map')).toBeOnTheScreen();
});

test('says when the map has no places', async () => {
  renderMapDetail(buildMapDetail({ places: [] }));
  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

test('a revoked map replaces the cached one with "Map not available"', async () => {
  const { queryClient } = renderMapDetail();
  await screen.findByText(MAP.title);
  mockApi({ 'GET /maps/map-1': createErrorReply(404, 'not_found') });
  await act(() => queryClient.invalidateQueries({ queryKey: ['maps'] }));
  expect(await screen.findByText('Map not available')).toBeOnTheScreen();
});

test('Retry loads the map after a server error', async () => {
  renderMapDetail(createErrorReply(500, 'internal_error'));
  const retryButton = await screen.findByText('Retry');
  mockApi({ 'GET /maps/map-1': MAP });
  fireEvent.press(retryButton);
  expect(await screen.findByText(MAP.title)).toBeOnTheScreen();
});
