import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { ConfirmProvider, SnackbarProvider } from './components/feedback';
import { MapChangeListener } from './components/MapChangeListener';
import { OverlayHost } from './components/ui';
import { AppearanceProvider } from './contexts/AppearanceContext';
import { ConnectivityProvider } from './contexts/ConnectivityContext';
import { LibraryProvider } from './contexts/LibraryContext';
import { LiveEventsProvider } from './contexts/LiveEventsContext';
import { LocationProvider } from './contexts/LocationContext';
import { PendingForwardsProvider } from './contexts/PendingForwardsContext';
import { PurchasesProvider } from './contexts/PurchasesContext';
import { SessionProvider } from './contexts/SessionContext';
import { SignInGateProvider } from './contexts/SignInGateContext';
import { UploadsProvider } from './contexts/UploadsContext';
import type { StartupState } from './hooks/useStartupState';
import { i18n, useLocale } from './i18n';
import type { RootStackParamList } from './navigation/types';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { useTheme } from './styles';
import { createNavigationTheme, createPaperTheme } from './styles/libraryThemes';

interface AppProvidersProps {
  services: Services;
  startupState: StartupState;
  queryClient: QueryClient;
  linking?: LinkingOptions<RootStackParamList>;
  children: ReactNode;
}

/** Every context of the app. The tests render screens inside the same tree. */
export function AppProviders({
  services,
  startupState,
  queryClient,
  linking,
  children,
}: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ConnectivityProvider>
          <AppearanceProvider initialPreference={startupState.appearancePreference}>
            <SessionProvider initialSession={startupState.session}>
              <InterfaceProviders linking={linking}>
                <FeatureProviders>
                  <LocationProvider>
                    <OverlayHost>{children}</OverlayHost>
                  </LocationProvider>
                </FeatureProviders>
              </InterfaceProviders>
            </SessionProvider>
          </AppearanceProvider>
        </ConnectivityProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const documentTitle = { formatter: () => i18n.t('common.appName') };

function InterfaceProviders({
  linking,
  children,
}: Pick<AppProvidersProps, 'linking' | 'children'>) {
  const theme = useTheme();
  const { direction } = useLocale();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme}>
      <NavigationContainer
        theme={navigationTheme}
        direction={direction}
        linking={linking}
        documentTitle={documentTitle}
      >
        <ConfirmProvider>
          <SnackbarProvider>{children}</SnackbarProvider>
        </ConfirmProvider>
      </NavigationContainer>
    </PaperProvider>
  );
}

/** Providers that use the session, navigation, dialogs or the snackbar. */
function FeatureProviders({ children }: { children: ReactNode }) {
  return (
    <SignInGateProvider>
      <LiveEventsProvider>
        <MapChangeListener />
        <LibraryProvider>
          <PendingForwardsProvider>
            <PurchasesProvider>
              <UploadsProvider>{children}</UploadsProvider>
            </PurchasesProvider>
          </PendingForwardsProvider>
        </LibraryProvider>
      </LiveEventsProvider>
    </SignInGateProvider>
  );
}
