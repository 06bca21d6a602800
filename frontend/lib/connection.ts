import type { Health } from '@csm/contract/schemas/server';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { apiAddress } from './api-address';

/** "Online" means that our server answers: a hall's Wi-Fi can be connected and lead nowhere. */
export function watchConnection(): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityShortTimeout: 3000,
    // A Wi-Fi's sign-in page also answers 200. It is no JSON, and NetInfo takes the throw as "unreachable".
    async reachabilityTest(response) {
      const online = ((await response.json()) as Health).status === 'ok';
      onlineManager.setOnline(online);
      return online;
    },
  });
  // The listener repeats its last verdict, so only a fresh answer may say "online".
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable === false) setOnline(false);
    }),
  );
}

export const noteAnswered = (): void => onlineManager.setOnline(true);

export function noteUnreachable(): void {
  onlineManager.setOnline(false);
  void NetInfo.refresh();
}
