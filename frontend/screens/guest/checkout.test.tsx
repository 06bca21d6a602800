import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pollDelay } from '@/hooks/own-orders';
import { queryClient } from '@/api/query-cache';
import { signOut, useSession } from '@/session';
import { keepOrder, openWallet, useWallet } from '@/store/wallet';
import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';
import { refusal, server, timedOut } from '@/test/server';

const promoter = { name: 'Brandvoort Events', federation: '', terms: '', ticketLogoUrl: null };
const standing = {
  id: 'standing',
  name: 'Standing',
  priceCents: 3000,
  currency: 'EUR',
  remaining: 40,
  paused: false,
};
const event = {
  id: 'harbour',
  name: 'Harbour Fight Night',
  posterUrl: null,
  startsAt: '2099-03-06T18:30:00Z',
  startsAtLocal: '2099-03-06T19:30:00',
  venueName: 'Dokhal',
  city: 'Amsterdam',
  country: 'NL',
  categories: ['mma'],
  currency: 'EUR',
  status: 'published',
  ticketsOnSale: true,
  fromPriceCents: 3000,
  ticketTypes: [standing],
  promoter,
};

const paidOrder = (id: string, changes = {}): any => ({
  id,
  number: 'K7M2P9QX',
  status: 'paid',
  currency: 'EUR',
  totalCents: 3000,
  createdAt: '2027-01-04T10:00:00Z',
  lines: [{ ticketTypeId: 'standing', name: 'Standing', qty: 1, priceCents: 3000 }],
  tickets: [
    { id: 't', code: 'ABCDEFGHJK0123456789', shortCode: 'ABCDEFGHJK', typeName: 'Standing', void: false },
  ],
  event,
  promoter,
  mine: false,
  ...changes,
});

const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => act(openWallet));

test('at most 10 tickets of a type can be chosen', async () => {
  server.on('GET /events/harbour', event);
  await renderApp('/events/harbour/checkout');
  await screen.findByText('Choose your tickets');
  for (let tap = 0; tap < 11; tap++) await press('More: Standing');
  expect(screen.getByText('10 tickets')).toBeOnTheScreen();
  expect(screen.getByText('€300.00')).toBeOnTheScreen();
});

test('an order that timed out is sent again with the same key, also when it took the last seat', async () => {
  server.on('GET /events/harbour', event);
  server.on('POST /orders', () => {
    server.on('GET /events/harbour', {
      ...event,
      fromPriceCents: null,
      soldOut: true,
      ticketTypes: [{ ...standing, remaining: 0 }],
    });
    return timedOut;
  });
  await renderApp('/events/harbour/checkout?code=ab12');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Sanne Bakker');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'sanne@example.org');
  await press('More: Standing');
  await press('Order and pay');
  await screen.findByText('Sold out');

  server.on('POST /orders', { ...paidOrder('first'), secret: 'hush' });
  server.on('GET /orders/first', paidOrder('first'));
  await press('Order and pay');
  expect(await screen.findByRole('img', { name: 'QR code of ticket 1' })).toBeOnTheScreen();
  const [first, second] = server.callsTo('POST /orders');
  expect(first.body).toMatchObject({
    fighterLinkCode: 'AB12',
    lines: [{ ticketTypeId: 'standing', qty: 1 }],
  });
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(server.callsTo('GET /orders/first')[0].headers['order-secret']).toBe('hush');
});

test("signing out takes the account's tickets off the device, also those that it bought as a guest, and leaves the others", async () => {
  await keepOrder({ order: paidOrder('claimed'), secret: 'mine', ownerId: null, keptAt: 1 });
  await keepOrder({ order: paidOrder('guest'), secret: 'hush', ownerId: null, keptAt: 1 });
  await signIn();
  server.on('GET /me/orders', {
    items: ['claimed', 'own'].map((id) => paidOrder(id, { mine: true })),
    next: null,
  });
  await renderApp('/tickets');
  await waitFor(() => expect(Object.keys(useWallet.getState())).toEqual(['claimed', 'guest', 'own']));
  await act(signOut);
  expect(Object.keys(useWallet.getState())).toEqual(['guest']);
  await waitFor(async () => expect(await AsyncStorage.getItem('wallet:own')).toBeNull());
  expect(await AsyncStorage.getItem('wallet:claimed')).toBeNull();
  expect(await AsyncStorage.getItem('wallet:guest')).toContain('hush');
});

test("an expired login leaves the account's tickets ready for the door", async () => {
  await signIn();
  await keepOrder({ order: paidOrder('own'), ownerId: anAccount().id, keptAt: 1 });
  useSession.setState({ account: null });
  await renderApp('/orders/own');
  expect(await screen.findByText('ABCDE FGHJK')).toBeOnTheScreen();
  expect(server.callsTo('GET /orders/own')).toEqual([]);
});

test('a link with a wrong secret does not replace the right one', async () => {
  await keepOrder({ order: paidOrder('guest'), secret: 'hush', ownerId: null, keptAt: 1 });
  server.on('GET /orders/guest', refusal(404, 'not_found', 'Not found.'));
  await renderApp('/orders/guest#hus');
  await screen.findByText('This order is private');
  expect(useWallet.getState().guest.secret).toBe('hush');
});

