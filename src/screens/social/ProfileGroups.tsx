import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useUnreadActivityCount } from '../../hooks/useActivity';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../services/ServicesContext';

/** Profile's entries to the inbox, the followed creators and a creator's statistics. */
export function CommunityGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const count = useUnreadActivityCount();
  if (!account) return null;
  return (
    <ListGroup>
      <ListRow
        icon="notifications-outline"
        title={t('social.activity.title')}
        trailing={
          count > 0 ? (
            <Badge tone="error" label={t('social.activity.unreadCount', { count })} />
          ) : undefined
        }
        onPress={() => navigation.navigate('Activity')}
      />
      <ListRow
        icon="people-outline"
        title={t('social.follow.title')}
        onPress={() => navigation.navigate('Following')}
      />
      {account.isCreator && (
        <ListRow
          icon="stats-chart-outline"
          title={t('social.statistics.title')}
          onPress={() => navigation.navigate('Statistics')}
        />
      )}
    </ListGroup>
  );
}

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
