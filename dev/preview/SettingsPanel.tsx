import { useSyncExternalStore } from 'react';

import { BILLING_OUTCOMES } from '../billing/FakeBilling';
import { SampleLinks } from './SampleLinks';
import { simulateReturnToApp } from './services/fakeLocation';
import {
  getSettings,
  LOCATION_PRESETS,
  subscribeToSettings,
  updateSettings,
  type PreviewSettings,
} from './settings';

const FIELDS: { name: keyof PreviewSettings; label: string; options: Record<string, string> }[] = [
  { name: 'location', label: 'Position', options: LOCATION_PRESETS },
  {
    name: 'permission',
    label: 'Permission',
    options: {
      Granted: 'granted',
      'Not asked yet': 'undetermined',
      Denied: 'denied',
      'Permanently denied': 'blocked',
    },
  },
  { name: 'camera', label: 'Camera', options: { Granted: 'granted', Denied: 'denied' } },
  { name: 'lang', label: 'System language', options: { English: 'en', עברית: 'he' } },
  { name: 'fontScale', label: 'Text size', options: { Default: '1', '135%': '1.35', '200%': '2' } },
  { name: 'offline', label: 'Network', options: { Online: '0', 'Airplane mode': '1' } },
  { name: 'billing', label: 'Store', options: { ...BILLING_OUTCOMES, 'Not on sale': 'none' } },
];

function changeSetting(name: keyof PreviewSettings, value: string) {
  const togglesBilling = name === 'billing' && [value, getSettings().billing].includes('none');
  updateSettings({ [name]: value });
  // A phone restarts the app when its language or text size changes, and services are created at the start.
  if (name === 'lang' || name === 'fontScale' || togglesBilling) window.location.reload();
  else simulateReturnToApp();
}

/** The controls beside the phone frame. */
export function SettingsPanel() {
  const settings = useSyncExternalStore(subscribeToSettings, getSettings);
  return (
    <aside>
      <h1>Fondmap preview</h1>
      <p>
        Simulates the phone. The map is an offline stand-in for Google Maps; it draws streets when
        DEV_OSM_FILE names an OpenStreetMap extract.
      </p>
      {FIELDS.map(({ name, label, options }) => (
        <label key={name}>
          {label}
          <select
            value={settings[name]}
            onChange={(event) => changeSetting(name, event.target.value)}
          >
            {!Object.values(options).includes(settings[name]) && <option>{settings[name]}</option>}
            {Object.entries(options).map(([text, value]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
      <SampleLinks />
    </aside>
  );
}
