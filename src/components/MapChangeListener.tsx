import { useQueryClient } from '@tanstack/react-query';

import { useLiveEvent } from '../contexts/LiveEventsContext';
import { refreshMaps } from '../hooks/useMapWrite';

/** Keeps open screens in step with edits that the user makes on other devices. */
export function MapChangeListener() {
  const queryClient = useQueryClient();
  useLiveEvent('maps_changed', () => void refreshMaps(queryClient));
  useLiveEvent('ready', () => void queryClient.invalidateQueries({ queryKey: ['maps'] }));
  return null;
}
