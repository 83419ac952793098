import { getCountryName, getLanguage } from '../i18n';
import { normalizeForSearch } from './text';

/** True when a word of the country's English or Hebrew name starts with `query`. */
export function matchesCountry(countryCode: string, query: string): boolean {
  const wordPrefix = ` ${normalizeForSearch(query).replaceAll('-', ' ')}`;
  const names = [getCountryName(countryCode, 'en'), getCountryName(countryCode, 'he')];
  return names.some((name) =>
    ` ${normalizeForSearch(name).replaceAll('-', ' ')}`.includes(wordPrefix),
  );
}

/** Orders by map count, highest first, then by name in the app's language. */
export function sortCountries<Item extends { code: string; mapCount: number }>(
  countries: Item[],
): Item[] {
  const collator = new Intl.Collator(getLanguage());
  return [...countries].sort(
    (first, second) =>
      second.mapCount - first.mapCount ||
      collator.compare(getCountryName(first.code), getCountryName(second.code)),
  );
}
