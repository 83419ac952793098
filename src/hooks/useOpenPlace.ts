import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Place } from '../api';
import { cachePlace } from './usePlace';

/** Returns a function that opens the Place Sheet with no loading state. */
export function useOpenPlace(shareToken?: string) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (place: Place) => {
      cachePlace(queryClient, place, shareToken);
      navigation.navigate('Place', { placeId: place.id, shareToken });
    },
    [navigation, queryClient, shareToken],
  );
}
