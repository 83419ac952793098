import { getLocales } from 'expo-localization';

import { pickDeviceDocument } from './documentPicker';
import { systemIncomingShares } from './incomingShares';
import { deviceLocation } from './location/deviceLocation';
import { GoogleMapView } from './map/GoogleMapView';
import { deviceMedia } from './media/deviceMedia';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { NativePager } from './pager/NativePager';
import { secureTokenStore } from './secureTokenStore';
import { deleteDeviceSharedFiles, shareDeviceFile } from './deviceSharedFiles';
import { shareDeviceLink } from './shareDeviceLink';
import type { Services } from './types';

/** The `extra` values of the app's configuration. */
export type PhoneSettings = Pick<Services, 'apiUrl' | 'contactEmail'>;

export function createPhoneServices({ apiUrl, contactEmail }: PhoneSettings): Services {
  return {
    apiUrl,
    contactEmail,
    languageTags: getLocales().map((locale) => locale.languageTag),
    tokenStore: secureTokenStore,
    shareFile: shareDeviceFile,
    deleteSharedFiles: deleteDeviceSharedFiles,
    shareLink: shareDeviceLink,
    connectivity: createNetInfoConnectivity(apiUrl),
    incomingShares: systemIncomingShares,
    pickDocument: pickDeviceDocument,
    media: deviceMedia,
    location: deviceLocation,
    MapView: GoogleMapView,
    Pager: NativePager,
  };
}
