import type { LocationPermission, LocationService } from '../src/services/location/types';
import { NativePager } from '../src/services/pager/NativePager';
import type { MediaService } from '../src/services/media/types';
import type { ConnectivityMonitor, Services, TokenStore } from '../src/services/types';
import type { Coordinates } from '../src/utils/geo/coordinates';
import { FakeMapView } from './FakeMapView';
import { TEST_API_URL } from './mockApi';

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;
  let signedOutTokens: string[] = [];
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
    readSignedOutTokens: async () => signedOutTokens,
    writeSignedOutTokens: async (tokens) => void (signedOutTokens = tokens),
  };
}

export function createFakeConnectivity(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  const monitor: ConnectivityMonitor = {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
  function setOnline(isNowOnline: boolean) {
    isOnline = isNowOnline;
    listeners.forEach((listener) => listener(isOnline));
  }
  return { ...monitor, setOnline };
}

export const TEST_POSITION: Coordinates = { lat: 41.1472231, lng: -8.6112468 };

/** The user accepts the system prompt. A null `position` is a phone that gets no fix. */
export function createFakeLocation(
  initialPermission: LocationPermission,
  position: Coordinates | null = TEST_POSITION,
): LocationService {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    getPosition: async () => position ?? Promise.reject(new Error('no location fix')),
    openSettings: jest.fn(async () => {}),
  };
}

export function createFakeMedia(overrides: Partial<MediaService> = {}): MediaService {
  return {
    pickMedia: async () => [],
    prepareMedia: async ({ uri }) => ({ file: { uri, byteCount: 1 } }),
    sendFiles: async () => ({ status: 200, body: '{}' }),
    ...overrides,
  };
}

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: TEST_API_URL,
    contactEmail: 'support@example.com',
    languageTags: ['en-US'],
    tokenStore: createMemoryTokenStore(),
    shareFile: jest.fn(async () => undefined),
    deleteSharedFiles: jest.fn(),
    shareLink: jest.fn(async () => undefined),
    incomingShares: { subscribe: () => () => {} },
    pickDocument: async () => null,
    connectivity: createFakeConnectivity(),
    // Never answers, so that a test that ignores location gets no state update from it.
    location: { ...createFakeLocation('undetermined'), getPermission: () => new Promise(() => {}) },
    media: createFakeMedia(),
    MapView: FakeMapView,
    Pager: NativePager,
    ...overrides,
  };
}
