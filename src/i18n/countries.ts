import englishCountries from 'i18n-iso-countries/langs/en.json';
import hebrewCountries from 'i18n-iso-countries/langs/he.json';

import { getLanguage } from './instance';
import type { Language } from './language';

/** Common names of the countries whose first ISO 3166 name is a formal one. */
const commonEnglishNames = {
  BN: 'Brunei',
  CD: 'DR Congo',
  CN: 'China',
  FK: 'Falkland Islands',
  FM: 'Micronesia',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VA: 'Vatican City',
  VG: 'British Virgin Islands',
  VI: 'U.S. Virgin Islands',
};

const commonHebrewNames = { GB: 'בריטניה', HK: 'הונג קונג', MM: 'מיאנמר', MO: 'מקאו' };

const countryNames: Record<Language, Record<string, string | string[]>> = {
  en: { ...englishCountries.countries, ...commonEnglishNames },
  he: { ...hebrewCountries.countries, ...commonHebrewNames },
};

/** Every ISO 3166-1 alpha-2 code. */
export const countryCodes = Object.keys(countryNames.en);

/** Returns the country's name in `language`, or `countryCode` itself when it is unknown. */
export function getCountryName(countryCode: string, language = getLanguage()): string {
  const names = countryNames[language][countryCode];
  return (Array.isArray(names) ? names[0] : names) ?? countryCode;
}
