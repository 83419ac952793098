import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Account } from '../src/api';
import { createQueryClient } from '../src/api/queryClient';
import { AppProviders } from '../src/AppProviders';
import { i18n, type Language } from '../src/i18n';
import { guestSession } from '../src/offline/sessionStorage';
import type { Services } from '../src/services/types';
import { createFakeConnectivity, createFakeServices, createMemoryTokenStore } from './fakeServices';

export const TEST_TOKEN = 'test-token';

export interface RenderOptions {
  /** Starts signed in as this account. */
  user?: Account;
  language?: Language;
  isOnline?: boolean;
  services?: Partial<Services>;
}

/** Renders `element` inside the app's providers. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { user, language = 'en', isOnline = true } = options;
  const connectivity = createFakeConnectivity(isOnline);
  const tokenStore = createMemoryTokenStore(user && TEST_TOKEN);
  const services = createFakeServices({
    connectivity,
    tokenStore,
    languageTags: [language],
    ...options.services,
  });
  const session = user ? { account: user, token: TEST_TOKEN } : guestSession;
  const queryClient = createQueryClient();
  const defaults = queryClient.getDefaultOptions();
  // An infinite `gcTime` starts no timer that would keep Jest running.
  queryClient.setDefaultOptions({
    queries: { ...defaults.queries, retry: false, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
  void i18n.changeLanguage(language);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <AppProviders
          services={services}
          startupState={{ appearancePreference: 'light', session, isFirstLaunch: false }}
          queryClient={queryClient}
        >
          {children}
        </AppProviders>
      </GestureHandlerRootView>
    );
  }

  return {
    ...render(element, { wrapper: Providers }),
    services,
    queryClient,
    setOnline: (isNowOnline: boolean) => act(() => connectivity.setOnline(isNowOnline)),
  };
}

const Stack = createNativeStackNavigator();

interface ScreenOptions extends RenderOptions {
  params?: object;
  /** Further screens that the test navigates to, by route name. */
  screens?: Record<string, ComponentType>;
}

/**
 * Renders `component` as the first screen of a stack. `navigate` records `(name, params)` for each
 * navigation to a route that is not in `screens`; `goBack` records leaving the first screen.
 */
export function renderScreen(
  component: ComponentType,
  { params, screens = {}, ...options }: ScreenOptions = {},
) {
  const navigate = jest.fn();
  const goBack = jest.fn();

  const result = renderWithProviders(
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_router={(router) => ({
        getStateForAction(state, action, routerOptions) {
          const nextState = router.getStateForAction(state, action, routerOptions);
          if (nextState) return nextState;
          const { payload } = action as { payload?: { name?: string; params?: object } };
          if (payload?.name) navigate(payload.name, payload.params);
          else goBack();
          return state;
        },
      })}
    >
      <Stack.Screen name="TestScreen" component={component} initialParams={params} />
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen} />
      ))}
    </Stack.Navigator>,
    options,
  );
  return { ...result, navigate, goBack };
}
