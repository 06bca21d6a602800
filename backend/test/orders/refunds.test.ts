import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { newAddress, PASSWORD } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { editGala } from '../support/galas';
import { orderFields, withKey } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';

const server = useServer();
const shop = useShop(server);

const refund = (order: { id: string }, amountCents: number, ticketIds?: string[]) =>
  shop.act(order, 'refund', { amountCents, ticketIds });
const voids = (order: { tickets: { void: boolean }[] }) => order.tickets.map((ticket) => ticket.void);
const owed = async () => (await ok(shop.promoter.get('/promoter/owed'))).items;

/** Two standing at €30 and one ringside at €75. */
const sellMixed = () =>
  shop.sell({
    lines: [...orderFields(shop.gala).lines, ...orderFields(shop.gala, { type: 1, qty: 1 }).lines],
  });

describe('a refund', () => {
  it('of €20 on €60 is partial and voids nothing, and €50 more is refused', async () => {
    const order = await shop.sell();
    const refunded = await ok(refund(order, 2000));

    expect(refunded).toMatchObject({ status: 'partially_refunded', refundedCents: 2000, owedCents: 2000 });
    expect(voids(refunded)).toEqual([false, false]);
    expect(await refund(order, 5000)).toMatchObject({
      status: 409,
      body: { code: 'refund_over_limit', message: 'At most €40.00 can still be refunded.' },
    });
    expect(await shop.stock()).toEqual({ sold: 2, held: 0 });
    await server.mail.waitFor(order.buyerEmail, /refunding €20.00/);
  });

  it('of €20 sent twice with one key refunds €20', async () => {
    const [order, key] = [await shop.sell(), withKey()];
    const send = (amountCents: number) => shop.act(order, 'refund', { amountCents }, key);
    const [first, second] = await Promise.all([ok(send(2000)), ok(send(2000))]);

    expect(second).toEqual(first);
    expect(first).toMatchObject({ refundedCents: 2000, refunds: [{ amountCents: 2000, sentAt: null }] });
    expect(await refusal(send(1000))).toBe('409 key_reused');
  });

  it('never passes the limit when several come at once', async () => {
    const order = await shop.sell();
    const answers = await Promise.all(Array.from({ length: 6 }, () => refund(order, 2500)));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409, 409, 409]);
  });

  it('counts against the type of the ticket that it voids, and frees that seat', async () => {
    const order = await sellMixed();
    const ringside = order.tickets[2].id;

    expect(voids(await ok(refund(order, 7000, [ringside])))).toEqual([false, false, true]);
    expect(await shop.revenues()).toEqual([6000, 500]);
    expect(await shop.stock(1)).toEqual({ sold: 0, held: 0 });
    expect(await refusal(refund(order, 100, [ringside]))).toBe('409 ticket_already_void');
    expect(await refusal(refund(order, 100, [(await shop.sell()).tickets[0].id]))).toBe('422 unknown_ticket');
  });

  it('otherwise counts against the lines in proportion, and the last one voids all', async () => {
    const order = await sellMixed();
    await ok(refund(order, 1000));
    expect(await shop.revenues()).toEqual([6000 - 444, 7500 - 556]);

    const refunded = await ok(refund(order, 12_500));
    expect([refunded.status, voids(refunded)]).toEqual(['refunded', [true, true, true]]);
    expect(await shop.revenues()).toEqual([0, 0]);
  });

  it('needs a paid order and an amount', async () => {
    expect(await refusal(refund(await shop.place(), 1000))).toBe('409 not_paid');
    for (const amount of [0, -5, 10.5])
      expect(await refusal(refund(await shop.sell(), amount))).toBe('422 bad_input');
  });

  it('is owed until it is marked sent, and counts against the limit either way', async () => {
    const order = await shop.sell();
    await ok(refund(order, 2000));
    await shop.pay(order, 500);
    expect(await owed()).toMatchObject([{ id: order.id, owedCents: 2500, eventName: shop.gala.name }]);

    expect(await refusal(shop.act(order, 'repayments', { amountCents: 2000 }))).toBe('409 owed_differs');
    const repaid = await ok(shop.act(order, 'repayments', { amountCents: 2500 }));
    expect(repaid).toMatchObject({
      owedCents: 0,
      refundedCents: 2000,
      refunds: [{ sentAt: expect.any(String) }],
    });
    expect(await owed()).toEqual([]);
    expect(await refusal(refund(order, 4001))).toBe('409 refund_over_limit');
  });
});

