import { referenceOf } from '@csm/contract/rules/order-codes';
import { addDays, addHours } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';

import { makeAccount, newAddress, PASSWORD } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { backdateGala, editGala, IBAN, makeGala, makePromoter, promoterFields } from '../support/galas';
import { openOrder, orderFields, paidOrder, placeOrder, stockOf, withKey } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
beforeAll(async () => void (promoter = await makePromoter(server)));

const galaWith = (...ticketTypes: object[]) =>
  makeGala(server, promoter, {
    ticketTypes: ticketTypes.map((type) => ({ name: 'Standing', priceCents: 3000, capacity: 500, ...type })),
  });
const order = (body: object, headers?: Record<string, string>) =>
  server.guest().post('/orders', body, headers);

describe('a guest’s order', () => {
  it('is pending, holds its seats and says how to pay', async () => {
    const gala = await makeGala(server, promoter);
    const placed = await placeOrder(server, gala, { buyerEmail: ' Anouk@Example.ORG ' });
    const reference = referenceOf(placed.number);

    expect(placed).toMatchObject({
      status: 'pending',
      buyerEmail: 'anouk@example.org',
      lines: [{ name: 'Standing', qty: 2, priceCents: 3000 }],
      totalCents: 6000,
      dueCents: 6000,
      tickets: [],
      mine: false,
      event: { name: gala.name },
      payment: {
        iban: IBAN,
        accountHolder: 'Brandvoort Events',
        reference,
        instantTransfer: false,
        simulated: false,
      },
    });
    expect(placed.payment.epcQr).toBe(
      `BCD\n002\n1\nSCT\n\nBrandvoort Events\n${IBAN}\nEUR60.00\n\n${reference}`,
    );
    expect(placed.payment.dueAt).toBe(addHours(placed.createdAt, 72).toISOString());
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 2 });
    expect((await ok(server.guest().get(`/events/${gala.id}`))).ticketTypes[0].remaining).toBe(98);

    const { secret, ...shown } = placed;
    expect(await ok(openOrder(server, { id: placed.id, secret }))).toEqual(shown);
  });

  it('keeps the price, name and IBAN that it was made with', async () => {
    const seller = await makePromoter(server);
    const gala = await makeGala(server, seller);
    const placed = await placeOrder(server, gala);
    await ok(
      editGala(seller, gala.id, {
        ticketTypes: [{ ...gala.ticketTypes[0], name: 'Floor', priceCents: 9900 }],
      }),
    );
    await ok(
      seller.put('/promoter', { ...promoterFields, iban: 'DE89370400440532013000', password: PASSWORD }),
    );

    expect(await ok(openOrder(server, placed))).toMatchObject({
      lines: [{ name: 'Standing', priceCents: 3000 }],
      payment: { iban: IBAN },
    });
  });

  it('of 2 × ¥5,000 is stored as 10000, mailed as ¥10,000 and has no EPC QR code', async () => {
    const ticketTypes = [{ name: 'Arena', priceCents: 5000, capacity: 10 }];
    const placed = await placeOrder(
      server,
      await makeGala(server, promoter, { currency: 'JPY', ticketTypes }),
    );

    expect(placed).toMatchObject({ totalCents: 10_000, currency: 'JPY', payment: { epcQr: null } });
    const mail = await server.mail.waitFor(placed.buyerEmail);
    expect(mail.text).toContain('Amount: ¥10,000');
    expect(mail.attachments).toEqual([]);
  });

  it('is paid at once when it is free', async () => {
    const gala = await galaWith({ priceCents: 0 });
    const placed = await placeOrder(server, gala);

    expect(placed).toMatchObject({
      status: 'paid',
      payment: null,
      tickets: [{ void: false }, { void: false }],
    });
    expect(await stockOf(promoter, gala)).toEqual({ sold: 2, held: 0 });
  });

  it('asks for an instant transfer just before the gala, and is due at its start', async () => {
    const gala = await makeGala(server, promoter, { startsAt: addDays(server.clock.now(), 1).toISOString() });

    expect((await ok(server.guest().get(`/events/${gala.id}`))).instantTransfer).toBe(true);
    expect((await placeOrder(server, gala)).payment).toMatchObject({
      instantTransfer: true,
      dueAt: gala.startsAt,
    });
  });

  it('fixes the currency, and keeps its ticket type from being deleted', async () => {
    const gala = await makeGala(server, promoter);
    await placeOrder(server, gala);

    expect(await refusal(editGala(promoter, gala.id, { currency: 'GBP' }))).toBe('409 currency_fixed');
    expect(await refusal(editGala(promoter, gala.id, { ticketTypes: [gala.ticketTypes[1]] }))).toBe(
      '409 type_has_orders',
    );
    await ok(promoter.put(`/galas/${gala.id}`, { ...gala, ticketTypes: [gala.ticketTypes[0]] }));
  });
});

