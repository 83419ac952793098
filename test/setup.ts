import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '../src/i18n';
import { FakeWebSocket } from './FakeWebSocket';
import { resetApiMock } from './mockApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// The real component loads its font asynchronously, which updates state after a test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
// Jest has no layout engine: a list gets a viewport of 400 by 900 and items of 100 by 100.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

setUpTests();
// Queries notify their components from a timer, outside any `act` of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));
configure({ asyncUtilTimeout: 20_000 });
Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  resetApiMock();
  FakeWebSocket.instances = [];
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
