import { describe, expect, it } from 'vitest';

import { makeEntry } from '../support/board';
import { Client, ok, refusal } from '../support/client';
import { editGala, makeGala } from '../support/galas';
import { orderFields, withKey } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';

const server = useServer();
const shop = useShop(server);

const unpaid = { receivedCents: 0, refundedCents: 0, repaidCents: 0 };
const paid = { ...unpaid, receivedCents: 6000 };

async function changeStanding(changes: object) {
  const [standing, ...others] = (await ok(shop.promoter.get(`/galas/${shop.gala.id}`))).ticketTypes;
  await ok(editGala(shop.promoter, shop.gala.id, { ticketTypes: [{ ...standing, ...changes }, ...others] }));
}

const order = (body: object, headers?: Record<string, string>) =>
  new Client(server.url).post('/orders', body, headers);
const sell = (body: object, headers?: Record<string, string>) =>
  shop.promoter.post(`/galas/${shop.gala.id}/sales`, { method: 'cash', ...body }, headers);

describe.each([
  ['an order', order],
  ['a sale', sell],
])('%s with an expected total', (_, send) => {
  it.each([
    [4500, '€90.00'],
    [2000, '€40.00'],
  ])('takes no seat once the price is %i, and names both totals', async (priceCents, total) => {
    await changeStanding({ priceCents });
    const { status, body } = await send(orderFields(shop.gala, { expectedTotalCents: 6000 }));

    expect([status, body.code]).toEqual([409, 'price_changed']);
    expect(body.message).toContain(`${total} instead of €60.00`);
    expect(await shop.stock()).toEqual({ sold: 0, held: 0 });
    const again = await ok(send(orderFields(shop.gala, { expectedTotalCents: 2 * priceCents })));
    expect(again.totalCents).toBe(2 * priceCents);
  });

  it('is answered at its first price when it is repeated after a rise', async () => {
    const [body, key] = [orderFields(shop.gala, { expectedTotalCents: 6000 }), withKey()];
    const { id } = await ok(send(body, key));
    await changeStanding({ priceCents: 4500 });

    expect(await ok(send(body, key))).toMatchObject({ id, totalCents: 6000 });
  });
});

it('a changed price refuses only those in a batch who expected another', async () => {
  const answers = await Promise.all(
    [6000, 0, undefined, 5999].map((expectedTotalCents) =>
      order(orderFields(shop.gala, { expectedTotalCents })),
    ),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 409, 200, 409]);
});

it('a type that was hidden is no longer on sale online, and still is at the box office', async () => {
  await changeStanding({ hidden: true });
  const body = orderFields(shop.gala, { expectedTotalCents: 6000 });

  expect(await refusal(order(body))).toBe('409 type_withdrawn');
  await ok(sell(body));
  await ok(sell({ ...body, method: 'complimentary', expectedTotalCents: 0 }));
});

type Write = (id: string, expected?: object) => ReturnType<Client['post']>;
const inBulk =
  (path: string): Write =>
  (id, expected) =>
    shop.promoter.post(path, { orderIds: [id], expected: expected && { [id]: expected } });

describe.each<[string, Write]>([
  ['a transfer', (id, expected) => shop.act({ id }, 'payments', { amountCents: 6000, expected })],
  ['cash', (id, expected) => shop.act({ id }, 'payments', { amountCents: 6000, method: 'cash', expected })],
  ['cancelling', (id, expected) => shop.act({ id }, 'cancel', expected && { expected })],
  ['marking a selection paid', inBulk('/orders/payments')],
  ['cancelling a selection', inBulk('/orders/cancellations')],
])('%s', (_, write) => {
  it.each([
    [2000, '€20.00'],
    [6000, '€60.00'],
  ])('changes nothing if %i came in unseen, and names it', async (cents, amount) => {
    const placed = await shop.place();
    const before = await shop.pay(placed, cents);
    const { status, body } = await write(placed.id, unpaid);

    expect([status, body.code]).toEqual([409, 'paid_meanwhile']);
    expect(body.message).toContain(`${amount} (${placed.number})`);
    expect(await ok(shop.promoter.get(`/orders/${placed.id}`))).toEqual(before);
  });

  it.each([{ ...unpaid, receivedCents: 2000 }, undefined])('acts when it expects %o', async (expected) => {
    const placed = await shop.place();
    await shop.pay(placed, 2000);
    await ok(write(placed.id, expected));

    expect((await shop.read(placed)).status).not.toBe('pending');
  });
});

it('of several who mark one order paid at once, one counts', async () => {
  const placed = await shop.place();
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => shop.act(placed, 'payments', { amountCents: 6000, expected: unpaid })),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(await shop.read(placed)).toMatchObject({ receivedCents: 6000, owedCents: 0 });
});

