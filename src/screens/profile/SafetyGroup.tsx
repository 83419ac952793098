import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../services/ServicesContext';

export function SafetyGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const { contactEmail } = useServices();
  const openUrl = useOpenUrl();
  return (
    <ListGroup title={t('social.safety.title')}>
      {account && (
        <ListRow
          icon="ban-outline"
          title={t('social.safety.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      )}
      <ListRow
        icon="mail-outline"
        title={t('social.safety.contact')}
        subtitle={contactEmail}
        onPress={() => openUrl(`mailto:${contactEmail}`)}
      />
    </ListGroup>
  );
}
