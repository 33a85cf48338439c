import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { watchConnection } from './device/connection';
import type { Device } from './device/device';
import { newId } from './device/new-id';
import { ScrubbedCrashes } from './device/ScrubbedCrashes';
import { DeviceContext, SessionContext } from './hooks/contexts';
import { commonWords } from './i18n/common';
import { RootNavigator } from './navigation/RootNavigator';
import { listenForArrivals } from './store/arrivals';
import { startClock } from './store/clock';
import { createSession } from './store/session';
import { hideToast, showToast } from './store/toast';
import { warmUpCatalogue } from './store/warm-up';
import { FONT_FILES } from './styles/font-files';
import { paperTheme } from './styles/paper-theme';
import { colours } from './styles/theme';

/** Starts the app on the parts that an entry point hands in, and returns its root component. */
export function createApp(parts: Device) {
  const device = { ...parts, apiUrl: parts.apiUrl.replace(/\/$/, '') };
  const { apiUrl, tokenStore, alerts, crashReports } = device;
  const session = createSession({
    apiUrl,
    tokenStore,
    alerts,
    storage: AsyncStorage,
    newId,
    onStorageFailure(error) {
      crashReports.report(error);
      showToast(commonWords.storageFailed);
    },
  });
  session.store.subscribe(({ account }) => {
    crashReports.identify(account?.userId ?? null);
    if (!account) hideToast();
  });

  watchConnection(apiUrl);
  startClock();
  void session.resume();
  listenForArrivals(device).catch(crashReports.report);

  return function App() {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    useEffect(() => {
      if (fontsLoaded) warmUpCatalogue();
    }, [fontsLoaded]);
    return (
      <ScrubbedCrashes>
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: colours.page }}>
          <ThemeProvider theme={paperTheme}>
            <DeviceContext value={device}>
              <SessionContext value={session}>
                <StatusBar style="dark" />
                <ErrorBoundary onError={crashReports.report}>
                  {(fontsLoaded || fontError) && <RootNavigator />}
                </ErrorBoundary>
                <ToastHost />
              </SessionContext>
            </DeviceContext>
          </ThemeProvider>
        </SafeAreaProvider>
      </ScrubbedCrashes>
    );
  };
}
