import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen, Text } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { AccountSettings } from './AccountSettings';
import { CommunityGroup } from './CommunityGroup';
import { PreferenceSettings } from './PreferenceSettings';
import { ProfileCard } from './ProfileCard';
import { SafetyGroup } from './SafetyGroup';

const legalDocuments = [
  { document: 'privacy', icon: 'shield-checkmark-outline' },
  { document: 'terms', icon: 'document-text-outline' },
  { document: 'attributions', icon: 'globe-outline' },
] as const;

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const version = Constants.expoConfig?.version;

  return (
    <Screen scroll title={t('common.tabs.profile')} leading="none">
      <ProfileCard />
      <CommunityGroup />
      <PreferenceSettings />
      {account && <AccountSettings account={account} />}
      <SafetyGroup />
      <ListGroup title={t('account.settings.about')}>
        {legalDocuments.map(({ document, icon }) => (
          <ListRow
            key={document}
            icon={icon}
            title={t(`legal.${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </ListGroup>
      {version ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('account.settings.version', { version })}
        </Text>
      ) : null}
    </Screen>
  );
}
