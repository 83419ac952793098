import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useUnreadActivityCount } from '../../hooks/useActivity';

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
