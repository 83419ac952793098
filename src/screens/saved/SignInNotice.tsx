import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback';
import { useSession } from '../../contexts/SessionContext';
import { useSignInAction } from '../../hooks/useSignInAction';

/** Says why the library is not syncing, to a guest or after the session has expired. */
export function SignInNotice() {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  const { status } = useSession();
  if (status === 'signedIn') return null;
  return (
    <Notice
      tone={status === 'guest' ? 'primary' : 'accent'}
      icon="cloud-upload-outline"
      message={t(status === 'guest' ? 'library.guestNotice' : 'library.expiredNotice')}
      action={signInAction}
    />
  );
}
