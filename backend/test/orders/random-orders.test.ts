import { randomUUID } from 'node:crypto';

import { sumOf } from '@csm/contract/rules/split';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { makeEntry } from '../support/board';
import { ok, type Answer } from '../support/client';
import { editGala, makeGala, makePromoter } from '../support/galas';
import { orderFields } from '../support/orders';
import { expectFiguresToMatchOrders } from '../support/recount';
import { useServer } from '../support/server';
import { camt, uploadStatement } from '../support/statements';

const server = useServer();

const kinds = fc.oneof(
  { weight: 5, arbitrary: fc.constant('order') },
  { weight: 7, arbitrary: fc.constantFrom('pay', 'import') },
  { weight: 4, arbitrary: fc.constant('reverse') },
  { weight: 5, arbitrary: fc.constantFrom('void', 'scan', 'takeBack', 'repay', 'undoRepay') },
  { weight: 4, arbitrary: fc.constant('refund') },
  { weight: 5, arbitrary: fc.constantFrom('cancel', 'expire', 'save', 'sell', 'repay') },
);
const steps = fc.array(fc.record({ kind: kinds, which: fc.nat(999), size: fc.nat(999) }), {
  minLength: 40,
  maxLength: 60,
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
  const { scannerCode } = await ok(promoter.get('/promoter'));
  const credits: { amount: string; reference: string; bankReference: string }[] = [];
  const orders: any[] = [];

  const basket = (which: number, size: number) => ({
    fighterLinkCode: size % 2 ? linkCode : undefined,
    lines: gala.ticketTypes
      .filter((_: unknown, index: number) => (1 + (which % 7)) & (1 << index))
      .map(({ id }: { id: string }, index: number) => ({ ticketTypeId: id, qty: 1 + ((size + index) % 3) })),
  });

  async function call(kind: string, which: number, size: number): Promise<Answer | undefined> {
    const fitting = orders.filter(
      (each) => each[{ repay: 'owedCents', undoRepay: 'repaidCents' }[kind] ?? 'id'],
    );
    const order = fitting[which % fitting.length];
    const act = (action: string, body?: object) =>
      order && promoter.post(`/orders/${order.id}/${action}`, body);
    const ticket = order?.tickets.at(-1 - (size % order.tickets.length));
    const payment = order?.payments?.[size % order.payments.length];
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
      case 'undoRepay':
        return act('repayments/undo', { amountCents: order?.repaidCents || 1 });
      case 'reverse':
        return payment && act(`payments/${payment.id}/reverse`);
      case 'void':
        return ticket && act(`tickets/${ticket.id}/void`);
      case 'scan':
        return (
          ticket &&
          server.guest().post('/door/scans', {
            scannerCode,
            eventId: gala.id,
            ticketCode: ticket.code,
            scanId: randomUUID(),
          })
        );
      case 'import': {
        if (!order) return undefined;
        const cents = size % 3 ? order.totalCents || 1 : 1 + size * 9;
        credits.push({
          amount: (cents / 100).toFixed(2),
          reference: order.paymentRef,
          bankReference: `B${credits.length}`,
        });
        // As downloads do, it overlaps with the one before.
        return uploadStatement(promoter, camt(credits.slice(-2)));
      }
      case 'takeBack': {
        const credit = credits[size % credits.length];
        return credit && uploadStatement(promoter, camt([{ ...credit, direction: 'DBIT', reversal: true }]));
      }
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
    const imported = kind === 'import' && orders[which % orders.length];
    const order = imported ? await ok(promoter.get(`/orders/${imported.id}`)) : answer.body;
    if (!order.number) return;
    const place = orders.findIndex(({ id }) => id === order.id);
    orders[place < 0 ? orders.length : place] = order;
  }
  return { promoter, gala, step };
}

/** Answers the gala's orders. */
async function expectExactBooks(eventId: string) {
  const { db } = server.ctx;
  await expectFiguresToMatchOrders(db, eventId);
  const orders = await db.selectFrom('orders').selectAll().where('eventId', '=', eventId).execute();
  const types = await db.selectFrom('ticketTypes').selectAll().where('eventId', '=', eventId).execute();
  const tickets = await db.selectFrom('tickets').selectAll().where('eventId', '=', eventId).execute();

  let revenue = 0;
  for (const { status, receivedCents, repaidCents, owedCents, totalCents } of orders) {
    const held = Math.max(0, receivedCents - repaidCents);
    expect(owedCents, 'nothing is owed that is not held').toBeLessThanOrEqual(held);
    if (status === 'paid') expect(held - owedCents).toBe(totalCents);
    if (status === 'pending') expect(held).toBeLessThan(totalCents);
    else revenue += held - owedCents;
  }
  // Every cent that is held is revenue, owed back, or a part payment.
  expect(sumOf(types, 'revenueCents')).toBe(revenue);
  expect(sumOf(types, 'scanned')).toBe(tickets.filter((ticket) => ticket.scannedAt).length);
  return orders;
}

it('after every step of any run of sales, imports, reversals, voids and refunds, the books equal a recount', async () => {
  const [statuses, taken] = [new Set<string>(), new Set<string>()];
  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (run, cancelGala) => {
      const { promoter, gala, step } = await openRun();
      // One, two or three at a time, so that they also race.
      const rest = [...run];
      while (rest[0]) {
        const together = rest.splice(0, 1 + (rest[0].which % 3));
        await Promise.all(together.map(({ kind, which, size }) => step(kind, which, size)));
        for (const { status } of await expectExactBooks(gala.id)) statuses.add(status);
      }
      if (cancelGala) await ok(promoter.post(`/galas/${gala.id}/cancel`));
      for (const { history } of await expectExactBooks(gala.id))
        for (const { step } of history) taken.add(step);
    }),
    { seed: 20270306, numRuns: 10, endOnFailure: true },
  );
  expect(statuses.size).toBe(6);
  expect([...taken]).toEqual(
    expect.arrayContaining(['payment_reversed', 'reopened', 'ticket_voided', 'repayment_undone']),
  );
}, 180_000);
