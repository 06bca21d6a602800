import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { queryClient } from '@/api/query-cache';
import { useSession } from '@/session/state';

import { phone } from './phone';
import { server } from './server';
import { streams } from './streams';

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

// A timer that collects unused records would keep Jest running.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });

beforeEach(async () => {
  // Loaded late, so that a test file can mock the native modules that it imports.
  const { dropTokens, logoutSettled } = await import('@/session/tokens');
  await dropTokens();
  await logoutSettled();
  useSession.setState(useSession.getInitialState(), true);
  queryClient.clear();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  server.reset();
  streams.reset();
  phone.reset();
});
