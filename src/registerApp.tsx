import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { App } from './App';
import { alignLayoutDirection } from './services/layoutDirection';
import type { Services } from './services/types';

/** Starts the app on a phone. The splash screen stays until the first screen is laid out. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const isReloading = alignLayoutDirection();
  // Android keeps the app running when the user changes its language in the system settings.
  AppState.addEventListener('change', (state) => state === 'active' && alignLayoutDirection());
  // An app that is about to reload must not consume the share that launched it.
  registerRootComponent(() => (isReloading ? null : <App services={services} />));
}
