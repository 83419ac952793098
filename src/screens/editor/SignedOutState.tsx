import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback';
import { useSignInAction } from '../../hooks/useSignInAction';

/** Stands in for a map maker's screen until the user signs in. */
export function SignedOutState() {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  return (
    <StateView
      icon="map-outline"
      title={t('myMaps.signedOut.title')}
      message={t('myMaps.signedOut.message')}
      action={signInAction}
    />
  );
}
