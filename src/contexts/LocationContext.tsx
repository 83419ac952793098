import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { LocationPermission } from '../services/location/types';
import { useServices } from '../services/ServicesContext';
import { createRequiredContext } from '../utils/createRequiredContext';
import { roundCoordinates, type Coordinates } from '../utils/geo/coordinates';

/** Why there is no position. `unavailable` means that it is permitted but the phone has no fix. */
export type LocationProblem = Exclude<LocationPermission, 'granted'> | 'unavailable';

interface LocationState {
  status: 'loading' | 'ready' | LocationProblem;
  /** Exact, for drawing on the phone. Never send it. */
  position: Coordinates | null;
}

interface LocationContextValue extends LocationState {
  problem: LocationProblem | null;
  /** Rounded to 3 decimals: the only position that requests may carry. */
  roundedPosition: Coordinates | null;
  /**
   * Shows the system prompt, or opens Settings when `blocked`, then reads the position. Call it
   * from text that explains the permission; elsewhere use `useLocationPrompt`.
   */
  requestLocation(): Promise<Coordinates | null>;
}

const [LocationContext, useLocation] =
  createRequiredContext<LocationContextValue>('LocationContext');

export { useLocation };

/** Reads the position at launch and on each return to the foreground. It never prompts by itself. */
export function LocationProvider({ children }: { children: ReactNode }) {
  const { location } = useServices();
  const [state, setState] = useState<LocationState>({ status: 'loading', position: null });
  const latestReadIdRef = useRef(0);

  const readLocation = useCallback(
    async (permissionRequest: Promise<LocationPermission>) => {
      const readId = ++latestReadIdRef.current;
      const updateState: typeof setState = (update) => {
        if (readId === latestReadIdRef.current) setState(update);
      };
      try {
        const permission = await permissionRequest;
        if (permission !== 'granted') {
          updateState({ status: permission, position: null });
          return null;
        }
        updateState((previous) =>
          previous.position ? previous : { status: 'loading', position: null },
        );
        const position = await location.getPosition();
        updateState({ status: 'ready', position });
        return position;
      } catch {
        updateState({ status: 'unavailable', position: null });
        return null;
      }
    },
    [location],
  );

  useEffect(() => {
    void readLocation(location.getPermission());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readLocation(location.getPermission());
    });
    return () => subscription.remove();
  }, [location, readLocation]);

  const value = useMemo<LocationContextValue>(
    () => ({
      ...state,
      problem: state.status === 'loading' || state.status === 'ready' ? null : state.status,
      roundedPosition: state.position && roundCoordinates(state.position),
      async requestLocation() {
        if (state.status !== 'blocked') return readLocation(location.requestPermission());
        await location.openSettings();
        return null;
      },
    }),
    [state, location, readLocation],
  );
  return <LocationContext value={value}>{children}</LocationContext>;
}
