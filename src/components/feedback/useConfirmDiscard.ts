import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
}
