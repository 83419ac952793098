import { getLocales } from 'expo-localization';

import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureTokenStore } from './secureTokenStore';
import type { Services } from './types';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    languageTags: getLocales().map((locale) => locale.languageTag),
    tokenStore: secureTokenStore,
    connectivity: createNetInfoConnectivity(apiUrl),
  };
}
