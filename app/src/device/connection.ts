import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { ROUTES } from '@zestover/core';
import { AppState } from 'react-native';

/** Tells react-query when the server can be reached and when the app is in front. */
export function watchConnection(apiUrl: string): void {
  // By default NetInfo would ask one of Google's hosts.
  NetInfo.configure({
    reachabilityUrl: apiUrl + ROUTES.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
