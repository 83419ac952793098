import { ApiError } from '../api';
import { countryCodes, getCountryName, getErrorMessage, i18n, selectLanguage } from '.';

test.each(['iw', 'iw-IL', 'iw_IL', 'he', 'he-IL'])('the tag %s selects Hebrew', (tag) => {
  expect(selectLanguage([tag])).toBe('he');
});

test('the first supported language wins', () => {
  expect(selectLanguage(['fr-FR', 'he-IL', 'en-US'])).toBe('he');
});

test('an unsupported language falls back to English', () => {
  expect(selectLanguage(['fr-FR'])).toBe('en');
});

test('Hebrew uses its dual form', async () => {
  await i18n.changeLanguage('he');
  expect(i18n.t('common.mapCount', { count: 2 })).toBe('שתי מפות');
});

test('a Latin name in a Hebrew sentence is isolated', async () => {
  await i18n.changeLanguage('he');
  expect(i18n.t('greeting', { defaultValue: 'מאת {{name}}', name: 'Inês (PT)' })).toBe(
    'מאת \u2068Inês (PT)\u2069',
  );
});

test('a Hebrew name in an English sentence is isolated', () => {
  expect(i18n.t('greeting', { defaultValue: 'By {{name}}', name: 'נועה' })).toBe(
    'By \u2068נועה\u2069',
  );
});

test('an interpolated value is neither escaped nor expanded', () => {
  const name = '<b>$t(common.back)</b> & {{name}}';
  expect(i18n.t('greeting', { defaultValue: 'By {{name}}', name })).toBe(`By ${name}`);
});

test('every country has a Hebrew name', () => {
  expect(countryCodes.filter((code) => getCountryName(code, 'he') === code)).toEqual([]);
});

test('a known error code has its own message', () => {
  const error = new ApiError({ code: 'timeout', message: 'timeout of 1ms', status: null });
  expect(getErrorMessage(error)).toBe('This is taking too long. Please try again.');
});

test('an unknown error code gets the message of its status', () => {
  const error = new ApiError({ code: 'added_later', message: 'technical text', status: 404 });
  expect(getErrorMessage(error)).toBe('This is no longer available.');
});
