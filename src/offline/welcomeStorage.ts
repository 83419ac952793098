import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'welcome.v1';

export async function loadHasSeenWelcome(): Promise<boolean> {
  return (await AsyncStorage.getItem(STORAGE_KEY)) !== null;
}

export function saveHasSeenWelcome(): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, 'seen');
}
