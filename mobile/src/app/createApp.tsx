import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApi } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { createServerClock } from '../api/serverClock';
import { NoticeHost } from '../components/notices';
import { startI18n } from '../i18n/startI18n';
import { RootNavigator } from '../navigation/RootNavigator';
import type { Device } from '../platform/device';
import { colors } from '../theme';
import { ServicesContext, type Basics, type Services } from './services';

function startServices(device: Device): Services {
  const basics: Basics = {
    device,
    api: createApi(device.backendUrl),
    queries: createQueryClient(),
    clock: createServerClock(),
  };
  return basics;
}

/** Starts the parts that need no screen, and returns the root component. */
export function createApp(device: Device) {
  startI18n();
  const services = startServices(device);

  return function App() {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queries}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <RootNavigator />
              <NoticeHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
