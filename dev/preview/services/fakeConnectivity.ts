import { AxiosError } from 'axios';

import { httpClient } from '../../../src/api/client';
import type { ConnectivityMonitor } from '../../../src/services/types';
import { getSettings, subscribeToSettings } from '../settings';

const isOnline = () => navigator.onLine && getSettings().offline !== '1';

/** Follows the browser's state and the `offline` setting, which also fails every API request. */
export function createFakeConnectivity(): ConnectivityMonitor {
  httpClient.interceptors.request.use((config) => {
    if (!isOnline()) throw new AxiosError('preview is offline', AxiosError.ERR_NETWORK, config);
    return config;
  });
  return {
    subscribe(listener) {
      const notifyListener = () => listener(isOnline());
      const controller = new AbortController();
      window.addEventListener('online', notifyListener, controller);
      window.addEventListener('offline', notifyListener, controller);
      const unsubscribe = subscribeToSettings(notifyListener);
      notifyListener();
      return () => {
        controller.abort();
        unsubscribe();
      };
    },
  };
}