it('a repeated payment or cancellation is not refused for its own money', async () => {
  const [placed, key] = [await shop.place(), withKey()];
  const payment = { amountCents: 6000, expected: unpaid };
  await ok(shop.act(placed, 'payments', payment, key));
  expect(await ok(shop.act(placed, 'payments', payment, key))).toMatchObject({ receivedCents: 6000 });

  await ok(shop.act(placed, 'cancel', { expected: paid }));
  expect(await ok(shop.act(placed, 'cancel', { expected: paid }))).toMatchObject({ owedCents: 6000 });
});

it('one order with unseen money stops a whole selection, whose refusal names five at most', async () => {
  const orders = await Promise.all(Array.from({ length: 8 }, () => shop.place()));
  await Promise.all(orders.slice(1).map((each) => shop.pay(each, 100)));
  const { body } = await shop.promoter.post('/orders/cancellations', {
    orderIds: orders.map(({ id }) => id),
    expected: Object.fromEntries(orders.map(({ id }) => [id, unpaid])),
  });

  expect(body.message).toMatch(/: (€1\.00 \(\w+\), ){5}\+2\.$/);
  expect(await shop.stock()).toEqual({ sold: 0, held: 16 });
});

it('a refund waits until another refund, a repayment or a second payment has been seen', async () => {
  const sold = await shop.sell();
  const refund = (expected: object) => shop.act(sold, 'refund', { amountCents: 2000, expected });
  await ok(refund(paid));
  expect((await refund(paid)).body).toMatchObject({
    code: 'refunded_meanwhile',
    message: expect.stringContaining('€20.00'),
  });

  const repaid = await ok(shop.act(sold, 'repayments', { amountCents: 2000 }));
  expect(repaid).toMatchObject({ refundedCents: 2000, repaidCents: 2000, owedCents: 0 });
  expect(await refusal(refund({ ...paid, refundedCents: 2000 }))).toBe('409 refunded_meanwhile');
  await shop.pay(sold, 6000);
  expect(await refusal(refund({ receivedCents: 6000 }))).toBe('409 paid_meanwhile');
  expect((await shop.read(sold)).refundedCents).toBe(2000);
});

it('an order whose tickets are all void is not resent, nor said to be', async () => {
  const sold = await shop.sell();
  const ticketIds = sold.tickets.map(({ id }) => id);
  const { history } = await ok(shop.act(sold, 'refund', { amountCents: 1000, ticketIds }));

  for (const body of [{}, { buyerEmail: 'other@example.org' }])
    expect(await refusal(shop.act(sold, 'resend', body))).toBe('409 nothing_to_resend');
  expect((await ok(shop.promoter.get(`/orders/${sold.id}`))).history).toEqual(history);
});

it('a link code is known only at its own gala, however it is typed', async () => {
  const { linkCode } = await makeEntry(server, shop.gala);
  const other = await makeGala(server, shop.promoter);
  const check = (gala: { id: string }, code: string) =>
    ok(new Client(server.url).get(`/events/${gala.id}/link-code?code=${code}`));

  expect(await check(shop.gala, linkCode.toLowerCase())).toEqual({ known: true });
  expect(await check(shop.gala, 'NOSUCH')).toEqual({ known: false });
  expect(await check(other, linkCode)).toEqual({ known: false });
});

it('a refused mail is marked only while resending can help', async () => {
  const [kept, cancelled, voided] = [await shop.sell(), await shop.sell(), await shop.sell()];
  await ok(shop.act(cancelled, 'cancel'));
  await ok(shop.act(voided, 'refund', { amountCents: 1000, ticketIds: voided.tickets.map(({ id }) => id) }));
  await server.mailSent();
  await server.ctx.db
    .updateTable('orders')
    .set({ mailRefusedAt: server.clock.now().toISOString() })
    .where('eventId', '=', shop.gala.id)
    .execute();
  async function expectMarked(ids: string[]) {
    const list = async (query: string) => (await ok(shop.promoter.get(`/orders${query}`))).items;
    const marked = (orders) => orders.filter((each) => each.mailRefused).map(({ id }) => id);
    expect((await list('?mail=refused')).map(({ id }) => id)).toEqual(ids);
    expect(marked(await list(''))).toEqual(ids);
    expect(marked(await Promise.all([kept, cancelled, voided].map(shop.read)))).toEqual(ids);
  }
  const startHoursAgo = (hours: number) =>
    server.ctx.db
      .updateTable('events')
      .set({ startsAt: new Date(server.clock.now().getTime() - hours * 3_600_000).toISOString() })
      .where('id', '=', shop.gala.id)
      .execute();

  await expectMarked([kept.id]);
  await startHoursAgo(1);
  await expectMarked([kept.id]);
  await startHoursAgo(25);
  await expectMarked([]);
});
