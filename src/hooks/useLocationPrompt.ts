import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/feedback';
import { useLocation } from '../contexts/LocationContext';
import type { Coordinates } from '../utils/geo/coordinates';

/**
 * Returns a function that gets a fresh position, or null. When there is a problem, such as a missing
 * permission, it first explains that in a dialog.
 */
export function useLocationPrompt(): () => Promise<Coordinates | null> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { problem, requestLocation } = useLocation();

  return async function promptForLocation() {
    const isAccepted =
      problem === null ||
      (await confirm({
        title: t(`location.${problem}.title`),
        message: t(`location.${problem}.message`),
        confirmLabel: t(`location.${problem}.action`),
        cancelLabel: t('location.notNow'),
      }));
    return isAccepted ? requestLocation() : null;
  };
}
