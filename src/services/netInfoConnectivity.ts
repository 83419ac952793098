import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityMonitor } from './types';

/** Reports the phone as online while it has a network and `/health` on `apiUrl` is reachable. */
export function createNetInfoConnectivity(apiUrl: string): ConnectivityMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  // iOS reports no network change to a suspended app, and fails the check that was in flight.
  AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
