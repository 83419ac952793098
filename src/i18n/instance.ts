// Hermes has no Intl.PluralRules; without it i18next drops the Hebrew dual form.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/he.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { containsRtlText, detectDirection, isolateText } from '../utils/text';
import { en } from './en';
import { he } from './he';
import type { Language } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

export function getLanguage(): Language {
  return i18n.language === 'he' ? 'he' : 'en';
}

/** Isolates `value` wherever it could reorder the text around it. Numbers need no isolate. */
export function isolateValue(value: string): string {
  const needsIsolate =
    getLanguage() === 'he' ? detectDirection(value) !== null : containsRtlText(value);
  return needsIsolate ? isolateText(value) : value;
}

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, he: { translation: he } },
  // React Native renders no HTML, so the escape step isolates each interpolated value instead.
  interpolation: { escapeValue: true, escape: isolateValue },
});