describe('an order is refused', () => {
  it('for 19 of 20 parallel buyers of the last 2 seats', async () => {
    const gala = await galaWith({ capacity: 2 });
    const answers = await Promise.all(Array.from({ length: 20 }, () => order(orderFields(gala))));

    expect(answers.filter(({ body }) => body.status === 'pending')).toHaveLength(1);
    expect(answers.filter(({ status, body }) => status === 409 && body.code === 'sold_out')).toHaveLength(19);
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 2 });
  });

  it('as a whole when one of its lines is sold out', async () => {
    const gala = await galaWith({}, { name: 'Ringside', capacity: 1 });
    const lines = gala.ticketTypes.map(({ id }: { id: string }) => ({ ticketTypeId: id, qty: 2 }));

    expect((await order(orderFields(gala, { lines }))).body.message).toBe(
      'There are not enough seats for Ringside. Still available: 1.',
    );
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 0 });
  });

  it('with the field that is wrong', async () => {
    const [gala, other] = [await galaWith({}), await galaWith({})];
    const { lines } = orderFields(gala);
    const faults: [object, string][] = [
      [{ qty: 0 }, 'lines.0.qty'],
      [{ qty: 11 }, 'lines.0.qty'],
      [{ lines: [] }, 'lines'],
      [{ lines: [...lines, ...lines] }, 'lines'],
      [{ lines: orderFields(other).lines }, 'lines.0.ticketTypeId'],
      [{ buyerName: '  ' }, 'buyerName'],
      [{ buyerEmail: 'anouk@' }, 'buyerEmail'],
      [{ fighterLinkCode: 'NOBODY' }, 'fighterLinkCode'],
    ];
    for (const [wish, field] of faults) {
      const { status, body } = await order(orderFields(gala, { ...wish }));
      expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    }
  });

  it('when the shop or the type is not selling', async () => {
    const gala = await galaWith({ paused: true }, { hidden: true });
    const attempt = async (changes: object) =>
      refusal(order(orderFields(await makeGala(server, promoter, changes))));

    expect(await refusal(order(orderFields(gala)))).toBe('409 type_paused');
    expect(await refusal(order(orderFields(gala, { type: 1 })))).toBe('422 unknown_ticket_type');
    expect(await attempt({ ticketsOnSale: false })).toBe('409 sales_closed');
    const running = await makeGala(server, promoter);
    await backdateGala(server, running);
    expect(await refusal(order(orderFields(running)))).toBe('409 sales_closed');
    expect(await attempt({ status: 'draft' })).toBe('404 not_found');
  });

  it('past 5 unpaid or free orders of one address, until one is paid', async () => {
    const gala = await galaWith({}, { priceCents: 0 });
    const buyerEmail = newAddress();
    const first = await placeOrder(server, gala, { buyerEmail });
    const answers = await Promise.all(
      Array.from({ length: 6 }, () => order(orderFields(gala, { buyerEmail, type: 1 }))),
    );

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 429, 429]);
    expect(answers.find(({ status }) => status === 429)?.headers.get('retry-after')).toBe('3600');
    await placeOrder(server, await galaWith({}), { buyerEmail });
    await ok(promoter.post(`/orders/${first.id}/payments`, { amountCents: 6000 }));
    await placeOrder(server, gala, { buyerEmail });
  });
});

