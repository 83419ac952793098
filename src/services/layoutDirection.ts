import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { getLanguageDirection, selectLanguage } from '../i18n/language';

/**
 * Makes the native layout direction that of the app's language, and returns whether the app is
 * reloading to apply it. The system's direction does not suffice: a phone set to Russian, then
 * Hebrew, needs right-to-left, and one set to Arabic shows English. The setting persists, so the
 * app reloads once for each change of language.
 */
export function alignLayoutDirection(): boolean {
  const language = selectLanguage(getLocales().map((locale) => locale.languageTag));
  const isRtl = getLanguageDirection(language) === 'rtl';
  if (isRtl === I18nManager.getConstants().isRTL) return false;
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  void reloadAppAsync('the layout direction changed');
  return true;
}
