import { beforeEach, describe, expect, it } from 'vitest';

import { makeAccount } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { inboxOf } from '../support/notifications';
import { placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { camt, uploadStatement } from '../support/statements';

const server = useServer();
// A Monday. An order is due on Thursday at 11:00 in Amsterdam, and expires when Friday ends.
beforeEach(() => server.clock.set('2031-03-03T10:00:00Z'));
const shop = useShop(server);

async function sweepAt(moment: string) {
  server.clock.set(moment);
  await Promise.all([server.sweep(), server.sweep()]);
  await server.mailSent();
}

const remindersOf = ({ buyerEmail }: { buyerEmail: string }) =>
  server.mail.to(buyerEmail).filter(({ subject }) => subject?.startsWith('Reminder'));
const bodiesFor = async (...reader: Parameters<typeof inboxOf>) =>
  (await inboxOf(...reader)).map(({ body }) => body);

describe('before an order expires', () => {
  it('its buyer is reminded once, of what is still to pay', async () => {
    const buyer = await makeAccount(server);
    const [short, paid] = [await shop.place(), await shop.sell()];
    const own = await placeOrder(buyer, shop.gala, { buyerEmail: buyer.email });
    await shop.pay(short, 1000);
    await sweepAt('2031-03-05T09:00:00Z');
    expect(remindersOf(short)).toEqual([]);
    await sweepAt('2031-03-05T11:00:00Z');
    await sweepAt('2031-03-06T11:00:00Z');
    expect(remindersOf(short)).toMatchObject([
      { text: expect.stringMatching(new RegExp(`€50.00[^]*${short.paymentRef}`)) },
    ]);
    expect([remindersOf(paid), remindersOf(own)]).toEqual([[], []]);
    expect(await bodiesFor(buyer, 'payment')).toEqual([expect.stringContaining('still needs €60.00')]);
  });

  it('its promoter is reminded once, of the orders that were placed since the last statement', async () => {
    await shop.place();
    await ok(uploadStatement(shop.promoter, camt([])));
    await Promise.all([shop.place(), shop.place()]);
    await sweepAt('2031-03-07T07:00:00Z');
    expect(await bodiesFor(shop.promoter, 'payment')).toEqual([]);
    await sweepAt('2031-03-07T08:30:00Z');
    await sweepAt('2031-03-07T20:00:00Z');
    expect(await inboxOf(shop.promoter, 'payment')).toMatchObject([
      { body: expect.stringMatching(/^2 unpaid orders/), link: '/promoter/statements' },
    ]);
  });
});

describe('more time', () => {
  it('keeps the seats held, also when the gala moves, and tells and reminds the buyer', async () => {
    const order = await shop.place();
    await sweepAt('2031-03-05T11:00:00Z');
    const seen = { days: 7, expectedDueAt: order.payment.dueAt };
    const { payment, history } = await ok(shop.act(order, 'extend', seen));
    expect(payment.dueAt).toMatch(/^2031-03-13T10:00/);
    expect(history.at(-1)).toMatchObject({
      step: 'extended',
      until: payment.dueAt,
      byName: expect.any(String),
    });
    expect(await refusal(shop.act(order, 'extend', seen))).toBe('409 deadline_changed');
    await server.mail.waitFor(order.buyerEmail, /More time to pay[^]*13/);

    const gala = await ok(shop.promoter.get(`/galas/${shop.gala.id}`));
    await ok(shop.promoter.put(`/galas/${gala.id}`, { ...gala, startsAt: '2031-05-01T18:00:00Z' }));
    await sweepAt('2031-03-14T22:00:00Z');
    expect(await shop.read(order)).toMatchObject({ status: 'pending', payment: { dueAt: payment.dueAt } });
    expect(remindersOf(order)).toHaveLength(2);
    await sweepAt('2031-03-14T23:30:00Z');
    expect(await refusal(shop.act(order, 'extend', { days: 1 }))).toBe('409 not_waiting');
  });

  it('ends at the start of the gala', async () => {
    const order = await shop.place();
    expect((await ok(shop.act(order, 'extend', { days: 30 }))).payment.dueAt).toBe(shop.gala.startsAt);
    expect(await refusal(shop.act(order, 'extend', { days: 1 }))).toBe('409 no_more_time');
  });
});
