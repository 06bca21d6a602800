import { randomInt } from 'node:crypto';

import { formatAtVenue } from '@csm/contract/rules/venue-time';
import { addDays, addHours } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';

import { makeAccount, newAddress, PASSWORD } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { backdateGala, editGala, IBAN, makeGala, makePromoter } from '../support/galas';
import { confirmToken, openOrder, orderFields, placeOrder, stockOf, withKey } from '../support/orders';
import { expectFiguresToMatchOrders } from '../support/recount';
import { useServer } from '../support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
beforeAll(async () => void (promoter = await makePromoter(server)));

type Placed = { id: string; buyerEmail: string };

const galaWith = (...ticketTypes: object[]) =>
  makeGala(server, promoter, {
    ticketTypes: ticketTypes.map((type, index) => ({
      name: `Block ${index + 1}`,
      priceCents: 3000,
      capacity: 100,
      ...type,
    })),
  });

const askEveryone = (gala: { id: string }, confirmByMail = true) =>
  ok(promoter.put(`/galas/${gala.id}/holds`, { confirmByMail }));

async function strictGala(type: object = {}) {
  const gala = await galaWith(type);
  await askEveryone(gala);
  return gala;
}

const from = (address: string) => server.guest({ 'x-forwarded-for': address });
const newSite = () => `2001:db8:${randomInt(1, 65_536).toString(16)}`;
const tagged = (address: string, tag: number) => address.replace('@', `+${tag}@`);
const confirm = async (order: Placed) =>
  server.guest().post(`/orders/${order.id}/confirm`, { token: await confirmToken(server, order) });
const pay = (order: Placed, amountCents: number) =>
  ok(promoter.post(`/orders/${order.id}/payments`, { amountCents }));
const read = (order: Placed) => ok(promoter.get(`/orders/${order.id}`));
const sell = (gala: Parameters<typeof orderFields>[0], qty: number) =>
  ok(promoter.post(`/galas/${gala.id}/sales`, { lines: orderFields(gala, { qty }).lines, method: 'cash' }));

