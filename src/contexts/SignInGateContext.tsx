import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/feedback/SnackbarProvider';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useSession } from './SessionContext';

type Action = () => void;

interface SignInGate {
  setPendingAction: (action: Action) => void;
  /** Called when the sign-in screen closes: runs the pending action if signed in, else drops it. */
  settlePendingAction: () => void;
}

const [SignInGateContext, useSignInGate] = createRequiredContext<SignInGate>('SignInGateContext');
export { useSignInGate };

/** Holds the action that waits for sign-in, and asks for sign-in when the session expires. */
export function SignInGateProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { status } = useSession();
  const pendingAction = useRef<Action | null>(null);
  const latestStatus = useRef(status);

  useLayoutEffect(() => {
    latestStatus.current = status;
  }, [status]);

  useEffect(() => {
    if (status !== 'expired') return;
    showSnackbar({
      message: t('account.signIn.expired'),
      action: { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') },
    });
  }, [status, showSnackbar, navigation, t]);

  const gate = useMemo<SignInGate>(
    () => ({
      setPendingAction: (action) => {
        pendingAction.current = action;
      },
      settlePendingAction: () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        if (latestStatus.current === 'signedIn') action?.();
      },
    }),
    [],
  );
  return <SignInGateContext value={gate}>{children}</SignInGateContext>;
}

/**
 * Returns `requireAccount(action)`. It runs `action` at once for a signed-in user. Otherwise it
 * opens the sign-in screen, and runs `action` after that screen has signed the user in and closed.
 */
export function useRequireAccount(): (action: Action) => void {
  const { status } = useSession();
  const { setPendingAction } = useSignInGate();
  const navigation = useNavigation();

  return useCallback(
    (action) => {
      if (status === 'signedIn') return action();
      setPendingAction(action);
      navigation.navigate('SignIn');
    },
    [status, setPendingAction, navigation],
  );
}
