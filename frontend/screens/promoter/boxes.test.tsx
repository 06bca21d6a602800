import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { queryClient } from '@/api/query-cache';
import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';
import { refusal, server, timedOut } from '@/test/server';
import { streams } from '@/test/streams';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const READ = 'GET /galas/harbour/boxes';
const gala = {
  id: 'harbour',
  name: 'Harbour Fight Night',
  startsAtLocal: '2099-03-06T19:30:00',
  currency: 'EUR',
  status: 'published',
  ticketsOnSale: true,
};

/** Each version has sold as many tickets as its number. */
function snapshot(version: number, changes = {}) {
  const stock = {
    capacity: 100,
    sold: version,
    held: 0,
    remaining: 100 - version,
    scanned: 0,
    revenueCents: 3000 * version,
  };
  const takings = { tickets: 0, revenueCents: 0 };
  return {
    ...{ eventId: 'harbour', version, readAt: '2099-03-01T10:00:00Z', currency: 'EUR', gala },
    boxes: [{ ...stock, ticketTypeId: 'standing', name: 'Standing', priceCents: 3000, ...changes }],
    ...{ totals: stock, today: takings, lastHour: { ...takings, steps: [] }, latestOrders: [] },
  };
}

const expectSold = (sold: number) =>
  within(screen.getByLabelText('Standing')).findByLabelText(`Sold: ${sold} / 100`);
const heldVersion = () => queryClient.getQueryData<any>(['galas', 'boxes', 'harbour']).version;

async function open(page = 'boxes') {
  await signIn(anAccount(['promoter']));
  server.on('GET /notifications', { items: [], next: null });
  server.on('GET /notifications/unread', { count: 0, lastSeq: 0 });
  server.on(READ, snapshot(5));
  await renderApp(`/promoter/galas/harbour/${page}`);
  await screen.findByText('Standing');
  await waitFor(() => expect(streams.opened.at(-1)?.url).toContain('?gala=harbour'));
  return (version: number, changes = {}) =>
    act(async () => streams.opened.at(-1)!.send('boxes', snapshot(version, changes)));
}

describe('the ticket boxes', () => {
  it('follow the stream, say Live, and keep the screen awake', async () => {
    const send = await open();
    expect(screen.getByText('Reconnecting')).toBeTruthy();
    await send(92);
    await expectSold(92);
    expect(await screen.findByText('Live')).toBeTruthy();
    expect(screen.getByText('Nearly sold out')).toBeTruthy();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });

  it('show a new figure in the same frame as the rest, and none in between', async () => {
    const send = await open();
    await send(92);
    await screen.findByText('Nearly sold out');
    const box = within(screen.getByLabelText('Standing'));
    expect(box.getByLabelText('Sold: 92 / 100')).toBeOnTheScreen();
    expect(box.getByLabelText('Revenue: €2,760.00')).toBeOnTheScreen();
  });

  it('do not step back to an older version from the stream', async () => {
    const send = await open();
    await send(9);
    await send(7);
    expect(heldVersion()).toBe(9);
    await expectSold(9);
  });

  it('do not step back when a poll answers after the stream overtook it', async () => {
    const send = await open();
    let answer = (_: object) => {};
    server.on(READ, () => new Promise((resolve) => (answer = resolve)));
    const calls = server.callsTo(READ).length;
    const polled = queryClient.refetchQueries({ queryKey: ['galas', 'boxes'] });
    await waitFor(() => expect(server.callsTo(READ).length).toBeGreaterThan(calls));
    await send(9);
    await act(async () => {
      answer(snapshot(6));
      await polled;
    });
    expect(heldVersion()).toBe(9);
  });

  it('do not step back when the reply to a pause is older than the stream', async () => {
    const send = await open();
    const PAUSE = 'PATCH /galas/harbour/boxes/standing';
    server.on(PAUSE, snapshot(6, { paused: true }));
    await send(9);
    const calls = server.callsTo(READ).length;
    fireEvent.press(screen.getByRole('button', { name: 'Pause: Standing' }));
    await waitFor(() => expect(server.callsTo(READ).length).toBeGreaterThan(calls));
    expect(server.callsTo(PAUSE)[0]!.body).toEqual({ paused: true });
    expect(heldVersion()).toBe(9);
  });

  it('stop saying Live when the stream is open but the figures cannot be read', async () => {
    const send = await open();
    await send(6);
    await screen.findByText('Live');
    server.on(READ, refusal(500, 'server_fault'));
    await act(() => queryClient.refetchQueries({ queryKey: ['galas', 'boxes'] }));
    await screen.findByText(/^Last updated/);
    expect(screen.queryByText('Live')).toBeNull();
  });
});

describe('the box office', () => {
  it('shows a price that rose during a sale before it can be sold', async () => {
    const send = await open('box-office');
    fireEvent.press(screen.getByRole('button', { name: /^More: Standing/ }));
    await send(6, { priceCents: 4500 });
    await screen.findByText('Standing now costs €45.00 instead of €30.00.');
    expect(screen.queryByRole('button', { name: /^Sell/ })).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Accept the change' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Sell 1 ticket · €45.00' }));
    await waitFor(() =>
      expect(server.callsTo('POST /galas/:id/sales')[0]?.body.expectedTotalCents).toBe(4500),
    );
    await screen.findByRole('button', { name: /^Sell/, busy: false });
  });

  it('keeps a sale that timed out, and sends it again under the same key', async () => {
    await open('box-office');
    const SELL = 'POST /galas/harbour/sales';
    server.on(SELL, timedOut);
    fireEvent.press(screen.getByRole('button', { name: /^More: Standing/ }));
    for (const tries of [1, 2]) {
      fireEvent.press(await screen.findByRole('button', { name: 'Sell 1 ticket · €30.00', disabled: false }));
      await waitFor(() => expect(server.callsTo(SELL)).toHaveLength(tries));
      await screen.findByRole('button', { name: /^Sell/, busy: false });
    }
    const [first, second] = server.callsTo(SELL);
    expect(first!.body).toMatchObject({ method: 'cash', lines: [{ ticketTypeId: 'standing', qty: 1 }] });
    expect(second!.headers['Idempotency-Key']).toBe(first!.headers['Idempotency-Key']);
  });
});