describe('past its network’s share, an order', () => {
  it('holds nothing and shows no payment details until its mailed link is used', async () => {
    const gala = await galaWith({ capacity: 800 });
    const wifi = server.guest();
    for (let order = 0; order < 4; order++)
      expect((await placeOrder(wifi, gala, { qty: 10 })).needsConfirmation).toBe(false);

    const late = await placeOrder(wifi, gala);
    expect(late).toMatchObject({ status: 'pending', needsConfirmation: true, payment: null });
    expect(JSON.stringify(await ok(openOrder(server, late)))).not.toContain(IBAN);
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 40 });
    expect((await placeOrder(server, gala)).needsConfirmation).toBe(false);

    const confirmed = await ok(confirm(late));
    expect(confirmed).toMatchObject({
      needsConfirmation: false,
      dueCents: 6000,
      payment: { iban: IBAN },
      secret: late.secret,
    });
    expect(await ok(confirm(late))).toEqual(confirmed);
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 44 });
    await server.mail.waitFor(late.buyerEmail, /How to pay/);
    expect(server.mail.to(late.buyerEmail)).toHaveLength(2);
    await expectFiguresToMatchOrders(server.ctx.db, gala.id);
  });

  it('counts free seats too, and makes room when one is paid', async () => {
    const gala = await galaWith({}, { priceCents: 0 });
    const wifi = server.guest();
    const unpaid = await placeOrder(wifi, gala, { qty: 10 });
    for (let order = 0; order < 2; order++) await placeOrder(wifi, gala, { qty: 10, type: 1 });

    const free = await placeOrder(wifi, gala, { type: 1 });
    expect(free).toMatchObject({ status: 'pending', needsConfirmation: true, tickets: [] });
    expect(await ok(confirm(free))).toMatchObject({ status: 'paid', tickets: [{}, {}] });
    await pay(unpaid, 30_000);
    expect((await placeOrder(wifi, gala)).needsConfirmation).toBe(false);
  });

  it('is placed and mailed once when it is sent twice', async () => {
    const gala = await strictGala();
    const [body, key] = [orderFields(gala), withKey()];
    const first = await ok(server.guest().post('/orders', body, key));

    expect(await ok(server.guest().post('/orders', body, key))).toEqual(first);
    await server.mailSent();
    expect(server.mail.to(first.buyerEmail)).toHaveLength(1);
  });

  it('is confirmed by neither its secret, another order’s token, nor that of a corrected address', async () => {
    const gala = await strictGala();
    const [order, other] = [await placeOrder(server, gala), await placeOrder(server, gala)];
    const replaced = await confirmToken(server, order);
    const buyerEmail = newAddress();
    await ok(promoter.post(`/orders/${order.id}/resend`, { buyerEmail }));

    for (const token of [order.secret, await confirmToken(server, other), replaced]) {
      expect(await refusal(server.guest().post(`/orders/${order.id}/confirm`, { token }))).toBe(
        '422 bad_order_link',
      );
    }
    await ok(confirm({ id: order.id, buyerEmail }));
  });

  it('gets the last seats only if its buyer is first, and can try again when they come back', async () => {
    const gala = await strictGala({ capacity: 2 });
    const orders = await Promise.all(Array.from({ length: 6 }, () => placeOrder(server, gala)));
    await server.mailSent();
    const answers = await Promise.all(orders.map((order) => refusal(confirm(order))));

    expect(answers.toSorted()).toEqual(['200 undefined', ...Array(5).fill('409 sold_out')]);
    await ok(promoter.post(`/orders/${orders[answers.indexOf('200 undefined')].id}/cancel`));
    await ok(confirm(orders[answers.indexOf('409 sold_out')]));
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 2 });
  });

  it('cannot be confirmed once the shop has closed or the order was cancelled', async () => {
    const gala = await strictGala();
    const [order, cancelled] = [await placeOrder(server, gala), await placeOrder(server, gala)];
    await server.mailSent();
    await ok(promoter.post(`/orders/${cancelled.id}/cancel`));
    expect(await refusal(confirm(cancelled))).toBe('409 confirm_too_late');
    await ok(editGala(promoter, gala.id, { ticketsOnSale: false }));
    expect(await refusal(confirm(order))).toBe('409 sales_closed');
  });

  it('takes money as an expired order does', async () => {
    const gala = await strictGala({ capacity: 4 });
    const [first, part, last] = [
      await placeOrder(server, gala),
      await placeOrder(server, gala),
      await placeOrder(server, gala),
    ];
    expect(await ok(promoter.post('/orders/payments', { orderIds: [first.id] }))).toEqual({
      changed: 0,
      skipped: 1,
    });
    expect(await pay(first, 6000)).toMatchObject({ status: 'paid', needsConfirmation: false, owedCents: 0 });
    expect(await pay(part, 1000)).toMatchObject({ status: 'pending', owedCents: 1000, payment: null });
    expect(await ok(confirm(part))).toMatchObject({ owedCents: 0, dueCents: 5000 });

    expect(await pay(last, 6000)).toMatchObject({ status: 'pending', tickets: [], owedCents: 6000 });
    expect(await stockOf(promoter, gala)).toEqual({ sold: 2, held: 2 });
    await ok(promoter.post(`/orders/${part.id}/cancel`));
    expect(await ok(confirm(last))).toMatchObject({ status: 'paid', owedCents: 0 });
    await expectFiguresToMatchOrders(server.ctx.db, gala.id);
  });

  it('is mailed the end of its link, which a near start brings forward', async () => {
    const gala = await strictGala();
    const until = (moment: Date) => `until ${formatAtVenue(moment.toISOString(), gala.timeZone, 'en')}`;
    const mailOf = async (order: Placed) =>
      (await server.mail.waitFor(order.buyerEmail, /Confirm your order/)).text?.replaceAll('\n', ' ');
    const early = await placeOrder(server, gala);
    expect(await mailOf(early)).toContain(until(addHours(early.createdAt, 24)));

    const start = addHours(server.clock.now(), 2);
    await ok(editGala(promoter, gala.id, { startsAt: start.toISOString() }));
    expect(await mailOf(await placeOrder(server, gala))).toContain(until(start));
  });

  it('is not called valid when its gala moves, and hides no order that is', async () => {
    const gala = await galaWith({});
    const held = await placeOrder(server, gala);
    await askEveryone(gala);
    await placeOrder(server, gala, { buyerEmail: held.buyerEmail });
    const waiting = await placeOrder(server, gala);
    await ok(editGala(promoter, gala.id, { startsAt: addDays(server.clock.now(), 90).toISOString() }));
    await server.mailSent();
    const news = ({ buyerEmail }: Placed) =>
      server.mail.to(buyerEmail).flatMap(({ subject, text }) => (subject?.includes('new date') ? text : []));

    expect(news(held)).toEqual([expect.stringContaining(`/orders/${held.id}#`)]);
    expect(news(waiting)).toEqual([expect.stringContaining(`/orders/${waiting.id}/confirm#`)]);
    expect(news(waiting)[0]).not.toContain('stays valid');
  });

  it('skips the step for an account with a confirmed address, five times', async () => {
    const gala = await strictGala();
    const [verified, unverified] = [
      await makeAccount(server),
      await makeAccount(server, { verified: false }),
    ];
    const needs = [];
    for (let order = 0; order < 6; order++) needs.push((await placeOrder(verified, gala)).needsConfirmation);

    expect(needs).toEqual([false, false, false, false, false, true]);
    expect((await placeOrder(unverified, gala)).needsConfirmation).toBe(true);
    await askEveryone(gala, false);
    expect((await placeOrder(unverified, gala)).needsConfirmation).toBe(false);
  });
});

