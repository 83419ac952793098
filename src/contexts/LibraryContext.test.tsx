import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { buildAccount, buildMapDetail } from '../../test/builders';
import { buildLibraryChanges } from '../../test/libraryFixtures';
import { createErrorReply, getRequests, mockApi } from '../../test/mockApi';
import { renderWithProviders, TEST_TOKEN } from '../../test/render';
import { SaveMapButton, VisitedCheckbox } from '../components/library';
import { destroyLibrary } from './LibraryContext';
import { useSession, type Session } from './SessionContext';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

const map = buildMapDetail();
const user = buildAccount();
const nextUser = buildAccount({ id: 'user-2' });
let session: Session;

function Controls() {
  const currentSession = useSession();
  useEffect(() => {
    session = currentSession;
  });
  return (
    <>
      <SaveMapButton map={map} />
      <VisitedCheckbox place={map.places[0]} />
    </>
  );
}

function acceptOperations({ body }) {
  return { results: body.operations.map(({ id }) => ({ id, status: 'applied', version: 1 })) };
}

async function saveMap() {
  fireEvent.press(screen.getByRole('button', { name: 'Save map' }));
  await screen.findByText(/^Map saved/);
}

beforeEach(() => {
  mockApi({
    'GET /library': buildLibraryChanges(),
    'POST /library/revisions': { items: [] },
    'POST /library/sync': acceptOperations,
  });
});

test('marking a visit gives a haptic tick', async () => {
  renderWithProviders(<Controls />, { isOnline: false });

  fireEvent.press(screen.getByRole('checkbox'));
  await screen.findByRole('checkbox', { checked: true });

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('Undo clears the mark of a visit', async () => {
  renderWithProviders(<Controls />, { isOnline: false });

  fireEvent.press(screen.getByRole('checkbox'));
  await screen.findByRole('checkbox', { checked: true });
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

test('a save that cannot be stored is reported', async () => {
  renderWithProviders(<Controls />, { isOnline: false });
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('storage is full'));

  fireEvent.press(screen.getByRole('button', { name: 'Save map' }));

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
});

test('reconnecting sends the queue', async () => {
  const { setOnline } = renderWithProviders(<Controls />, { user, isOnline: false });
  await saveMap();

  setOnline(true);

  await waitFor(() => expect(getRequests('POST /library/sync')).toHaveLength(1));
});

test('returning to the foreground pulls changes without a live event', async () => {
  const addEventListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation(() => ({ remove() {} }));
  const setAppState = (state) =>
    act(async () => {
      AppState.currentState = state;
      addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    });
  renderWithProviders(<Controls />, { user });
  await waitFor(() => expect(getRequests('POST /library/revisions')).toHaveLength(1));
  await setAppState('background');

  await setAppState('active');

  await waitFor(() => expect(getRequests('GET /library')).toHaveLength(2));
});

test('an expired session keeps its queue and sends it after sign-in', async () => {
  mockApi({ 'POST /library/sync': createErrorReply(401, 'unauthorized') });
  renderWithProviders(<Controls />, { user });
  fireEvent.press(screen.getByRole('button', { name: 'Save map' }));
  await waitFor(() => expect(session.status).toBe('expired'));
  mockApi({ 'POST /library/sync': acceptOperations });

  await act(() => session.startSession('new-token', user));

  await waitFor(() =>
    expect(getRequests('POST /library/sync').at(-1).authorization).toBe('Bearer new-token'),
  );
});

test('one account’s queue is neither shown to nor sent by the next account', async () => {
  const { setOnline } = renderWithProviders(<Controls />, { user, isOnline: false });
  await saveMap();

  await act(() => session.startSession('next-token', nextUser));
  setOnline(true);

  await waitFor(() => expect(getRequests('GET /library')).toHaveLength(1));
  expect(getRequests('POST /library/sync')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Save map' })).toBeOnTheScreen();
});

test('a sync in flight does not continue under the next account’s token', async () => {
  let releaseReply;
  const reply = new Promise((resolve) => (releaseReply = resolve));
  mockApi({ 'POST /library/sync': (request) => reply.then(() => acceptOperations(request)) });
  renderWithProviders(<Controls />, { user });
  await saveMap();
  await waitFor(() => expect(getRequests('POST /library/sync')).toHaveLength(1));
  await act(() => session.startSession('next-token', nextUser));

  await act(async () => releaseReply());

  const nextPulls = getRequests('GET /library').filter(
    ({ authorization }) => authorization !== `Bearer ${TEST_TOKEN}`,
  );
  expect(nextPulls.map(({ query }) => query.cursor)).toEqual([undefined]);
});

test('signing out deletes the account’s queue and cache from the phone', async () => {
  renderWithProviders(<Controls />, { user, isOnline: false });
  await saveMap();

  await act(() => session.endSession().then(() => destroyLibrary(user.id)));

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('library.'))).toEqual([]);
});

test('signing out empties the image cache, which holds photos of private maps', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  await destroyLibrary(user.id);

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
