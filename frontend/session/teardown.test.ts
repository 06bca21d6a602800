import AsyncStorage from '@react-native-async-storage/async-storage';
import { revocations } from '@csm/contract/schemas/accounts';
import { getItemAsync } from 'expo-secure-store';

import { call } from '@/api/client';
import { queryClient } from '@/api/query-cache';
import { storage } from '@/platform/storage';
import { useChosenGym } from '@/store/current-gym';
import { useDoorPost } from '@/store/door';
import { reloadStore } from '@/store/persisted';
import { usePreferences } from '@/store/preferences';
import { keepOrder, useWallet } from '@/store/wallet';
import { anAccount, signIn } from '@/test/accounts';
import { plainStorage, restartApp } from '@/test/restart';
import { refusal, server } from '@/test/server';

import { rememberAccount, restoreSession, signOut, useSession } from '.';
import { guest } from './state';
import { tearDown } from './teardown';

const lotte = anAccount(['promoter']);
const someoneElse = anAccount([], { id: '0a0a0a0a-7d55-4c0b-9a57-0c9d1a2b3c4d', email: 'joris@example.com' });
const door = { scannerCode: 'DOORCODE', gala: { id: 'harbour', name: 'Harbour Fight Night' } };
const noDoor = { scannerCode: null, gala: null };

const keep = (id: string, buyerEmail: string, ownerId: string | null) =>
  keepOrder({ order: { id, buyerEmail } as never, secret: 'hush', ownerId, keptAt: 1 });

async function refuseRefresh(code: string) {
  server.on('GET /me', refusal(401, 'not_signed_in'));
  server.on('POST /auth/refresh', refusal(401, code));
  await expect(call('GET /me')).rejects.toMatchObject({ status: 401 });
}

beforeEach(async () => {
  await restoreSession();
  await signIn(lotte);
  await keep('own', lotte.email, lotte.id);
  await keep('guest', 'sanne@example.org', null);
  useDoorPost.setState(door);
  useChosenGym.setState({ gymId: 'second-gym' });
  usePreferences.setState({ theme: 'dark' });
  queryClient.setQueryData(['passport'], { medicalStatus: 'valid' });
  await AsyncStorage.multiSet(
    ['records', 'unanswered-calls', 'alert-log'].map((key) => [key, `"${lotte.email}"`]),
  );
});

const endings: [string, () => Promise<unknown>, object][] = [
  ['a sign-out', signOut, { status: 'guest', notice: null }],
  ...revocations.map((code): (typeof endings)[number] => [
    `a refresh refused as ${code}`,
    () => refuseRefresh(code),
    { status: 'guest', notice: code },
  ]),
  ['a sign-in by someone else', () => signIn(someoneElse), { status: 'signedIn', account: someoneElse }],
  [
    'an expiry and then a sign-in by someone else',
    () => refuseRefresh('not_signed_in').then(() => signIn(someoneElse)),
    { status: 'signedIn', account: someoneElse },
  ],
];

test.each(endings)('after %s, the device holds only what is its own', async (_, end, session) => {
  await end();
  expect(Object.keys(useWallet.getState())).toEqual(['guest']);
  expect(useDoorPost.getState()).toEqual(noDoor);
  expect(queryClient.getQueryData(['passport'])).toBeUndefined();
  expect(await plainStorage()).not.toMatch(/lotte|second-gym/);
  expect(await getItemAsync('door')).toBeNull();

  const restarted = await restartApp();
  expect(restarted).toMatchObject({ session, door: noDoor, preferences: { theme: 'dark' } });
  expect([Object.keys(restarted.wallet), restarted.gym]).toEqual([['guest'], {}]);
});

test('a sign-in that merely ran out keeps its tickets, the door and the keys of unanswered calls', async () => {
  await refuseRefresh('not_signed_in');
  const restarted = await restartApp();
  expect(restarted).toMatchObject({ session: { status: 'expired', account: null, notice: 'expired' }, door });
  expect(Object.keys(restarted.wallet)).toEqual(['own', 'guest']);
  expect(await AsyncStorage.getItem('unanswered-calls')).not.toBeNull();

  await signIn(lotte);
  expect(useSession.getState()).not.toHaveProperty('notice');
  expect(Object.keys(useWallet.getState())).toEqual(['own', 'guest']);
});

test('a call that waited for a revoked refresh is not sent again as a guest', async () => {
  await refuseRefresh('signed_out');
  expect(server.callsTo('GET /me')).toHaveLength(1);
});

test('a guest order leaves with the account once its address is confirmed, also offline', async () => {
  await keep('earlier', someoneElse.email, null);
  await signIn({ ...someoneElse, emailVerified: false });
  expect(useWallet.getState().earlier.ownerId).toBeNull();
  rememberAccount(someoneElse);
  await signOut();
  expect(Object.keys((await restartApp()).wallet)).toEqual(['guest']);
});

test('the app is killed halfway through a teardown: the next start drops the tickets', async () => {
  await restartApp();
  useSession.setState(useSession.getInitialState(), true);
  const { wallet } = await restartApp();
  expect(Object.keys(wallet)).toEqual(['guest']);
});

test('the app is killed before anything was removed: the next start leaves the door and drops the records', async () => {
  await restartApp();
  const stuck = () => new Promise<void>(() => undefined);
  const removal = jest.spyOn(storage, 'removeItem').mockImplementation(stuck);
  const doorWrite = jest.spyOn(useDoorPost, 'setState').mockImplementation(() => undefined);
  void tearDown(guest());
  await reloadStore('session');
  [removal, doorWrite].forEach((spy) => spy.mockRestore());
  expect(await plainStorage()).toMatch(/lotte/);

  expect(await restartApp()).toMatchObject({ session: { status: 'guest' }, door: noDoor });
  expect(await plainStorage()).not.toMatch(/lotte|second-gym|teardown-pending/);
});
