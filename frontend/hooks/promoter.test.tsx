import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import type { PropsWithChildren } from 'react';

import { persistOptions, queryClient } from '@/api/query-cache';
import { endSession } from '@/session/teardown';
import { anAccount, signIn } from '@/test/accounts';
import { server, timedOut } from '@/test/server';

import { usePromoter, useScannerCode } from './promoter';

const scannerCode = 'ABCD2345EFGH';
const wrapper = ({ children }: PropsWithChildren) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

beforeEach(async () => {
  await signIn(anAccount(['promoter']));
  server.on('GET /promoter', { accountHolder: 'Harbour Promotions', scannerCode });
  const { unmount } = renderHook(() => [usePromoter(), useScannerCode()], { wrapper });
  await waitFor(async () => expect(await getItemAsync('scanner-code')).toContain(scannerCode));
  unmount();
});

test('the profile is stored plainly, and the scanner code only in the secure store', async () => {
  await persistQueryClientSave({ queryClient, ...persistOptions });
  const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plain).toContain('Harbour Promotions');
  expect(plain).not.toContain(scannerCode);
});

test('the scanner code still shows when the server does not answer', async () => {
  queryClient.clear();
  server.on('GET /promoter', timedOut);
  const { result } = renderHook(useScannerCode, { wrapper });
  await waitFor(() => expect(result.current.error).not.toBeNull());
  expect(result.current.data).toBe(scannerCode);
});

test('it leaves the device even when the sign-in merely ran out', async () => {
  await act(() => endSession('expired'));
  await waitFor(async () => expect(await getItemAsync('scanner-code')).not.toContain(scannerCode));
});
