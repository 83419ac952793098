import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/feedback/ConfirmProvider';

/**
 * Asks before the screen closes while `hasUnsavedChanges`.
 * Returns a function that turns the guard off; call it after a save, before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isGuardDisabled.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isGuardDisabled.current = true;
  };
}
