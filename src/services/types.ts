import type { Billing } from './billing';
import type { PickedDocument } from './documentPicker';
import type { IncomingShares } from './incomingShares';
import type { LocationService } from './location/types';
import type { MapViewComponent } from './map/types';
import type { MediaService } from './media/types';
import type { PagerComponent } from './pager/types';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of sessions that ended on this phone and that the server has yet to revoke. */
  readSignedOutTokens(): Promise<string[]>;
  writeSignedOutTokens(tokens: string[]): Promise<void>;
}

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface TextFile {
  /** A file name without a directory. */
  name: string;
  mimeType: string;
  text: string;
}

/** The platform capabilities that an entry point passes to `<App>`. */
export interface Services {
  /** The server's base URL. */
  apiUrl: string;
  /** The operator's address for support and abuse reports. */
  contactEmail: string;
  /** The user's BCP 47 language tags, most preferred first. */
  languageTags: string[];
  tokenStore: TokenStore;
  connectivity: ConnectivityMonitor;
  /** Offers `file` in the system share sheet. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Deletes the copies that `shareFile` has left on the phone. */
  deleteSharedFiles: () => void;
  /** Offers a link in the system share sheet. */
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  incomingShares: IncomingShares;
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  media: MediaService;
  location: LocationService;
  MapView: MapViewComponent;
  Pager: PagerComponent;
  /** Absent in a build that sells no packs. `accountId` ties each purchase to its buyer. */
  createBilling?: (accountId: string) => Billing;
}
