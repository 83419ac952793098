import type { Direction } from '../utils/text';

export type Language = 'en' | 'he';

/** Android reports Hebrew with its former ISO 639 code, `iw`. */
const languagesByCode: Record<string, Language> = { en: 'en', he: 'he', iw: 'he' };

/** Returns the first supported language in `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.map(
    (tag) => languagesByCode[tag.toLowerCase().replace(/[-_].*/, '')],
  );
  return languages.find((language) => language !== undefined) ?? 'en';
}

export function getLanguageDirection(language: Language): Direction {
  return language === 'he' ? 'rtl' : 'ltr';
}
