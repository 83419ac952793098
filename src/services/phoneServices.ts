import { getLocales } from 'expo-localization';

import { pickDeviceDocument } from './documentPicker';
import { systemIncomingShares } from './incomingShares';
import { deviceLocation } from './location/deviceLocation';
import { GoogleMapView } from './map/GoogleMapView';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureTokenStore } from './secureTokenStore';
import { shareDeviceFile } from './shareDeviceFile';
import { shareDeviceLink } from './shareDeviceLink';
import type { Services } from './types';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    languageTags: getLocales().map((locale) => locale.languageTag),
    tokenStore: secureTokenStore,
    shareFile: shareDeviceFile,
    shareLink: shareDeviceLink,
    connectivity: createNetInfoConnectivity(apiUrl),
    incomingShares: systemIncomingShares,
    pickDocument: pickDeviceDocument,
    location: deviceLocation,
    MapView: GoogleMapView,
  };
}