describe('one mailbox', () => {
  it('on nine neighbouring /64s holds 50 of 900 seats, even if it confirms every order', async () => {
    const gala = await galaWith({ capacity: 900 });
    const [address, site] = [newAddress(), newSite()];
    const answers = await Promise.all(
      Array.from({ length: 90 }, (_, tag) =>
        from(`${site}:${tag % 9}::1`).post(
          '/orders',
          orderFields(gala, { qty: 10, buyerEmail: tagged(address, tag) }),
        ),
      ),
    );
    const taken = answers.filter(({ status }) => status === 200).map(({ body }) => body);

    expect(taken).toHaveLength(5);
    expect(answers.filter(({ body }) => body.code === 'too_many_unpaid_orders')).toHaveLength(85);
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 40 });
    for (const order of taken.filter((each) => each.needsConfirmation)) await ok(confirm(order));
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 50 });
  });

  it('holds 50 seats at most, in however few orders', async () => {
    const gala = await galaWith({}, {}, {});
    const address = newAddress();
    const lines = gala.ticketTypes.map(({ id }: { id: string }) => ({ ticketTypeId: id, qty: 10 }));
    await placeOrder(server, gala, { lines, buyerEmail: tagged(address, 1) });

    expect(
      await refusal(server.guest().post('/orders', orderFields(gala, { lines, buyerEmail: address }))),
    ).toBe('429 too_many_unpaid_seats');
  });

  it('is not shut out by a stranger’s unconfirmed orders, and cannot confirm past its limit', async () => {
    const gala = await strictGala();
    const buyerEmail = newAddress();
    const waiting = await Promise.all(
      Array.from({ length: 5 }, () => placeOrder(server, gala, { buyerEmail })),
    );
    await askEveryone(gala, false);
    await placeOrder(server, gala, { buyerEmail });
    await server.mailSent();

    const answers = await Promise.all(waiting.map((order) => refusal(confirm(order))));
    expect(answers.sort()).toEqual([...Array(4).fill('200 undefined'), '429 too_many_unpaid_orders']);
  });
});

describe('what the limits remember', () => {
  const stored = ({ id }: Placed) =>
    server.ctx.db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

  it('does not name a deleted account that ordered for a friend', async () => {
    const email = newAddress();
    const account = await makeAccount(server, { email });
    const order = await placeOrder(account, await strictGala({ priceCents: 0 }));
    await ok(account.delete('/me', { password: PASSWORD }));

    expect(order.status).toBe('paid');
    expect(JSON.stringify(await stored(order))).not.toContain(email);
  });

  it('leaves a free order once its gala is finished', async () => {
    const [over, coming] = [await galaWith({ priceCents: 0 }), await galaWith({ priceCents: 0 })];
    const [spent, kept] = [await placeOrder(server, over), await placeOrder(server, coming)];
    await backdateGala(server, over, 25);
    await server.sweep();

    expect(await stored(spent)).toMatchObject({ status: 'paid', network: null, mailbox: null });
    expect(await stored(kept)).toMatchObject({ network: expect.any(String), mailbox: expect.any(String) });
    await expectFiguresToMatchOrders(server.ctx.db, over.id);
  });
});

