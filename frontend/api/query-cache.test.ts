import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { ApiError } from './api-error';
import { dropPrivateReads, persistOptions, queryClient, storedCharacters, wipeCache } from './query-cache';

beforeAll(() => {
  for (const key of ['oldest', 'older', 'newer', 'too large', 'server fault', 'gone'])
    queryClient.setQueryDefaults([key], { meta: { stored: true } });
});

async function keysAfterRestart() {
  await persistQueryClientSave({ ...persistOptions, queryClient });
  queryClient.clear();
  await persistQueryClientRestore({ ...persistOptions, queryClient });
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);
}

async function failAfterReading(key: string, status: number) {
  queryClient.setQueryData([key], 'read earlier');
  const error = new ApiError('refused', { code: 'any', message: 'Refused.' }, status);
  await queryClient.prefetchQuery({ queryKey: [key], queryFn: () => Promise.reject(error) });
}

test('when the records outgrow their room, the newest that fit are kept', async () => {
  const third = 'x'.repeat(storedCharacters / 3);
  ['oldest', 'older', 'newer'].forEach((key, age) =>
    queryClient.setQueryData([key], third, { updatedAt: age + 1 }),
  );
  queryClient.setQueryData(['too large'], 'x'.repeat(storedCharacters));
  expect(await keysAfterRestart()).toEqual(['newer', 'older']);
});

test('a record outlasts a failed reload, but not being withheld', async () => {
  await failAfterReading('server fault', 500);
  await failAfterReading('gone', 404);
  await queryClient.prefetchQuery({ queryKey: ['secret'], queryFn: () => 'code' });
  expect(await keysAfterRestart()).toEqual(['server fault']);
  expect(queryClient.getQueryState(['server fault'])).toMatchObject({
    status: 'success',
    data: 'read earlier',
  });
});

test('records that version 0.1.0 stored without a mark stay on the device', async () => {
  queryClient.setQueryData(['unmarked'], 'read earlier');
  const clientState = dehydrate(queryClient);
  queryClient.clear();
  await AsyncStorage.setItem(
    'records',
    JSON.stringify({ timestamp: Date.now(), buster: persistOptions.buster ?? '', clientState }),
  );
  await persistQueryClientRestore({ ...persistOptions, queryClient });
  expect(await keysAfterRestart()).toEqual(['unmarked']);
});

test.each([wipeCache, dropPrivateReads])('no save during %p holds a record of the account', async (drop) => {
  for (const key of ['older', 'newer']) queryClient.setQueryData([key], 'private');
  const persistClient = jest.fn();
  const persister = { ...persistOptions.persister, persistClient };
  const stop = persistQueryClientSubscribe({ ...persistOptions, persister, queryClient });
  await drop();
  stop();
  expect(persistClient).toHaveBeenCalled();
  expect(JSON.stringify(persistClient.mock.calls)).not.toContain('private');
});
