import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';

const ConnectivityContext = createContext(true);

export function useIsOnline(): boolean {
  return useContext(ConnectivityContext);
}

/** Also makes stale queries refetch when the phone reconnects or the app returns to the foreground. */
export function ConnectivityProvider({ children }: { children: ReactNode }) {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}
