import { makeAccount } from '../../support/accounts';
import { inboxOf, raise } from '../../support/notifications';
import { subject } from '../table';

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
    'GET /me/reminders': ['account', 'own', ({ by }) => ({ by })],
  },
);
