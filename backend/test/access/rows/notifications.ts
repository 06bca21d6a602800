import { makeAccount, type Person } from '../../support/accounts';
import { ok } from '../../support/client';
import { inboxOf, raise } from '../../support/notifications';
import type { TestServer } from '../../support/server';
import { linkIn } from '../../support/smtp-sink';
import { subject } from '../table';

async function viaMailedLink({ by }: { by: Person }, server: TestServer) {
  await ok(by.post('/me/notification-prefs/payment/test'));
  const link = linkIn(await server.mail.waitFor(by.email, /unsubscribe/), '/api/unsubscribe');
  return { by, params: link.pathname.split('/').slice(-3) };
}

export default subject(
  async (server) => {
    const by = await makeAccount(server);
    await raise(server.ctx, by.id, [`/${by.id}`]);
    return { by, seq: (await inboxOf(by))[0].seq };
  },
  {
    'GET /live': ['account', 'own', ({ by }) => ({ by })],
    'GET /notifications': ['account', 'own', ({ by }) => ({ by })],
    'GET /notifications/unread': ['account', 'own', ({ by }) => ({ by })],
    'POST /notifications/{seq}/read': ['account', 'own', ({ by, seq }) => ({ by, params: [seq] })],
    'POST /notifications/read': ['account', 'own', ({ by, seq }) => ({ by, body: { upTo: seq } })],
    'GET /me/notification-prefs': ['account', 'own', ({ by }) => ({ by })],
    'PUT /me/notification-prefs/{subject}': [
      'account',
      'own',
      ({ by }) => ({ by, params: ['payment'], body: { push: false, email: true } }),
    ],
    'POST /me/notification-prefs/{subject}/test': [
      'account',
      'own',
      ({ by }) => ({ by, params: ['payment'] }),
    ],
    'GET /unsubscribe/{userId}/{subject}/{signature}': ['public', 'same', viaMailedLink],
    'POST /unsubscribe/{userId}/{subject}/{signature}': ['public', 'same', viaMailedLink],
    'GET /me/reminders': ['account', 'own', ({ by }) => ({ by })],
  },
);
