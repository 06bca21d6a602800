import { makeAccount, newAddress, PASSWORD } from '../../support/accounts';
import { ok } from '../../support/client';
import { logIn, mailedToken } from '../../support/sign-in';
import { subject } from '../table';

const password = PASSWORD;
const newPassword = 'gravel otter pylon mango';

export default subject(
  async (server) => {
    const by = await makeAccount(server, { verified: false });
    return { by, email: by.email };
  },
  {
    'POST /auth/signup': ['public', 'same', ({ by }) => ({ by, body: { email: newAddress(), password } })],
    'POST /auth/login': ['public', 'same', ({ by, email }) => ({ by, body: { email, password } })],
    'POST /auth/refresh': [
      'public',
      'same',
      async ({ by, email }, server) => ({ by, body: await ok(logIn(server, email)) }),
    ],
    'POST /auth/logout': ['account', 'own', ({ by }) => ({ by })],
    'POST /auth/verify': [
      'account',
      422,
      async ({ by, email }, server) => {
        await ok(by.post('/auth/verify/resend'));
        return { by, body: { token: await mailedToken(server, email, '/verify') } };
      },
    ],
    'POST /auth/verify/resend': ['account', 'own', ({ by }) => ({ by })],
    'POST /auth/link': [
      'public',
      'same',
      async ({ by, email }, server) => {
        await ok(by.post('/auth/reset', { email }));
        return { by, body: { token: await mailedToken(server, email, '/reset') } };
      },
    ],
    'POST /auth/reset': ['public', 'same', ({ by, email }) => ({ by, body: { email } })],
    'POST /auth/reset/confirm': [
      'public',
      'same',
      async ({ by, email }, server) => {
        await ok(by.post('/auth/reset', { email }));
        return { by, body: { token: await mailedToken(server, email, '/reset'), password: newPassword } };
      },
    ],
    'GET /me': ['account', 'own', ({ by }) => ({ by })],
    'PATCH /me': ['account', 'own', ({ by }) => ({ by, body: { language: 'nl' } })],
    'DELETE /me': ['account', 'own', ({ by }) => ({ by, body: { password } })],
    'POST /me/roles': ['account', 'own', ({ by }) => ({ by, body: { role: 'fighter' } })],
    'DELETE /me/roles/{role}': [
      'account',
      'own',
      async ({ by }) => {
        await ok(by.post('/me/roles', { role: 'fighter' }));
        return { by, params: ['fighter'] };
      },
    ],
    'POST /me/password': ['account', 'own', ({ by }) => ({ by, body: { password, newPassword } })],
    'POST /me/email': [
      'account',
      'own',
      ({ by }) => ({
        by,
        get body() {
          return { password, email: newAddress() };
        },
      }),
    ],
    'POST /me/email/cancel': [
      'account',
      'own',
      async ({ by }) => {
        const email = newAddress();
        await ok(by.post('/me/email', { password, email }));
        return { by, body: { email } };
      },
    ],
    'GET /me/devices': ['account', 'own', ({ by }) => ({ by })],
    'DELETE /me/devices': ['account', 'own', ({ by }) => ({ by })],
    'DELETE /me/devices/{id}': [
      'account',
      404,
      async ({ by, email }, server) => {
        await ok(logIn(server, email));
        return { by, params: [(await ok(by.get('/me/devices'))).items[0].id] };
      },
    ],
  },
);
