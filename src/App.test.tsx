import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Font from 'expo-font';
import { Linking } from 'react-native';

import { buildMapDetail } from '../test/builders';
import { createFakeServices } from '../test/fakeServices';
import { mockApi } from '../test/mockApi';
import { App } from './App';
import { saveHasSeenWelcome } from './offline/welcomeStorage';

// expo-video has no Jest mock, and these tests play no video.
jest.mock('expo-video', () => ({}));
jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => undefined) }));

const SHARE_URL = 'fondmap://m/AbC123';

// Keeps the cache's garbage collection timers from outliving the tests.
beforeEach(() => jest.useFakeTimers());
beforeEach(saveHasSeenWelcome);
afterEach(() => jest.useRealTimers());

function renderApp(serviceOverrides = {}) {
  mockApi({ 'GET /shared/AbC123': buildMapDetail() });
  render(<App services={createFakeServices(serviceOverrides)} />);
}

test('a phone that reports iw-IL starts in Hebrew', async () => {
  renderApp({ languageTags: ['iw-IL'] });
  expect(await screen.findByRole('tab', { name: 'גילוי' })).toBeOnTheScreen();
});

test('a share link opens its map on a cold start', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(SHARE_URL);
  renderApp();
  expect(await screen.findByText('Slow mornings in Porto')).toBeOnTheScreen();
});

test('a launch URL that the system reports late still opens its map', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1_000, SHARE_URL)),
  );
  renderApp();
  expect(await screen.findByText('Slow mornings in Porto')).toBeOnTheScreen();
});

test('a share link opens its map while the app is running', async () => {
  Linking.addEventListener.mockClear();
  renderApp();
  await screen.findByRole('tab', { name: 'Explore' });

  act(() =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: SHARE_URL })),
  );

  expect(await screen.findByText('Slow mornings in Porto')).toBeOnTheScreen();
});

test('the app starts when its fonts fail to load', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  Font.loadAsync.mockRejectedValueOnce(new Error('timeout'));
  renderApp();

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
  consoleWarn.mockRestore();
});

test('unreadable storage shows an error, and Retry starts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk error'));
  renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
