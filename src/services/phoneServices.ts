import { getLocales } from 'expo-localization';

import { deviceLocation } from './location/deviceLocation';
import { GoogleMapView } from './map/GoogleMapView';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureTokenStore } from './secureTokenStore';
import { shareDeviceFile } from './shareDeviceFile';
import type { Services } from './types';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    languageTags: getLocales().map((locale) => locale.languageTag),
    tokenStore: secureTokenStore,
    shareFile: shareDeviceFile,
    connectivity: createNetInfoConnectivity(apiUrl),
    location: deviceLocation,
    MapView: GoogleMapView,
  };
}
