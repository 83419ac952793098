import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback';
import { Button } from '../../components/ui';
import { useBlockChange, useChangeRelation } from '../../hooks/useRelations';
import { useBlockedUsers } from '../../hooks/useSocialLists';
import { AccountScreen } from './AccountScreen';
import { PersonCard } from './PersonCard';
import { QueryList } from './QueryList';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('social.safety.blockedUsers')}>
      <BlockedUserList />
    </AccountScreen>
  );
}

function BlockedUserList() {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useBlockedUsers();
  const findBlockChange = useBlockChange();
  const changeRelation = useChangeRelation();
  const users = data?.filter(
    ({ id, requestedAt }) => findBlockChange(id, requestedAt)?.isActive !== false,
  );
  return (
    <QueryList
      query={{ data: users, error, isFetching, refetch }}
      getKey={({ id }) => id}
      renderItem={(user) => (
        <PersonCard user={user}>
          <Button
            compact
            variant="tonal"
            label={t('social.safety.unblock')}
            accessibilityLabel={t('social.safety.unblockUser', { name: user.displayName })}
            onPress={() => changeRelation({ kind: 'block', targetId: user.id, isActive: false })}
          />
        </PersonCard>
      )}
      empty={
        <StateView
          icon="shield-checkmark-outline"
          title={t('social.safety.noBlocksTitle')}
          message={t('social.safety.noBlocksMessage')}
        />
      }
    />
  );
}
