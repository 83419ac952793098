import * as Location from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expected, response) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await deviceLocation.getPermission()).toBe(expected);
});

test('uses a recent position without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
  expect(await deviceLocation.getPosition()).toEqual({ lat: 1, lng: 2 });
});

test('times out when no fix arrives', async () => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = deviceLocation.getPosition().catch((error) => error);
  await jest.runAllTimersAsync();
  expect((await result).message).toBe('no location fix within 15000 ms');
});
