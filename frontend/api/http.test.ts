import type { OrderInput } from '@csm/contract/schemas/orders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { noNetwork, proxyPage, refusal, server, timedOut } from '@/test/server';

import { call } from './client';
import { showLanguage } from '@/i18n/i18n';

const order = (qty = 1) =>
  call('POST /orders', {
    body: { lines: [{ ticketTypeId: 'standing', qty }] } as OrderInput,
  }).catch(() => undefined);
const keys = () => server.callsTo('POST /orders').map(({ headers }) => headers['Idempotency-Key']);

afterEach(() => showLanguage('en'));

test.each([
  [
    'a missing role',
    refusal(403, 'role_missing', 'No.'),
    { kind: 'refused', message: 'This is not allowed for your role.' },
  ],
  ['another 403', refusal(403, 'unverified', 'Confirm first.'), { message: 'Confirm first.' }],
  ['a 409', refusal(409, 'sold_out', 'Sold out.'), { status: 409, code: 'sold_out', message: 'Sold out.' }],
  ['a 422', refusal(422, 'bad_input', 'Check.', { iban: 'Too short.' }), { fields: { iban: 'Too short.' } }],
  ['a time-out', timedOut, { kind: 'timeout', message: 'The server took too long to answer.' }],
  ["a proxy's own error page", proxyPage(413), { status: 413, message: 'Something went wrong. Try again.' }],
])('%s is worded for the user, and the app stays online', async (_, reply, error) => {
  server.on('GET /events', reply);
  await expect(call('GET /events')).rejects.toMatchObject(error);
  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  ['no network', noNetwork],
  ['a proxy without its API', proxyPage(502)],
])('%s means offline, until any answer comes', async (_, reply) => {
  server.on('GET /events', reply);
  await expect(call('GET /events')).rejects.toMatchObject({ kind: 'offline' });
  expect(onlineManager.isOnline()).toBe(false);
  await call('GET /health').catch(() => undefined);
  expect(onlineManager.isOnline()).toBe(true);
});

test("a guest's call has the language on screen and no token", async () => {
  await showLanguage('de');
  server.on('GET /events', {});
  await call('GET /events');
  expect(server.calls[0].headers['Accept-Language']).toBe('de');
  expect(server.calls[0].headers).not.toHaveProperty('Authorization');
});

test('an order keeps its key until the server has answered, and the next order gets a new one', async () => {
  for (const reply of [
    timedOut,
    noNetwork,
    refusal(500, 'server_fault'),
    refusal(429, 'too_many_requests'),
    {},
    {},
  ]) {
    server.on('POST /orders', reply);
    await order();
  }
  expect(keys()[0]).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(new Set(keys().slice(0, 5)).size).toBe(1);
  expect(keys()[5]).not.toBe(keys()[0]);
});

test('the key is on the device before the order is sent', async () => {
  let stored;
  server.on('POST /orders', async () => void (stored = await AsyncStorage.getItem('unanswered-calls')));
  await order();
  expect(stored).toContain(keys()[0]);
});

test('a double tap shares one key, and another order has its own', async () => {
  server.on('POST /orders', timedOut);
  await Promise.all([order(1), order(1), order(2)]);
  expect(keys()[1]).toBe(keys()[0]);
  expect(keys()[2]).not.toBe(keys()[0]);
});
