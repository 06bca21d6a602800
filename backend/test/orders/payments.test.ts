import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { makeEntry } from '../support/board';
import { ok, refusal } from '../support/client';
import { editGala, makeGala, makePromoter } from '../support/galas';
import { orderFields, placeOrder, withKey } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';

const server = useServer();
const shop = useShop(server);

describe('a payment', () => {
  it('in full issues the tickets and turns held seats into sold ones', async () => {
    const paid = await shop.pay(await shop.place(), 6000);

    expect(paid).toMatchObject({
      status: 'paid',
      dueCents: 0,
      owedCents: 0,
      payments: [{ amountCents: 6000, method: 'transfer' }],
    });
    expect(paid.tickets).toHaveLength(2);
    for (const { code, shortCode, typeName } of paid.tickets) {
      expect(code).toMatch(/^[2-9A-Z]{26}$/);
      expect([shortCode, typeName]).toEqual([code.slice(0, 10), 'Standing']);
    }
    expect(await shop.stock()).toEqual({ sold: 2, held: 0 });
    expect(await shop.revenues()).toEqual([6000, 0]);
  });

  it('of too little leaves the order pending and asks for the rest', async () => {
    const order = await shop.place();
    const short = await shop.pay(order, 2500);

    expect(short).toMatchObject({ status: 'pending', dueCents: 3500, owedCents: 0, tickets: [] });
    expect(short.payment.epcQr).toContain('EUR35.00');
    expect((await server.mail.waitFor(order.buyerEmail, /So far €25.00/)).text).toContain('Amount: €35.00');
    expect(await shop.pay(order, 3500)).toMatchObject({ status: 'paid', owedCents: 0 });
  });

  it('of too much, or a second one, is owed back and leaves the revenue alone', async () => {
    const order = await shop.place();

    expect(await shop.pay(order, 6500)).toMatchObject({ status: 'paid', owedCents: 500 });
    expect(await shop.pay(order, 6000)).toMatchObject({ status: 'paid', owedCents: 6500, tickets: [{}, {}] });
    expect(await shop.revenues()).toEqual([6000, 0]);
  });

  it('sent five times at once with one key counts once', async () => {
    const [order, key] = [await shop.place(), withKey()];
    await Promise.all(
      Array.from({ length: 5 }, () => ok(shop.act(order, 'payments', { amountCents: 6000 }, key))),
    );

    expect(await shop.read(order)).toMatchObject({ receivedCents: 6000, owedCents: 0 });
    expect(await refusal(shop.act(await shop.place(), 'payments', { amountCents: 6000 }, key))).toBe(
      '409 key_reused',
    );
  });

  it('on a cancelled order is owed back, without tickets', async () => {
    const order = await shop.place();
    await ok(shop.act(order, 'cancel'));

    expect(await shop.pay(order, 6000)).toMatchObject({ status: 'cancelled', owedCents: 6000, tickets: [] });
  });

  it('with a link code, however it is typed, is credited to the fighter and their gym', async () => {
    const { id, linkCode, gym } = await makeEntry(server, shop.gala);
    const typed = ` ${linkCode.slice(0, 3)} ${linkCode.slice(3)}`.toLowerCase();

    expect(await shop.sell({ fighterLinkCode: typed })).toMatchObject({
      fighterLinkId: id,
      gymId: gym.gymId,
    });
    const elsewhere = orderFields(await makeGala(server, shop.promoter), { fighterLinkCode: linkCode });
    expect(await refusal(server.guest().post('/orders', elsewhere))).toBe('422 unknown_link_code');
  });
});

describe('marking orders paid in bulk', () => {
  it('pays what is due on the pending ones and skips the others', async () => {
    const [fresh, short, paid] = [await shop.place(), await shop.place(), await shop.sell()];
    await shop.pay(short, 1000);
    const orderIds = [fresh.id, short.id, paid.id];

    expect(await ok(shop.promoter.post('/orders/payments', { orderIds }))).toEqual({
      changed: 2,
      skipped: 1,
    });
    expect(await ok(shop.promoter.post('/orders/payments', { orderIds }))).toEqual({
      changed: 0,
      skipped: 3,
    });
    expect(await shop.read(short)).toMatchObject({ status: 'paid', receivedCents: 6000 });
  });

  it('goes on beside new orders, free ones and saves of the gala', async () => {
    const ticketTypes = [
      shop.gala.ticketTypes[0],
      { ...shop.gala.ticketTypes[1], priceCents: 0, capacity: 100 },
    ];
    await ok(editGala(shop.promoter, shop.gala.id, { ticketTypes }));
    const thirty = (work: () => Promise<unknown>) => Promise.all(Array.from({ length: 30 }, work));
    await Promise.all([
      thirty(async () => ok(shop.promoter.post('/orders/payments', { orderIds: [(await shop.place()).id] }))),
      thirty(async () => [await shop.place({ type: 1, qty: 1 }), await shop.place({ type: 1, qty: 1 })]),
      ok(editGala(shop.promoter, shop.gala.id, { timeZone: 'Asia/Tokyo' })),
    ]);

    expect([await shop.stock(), await shop.stock(1)]).toEqual([
      { sold: 60, held: 0 },
      { sold: 60, held: 0 },
    ]);
  });

  it('changes nothing if one is another promoter’s', async () => {
    const foreign = await placeOrder(server, await makeGala(server, await makePromoter(server)));
    const orderIds = [(await shop.place()).id, foreign.id];

    expect(await refusal(shop.promoter.post('/orders/payments', { orderIds }))).toBe('404 not_found');
    expect(await shop.stock()).toEqual({ sold: 0, held: 2 });
  });
});

