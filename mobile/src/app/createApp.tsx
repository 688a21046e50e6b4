import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startAlerts } from '../alerts/startAlerts';
import { createApi } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { createServerClock } from '../api/serverClock';
import { NoticeHost } from '../components/notices';
import { startDownloads } from '../downloads/startDownloads';
import { startI18n } from '../i18n/startI18n';
import { RootNavigator } from '../navigation/RootNavigator';
import type { Device } from '../platform/device';
import { CrashScreen } from '../screens/launch/CrashScreen';
import { UnderRetryBanner } from '../screens/launch/RetryBanner';
import { askToSignInAgain } from '../session/requireSignIn';
import { startSession } from '../session/startSession';
import { colors } from '../theme';
import { startWatchRelay } from '../watch/relay';
import { ServicesContext, type Basics, type Services } from './services';

function startServices(device: Device): Services {
  const basics: Basics = {
    device,
    api: createApi(device.backendUrl),
    queries: createQueryClient(device.crashReports),
    clock: createServerClock(),
  };
  const session = startSession(basics, askToSignInAgain);
  return {
    ...basics,
    session,
    downloads: startDownloads(basics),
    alerts: startAlerts(basics, session),
  };
}

/** Starts the parts that need no screen, and returns the root component. */
export function createApp(device: Device) {
  startI18n();
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  const services = startServices(device);
  startWatchRelay(services);

  return function App() {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queries}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary FallbackComponent={CrashScreen} onError={device.crashReports.record}>
                <UnderRetryBanner>
                  <RootNavigator />
                </UnderRetryBanner>
              </ErrorBoundary>
              <NoticeHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
