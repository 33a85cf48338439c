import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { ROUTES } from '@zestover/core';
import { AppState } from 'react-native';

/** Tells react-query when the server can be reached and when the app is in front. */
export function watchConnection(apiUrl: string): void {
  let isConnected = true;

  /** A Wi-Fi sign-in page also answers 200. */
  async function isOurServer(response: Response): Promise<boolean> {
    const { success } = ROUTES.getHealth.reply.safeParse(await response.json());
    // On Android, NetInfo reports the system's own verdict, which is "no" wherever Google cannot be reached.
    if (success && isConnected) onlineManager.setOnline(true);
    return success;
  }

  // By default NetInfo would ask one of Google's hosts.
  NetInfo.configure({
    reachabilityUrl: apiUrl + ROUTES.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: isOurServer,
    useNativeReachability: false,
  });
  NetInfo.addEventListener((state) => {
    isConnected = state.isConnected !== false;
    onlineManager.setOnline(isConnected && state.isInternetReachable !== false);
  });
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS tells no app in the background that the network has changed.
    if (state === 'active') void NetInfo.refresh();
  });
}
