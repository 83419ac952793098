import { useTranslation } from 'react-i18next';

import type { PickedMedia, PickOptions } from '../../services/media/types';
import { useServices } from '../../services/ServicesContext';
import { useErrorSnackbar, useSnackbar } from '../feedback';

/** Returns `pickMedia`, which tells the user about a refusal or failure and then resolves to []. */
export function useMediaPicker(): (options: PickOptions) => Promise<PickedMedia[]> {
  const { t } = useTranslation();
  const { media, location } = useServices();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  return async (options) => {
    try {
      const result = await media.pickMedia(options);
      if (result !== 'camera_denied') return result;
      showSnackbar({
        message: t('media.cameraDenied'),
        action: { label: t('media.openSettings'), onPress: () => void location.openSettings() },
      });
    } catch (error) {
      showError(error);
    }
    return [];
  };
}
