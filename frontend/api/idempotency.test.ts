import AsyncStorage from '@react-native-async-storage/async-storage';

import { noNetwork, refusal, server, timedOut } from '@/test/server';

import { call, sendOnce } from './client';

const keys = () => server.calls.map(({ headers }) => headers['Idempotency-Key']);
const stored = () => AsyncStorage.getItem('unanswered-calls');
const settle = (sent: Promise<unknown>) => sent.catch((error: unknown) => error);

/** Acts on the first call and loses that reply. Afterwards it treats the key as the API does. */
function loseFirstReply(route: string, reply: object) {
  server.on(route, ({ headers, body }) => {
    const [first, ...later] = server.callsTo(route);
    if (later.length === 0) return timedOut;
    const sameKey = headers['Idempotency-Key'] === first!.headers['Idempotency-Key'];
    return sameKey && JSON.stringify(body) !== JSON.stringify(first!.body)
      ? refusal(409, 'key_reused')
      : reply;
  });
}

test('a call that answers a token takes no key and stores nothing', async () => {
  server.on('POST /auth/login', timedOut);
  await settle(call('POST /auth/login', { body: { email: 'lotte@example.org', password: 'gravel otter' } }));
  expect(keys()).toEqual([undefined]);
  expect(await stored()).toBeNull();
});

test('the device keeps the key of an unanswered write, but nothing of its passwords or token', async () => {
  server.on('POST /me/password', timedOut);
  server.on('POST /invitations/accept', timedOut);
  await settle(call('POST /me/password', { body: { password: 'gravel otter', newPassword: 'pylon mango' } }));
  await settle(call('POST /invitations/accept', { body: { token: 'mailed-token' } }));
  expect(JSON.parse((await stored())!)).toEqual([
    { call: '["POST","/me/password",{}]', key: keys()[0], at: expect.any(Number) },
    { call: '["POST","/invitations/accept",{}]', key: keys()[1], at: expect.any(Number) },
  ]);
});

test('a key that version 0.1.0 stored is used', async () => {
  const body = { amountCents: 500 };
  const entry = { call: JSON.stringify(['POST', '/orders/7/payments', body]), key: 'kept', at: Date.now() };
  await AsyncStorage.setItem('unanswered-calls', JSON.stringify([entry]));
  server.on('POST /orders/:id/payments', {});
  await call('POST /orders/:id/payments', { params: { id: '7' }, body });
  expect(keys()).toEqual(['kept']);
});

test('an edited write after a lost reply learns that the first counted, and acts when it is sent once more', async () => {
  loseFirstReply('POST /orders/:id/payments', { id: '7' });
  const pay = (amountCents: number) =>
    settle(call('POST /orders/:id/payments', { params: { id: '7' }, body: { amountCents } }));
  await pay(500);
  expect(await pay(600)).toMatchObject({ code: 'earlier_try_counted', reply: { id: '7' } });
  expect(await pay(600)).toEqual({ id: '7' });
  expect(new Set(keys()).size).toBe(2);
});

test.each([
  ['builds on its own earlier try', 4, 4],
  ['does not pass over what someone else saved since', 5, 3],
])('an edited save after a lost reply %s', async (_name, versionNow, versionSent) => {
  loseFirstReply('PUT /gyms/:id', { version: versionNow });
  const gym = { address: 'Kade 4', contactEmail: 'gym@example.org', version: 3 };
  const save = (name: string) =>
    settle(call('PUT /gyms/:id', { params: { id: '7' }, body: { ...gym, name } }));
  await save('Northwnd');
  await save('Northwind');
  expect(server.calls.at(-1)!.body).toMatchObject({ name: 'Northwind', version: versionSent });
  expect(keys().at(-1)).not.toBe(keys()[0]);
});

test('withdrawing again after a restore is a new withdrawal', async () => {
  const entry = { params: { id: '7' } };
  server.on('POST /registrations/:id/withdraw', noNetwork);
  server.on('POST /registrations/:id/restore', {});
  await settle(call('POST /registrations/:id/withdraw', entry));
  await call('POST /registrations/:id/restore', entry);
  await settle(call('POST /registrations/:id/withdraw', entry));
  expect(new Set(keys()).size).toBe(3);
});

test.each([
  ['POST /operator/bans', 'DELETE /operator/passports/NL1/bans/2099-01-01', 'a new write'],
  ['POST /orders/7/payments', 'POST /orders/7/refund', 'a new write'],
  ['POST /orders/7/payments', 'POST /orders/8/payments', 'a repeat'],
  ['POST /orders', 'POST /orders/7/cancel', 'a repeat'],
  ['POST /galas/7/sales', 'PATCH /galas/7/boxes/8', 'a repeat'],
  ['PUT /fighter', 'POST /fighter/photos', 'a repeat'],
])('%s, lost and sent again after %s, is %s', async (lost, between, kind) => {
  server.on(lost, timedOut);
  server.on(between, {});
  for (const route of [lost, between, lost]) {
    const [method, url] = route.split(' ');
    await settle(sendOnce({ method, url, data: method === 'PUT' ? { version: 3 } : {} }));
  }
  const [first, , last] = keys();
  expect(last === first ? 'a repeat' : 'a new write').toBe(kind);
});

test('a code of any name stays off the device, but for a fighter’s', async () => {
  server.on('POST /orders', timedOut);
  const data = { recoveryCode: 'K7Q2', fighterLinkCode: 'TIMO' };
  await settle(sendOnce({ method: 'POST', url: '/orders', data }));
  expect(JSON.parse((await stored())!)[0].call).toBe('["POST","/orders",{"fighterLinkCode":"TIMO"}]');
});

test('a full disk neither stops a write nor loses its key', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  const resend = () => settle(call('POST /auth/verify/resend'));
  loseFirstReply('POST /auth/verify/resend', {});
  expect(await resend()).toMatchObject({ kind: 'timeout' });
  expect(await stored()).toBeNull();
  expect(await resend()).toEqual({});
  expect(keys()[1]).toBe(keys()[0]);
});
