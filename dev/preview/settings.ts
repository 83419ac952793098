import { selectLanguage } from '../../src/i18n/language';
import type { LocationPermission } from '../../src/services/location/types';
import type { Coordinates } from '../../src/utils/geo/coordinates';
import type { BillingOutcome } from '../billing/FakeBilling';

/** The simulated phone's state. Each field is also a URL parameter. */
export interface PreviewSettings {
  /** A BCP 47 language tag. */
  lang: string;
  /** The multiplier of the system's text size. */
  fontScale: string;
  /** `LAT,LNG`, or `unavailable` for a phone that gets no fix. */
  location: string;
  permission: LocationPermission;
  camera: 'granted' | 'denied';
  /** `1` cuts the app off from the API. */
  offline: string;
  /** What the next purchase does. `none` passes no billing, like the release app. */
  billing: BillingOutcome | 'none';
}

export const LOCATION_PRESETS = {
  Porto: '41.1472231,-8.6112468',
  Lisbon: '38.7121784,-9.1384263',
  'Tel Aviv': '32.0684127,34.7712345',
  Kyoto: '35.0037218,135.7751346',
  'New York': '40.7223145,-73.9981276',
  'Ulaanbaatar (no places)': '47.9184676,106.9177016',
  'No fix': 'unavailable',
};

const STORAGE_KEY = 'fondmap.preview.settings';
const DEFAULT_SETTINGS: PreviewSettings = {
  lang: selectLanguage(navigator.languages),
  fontScale: '1',
  location: LOCATION_PRESETS.Porto,
  permission: 'granted',
  camera: 'granted',
  offline: '0',
  billing: 'purchased',
};

/** Navigation rewrites the URL, so the tab's session storage carries the settings over a reload. */
function loadSettings(): PreviewSettings {
  const url = new URL(window.location.href);
  const parameters = [...url.searchParams].filter(([name]) => name in DEFAULT_SETTINGS);
  for (const [name] of parameters) url.searchParams.delete(name);
  history.replaceState(history.state, '', url);
  const storedSettings = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
  return { ...DEFAULT_SETTINGS, ...storedSettings, ...Object.fromEntries(parameters) };
}

let settings = loadSettings();
const listeners = new Set<() => void>();

export function getSettings(): PreviewSettings {
  return settings;
}

export function updateSettings(changes: Partial<PreviewSettings>) {
  settings = { ...settings, ...changes };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  for (const listener of listeners) listener();
}

export function subscribeToSettings(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function parsePosition(location: string): Coordinates | null {
  const [lat = NaN, lng = NaN] = location.split(',').map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

updateSettings({});
