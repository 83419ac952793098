import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from './types';

/** Reports the phone as online while it has a network and `/health` on `apiUrl` is reachable. */
export function createNetInfoConnectivity(apiUrl: string): ConnectivityMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
