import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the props of a button that opens the sign-in screen. */
export function useSignInAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') };
}
