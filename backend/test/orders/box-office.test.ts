import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { newAddress } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { editGala, makeGala } from '../support/galas';
import { orderFields, placeOrder, withKey } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';

const server = useServer();
const shop = useShop(server);

const sell = (fields: object = {}, headers?: Record<string, string>) =>
  shop.promoter.post(
    `/galas/${shop.gala.id}/sales`,
    { lines: orderFields(shop.gala).lines, method: 'cash', ...fields },
    headers,
  );

describe('a box-office sale', () => {
  it('is paid at once from the same stock, once per key', async () => {
    const key = withKey();
    const sale = await ok(sell({ buyerEmail: '' }, key));

    expect(sale).toMatchObject({
      status: 'paid',
      channel: 'box_office',
      payment: null,
      tickets: [{ void: false }, { void: false }],
      payments: [{ method: 'cash', amountCents: 6000 }],
    });
    expect(await ok(sell({ buyerEmail: '' }, key))).toEqual(sale);
    expect(await shop.stock()).toEqual({ sold: 2, held: 0 });
  });

  it('earns nothing when it is complimentary, and mails the tickets to a given address', async () => {
    const buyerEmail = newAddress();

    expect(await ok(sell({ method: 'complimentary', buyerEmail }))).toMatchObject({
      status: 'paid',
      totalCents: 0,
    });
    expect(await shop.revenues()).toEqual([0, 0]);
    expect((await server.mail.waitFor(buyerEmail, /Your tickets/)).attachments).toHaveLength(2);
  });

  it('is for at most 500 seats', async () => {
    const lines = Array.from({ length: 6 }, () => ({ ticketTypeId: randomUUID(), qty: 100 }));

    expect((await sell({ lines })).body.fields).toEqual({ lines: 'Sell at most 500 tickets at once.' });
  });

  it('cannot take held seats', async () => {
    await shop.place({ type: 1, qty: 9 });

    expect(await refusal(sell({ lines: orderFields(shop.gala, { type: 1 }).lines }))).toBe('409 sold_out');
  });

  it('works with the shop closed and the type hidden, until the gala is finished', async () => {
    const ticketTypes = [{ ...shop.gala.ticketTypes[0], hidden: true, paused: true }];
    await ok(editGala(shop.promoter, shop.gala.id, { ticketsOnSale: false, ticketTypes }));
    server.clock.set(addHours(shop.gala.startsAt, 23));
    await ok(sell({ method: 'card' }));

    server.clock.advance({ hours: 1 });
    expect(await refusal(sell())).toBe('409 gala_finished');
  });
});

describe('a pending order at the box office', () => {
  const find = (code: string) =>
    shop.promoter.get(`/galas/${shop.gala.id}/orders/${encodeURIComponent(code)}`);

  it('is found by its number or reference, however typed, but not at another gala', async () => {
    const { id, number, paymentRef } = await shop.place();
    for (const typed of [number, ` ${number.slice(0, 4)}-${number.slice(4)}`.toLowerCase(), paymentRef]) {
      expect((await ok(find(typed))).id).toBe(id);
    }
    const elsewhere = await placeOrder(server, await makeGala(server, shop.promoter));
    expect(await refusal(find(elsewhere.number))).toBe('404 not_found');
  });

  it('is paid in cash, but not a second time, and not once cancelled', async () => {
    const [order, cancelled] = [await shop.place(), await shop.place()];
    const cash = { amountCents: 6000, method: 'cash' };
    await ok(shop.act(cancelled, 'cancel'));

    expect(await ok(shop.act(order, 'payments', cash))).toMatchObject({ status: 'paid', payments: [cash] });
    expect(await refusal(shop.act(order, 'payments', cash))).toBe('409 already_paid');
    expect(await refusal(shop.act(cancelled, 'payments', cash))).toBe('409 not_payable');
  });
});
