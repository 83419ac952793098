import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onReconnect` each time the phone comes back online. */
export function useReconnection(onReconnect: () => void): void {
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && handleReconnect()), []);
}
