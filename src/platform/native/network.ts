import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '../network';

/** The phone is online when the API's health check answers. */
export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  // iOS delivers no network changes to a suspended app.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(
        ({ isConnected, isInternetReachable }) => {
          // `isInternetReachable` is null while a health check is pending.
          const isOnline =
            isConnected !== false && (isInternetReachable ?? wasOnline ?? true);
          if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            listener(isOnline);
          }
        },
      );
    },
  };
}
