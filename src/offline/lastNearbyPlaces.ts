import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Place } from '../api/types';

const STORAGE_KEY = 'explore.v1.lastNearbyPlaces';

/** Stores the places without their distances, from which the user's position could be derived. */
export async function writeLastNearbyPlaces(places: Place[]): Promise<void> {
  const storedPlaces = places.map((place) => ({ ...place, distanceMeters: null }));
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedPlaces));
}

export async function readLastNearbyPlaces(): Promise<Place[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as Place[];
}
