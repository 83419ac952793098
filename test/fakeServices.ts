import type { ConnectivityMonitor, Services, TokenStore } from '../src/services/types';
import { TEST_API_URL } from './mockApi';

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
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

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: TEST_API_URL,
    languageTags: ['en-US'],
    tokenStore: createMemoryTokenStore(),
    connectivity: createFakeConnectivity(),
    ...overrides,
  };
}
