import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useLiveActivity, useUnreadActivityCount } from '../hooks/useActivity';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { MyMapsScreen } from '../screens/myMaps/MyMapsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const unreadCount = useUnreadActivityCount();
  useLiveActivity();
  const unreadOptions = {
    tabBarBadge: unreadCount,
    tabBarAccessibilityLabel: t('social.activity.tabLabel'),
  };
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="MyMaps" component={MyMapsScreen} />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={unreadCount > 0 ? unreadOptions : {}}
      />
    </Tab.Navigator>
  );
}
