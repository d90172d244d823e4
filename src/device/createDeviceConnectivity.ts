import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../domain/time/instant';
import type { Connectivity } from '../services/connectivity';

/** `healthUrl` replaces the third-party address that NetInfo would otherwise poll on iOS. */
export function createDeviceConnectivity(healthUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    // A server error still proves a connection. A captive portal answers with HTML.
    reachabilityTest: async ({ status, headers }) =>
      status >= 500 || (headers.get('Content-Type') ?? '').includes('json'),
    // Each check wakes the radio, and the battery has to last a whole climb.
    reachabilityShortTimeout: 15 * SECOND_MS,
    reachabilityLongTimeout: 5 * MINUTE_MS,
    reachabilityRequestTimeout: 30 * SECOND_MS,
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener(isOnline));
  });

  // iOS can drop a change that happens while the app is in the background.
  AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    NetInfo.refresh().catch((error: unknown) => console.warn('Reading the network failed', error));
  });

  return {
    isOnline: () => isOnline,
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
