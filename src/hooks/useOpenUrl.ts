import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSnackbar } from '../components/feedback';

/** Returns a function that opens `url` outside the app and tells the user if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (url) => {
    Linking.openURL(url).catch(() => showSnackbar({ message: t('place.linkFailed') }));
  };
}
