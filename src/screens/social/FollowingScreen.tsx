import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback';
import { FollowButton } from '../../components/social';
import { useFollowedCreators } from '../../hooks/useSocialLists';
import type { RootScreenProps } from '../../navigation/types';
import { AccountScreen } from './AccountScreen';
import { PersonCard } from './PersonCard';
import { QueryList } from './QueryList';

export function FollowingScreen() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('social.follow.title')}>
      <FollowingList />
    </AccountScreen>
  );
}

/** An unfollowed creator stays listed until the next fetch, so that the user can follow again. */
function FollowingList() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Following'>['navigation']>();
  return (
    <QueryList
      query={useFollowedCreators()}
      getKey={({ id }) => id}
      renderItem={(creator) => (
        <PersonCard
          user={creator}
          subtitle={t('common.mapCount', { count: creator.mapCount })}
          onPress={() => navigation.navigate('Creator', { userId: creator.id })}
        >
          <FollowButton user={creator} isFollowed requestedAt={creator.requestedAt} />
        </PersonCard>
      )}
      empty={
        <StateView
          icon="people-outline"
          title={t('social.follow.emptyTitle')}
          message={t('social.follow.emptyMessage')}
          action={{
            label: t('social.openFeed'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
          }}
        />
      }
    />
  );
}
