import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { useChosenGym } from '@/store/current-gym';
import { useDoorPost } from '@/store/door';
import { reloadStore } from '@/store/persisted';
import { anAccount, signIn } from '@/test/accounts';
import { plainStorage, restartApp } from '@/test/restart';
import { server } from '@/test/server';

const account = anAccount(['fighter', 'promoter'], { language: 'nl' });
const door = { scannerCode: 'DOORCODE', gala: { id: 'harbour', name: 'Harbour Fight Night' } };

async function tokenSentBy({ call }) {
  server.on('GET /me', account);
  await call('GET /me');
  return server.calls.at(-1)?.headers.Authorization;
}

describe('the keychain', () => {
  beforeEach(async () => {
    await signIn(account);
    useChosenGym.setState({ gymId: 'second-gym' });
    useDoorPost.setState(door);
    await reloadStore('door');
  });

  test('holds the tokens and the scanner code, and plain storage holds neither', async () => {
    expect(await getItemAsync('tokens')).toContain('refresh-1');
    expect(await getItemAsync('door')).toContain(door.scannerCode);
    expect(await plainStorage()).not.toMatch(/access-1|refresh-1|DOORCODE/);
  });

  test('after a restart, the sign-in, the door and the chosen gym are back without a call', async () => {
    const app = await restartApp();
    expect(app).toMatchObject({
      session: { status: 'signedIn', account },
      door,
      gym: { gymId: 'second-gym' },
    });
    expect(server.calls).toEqual([]);
    expect(await tokenSentBy(app)).toBe('Bearer access-1');
  });

  test('after a reinstall, what it still holds is erased and never used', async () => {
    await AsyncStorage.clear();
    const app = await restartApp();
    expect(app).toMatchObject({ session: { status: 'guest' }, door: { scannerCode: null } });
    expect([await getItemAsync('tokens'), await getItemAsync('door')]).toEqual([null, null]);
    expect(await tokenSentBy(app)).toBeUndefined();
  });
});

describe('a device as version 0.1.0 left it', () => {
  const persisted = (state: object) => ({ state, version: 0 });
  const ticket = { id: 't', code: 'ABCDEFGHJK0123456789', void: false };
  const kept = (id: string, buyerEmail: string, ownerId: string | null) => ({
    order: { id, buyerEmail, status: 'paid', tickets: [ticket] },
    secret: `secret-of-${id}`,
    code: 'AB12',
    ownerId,
    keptAt: 1,
  });
  const wallet = {
    own: kept('own', account.email, account.id),
    guest: kept('guest', 'sanne@example.org', null),
  };

  async function install(marker: string | null, session: object, more: object = {}) {
    const values = {
      session: persisted(session),
      preferences: persisted({ theme: 'dark', language: 'nl' }),
      door: persisted(door),
      'wallet:own': wallet.own,
      'wallet:guest': wallet.guest,
      ...more,
    };
    await AsyncStorage.multiSet(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
    if (marker) await AsyncStorage.setItem('sign-in', marker);
    await setItemAsync('tokens', JSON.stringify({ accessToken: 'access-0', refreshToken: 'refresh-0' }));
  }

  test('opens whole, at the first start and the next, and its scanner code moves to the keychain', async () => {
    await install('in', { account, role: 'promoter', holderId: account.id });
    for (let start = 0; start < 2; start++) {
      const app = await restartApp();
      expect(app).toMatchObject({
        session: { status: 'signedIn', account, role: 'promoter' },
        preferences: { theme: 'dark', language: 'nl' },
        door,
        wallet,
      });
      expect(await tokenSentBy(app)).toBe('Bearer access-0');
      expect(await plainStorage()).not.toContain(door.scannerCode);
    }
  });

  test('keeps the tickets of a sign-in that had run out', async () => {
    await install(null, { account: null, role: null, holderId: account.id });
    expect(await restartApp()).toMatchObject({ session: { status: 'expired', notice: null }, wallet, door });
  });

  test('stays signed out after a sign-out that the server has not heard of', async () => {
    await install('leaving', { account: null, role: null, holderId: null });
    const app = await restartApp();
    expect(app).toMatchObject({ session: { status: 'guest' }, wallet: { guest: wallet.guest } });
    expect(await tokenSentBy(app)).toBeUndefined();
    expect(await getItemAsync('tokens')).toContain('refresh-0');
  });

  test('gives the account the guest orders of its address', async () => {
    const earlier = { 'wallet:earlier': kept('earlier', account.email, null) };
    await install('in', { account, role: 'fighter', holderId: account.id }, earlier);
    expect((await restartApp()).wallet.earlier.ownerId).toBe(account.id);
  });
});
