import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { getItemAsync } from 'expo-secure-store';

import { currentSignIn, sendPendingLogout, logoutSettled } from './tokens';
import { call } from '@/api/client';
import { queryClient } from '@/api/query-cache';
import { anAccount, signIn } from '@/test/accounts';
import { noNetwork, refusal, server, type Call } from '@/test/server';

import { onAccountLeft, rememberAccount, restoreSession, signOut, switchRole, useSession } from '.';

const notSignedIn = refusal(401, 'not_signed_in');
const nextTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const onlyWithNextToken = ({ headers }: Call) =>
  headers.Authorization === 'Bearer access-2' ? { ok: true } : notSignedIn;
const someoneElse = anAccount([], { id: '0a0a0a0a-7d55-4c0b-9a57-0c9d1a2b3c4d' });
const signedInAs = () => useSession.getState().account?.id;

/** The same storage and keychain, under an app that has just been started. */
async function restart() {
  const keychain = jest.requireMock('expo-secure-store');
  let started: any;
  jest.isolateModules(() => {
    jest.doMock('expo-secure-store', () => keychain);
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    started = jest.requireActual('.');
  });
  await started.restoreSession();
  return started.useSession.getState();
}

function held<Value>() {
  let release!: (value: Value) => void;
  let arrive!: () => void;
  const reply = new Promise<Value>((resolve) => (release = resolve));
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  return { release, arrived, handler: () => (arrive(), reply) };
}

beforeEach(async () => {
  await restoreSession();
  await signIn(anAccount(['fighter', 'promoter']));
  server.on('GET /fighter', onlyWithNextToken);
});

test('eight requests get 401 together: one refresh, and all eight succeed', async () => {
  server.on('POST /auth/refresh', nextTokens);
  const replies = await Promise.all(Array.from({ length: 8 }, () => call('GET /fighter')));
  expect(replies).toEqual(Array(8).fill({ ok: true }));
  expect(server.callsTo('POST /auth/refresh').map(({ body }) => body)).toEqual([
    { refreshToken: 'refresh-1' },
  ]);
  expect(JSON.parse((await getItemAsync('tokens'))!)).toEqual(nextTokens);
});

test('the Wi-Fi drops during a refresh: offline, not signed out', async () => {
  server.on('POST /auth/refresh', noNetwork);
  await expect(call('GET /fighter')).rejects.toMatchObject({ kind: 'offline', message: "You're offline" });
  expect(onlineManager.isOnline()).toBe(false);
  expect(signedInAs()).toBe(anAccount().id);
});

test('the refresh reply is lost: the old token is sent again, and the user is still signed in', async () => {
  server.on('POST /auth/refresh', noNetwork);
  await expect(call('GET /fighter')).rejects.toMatchObject({ kind: 'offline' });
  server.on('POST /auth/refresh', nextTokens);
  await expect(call('GET /fighter')).resolves.toEqual({ ok: true });
  expect(server.callsTo('POST /auth/refresh').map(({ body }) => body.refreshToken)).toEqual([
    'refresh-1',
    'refresh-1',
  ]);
});

test.each([429, 500])('a refresh that gets %i does not sign out', async (status) => {
  server.on('POST /auth/refresh', refusal(status, 'busy'));
  await expect(call('GET /fighter')).rejects.toMatchObject({ status });
  expect(signedInAs()).toBe(anAccount().id);
});

test('a refused refresh ends the sign-in and drops its records, but no tickets or events', async () => {
  const wipe = jest.fn();
  const stop = onAccountLeft(wipe);
  queryClient.setQueryData(['passport'], { medicalStatus: 'valid' });
  await AsyncStorage.setItem('records', '{}');
  queryClient.setQueryData(['events', 'harbour'], { name: 'Harbour Fight Night' });
  server.on('POST /auth/refresh', notSignedIn);
  await expect(call('GET /fighter')).rejects.toMatchObject({ status: 401 });
  stop();
  expect(signedInAs()).toBeUndefined();
  expect(await getItemAsync('tokens')).toBeNull();
  expect(queryClient.getQueriesData({}).map(([key]) => key)).toEqual([['events', 'harbour']]);
  expect(await AsyncStorage.getItem('records')).toBeNull();
  expect(wipe).not.toHaveBeenCalled();
});

test('a 401 after the refresh is shown, and not refreshed again', async () => {
  server.on('GET /fighter', notSignedIn);
  server.on('POST /auth/refresh', nextTokens);
  await expect(call('GET /fighter')).rejects.toMatchObject({ status: 401 });
  expect(server.callsTo('POST /auth/refresh')).toHaveLength(1);
});

