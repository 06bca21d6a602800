import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { onceOnline, watchConnection } from '@/api/connection';
import { showLanguage } from '@/i18n/i18n';
import { keepAppOnDevice } from '@/platform/keep-app';
import { restoreSession, watchSession } from '@/session';
// Their screens load late, and must find them filled.
import '@/store/current-gym';
import '@/store/door';
import { usePreferences } from '@/store/preferences';

const showChosenLanguage = (): Promise<void> => showLanguage(usePreferences.getState().language);

/** Everything that must be in place before the first screen. None of it waits for the API. */
export async function startUp(): Promise<void> {
  watchConnection();
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  await restoreSession();
  await showChosenLanguage();
  usePreferences.subscribe(({ language }, before) => {
    // While another language cannot be downloaded, the app goes on in the one that it has.
    if (language !== before.language) void onceOnline(showChosenLanguage).catch(() => undefined);
  });
  watchSession();
  // A browser that refuses to store anything still runs the app.
  void keepAppOnDevice().catch(() => undefined);
}
