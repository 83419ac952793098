import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from '../components/feedback';

/**
 * Asks before the screen closes while `hasUnsavedChanges`.
 * Returns a function that turns the guard off; call it after a save, before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isGuardDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isGuardDisabled.current = true;
  };
}
