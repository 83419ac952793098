import type { LocationService } from '../../../src/services/location/types';
import { getSettings, parsePosition, updateSettings } from '../settings';

/** Reads the preview's settings. The simulated user accepts each prompt and allows it in Settings. */
export const fakeLocation: LocationService = {
  getPermission: async () => getSettings().permission,
  async requestPermission() {
    if (getSettings().permission !== 'blocked') updateSettings({ permission: 'granted' });
    return getSettings().permission;
  },
  async getPosition() {
    const { location } = getSettings();
    const position = parsePosition(location);
    if (!position) throw new Error(`location must be LAT,LNG to give a fix, got ${location}`);
    return position;
  },
  async openSettings() {
    updateSettings({ permission: 'granted' });
    simulateReturnToApp();
  },
};

/** Makes `AppState` report `active`, on which the app reads the permission and position again. */
export function simulateReturnToApp() {
  document.dispatchEvent(new Event('visibilitychange'));
}
