import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from './api/queryClient';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/feedback';
import { IncomingShareListener } from './components/forwards/IncomingShareListener';
import { useStartupState } from './hooks/useStartupState';
import { createLinking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/types';
import { themes, useTheme } from './styles';

/** The whole app. `services` must keep its identity between renders. */
export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ErrorBoundary onError={hideSplashScreen}>
        <AppContent services={services} />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

function AppContent({ services }: { services: Services }) {
  const startupState = useStartupState(services);
  const [queryClient] = useState(createQueryClient);
  const linking = useMemo(() => createLinking(services.apiUrl), [services.apiUrl]);
  if (!startupState) return null;

  return (
    <SafeAreaProvider onLayout={hideSplashScreen}>
      <AppProviders
        services={services}
        startupState={startupState}
        queryClient={queryClient}
        linking={linking}
      >
        <ThemedStatusBar />
        <RootNavigator isFirstLaunch={startupState.isFirstLaunch} />
        <IncomingShareListener />
      </AppProviders>
    </SafeAreaProvider>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: themes.light.colors.background },
});
