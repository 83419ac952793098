import type { ExpoConfig } from 'expo/config';

export interface AppConfigOptions {
  apiUrl: string;
  contactEmail: string;
  iosMapsApiKey?: string;
  androidMapsApiKey?: string;
  /** The repository root, relative to the Expo project that uses this configuration. */
  rootDirectory?: string;
}

export function createAppConfig(options: AppConfigOptions): ExpoConfig;
