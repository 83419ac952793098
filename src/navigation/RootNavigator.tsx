import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '../components/feedback';
import { OverlayHost } from '../components/ui';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CreatorScreen } from '../screens/creator/CreatorScreen';
import { MapEditorScreen } from '../screens/editor/MapEditorScreen';
import { MapFormScreen } from '../screens/editor/MapFormScreen';
import { PlaceFormScreen } from '../screens/editor/PlaceFormScreen';
import { CountriesScreen } from '../screens/explore/browse/CountriesScreen';
import { CountryMapsScreen } from '../screens/explore/browse/CountryMapsScreen';
import { ForwardReviewScreen } from '../screens/forwards/ForwardReviewScreen';
import { ForwardsScreen } from '../screens/forwards/ForwardsScreen';
import { MapDetailScreen } from '../screens/maps/MapDetailScreen';
import { PlaceScreen } from '../screens/places/PlaceScreen';
import { BecomeCreatorScreen } from '../screens/profile/BecomeCreatorScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { LegalScreen } from '../screens/profile/LegalScreen';
import { PasswordScreen } from '../screens/profile/PasswordScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { ActivityScreen } from '../screens/social/ActivityScreen';
import { BlockedUsersScreen } from '../screens/social/BlockedUsersScreen';
import { FollowingScreen } from '../screens/social/FollowingScreen';
import { StatisticsScreen } from '../screens/social/StatisticsScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import { WelcomeGate } from '../screens/welcome/WelcomeGate';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen hosts its own sheets, so that a screen opened from a sheet lies above it. */
function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary>
      <OverlayHost>{children}</OverlayHost>
    </ErrorBoundary>
  );
}

export function RootNavigator({ isFirstLaunch }: { isFirstLaunch: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // On iOS 26 a swipe anywhere goes back by default, which competes with panning a map.
        fullScreenGestureEnabled: false,
      }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Tabs">
        {() => (
          <WelcomeGate isFirstLaunch={isFirstLaunch}>
            <TabNavigator />
          </WelcomeGate>
        )}
      </Stack.Screen>
      <Stack.Screen name="MapDetail" component={MapDetailScreen} />
      <Stack.Screen name="MapEditor" component={MapEditorScreen} />
      <Stack.Screen name="BecomeCreator" component={BecomeCreatorScreen} />
      <Stack.Screen name="Countries" component={CountriesScreen} />
      <Stack.Screen name="CountryMaps" component={CountryMapsScreen} />
      <Stack.Screen name="Creator" component={CreatorScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="ForwardReview" component={ForwardReviewScreen} />
      <Stack.Screen name="Forwards" component={ForwardsScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Following" component={FollowingScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      {/* Not a native modal presentation, which would cover the snackbar and dialogs on iOS. */}
      <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
        <Stack.Screen name="Store" component={StoreScreen} />
        <Stack.Screen name="Place" component={PlaceScreen} />
        <Stack.Screen name="MapForm" component={MapFormScreen} />
        <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
