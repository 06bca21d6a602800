import fc from 'fast-check';
import { expect, it } from 'vitest';

import { makeEntry } from '../support/board';
import { ok, type Answer } from '../support/client';
import { editGala, makeGala, makePromoter } from '../support/galas';
import { orderFields } from '../support/orders';
import { expectFiguresToMatchOrders } from '../support/recount';
import { useServer } from '../support/server';

const server = useServer();

const kinds = fc.oneof(
  { weight: 5, arbitrary: fc.constant('order') },
  { weight: 5, arbitrary: fc.constant('pay') },
  { weight: 4, arbitrary: fc.constant('refund') },
  { weight: 5, arbitrary: fc.constantFrom('cancel', 'expire', 'save', 'sell', 'repay') },
);
const steps = fc.array(fc.record({ kind: kinds, which: fc.nat(999), size: fc.nat(999) }), {
  minLength: 25,
  maxLength: 40,
});

/** Small and oddly priced, so that runs sell out and splits leave odd cents. */
const ticketTypes = [
  { name: 'Standing', priceCents: 1999, capacity: 12 },
  { name: 'Ringside', priceCents: 7501, capacity: 5 },
  { name: 'Child', priceCents: 0, capacity: 6 },
];

async function openRun() {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter, { ticketTypes });
  const { linkCode } = await makeEntry(server, gala);
  const orders: any[] = [];

  const basket = (which: number, size: number) => ({
    fighterLinkCode: size % 2 ? linkCode : undefined,
    lines: gala.ticketTypes
      .filter((_: unknown, index: number) => (1 + (which % 7)) & (1 << index))
      .map(({ id }: { id: string }, index: number) => ({ ticketTypeId: id, qty: 1 + ((size + index) % 3) })),
  });

  async function call(kind: string, which: number, size: number): Promise<Answer | undefined> {
    const order = orders[which % orders.length];
    const act = (action: string, body?: object) =>
      order && promoter.post(`/orders/${order.id}/${action}`, body);
    switch (kind) {
      case 'order':
        return server.guest().post('/orders', orderFields(gala, basket(which, size)));
      case 'sell':
        return promoter.post(`/galas/${gala.id}/sales`, {
          ...basket(which, size),
          method: size % 3 ? 'cash' : 'complimentary',
        });
      case 'pay':
        return act('payments', { amountCents: size % 3 ? order?.totalCents || 1 : 1 + size * 9 });
      case 'refund':
        return act('refund', {
          amountCents: size % 5 ? 1 + size * 3 : order?.totalCents - order?.refundedCents || 1,
          ticketIds: order?.tickets
            .filter((_: unknown, index: number) => size & (1 << index))
            .map(({ id }: { id: string }) => id),
        });
      case 'repay':
        return act('repayments', { amountCents: order?.owedCents || 1 });
      case 'cancel':
        return act('cancel');
      case 'save':
        return editGala(promoter, gala.id, {
          timeZone: size % 2 ? 'Asia/Kathmandu' : 'Europe/Amsterdam',
          ticketTypes: gala.ticketTypes.map((type: any) => ({
            ...type,
            capacity: type.capacity + (size % 5) - 2,
            priceCents: type.priceCents + which,
          })),
        });
      default:
        server.clock.advance({ hours: 24 + (size % 120) });
        await server.sweep();
        return undefined;
    }
  }

  async function step(kind: string, which: number, size: number) {
    const answer = await call(kind, which, size);
    if (!answer) return;
    expect([200, 409], JSON.stringify(answer.body)).toContain(answer.status);
    if (!answer.body.number) return;
    const place = orders.findIndex(({ id }) => id === answer.body.id);
    orders[place < 0 ? orders.length : place] = answer.body;
  }
  return { promoter, gala, step };
}

it('after any run of orders, payments, expiries, refunds, cancellations and saves, the boxes equal a recount', async () => {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (run, cancelGala) => {
      const { promoter, gala, step } = await openRun();
      // Three at a time, so that they also race.
      for (let start = 0; start < run.length; start += 3) {
        await Promise.all(
          run.slice(start, start + 3).map(({ kind, which, size }) => step(kind, which, size)),
        );
      }
      await expectFiguresToMatchOrders(server.ctx.db, gala.id);
      if (cancelGala) await promoter.post(`/galas/${gala.id}/cancel`);
      await expectFiguresToMatchOrders(server.ctx.db, gala.id);

      const { boxes } = await ok(promoter.get(`/galas/${gala.id}/boxes`));
      const orders = await server.ctx.db
        .selectFrom('orders')
        .selectAll()
        .where('eventId', '=', gala.id)
        .execute();
      const total = <Item>(items: Item[], cents: (item: Item) => number) =>
        items.reduce((sum, item) => sum + cents(item), 0);
      // Every cent that came in is revenue, owed back, sent back, or a part payment.
      expect(total<any>(boxes, (box) => box.revenueCents)).toBe(
        total(orders, (order) =>
          order.status === 'pending' ? 0 : order.receivedCents - order.owedCents - order.repaidCents,
        ),
      );
      for (const order of orders) seen.add(order.status);
    }),
    { seed: 20270306, numRuns: 20, endOnFailure: true },
  );
  expect(seen.size).toBe(6);
});