describe('the promoter', () => {
  it('is told once when unpaid orders hold the last seats of a type', async () => {
    const seller = await makePromoter(server);
    const gala = await makeGala(server, seller);
    const warnings = async () => {
      await server.sweep();
      const { items } = await ok(seller.get('/notifications'));
      return items.filter(({ link }: { link: string }) => link === `/promoter/galas/${gala.id}/holds`);
    };
    const first = await placeOrder(server, gala, { type: 1, qty: 9 });
    expect(await warnings()).toEqual([]);

    await placeOrder(server, gala, { type: 1, qty: 1 });
    await expect
      .poll(warnings)
      .toMatchObject([
        { subject: 'payment', body: expect.stringContaining('Ringside at Harbour Fight Night (10 held)') },
      ]);
    await ok(seller.post(`/orders/${first.id}/cancel`));
    await server.sweep();
    await placeOrder(server, gala, { type: 1, qty: 9 });
    expect(await warnings()).toHaveLength(1);
  });

  it('sees orders by origin but no network address, and cancels a group as it was shown', async () => {
    const gala = await galaWith({}, { priceCents: 0 });
    const site = newSite();
    const unpaid = await placeOrder(from(`${site}:1::1`), gala, { qty: 10 });
    const free = await placeOrder(from(`${site}:2::1`), gala, { qty: 10, type: 1 });
    const part = await placeOrder(from(`${site}:3::1`), gala, { qty: 10 });
    const waiting = await placeOrder(from(`${site}:4::1`), gala);
    await pay(part, 100);
    const other = await placeOrder(server, gala);

    const holds = await ok(promoter.get(`/galas/${gala.id}/holds`));
    expect(holds).toMatchObject({
      networkShare: 30,
      heldSeats: 22,
      origins: [
        { orders: 4, heldSeats: 20, freeSeats: 10, unconfirmedOrders: 1, lastAt: waiting.createdAt },
        { orders: 1, heldSeats: 2, buyerEmails: [other.buyerEmail] },
      ],
    });
    expect(JSON.stringify(holds)).not.toContain(site);
    const [{ origin, lastAt }] = holds.origins;
    expect((await ok(promoter.get(`/orders?eventId=${gala.id}&origin=${origin}`))).items).toHaveLength(4);

    const unseen = await placeOrder(from(`${site}:5::1`), gala);
    const cancel = () =>
      ok(promoter.post(`/galas/${gala.id}/holds/${origin}/cancel`, { placedUntil: lastAt }));
    expect(await cancel()).toEqual({ changed: 3, skipped: 1 });
    expect(await cancel()).toEqual({ changed: 0, skipped: 1 });
    const after = await Promise.all([unpaid, free, waiting, part, other, unseen].map(read));
    expect(after.map(({ status }) => status)).toEqual([
      ...Array(3).fill('cancelled'),
      ...Array(3).fill('pending'),
    ]);
    expect(await stockOf(promoter, gala, 1)).toEqual({ sold: 0, held: 0 });
    await expectFiguresToMatchOrders(server.ctx.db, gala.id);
  });

  it('cancels all unpaid orders but those with money, and a later transfer gets seats that are free', async () => {
    const gala = await galaWith({ capacity: 8 });
    const [part, quick, slow, chosen] = await Promise.all(
      Array.from({ length: 4 }, () => placeOrder(server, gala)),
    );
    await pay(part, 1000);
    await ok(promoter.post(`/orders/${chosen.id}/cancel`));

    expect(await ok(promoter.post(`/galas/${gala.id}/cancel-unpaid`))).toEqual({ changed: 2, skipped: 1 });
    expect((await server.mail.waitFor(quick.buyerEmail, /was cancelled/)).text).toContain('while seats last');
    expect(await pay(chosen, 6000)).toMatchObject({ status: 'cancelled', owedCents: 6000 });
    expect(await pay(quick, 6000)).toMatchObject({ status: 'paid', owedCents: 0, tickets: [{}, {}] });
    await sell(gala, 3);
    expect(await pay(slow, 6000)).toMatchObject({ status: 'cancelled', owedCents: 6000, tickets: [] });
    expect(await stockOf(promoter, gala)).toEqual({ sold: 5, held: 2 });
    await expectFiguresToMatchOrders(server.ctx.db, gala.id);
  });

  it('lets unpaid orders expire after the start, so that the till can sell their seats', async () => {
    const gala = await galaWith({ capacity: 4 });
    const [absent, part] = [await placeOrder(server, gala), await placeOrder(server, gala)];
    await pay(part, 1000);
    const expire = () => promoter.post(`/galas/${gala.id}/expire-unpaid`);
    expect(await refusal(expire())).toBe('409 expire_too_early');

    await backdateGala(server, gala);
    expect(await refusal(promoter.post(`/galas/${gala.id}/cancel-unpaid`))).toBe('409 cancel_too_late');
    expect(await ok(expire())).toEqual({ changed: 1, skipped: 1 });
    expect(await read(absent)).toMatchObject({ status: 'failed', failureReason: 'expired' });
    await sell(gala, 2);
    expect(await stockOf(promoter, gala)).toEqual({ sold: 2, held: 2 });
  });
});

// Last, because it moves the clock past every sign-in.
it('an order that is not confirmed within a day expires without another mail', async () => {
  const order = await placeOrder(server, await strictGala());
  await server.mailSent();
  server.clock.advance({ hours: 24, minutes: 1 });
  await server.sweep();
  await server.mailSent();

  expect(await ok(openOrder(server, order))).toMatchObject({
    status: 'failed',
    failureReason: 'unconfirmed',
    needsConfirmation: false,
    payment: null,
  });
  expect(await refusal(confirm(order))).toBe('409 confirm_too_late');
  expect(server.mail.to(order.buyerEmail)).toHaveLength(1);
});
