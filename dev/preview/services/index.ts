import type { Services, TokenStore } from '../../../src/services/types';
import { FakeBilling, type BillingOutcome } from '../../billing/FakeBilling';
import { LeafletMapView } from '../map/LeafletMapView';
import { ScrollSnapPager } from '../pager/ScrollSnapPager';
import { getSettings } from '../settings';
import { pickBrowserDocument } from './browserDocumentPicker';
import { browserMedia } from './browserMedia';
import { downloadFile } from './downloadFile';
import { createFakeConnectivity } from './fakeConnectivity';
import { fakeIncomingShares } from './fakeIncomingShares';
import { fakeLocation } from './fakeLocation';

const TOKEN_KEY = 'fondmap.preview.token';
const SIGNED_OUT_TOKENS_KEY = 'fondmap.preview.signedOutTokens';

const localStorageTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  readSignedOutTokens: async () => JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]'),
  writeSignedOutTokens: async (tokens) =>
    localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};

function createFakeBilling(accountId: string): FakeBilling {
  return new FakeBilling(accountId, () => getSettings().billing as BillingOutcome);
}

/** The browser's stand-in for each of the phone's services. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    contactEmail: 'support@example.com',
    languageTags: [getSettings().lang],
    tokenStore: localStorageTokenStore,
    shareFile: downloadFile,
    // A download leaves no copy with the page.
    deleteSharedFiles: () => undefined,
    shareLink: async ({ title, url }) => void window.prompt(`Share sheet: ${title}`, url),
    connectivity: createFakeConnectivity(),
    incomingShares: fakeIncomingShares,
    pickDocument: pickBrowserDocument,
    media: browserMedia,
    location: fakeLocation,
    MapView: LeafletMapView,
    Pager: ScrollSnapPager,
    createBilling: getSettings().billing === 'none' ? undefined : createFakeBilling,
  };
}
