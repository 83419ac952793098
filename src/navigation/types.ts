import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Continent } from '../api';
import type { Collection } from '../offline/types';

export type TabParamList = {
  Explore: { mode?: 'map' | 'browse' } | undefined;
  Feed: undefined;
  Saved: { collection?: Collection } | undefined;
  MyMaps: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Countries: { continent: Continent };
  CountryMaps: { countryCode: string };
  Search: undefined;
  Assistant: undefined;
  Creator: { userId: string };
  MapDetail: { mapId?: string; shareToken?: string };
  MapForm: { mapId?: string } | undefined;
  MapEditor: { mapId: string };
  PlaceForm: { mapId: string; placeId?: string };
  BecomeCreator: undefined;
  Place: { placeId: string; shareToken?: string; section?: 'comments' };
  ForwardReview: { jobId: string } | { pendingId: string };
  Forwards: undefined;
  Store: undefined;
  Activity: undefined;
  Following: undefined;
  Statistics: undefined;
  BlockedUsers: undefined;
  SignIn: undefined;
  EditProfile: undefined;
  Password: undefined;
  DeleteAccount: undefined;
  Legal: { document: 'privacy' | 'terms' | 'attributions' };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends RootStackParamList {}
  }
}
