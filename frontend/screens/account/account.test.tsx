import { fireEvent, screen } from '@testing-library/react-native';

import { useSession } from '@/session';
import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';
import { refusal, server } from '@/test/server';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('a role is removed after a question, and a refusal says what stands in the way', async () => {
  await signIn(anAccount(['promoter', 'fighter']));
  await renderApp('/home');
  server.on('DELETE /me/roles/promoter', refusal(409, 'role_has_gala', 'Harbour still needs its promoter.'));
  await press('Remove: Promoter');
  expect(server.callsTo('DELETE /me/roles/:role')).toEqual([]);
  await press('Remove');
  await screen.findByText('Harbour still needs its promoter.');

  server.on('DELETE /me/roles/promoter', anAccount(['fighter']));
  await press('Remove: Promoter');
  await press('Remove');
  await screen.findByRole('button', { name: 'Add: Promoter' });
  expect(useSession.getState().role).toBe('fighter');
});

test('a waiting change of address can be cancelled', async () => {
  await signIn(anAccount([], { pendingEmail: 'new@example.com' }));
  server.on('POST /me/email/cancel', anAccount());
  await renderApp('/settings/email');
  await press('Cancel the change');
  await screen.findByText('The change of address is cancelled.');
  expect(server.callsTo('POST /me/email/cancel')[0]?.body).toEqual({ email: 'new@example.com' });
  expect(screen.queryByText(/new@example.com/)).toBeNull();
});

test('the password change warns of a change of address that another device asked for', async () => {
  await signIn();
  server.on('GET /me', anAccount([], { pendingEmail: 'new@example.com' }));
  await renderApp('/settings/password');
  await screen.findByText(/A new password cancels the change of address to new@example.com/);
});
