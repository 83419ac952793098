import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback';
import { useSession } from '../../contexts/SessionContext';

/** Says why the library is not syncing, to a guest or after the session has expired. */
export function SignInNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useSession();
  if (status === 'signedIn') return null;
  return (
    <Notice
      tone={status === 'guest' ? 'primary' : 'accent'}
      icon="cloud-upload-outline"
      message={t(status === 'guest' ? 'library.guestNotice' : 'library.expiredNotice')}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
