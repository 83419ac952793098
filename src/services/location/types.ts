import type { Coordinates } from '../../utils/geo/coordinates';

/** `blocked` means that the system no longer asks; only its settings can grant the permission. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off or no fix arrives in time. */
  getPosition(): Promise<Coordinates>;
  openSettings(): Promise<void>;
}