describe('an unpaid order', () => {
  it('whose deadline passes while the server is down fails after the restart, with one mail', async () => {
    const order = await shop.place();
    await server.mailSent();
    await server.stop();
    server.clock.advance({ days: 8 });
    await server.start();

    await server.mail.waitFor(order.buyerEmail, /has expired/);
    await server.sweep();
    await server.mailSent();
    expect(await shop.read(order)).toMatchObject({ status: 'failed', failureReason: 'expired' });
    expect(await shop.stock()).toEqual({ sold: 0, held: 0 });
    expect(
      server.mail.to(order.buyerEmail).filter(({ subject }) => subject?.includes('expired')),
    ).toHaveLength(1);
  });

  it('that is paid late gets its tickets while seats are left', async () => {
    const order = await shop.place();
    await shop.pay(order, 1000);
    await shop.letOrdersExpire();

    expect(await shop.read(order)).toMatchObject({ status: 'failed', owedCents: 1000 });
    expect(await shop.pay(order, 5000)).toMatchObject({ status: 'paid', failureReason: null, owedCents: 0 });
    expect(await shop.stock()).toEqual({ sold: 2, held: 0 });
  });

  it('for the last seat, which B buys after it expired, gets no ticket and its €35 back', async () => {
    await ok(
      editGala(shop.promoter, shop.gala.id, {
        ticketTypes: [{ ...shop.gala.ticketTypes[0], priceCents: 3500, capacity: 1 }],
      }),
    );
    const a = await shop.place({ qty: 1 });
    await shop.letOrdersExpire();
    await shop.sell({ qty: 1 });

    expect(await shop.pay(a, 3500)).toMatchObject({ status: 'failed', tickets: [], owedCents: 3500 });
    expect(await shop.revenues()).toEqual([3500]);
  });

  it('that is paid after the gala has finished is owed back', async () => {
    const order = await shop.place();
    server.clock.set(addHours(shop.gala.startsAt, 25));
    await server.sweep();

    expect(await shop.pay(order, 6000)).toMatchObject({ status: 'failed', owedCents: 6000 });
  });

  it('due on Monday is still held when its payment is recorded on Tuesday night', async () => {
    server.clock.set('2031-10-10T12:00:00+02:00');
    await ok(editGala(shop.promoter, shop.gala.id, { startsAt: '2031-11-15T19:00:00' }));
    const order = await shop.place();
    expect(order.payment.dueAtLocal).toMatch(/^2031-10-13T12:00/);
    server.clock.set('2031-10-14T23:30:00+02:00');
    await server.sweep();

    expect(await shop.stock()).toEqual({ sold: 0, held: 2 });
    expect((await shop.pay(order, 6000)).status).toBe('paid');
  });
});

it('payments at 22:00Z on 30 October and 22:59Z the next day both count on 31 October in Amsterdam', async () => {
  server.clock.set('2027-10-01');
  await ok(editGala(shop.promoter, shop.gala.id, { startsAt: '2027-12-04T19:00:00' }));
  for (const moment of ['2027-10-30T22:00:00Z', '2027-10-31T22:59:00Z']) {
    server.clock.set(moment);
    await shop.sell();
  }
  const days = () =>
    server.ctx.db
      .selectFrom('salesByDay')
      .select(['day', 'tickets'])
      .where('eventId', '=', shop.gala.id)
      .orderBy('day')
      .execute();
  expect(await days()).toEqual([{ day: '2027-10-31', tickets: 4 }]);

  await ok(editGala(shop.promoter, shop.gala.id, { timeZone: 'Europe/London' }));
  expect(await days()).toEqual([
    { day: '2027-10-30', tickets: 2 },
    { day: '2027-10-31', tickets: 2 },
  ]);
});
