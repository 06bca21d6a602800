import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { usePreferences } from '@/store/preferences';
import { anAccount, signIn } from '@/test/accounts';
import { noNetwork, server } from '@/test/server';

import { refreshAccount, signOut, switchLanguage, switchRole, useSession } from '.';

const changes = () => server.callsTo('PATCH /me').map(({ body }) => body);
const account = anAccount(['fighter', 'promoter']);

beforeEach(() => signIn(account));

test('a switch of role sends no language, and follows the one that another device chose', async () => {
  server.on('PATCH /me', { ...account, mainRole: 'promoter', language: 'it' });
  switchRole('promoter');
  await waitFor(() => expect(usePreferences.getState().language).toBe('it'));
  expect(changes()).toEqual([{ mainRole: 'promoter' }]);
});

test('a role that was switched offline is sent once the server answers, and then no more', async () => {
  server.on('PATCH /me', noNetwork);
  switchRole('promoter');
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  server.on('GET /me', account);
  server.on('PATCH /me', { ...account, mainRole: 'promoter' });
  await refreshAccount();
  await waitFor(() => expect(useSession.getState().account?.mainRole).toBe('promoter'));
  await refreshAccount();
  await refreshAccount();
  expect(changes()).toEqual([{ mainRole: 'promoter' }, { mainRole: 'promoter' }]);
});

test('a language that was picked at the login stays, and becomes that of this account only', async () => {
  await signOut();
  switchLanguage('nl');
  await signIn(account);
  await waitFor(() => expect(changes()).toEqual([{ language: 'nl' }]));
  expect(usePreferences.getState().language).toBe('nl');
  await signOut();
  await signIn(anAccount([], { id: '0a0a0a0a-7d55-4c0b-9a57-0c9d1a2b3c4d' }));
  expect(usePreferences.getState().language).toBe('en');
});
