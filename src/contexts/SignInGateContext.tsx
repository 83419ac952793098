import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';

import { createRequiredContext } from '../utils/createRequiredContext';
import { useSession } from './SessionContext';

type Action = () => void;

interface SignInGate {
  setPendingAction: (action: Action) => void;
  /** Returns the action that waits for sign-in, and forgets it. */
  takePendingAction: () => Action | null;
}

const [SignInGateContext, useSignInGate] = createRequiredContext<SignInGate>('SignInGateContext');
export { useSignInGate };

export function SignInGateProvider({ children }: { children: ReactNode }) {
  const pendingAction = useRef<Action | null>(null);
  const gate = useMemo<SignInGate>(
    () => ({
      setPendingAction: (action) => {
        pendingAction.current = action;
      },
      takePendingAction: () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        return action;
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
