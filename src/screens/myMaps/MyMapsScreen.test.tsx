import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildMapDetail } from '../../../test/builders';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { openTestLibrary } from '../../../test/libraryFixtures';
import { createErrorReply, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { MyMapsScreen } from './MyMapsScreen';

const user = buildAccount();
const map = buildMapDetail({ ownerId: user.id, owner: user, visibility: 'shared' });

function mockOwnMaps(items) {
  mockApi({ 'GET /me/maps': { items, nextCursor: null } });
}

test('a guest who starts a map is asked to sign in', async () => {
  const { navigate } = renderScreen(MyMapsScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'New map' }));

  expect(navigate).toHaveBeenCalledWith('SignIn', undefined);
});

test('a change on another device updates the badge', async () => {
  mockOwnMaps([map]);
  renderScreen(MyMapsScreen, { user });
  await screen.findByText('Shared');
  mockOwnMaps([{ ...map, visibility: 'public' }]);
  act(() => FakeWebSocket.instances[0].emitEvent({ type: 'maps_changed' }));

  expect(await screen.findByText('Public')).toBeOnTheScreen();
});

test('offline, the maps and their badges come from the phone’s copy', async () => {
  const { library, api } = await openTestLibrary(AsyncStorage, user.id);
  api.fetchRevisions.mockResolvedValue([
    { id: map.id, revision: '1', shareToken: null, placeCount: 0, isOwn: true },
  ]);
  api.fetchContent.mockResolvedValue({ maps: [map], places: [] });
  library.setOnline(true);
  await library.sync();
  library.close();
  renderScreen(MyMapsScreen, { user, isOnline: false });

  expect(await screen.findByText(map.title)).toBeOnTheScreen();
  expect(screen.getByText('Shared')).toBeOnTheScreen();
});

test('a failed load is not shown as an empty list', async () => {
  mockApi({ 'GET /me/maps': createErrorReply(500, 'internal_error') });
  renderScreen(MyMapsScreen, { user });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
