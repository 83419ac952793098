import { useTranslation } from 'react-i18next';

import { getLanguage } from './instance';
import { getLanguageDirection } from './language';

export function useLocale() {
  // Subscribes the component to language changes.
  useTranslation();
  const language = getLanguage();
  const direction = getLanguageDirection(language);
  return { language, direction, isRtl: direction === 'rtl' };
}
