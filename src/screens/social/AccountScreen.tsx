import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback';
import { Screen } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';

/** A screen of the account's own data, which mounts `children` only for a signed-in user. */
export function AccountScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}