describe('cancelling', () => {
  it('a pending order frees its seats, tells the buyer, and owes back a part payment', async () => {
    const order = await shop.place();
    await shop.pay(order, 1500);

    expect(await ok(shop.act(order, 'cancel'))).toMatchObject({
      status: 'cancelled',
      owedCents: 1500,
      refundedCents: 0,
    });
    expect(await shop.stock()).toEqual({ sold: 0, held: 0 });
    expect((await server.mail.waitFor(order.buyerEmail, /was cancelled/)).text).toContain(
      'pay you back €15.00',
    );
  });

  it('a paid order refunds the rest, once', async () => {
    const order = await shop.sell();
    await ok(refund(order, 2000));
    await ok(shop.act(order, 'cancel'));
    const again = await ok(shop.act(order, 'cancel'));

    expect(again).toMatchObject({
      status: 'cancelled',
      owedCents: 6000,
      refunds: [{ amountCents: 2000 }, { amountCents: 4000 }],
    });
    expect(voids(again)).toEqual([true, true]);
    expect(await shop.stock()).toEqual({ sold: 0, held: 0 });
  });

  it('in bulk touches only unpaid orders', async () => {
    const [chosen, paid] = [await shop.place(), await shop.sell(), await shop.place(), await shop.place()];

    expect(await ok(shop.promoter.post('/orders/cancellations', { orderIds: [chosen.id, paid.id] }))).toEqual(
      { changed: 1, skipped: 1 },
    );
    expect(await ok(shop.promoter.post(`/galas/${shop.gala.id}/cancel-unpaid`))).toEqual({
      changed: 2,
      skipped: 0,
    });
    expect(await shop.stock()).toEqual({ sold: 2, held: 0 });
  });

  it('is refused once the gala has started, but a refund is not', async () => {
    const order = await shop.sell();
    server.clock.set(shop.gala.startsAt);

    expect(await refusal(shop.act(order, 'cancel'))).toBe('409 cancel_too_late');
    expect((await ok(refund(order, 6000))).status).toBe('refunded');
  });
});

describe('a gala’s orders follow', () => {
  it('its cancellation, of which each buyer hears once', async () => {
    const buyerEmail = newAddress();
    const orders = [
      await shop.sell({ buyerEmail }),
      await shop.sell({ buyerEmail, type: 1 }),
      await shop.place(),
    ];
    await server.mailSent();
    const mailedBefore = server.mail.to(buyerEmail).length;
    for (let time = 0; time < 2; time++) await ok(shop.promoter.post(`/galas/${shop.gala.id}/cancel`));
    await server.mailSent();

    expect(await Promise.all(orders.map(shop.read))).toMatchObject(
      [6000, 15_000, 0].map((owedCents) => ({ status: 'cancelled', owedCents })),
    );
    expect(server.mail.to(buyerEmail).slice(mailedBefore)).toMatchObject([
      {
        subject: `${shop.gala.name} has been cancelled`,
        text: expect.stringContaining('pay you back €210.00'),
      },
    ]);
    await server.mail.waitFor(orders[2].buyerEmail, /has been cancelled/);
    expect(await refusal(server.guest().post('/orders', orderFields(shop.gala)))).toBe('409 gala_cancelled');
  });

  it('its new date, which moves their deadlines and is mailed once', async () => {
    const buyerEmail = newAddress();
    const [pending] = [await shop.place({ buyerEmail }), await shop.sell({ buyerEmail })];
    const startsAt = addDays(server.clock.now(), 1).toISOString();
    await ok(editGala(shop.promoter, shop.gala.id, { startsAt }));
    await ok(editGala(shop.promoter, shop.gala.id, { name: 'Renamed' }));
    await server.mailSent();

    expect(server.mail.to(buyerEmail).filter(({ subject }) => subject?.includes('new date'))).toHaveLength(1);
    expect((await shop.read(pending)).payment.dueAt).toBe(startsAt);
    server.clock.advance({ hours: 49 });
    await server.sweep();
    expect((await shop.read(pending)).status).toBe('failed');
  });
});

it('a promoter cannot delete their account with paid orders on a coming gala, nor with money owed', async () => {
  const leave = () => shop.promoter.delete('/me', { password: PASSWORD });
  const order = await shop.sell();
  expect(await refusal(leave())).toBe('409 has_paid_orders');
  expect((await ok(shop.promoter.get(`/galas/${shop.gala.id}`))).status).toBe('published');

  await ok(shop.act(order, 'cancel'));
  expect(await refusal(leave())).toBe('409 owes_refunds');

  await ok(shop.act(order, 'repayments', { amountCents: 6000 }));
  await ok(leave());
  expect((await shop.read(order)).status).toBe('cancelled');
});
