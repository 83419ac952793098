import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback';
import { Screen } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useSignInAction } from '../../hooks/useSignInAction';

/** A screen of the account's own data, which mounts `children` only for a signed-in user. */
export function AccountScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  const { status } = useSession();
  return (
    <Screen title={title}>
      {status === 'signedIn' ? (
        children
      ) : (
        <StateView
          icon="person-outline"
          title={t('social.signedOut.title')}
          message={t('social.signedOut.message')}
          action={signInAction}
        />
      )}
    </Screen>
  );
}
