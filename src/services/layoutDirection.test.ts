import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { alignLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

function setUpPhone(languageTags, isRTL) {
  jest.clearAllMocks();
  getLocales.mockReturnValue(languageTags.map((languageTag) => ({ languageTag })));
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL });
}

test.each([[['iw-IL']], [['ru-RU', 'he-IL']]])('%p reloads right-to-left', (languageTags) => {
  setUpPhone(languageTags, false);
  expect(alignLayoutDirection()).toBe(true);
  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('English on an Arabic phone reloads left-to-right', () => {
  setUpPhone(['ar-EG'], true);
  expect(alignLayoutDirection()).toBe(true);
  expect(allowRTL).toHaveBeenCalledWith(false);
  expect(forceRTL).toHaveBeenCalledWith(false);
});

test.each([
  ['he-IL', true],
  ['en-US', false],
])('%s does not reload when the direction already matches', (languageTag, isRTL) => {
  setUpPhone([languageTag], isRTL);
  expect(alignLayoutDirection()).toBe(false);
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
