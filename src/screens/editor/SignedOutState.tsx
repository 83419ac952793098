import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback';

/** Stands in for a map maker's screen until the user signs in. */
export function SignedOutState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      icon="map-outline"
      title={t('myMaps.signedOut.title')}
      message={t('myMaps.signedOut.message')}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