test("ordering again after a failed payment keeps the fighter's code", async () => {
  const failed = paidOrder('first', { status: 'failed', failureReason: 'declined', tickets: [] });
  server.on('GET /events/harbour', event);
  server.on('POST /orders', { ...failed, status: 'pending', secret: 'hush' });
  server.on('GET /orders/first', failed);
  await signIn();
  await renderApp('/events/harbour/checkout?code=AB12');
  await screen.findByText('Choose your tickets');
  await press('More: Standing');
  await press('Order and pay');
  fireEvent.press(await screen.findByRole('button', { name: 'Order again' }));
  expect(await screen.findByLabelText('Fighter code (optional)')).toHaveDisplayValue('AB12');
});

async function fillIn() {
  server.on('GET /events/harbour', event);
  await renderApp('/events/harbour/checkout');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Sanne Bakker');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'sanne@example.org');
  await press('More: Standing');
  await press('More: Standing');
}
const dearer = { ...event, ticketTypes: [{ ...standing, priceCents: 4500 }] };
const sentTotals = () => server.callsTo('POST /orders').map(({ body }) => body.expectedTotalCents);

test('a price that rose is shown, and ordered only once it is accepted', async () => {
  await fillIn();
  server.on('GET /events/harbour', dearer);
  server.on('POST /orders', refusal(409, 'price_changed'));
  await press('Order and pay');
  await screen.findByText('Standing now costs €45.00 instead of €30.00.');
  expect(screen.queryByRole('button', { name: 'Order and pay' })).toBeNull();

  await press('Accept the change');
  expect(screen.getByText('€90.00')).toBeOnTheScreen();
  await press('Order and pay');
  await waitFor(() => expect(sentTotals()).toEqual([6000, 9000]));
  expect(server.callsTo('POST /orders')[1].body.buyerName).toBe('Sanne Bakker');
});

test('a type that was hidden is named before its tickets leave the order', async () => {
  await fillIn();
  server.on('GET /events/harbour', {
    ...event,
    ticketTypes: [{ ...standing, id: 'ring', name: 'Ringside' }],
  });
  await act(() => queryClient.invalidateQueries());
  await screen.findByText(/^Standing is no longer on sale, so the 2/);
  await press('Accept the change');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sanne Bakker');
  expect(screen.getByText('€0.00')).toBeOnTheScreen();
});

test('an order that timed out is sent again at its own price after a rise', async () => {
  await fillIn();
  server.on('GET /events/harbour', dearer);
  server.on('POST /orders', timedOut);
  await press('Order and pay');
  await screen.findByText('€45.00');
  await press('Order and pay');
  await waitFor(() => expect(sentTotals()).toEqual([6000, 6000]));
});

test.each([
  [true, /^Your order will count/, /^No fighter/],
  [false, /^No fighter at this gala has the code AB12/, /^Your order will count/],
])('a link promises credit only for a known code: %s', async (known, said, unsaid) => {
  server.on('GET /events/harbour', { ...event, timeZone: 'Europe/Amsterdam' });
  server.on('GET /events/harbour/link-code', { known });
  await renderApp('/events/harbour?code=AB12');
  await screen.findByText(said);
  expect(screen.queryByText(unsaid)).toBeNull();
});

test.each([
  ['cancelled', 3000, 'Still to be paid back to you', /refunded|^Paid back/i],
  ['refunded', 3000, /^The promoter will pay you back €30.00/, /refunded|^Paid back/i],
  ['partially_refunded', 3000, 'Not yet paid back', /^refunded|^Paid back/i],
  ['partially_refunded', 0, 'Partly refunded', /Not yet|Still to be/],
  ['refunded', 0, /^This order was refunded/, /due|Still to be/],
])('a %s order that is owed %i says only what was sent', async (status, owedCents, said, unsaid) => {
  const money = { refundedCents: 3000, repaidCents: 3000 - owedCents, owedCents };
  server.on('GET /orders/own', paidOrder('own', { status, tickets: [], ...money }));
  await renderApp('/orders/own#hush');
  await screen.findByText(said);
  expect(screen.queryAllByText(unsaid)).toEqual([]);
});

test('an expired order of a cancelled gala says so, and offers no new one', async () => {
  const cancelled = { ...event, status: 'cancelled' };
  server.on('GET /orders/own', paidOrder('own', { status: 'failed', tickets: [], event: cancelled }));
  await renderApp('/orders/own#hush');
  await screen.findByText('This gala has been cancelled');
  expect(screen.queryByRole('button', { name: 'Order again' })).toBeNull();
});

test.each([
  [{ status: 'failed', failureReason: 'expired' }, /^Already sent the money/],
  [{ status: 'cancelled', cancelledUnpaid: true }, /^Already sent the money/],
  [
    { status: 'pending', needsConfirmation: true, mailRefused: true },
    /refused, so this order holds no seats/,
  ],
])('an order that is %j says what its buyer can expect', async (standing, advice) => {
  server.on('GET /orders/guest', paidOrder('guest', { ...standing, receivedCents: 0, tickets: [] }));
  await renderApp('/orders/guest#hush');
  expect(await screen.findByText(advice)).toBeOnTheScreen();
  expect(screen.queryByText(/spam folder/)).toBeNull();
});

test('polling starts within a second and slows to 30 seconds', () => {
  expect([0, 11, 10_000].map(pollDelay)).toEqual([1000, 30_000, 30_000]);
});
