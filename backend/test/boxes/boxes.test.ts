import { describe, expect, it } from 'vitest';

import { ok, refusal } from '../support/client';
import { makeGala, makePromoter } from '../support/galas';
import { paidOrder, placeOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();

async function scene() {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter);
  return {
    promoter,
    gala,
    read: () => ok(promoter.get(`/galas/${gala.id}/boxes`)),
    change: (body: object) => promoter.patch(`/galas/${gala.id}/boxes/${gala.ticketTypes[0].id}`, body),
  };
}

describe('the ticket boxes', () => {
  it('show each type in its saved order, the totals and the latest orders', async () => {
    const { promoter, gala, read } = await scene();
    const paid = await paidOrder(server, promoter, gala, { qty: 3 });
    const pending = await placeOrder(server, gala, { qty: 2, type: 1, buyerName: 'Çağrı Müller' });
    await ok(
      promoter.post(`/orders/${paid.id}/refund`, { amountCents: 2000, ticketIds: [paid.tickets[0].id] }),
    );
    await ok(promoter.post(`/orders/${paid.id}/tickets/${paid.tickets[1].id}/admit`));

    expect(await read()).toMatchObject({
      eventId: gala.id,
      currency: 'EUR',
      boxes: [
        {
          ticketTypeId: gala.ticketTypes[0].id,
          name: 'Standing',
          capacity: 100,
          sold: 2,
          held: 0,
          remaining: 98,
          scanned: 1,
          revenueCents: 7000,
        },
        { name: 'Ringside', capacity: 10, sold: 0, held: 2, remaining: 8, scanned: 0, revenueCents: 0 },
      ],
      totals: { capacity: 110, sold: 2, held: 2, remaining: 106, scanned: 1, revenueCents: 7000 },
      lastHour: { tickets: 2, revenueCents: 7000 },
      latestOrders: [
        { id: pending.id, buyerName: 'Çağrı Müller', status: 'pending', seats: 2, totalCents: 15_000 },
        { id: paid.id, status: 'partially_refunded' },
      ],
    });
  });

  it('rise in version with every change, and with nothing else', async () => {
    const { promoter, gala, read, change } = await scene();
    const versions = [(await read()).version];
    const note = async () => versions.push((await read()).version);
    const order = await placeOrder(server, gala, { qty: 1 });
    await note();
    const { tickets } = await ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: 3000 }));
    await note();
    await ok(promoter.post(`/orders/${order.id}/tickets/${tickets[0].id}/admit`));
    await note();
    await ok(promoter.post(`/orders/${order.id}/refund`, { amountCents: 100 }));
    await note();
    await ok(change({ paused: true }));
    await note();
    expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
    expect((await ok(change({ paused: true }))).version).toBe(versions.at(-1));
  });

  it('count today from midnight at the venue, and the last hour in steps of five minutes', async () => {
    server.clock.set('2031-06-10T21:30:10Z');
    const { promoter, gala, read } = await scene();
    await paidOrder(server, promoter, gala, { qty: 2 });
    server.clock.set('2031-06-10T22:10:10Z');
    await paidOrder(server, promoter, gala, { qty: 1 });
    expect(await read()).toMatchObject({
      today: { tickets: 1, revenueCents: 3000 },
      lastHour: { tickets: 3, revenueCents: 9000, steps: [0, 0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 1] },
    });
    server.clock.set('2031-06-11T21:59:00Z');
    expect(await read()).toMatchObject({ today: { tickets: 1 }, lastHour: { tickets: 0 } });
    server.clock.set('2031-06-11T22:00:00Z');
    expect(await read()).toMatchObject({ today: { tickets: 0 }, totals: { sold: 3 } });
  });

  it('agree within each snapshot while sales go on', async () => {
    const { promoter, gala, read } = await scene();
    const sale = { method: 'cash', lines: [{ ticketTypeId: gala.ticketTypes[0].id, qty: 1 }] };
    const sellAndRead = async () => {
      for (let turn = 0; turn < 10; turn++) {
        await ok(promoter.post(`/galas/${gala.id}/sales`, sale));
        const { totals, lastHour, latestOrders } = await read();
        expect(lastHour).toMatchObject({ tickets: totals.sold, revenueCents: totals.revenueCents });
        expect(latestOrders).toHaveLength(Math.min(8, totals.sold));
      }
    };
    await Promise.all([1, 2, 3, 4].map(sellAndRead));
  });
});

describe('a change from a box', () => {
  it('pauses and resumes the online sale of that type', async () => {
    const { gala, change } = await scene();
    expect((await ok(change({ paused: true }))).boxes).toMatchObject([
      { paused: true, capacity: 100 },
      { paused: false },
    ]);
    await expect(placeOrder(server, gala, { qty: 1 })).rejects.toThrow('409');
    await ok(change({ paused: false }));
    expect((await placeOrder(server, gala, { qty: 1 })).status).toBe('pending');
  });

  it('sets the capacity, but not below what is sold and held', async () => {
    const { gala, change } = await scene();
    await placeOrder(server, gala, { qty: 4 });
    expect((await ok(change({ capacity: 150 }))).boxes[0]).toMatchObject({ capacity: 150, remaining: 146 });
    expect(await refusal(change({ capacity: 3 }))).toBe('409 capacity_below_taken');
    expect(await refusal(change({ capacity: 1.5 }))).toBe('422 bad_input');
  });

  it('cannot be undone by an edit page that was opened before it', async () => {
    const { promoter, gala, read, change } = await scene();
    await ok(change({ capacity: 150 }));
    expect(await refusal(promoter.put(`/galas/${gala.id}`, gala))).toBe('409 saved_meanwhile');
    expect((await read()).boxes[0].capacity).toBe(150);
  });

  it('is refused for a type of another gala, and on a cancelled gala', async () => {
    const { promoter, gala, change } = await scene();
    const [foreign] = (await scene()).gala.ticketTypes;
    expect(await refusal(promoter.patch(`/galas/${gala.id}/boxes/${foreign.id}`, { paused: true }))).toBe(
      '404 not_found',
    );
    await ok(promoter.post(`/galas/${gala.id}/cancel`));
    expect(await refusal(change({ paused: true }))).toBe('409 gala_cancelled');
  });
});
