import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import type { PropsWithChildren } from 'react';

import { queryClient } from '@/api/query-cache';
import { showLanguage } from '@/i18n/i18n';
import { useShownToast } from '@/store/toast';
import { signIn } from '@/test/accounts';
import { server } from '@/test/server';

import { signOut } from '@/session';
import { useWrite } from './use-write';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const wrapper = ({ children }: PropsWithChildren) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

test('a save that is answered after sign-out leaves no record for the next account', async () => {
  await signIn();
  server.on('POST /auth/logout', {});
  const answers: ((iban: string) => void)[] = [];
  const save = () => new Promise<string>((answer) => answers.push(answer));
  const onSuccess = (iban: string) => queryClient.setQueryData(['promoter'], iban);
  const { result } = renderHook(() => useWrite(save, { onSuccess }), { wrapper });

  act(() => result.current.mutate());
  await waitFor(() => expect(answers).toHaveLength(1));
  await act(signOut);
  answers[0]!('NL91ABNA0417164300');
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(queryClient.getQueryData(['promoter'])).toBeUndefined();
});

test.each([
  ['success', () => Promise.resolve()],
  ['error', () => Promise.reject(new Error('Refused'))],
])('a save is felt as a %s', async (feedback, save) => {
  jest.mocked(notificationAsync).mockClear();
  const { result } = renderHook(() => useWrite(save), { wrapper });
  act(() => result.current.mutate());
  await waitFor(() => expect(result.current.status).toBe(feedback));
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([[feedback]]);
});

test('a toast speaks the language that was chosen after its screen opened', async () => {
  const { result } = renderHook(() => useWrite(async () => undefined, { done: 'common.saved' }), { wrapper });
  await act(() => showLanguage('de'));
  await act(() => result.current.mutateAsync());
  await act(() => showLanguage('en'));
  expect(useShownToast.getState().shown?.message).toBe('Gespeichert');
});

test('a double tap writes once, and a later tap or another input writes again', async () => {
  const send = jest.fn(async (_to: string) => undefined);
  const { result } = renderHook(() => useWrite(send), { wrapper });
  const tap = (to: string) => act(async () => result.current.mutate(to));
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await tap('anouk');
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  await tap('anouk');
  now.mockReturnValue(Date.now() + 1000);
  await tap('anouk');
  await tap('bram');
  await waitFor(() => expect(send.mock.calls).toEqual([['anouk'], ['anouk'], ['bram']]));
  now.mockRestore();
});