test('a wrong scanner code is a 401 that causes no refresh', async () => {
  server.on('POST /door/galas', refusal(401, 'wrong_scanner_code'));
  await expect(call('POST /door/galas', { body: { scannerCode: 'WRONG' } })).rejects.toMatchObject({
    code: 'wrong_scanner_code',
  });
  expect(server.calls).toHaveLength(1);
});

test('the app restarts without a network: still signed in, in the last role', async () => {
  server.on('PATCH /me', noNetwork);
  switchRole('promoter');
  expect(await restart()).toMatchObject({ account: { id: anAccount().id }, role: 'promoter' });
});

test('the app is reinstalled on iOS, and the keychain still has a token: guest view', async () => {
  await AsyncStorage.clear();
  expect(await getItemAsync('tokens')).not.toBeNull();
  expect(await restart()).toMatchObject({ account: null });
  expect(await getItemAsync('tokens')).toBeNull();
});

test('signing out while offline wipes the records at once, and tells the server later', async () => {
  queryClient.setQueryData(['passport'], { medicalStatus: 'valid' });
  server.on('POST /auth/logout', noNetwork);
  await signOut();
  await logoutSettled();
  expect(queryClient.getQueryData(['passport'])).toBeUndefined();
  expect(await restart()).toMatchObject({ account: null });

  server.on('POST /auth/logout', onlyWithNextToken);
  server.on('POST /auth/refresh', nextTokens);
  await sendPendingLogout();
  expect(server.callsTo('POST /auth/logout').at(-1)?.headers.Authorization).toBe('Bearer access-2');
  expect(await getItemAsync('tokens')).toBeNull();
});

test("someone else signs in after an expired sign-in: the first one's tickets go", async () => {
  const wipe = jest.fn();
  const stop = onAccountLeft(wipe);
  server.on('POST /auth/refresh', notSignedIn);
  await call('GET /fighter').catch(() => undefined);
  await signIn(someoneElse);
  stop();
  expect(wipe.mock.calls).toEqual([[anAccount().id]]);
});

test('a refresh that is answered after sign-out does not sign back in', async () => {
  const refresh = held<object>();
  server.on('POST /auth/refresh', refresh.handler);
  server.on('POST /auth/logout', {});
  const read = call('GET /fighter');
  await refresh.arrived;
  await signOut();
  await logoutSettled();
  refresh.release(nextTokens);
  await expect(read).rejects.toMatchObject({ status: 401 });
  rememberAccount(anAccount());
  expect(signedInAs()).toBeUndefined();
  expect(await getItemAsync('tokens')).toBeNull();
});

test('a write is never repeated as the account that signed in meanwhile', async () => {
  const write = held<object>();
  server.on('POST /promoter/scanner-code', write.handler);
  const sent = call('POST /promoter/scanner-code');
  await write.arrived;
  await signIn(someoneElse);
  write.release(notSignedIn);
  await expect(sent).rejects.toMatchObject({ status: 401 });
  expect(server.calls).toHaveLength(1);
});

test("a write that waited for a page's first token is not repeated as the next account", async () => {
  const refresh = held<object>();
  (await currentSignIn())!.tokens = null;
  server.on('POST /promoter/scanner-code', notSignedIn);
  server.on('POST /auth/refresh', refresh.handler);
  const sent = call('POST /promoter/scanner-code');
  await refresh.arrived;
  await signIn(someoneElse);
  refresh.release(nextTokens);
  await expect(sent).rejects.toMatchObject({ status: 401 });
  const tries = server.callsTo('POST /promoter/scanner-code');
  expect(tries.map(({ headers }) => headers.Authorization)).toEqual([undefined]);
});

test("a write that waited for a refresh is not sent with the next account's token", async () => {
  const refresh = held<object>();
  server.on('POST /promoter/scanner-code', onlyWithNextToken);
  server.on('POST /auth/refresh', refresh.handler);
  const sent = call('POST /promoter/scanner-code');
  await refresh.arrived;
  await signIn(someoneElse);
  refresh.release(nextTokens);
  await expect(sent).rejects.toMatchObject({ status: 401 });
  expect(server.callsTo('POST /promoter/scanner-code').at(-1)?.headers.Authorization).toBeUndefined();
  expect(server.callsTo('POST /auth/refresh')).toHaveLength(1);
});
