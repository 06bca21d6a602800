import { focusManager, onlineManager } from '@tanstack/react-query';
import type { StorageValue } from 'zustand/middleware';
import { AppState } from 'react-native';

import { onceOnline, watchConnection } from '@/api/connection';
import { reportSignOut } from '@/session/credentials';
import { showLanguage } from '@/i18n/i18n';
import { keepAppOnDevice } from '@/platform/keep-app';
import { reloadWhenStoredElsewhere } from '@/platform/other-tabs';
import { usePreferences } from '@/store/preferences';
import { sessionKey, useSession, type Session } from '@/store/session';
import { openWallet } from '@/store/wallet';

import { restoreSession } from './session';

const speak = (): Promise<void> => showLanguage(usePreferences.getState().language);

const isSomeoneElse = (stored: string | null): boolean =>
  (JSON.parse(stored ?? 'null') as StorageValue<Session> | null)?.state.account?.id !==
  useSession.getState().account?.id;

/** Everything that must be in place before the first screen. None of it waits for the API. */
export async function startUp(): Promise<void> {
  watchConnection();
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  await Promise.all([restoreSession(), usePreferences.persist.rehydrate(), openWallet()]);
  await speak();
  // While another language cannot be downloaded, the app goes on in the one that it has.
  usePreferences.subscribe(() => void onceOnline(speak).catch(() => undefined));
  reloadWhenStoredElsewhere(sessionKey, isSomeoneElse);
  // A browser that refuses to store anything still runs the app.
  void keepAppOnDevice().catch(() => undefined);
  void reportSignOut();
  onlineManager.subscribe((online) => online && void reportSignOut());
}