describe('an Idempotency-Key', () => {
  it('makes one order of many tries, also at once and after the shop has closed', async () => {
    const gala = await galaWith({});
    const [body, key] = [orderFields(gala), withKey()];
    const [first, ...others] = await Promise.all(Array.from({ length: 8 }, () => ok(order(body, key))));
    await ok(editGala(promoter, gala.id, { ticketsOnSale: false }));

    for (const again of [...others, await ok(order(body, key))]) expect(again).toEqual(first);
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 2 });
  });

  it('refuses another body, also for another gala at the same moment', async () => {
    const galas = [await galaWith({}), await galaWith({})];
    const key = withKey();
    const answers = await Promise.all(galas.map((gala) => refusal(order(orderFields(gala), key))));

    expect(answers.sort()).toEqual(['200 undefined', '409 key_reused']);
  });

  it('counts per account, and is not used up by a refusal', async () => {
    const gala = await galaWith({ paused: true });
    const [body, key] = [orderFields(gala), withKey()];
    expect(await refusal(order(body, key))).toBe('409 type_paused');
    await ok(editGala(promoter, gala.id, { ticketTypes: [{ ...gala.ticketTypes[0], paused: false }] }));

    const asGuest = await ok(order(body, key));
    const asMember = await ok((await makeAccount(server)).post('/orders', body, key));
    expect(asMember.id).not.toBe(asGuest.id);
  });
});

describe('an order opens', () => {
  it('with its secret, to its buyer and to its promoter, and never shows the secret again', async () => {
    const buyer = await makeAccount(server);
    const { id, secret } = await paidOrder(buyer, promoter, await galaWith({}));
    const [own, sold] = [await ok(buyer.get(`/orders/${id}`)), await ok(promoter.get(`/orders/${id}`))];

    expect(own.mine).toBe(true);
    expect(own.history).toBeUndefined();
    expect(sold.history.map(({ step }: { step: string }) => step)).toEqual(['placed', 'payment', 'paid']);
    expect(
      JSON.stringify([own, sold, await ok(promoter.get('/orders')), await ok(buyer.get('/me/orders'))]),
    ).not.toContain(secret);
    for (const stranger of [
      server.guest(),
      server.guest({ 'order-secret': 'guess' }),
      await makePromoter(server),
    ]) {
      expect(await refusal(stranger.get(`/orders/${id}`))).toBe('404 not_found');
    }
  });

  it('to the account that has verified a guest’s address, and not before', async () => {
    const [verified, unverified] = [
      await makeAccount(server),
      await makeAccount(server, { verified: false }),
    ];
    const gala = await galaWith({});
    const asGuest = await placeOrder(server, gala, { buyerEmail: verified.email });
    const signedIn = await placeOrder(verified, gala);
    const unproved = await placeOrder(server, gala, { buyerEmail: unverified.email });

    const firstPage = await ok(verified.get('/me/orders?limit=1'));
    expect(firstPage.items).toMatchObject([{ id: signedIn.id, mine: true }]);
    expect(await ok(verified.get(`/me/orders?cursor=${firstPage.next}`))).toMatchObject({
      items: [{ id: asGuest.id, mine: true }],
      next: null,
    });
    expect((await ok(unverified.get('/me/orders'))).items).toEqual([]);
    expect(await refusal(unverified.get(`/orders/${unproved.id}`))).toBe('404 not_found');
  });

  it('to polling that is counted per order, not per Wi-Fi', async () => {
    const gala = await galaWith({});
    const [eager, neighbour] = [await placeOrder(server, gala), await placeOrder(server, gala)];
    const hall = server.guest();
    const poll = ({ id, secret }: typeof eager) => hall.get(`/orders/${id}`, { 'order-secret': secret });
    const answers = await Promise.all(Array.from({ length: 121 }, () => poll(eager)));

    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
    expect((await poll(neighbour)).status).toBe(200);
  });
});

it('the database itself refuses more seats than the capacity', async () => {
  const { ticketTypes } = await makeGala(server, promoter);
  const oversell = server.ctx.db.updateTable('ticketTypes').set({ sold: 60, held: 41 });
  await expect(oversell.where('id', '=', ticketTypes[0].id).execute()).rejects.toThrow('within_capacity');
});

it('an order’s secret and a scanner code are long enough for 128 random bits', async () => {
  const { secret } = await placeOrder(server, await makeGala(server, promoter));
  expect(secret.length * 6).toBeGreaterThanOrEqual(128);
  expect(promoter.scannerCode.length * Math.log2(31)).toBeGreaterThanOrEqual(128);
});
