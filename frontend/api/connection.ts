import { addressOf } from '@csm/contract/endpoints/address';
import type { ReplyOf } from '@csm/contract/endpoints/types';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { apiAddress } from './api-address';

const ASK_AGAIN_MS = { online: 60_000, offline: 3000 };

let asking: AbortController | undefined;
let nextQuestion: ReturnType<typeof setTimeout> | undefined;

async function askServer(): Promise<void> {
  clearTimeout(nextQuestion);
  asking?.abort();
  const { signal } = (asking = new AbortController());
  // A Wi-Fi's sign-in page also answers 200.
  const online = await axios
    .request<ReplyOf<'GET /health'> | null>({
      ...addressOf('GET /health'),
      baseURL: apiAddress,
      signal,
      timeout: 15_000,
      validateStatus: null,
    })
    .then(
      // With a full disk it still reads and scans, and says why it refuses a write.
      ({ data }) => data?.status === 'ok' || data?.status === 'disk_full',
      () => false,
    );
  if (signal.aborted) return;
  onlineManager.setOnline(online);
  nextQuestion = setTimeout(askServer, ASK_AGAIN_MS[online ? 'online' : 'offline']);
}

/**
 * "Online" means that our server answers, and the system's word only says when to ask. A hall's Wi-Fi can be connected
 * and lead nowhere, and a laptop without any network still reaches the server that runs on it.
 */
export function watchConnection(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => NetInfo.addEventListener(() => void askServer()));
}

export const noteAnswered = (): void => onlineManager.setOnline(true);

export function noteUnreachable(): void {
  onlineManager.setOnline(false);
  void NetInfo.refresh();
}

/** For a part of the app that a browser fetches late. After a failure it is fetched again once the server answers. */
export const onceOnline = <Part>(fetchPart: () => Promise<Part>): Promise<Part> =>
  fetchPart().catch(
    () =>
      new Promise((resolve) => {
        noteUnreachable();
        const stop = onlineManager.subscribe(() => {
          stop();
          resolve(fetchPart());
        });
      }),
  );
