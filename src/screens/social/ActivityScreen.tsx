import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/feedback';
import { useActivity, useMarkActivityRead } from '../../hooks/useActivity';
import type { RootScreenProps } from '../../navigation/types';
import { AccountScreen } from './AccountScreen';
import { ActivityRow } from './ActivityRow';
import { QueryList } from './QueryList';

export function ActivityScreen({ navigation }: RootScreenProps<'Activity'>) {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('social.activity.title')}>
      <ActivityList onOpenFeed={() => navigation.popTo('Tabs', { screen: 'Feed' })} />
    </AccountScreen>
  );
}

function ActivityList({ onOpenFeed }: { onOpenFeed(): void }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useActivity();
  const markRead = useMarkActivityRead();
  const unreadIds = query.data?.filter(({ isRead }) => !isRead).map(({ id }) => id) ?? [];
  const newestUnreadId = unreadIds[0];

  // Entries are marked as read at once, but stay highlighted until the user leaves.
  const [oldestNewId, setOldestNewId] = useState(Infinity);
  const oldestUnreadId = unreadIds.at(-1) ?? Infinity;
  if (oldestUnreadId < oldestNewId) setOldestNewId(oldestUnreadId);

  useEffect(() => {
    if (isFocused && newestUnreadId !== undefined) markRead(newestUnreadId);
  }, [isFocused, newestUnreadId, markRead]);

  return (
    <QueryList
      query={query}
      getKey={({ id }) => String(id)}
      renderItem={(activity) => (
        <ActivityRow activity={activity} isNew={activity.id >= oldestNewId} />
      )}
      empty={
        <StateView
          icon="notifications-outline"
          title={t('social.activity.emptyTitle')}
          message={t('social.activity.emptyMessage')}
          action={{ label: t('social.openFeed'), onPress: onOpenFeed }}
        />
      }
    />
  );
}
