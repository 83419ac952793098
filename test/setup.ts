import { configure } from '@testing-library/react-native';

import { i18n } from '../src/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  await i18n.changeLanguage('en');
});
