import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParamList } from './types';

/** Opens `fondmap://` links and the share links of the server at `apiUrl`, above the tabs. */
export function createLinking(apiUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['fondmap://', apiUrl],
    // The default drops a launch URL that takes over 150 ms to arrive, as on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Explore: '',
            Feed: 'feed',
            Saved: 'saved',
            MyMaps: 'my-maps',
            Profile: 'profile',
          },
        },
        Countries: 'continents/:continent(AF|AN|AS|EU|NA|OC|SA)',
        CountryMaps: 'countries/:countryCode',
        Search: 'search',
        Assistant: 'assistant',
        Creator: 'users/:userId',
        MapDetail: { path: 'maps/:mapId?', alias: ['m/:shareToken', 'maps/:mapId/page'] },
        MapEditor: 'maps/:mapId/edit',
        MapForm: 'map-form/:mapId?',
        PlaceForm: 'maps/:mapId/place-form/:placeId?',
        Place: 'places/:placeId',
        Forwards: 'forwards',
        ForwardReview: 'forwards/:jobId?/review',
        Store: 'store',
        Activity: 'activity',
        Following: 'following',
        Statistics: 'statistics',
        BlockedUsers: 'blocked',
        Legal: 'legal/:document(privacy|terms|attributions)',
      },
    },
  };
}
