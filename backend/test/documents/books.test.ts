import { sum } from '@csm/contract/rules/split';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { books } from '../../database/migrations/0027-books';
import { ok } from '../support/client';
import { rowsOf } from '../support/documents';
import { editGala, makeGala, makePromoter } from '../support/galas';
import { paidOrder, placeOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();

const total = (rows: Record<string, string>[], column: string) =>
  sum(rows.map((row) => Math.round(Number(row[`${column} (EUR)`]) * 100)));

/** Tickets of €25.00 at 9% VAT, which is €2.06 on one and €4.13 on two. */
async function scene() {
  const promoter = await makePromoter(server);
  const ticketTypes = [{ name: 'Balcony', priceCents: 2500, capacity: 9000 }];
  const gala = await makeGala(server, promoter, { vatPercent: 9, ticketTypes });
  const act = ({ id }, action: string, body: object = {}) =>
    ok(promoter.post(`/orders/${id}/${action}`, body));
  const file = async (name: string) =>
    rowsOf(await ok(promoter.get(`/galas/${gala.id}/downloads/${name}.csv`)));

  /** The report, once both files have been found to add up to it. */
  async function checkedReport() {
    const report = await ok(promoter.get(`/galas/${gala.id}/report`));
    const [orders, payments] = [await file('orders'), await file('payments')];
    expect(report).toMatchObject({
      tickets: sum(orders.map((row) => Number(row.Tickets))),
      grossCents: total(orders, 'Paid'),
      refundedCents: total(orders, 'Refunds'),
      revenueCents: total(orders, 'Revenue'),
      vatCents: total(orders, 'VAT'),
      receivedCents: total(orders, 'Received'),
      repaidCents: total(orders, 'Sent back'),
      owedCents: total(orders, 'Owed back'),
    });
    expect(total(orders, 'Excl. VAT')).toBe(report.revenueCents - report.vatCents);
    expect(total(payments, 'Sent back')).toBe(report.repaidCents);
    expect(total(payments, 'Received')).toBe(report.receivedCents);
    expect(report.byMethod).toEqual(
      Object.entries({ transfer: 'Bank transfer', cash: 'Cash', card: 'Card' }).map(([method, label]) => ({
        method,
        receivedCents: total(
          payments.filter((row) => row.Method === label),
          'Received',
        ),
      })),
    );
    return report;
  }

  return {
    promoter,
    gala,
    act,
    file,
    checkedReport,
    place: (wish = {}) => placeOrder(server, gala, { qty: 1, ...wish }),
    sell: (wish = {}) => paidOrder(server, promoter, gala, { qty: 1, ...wish }),
    sellAtTill: (method: string) =>
      ok(
        promoter.post(`/galas/${gala.id}/sales`, {
          method,
          lines: [{ ticketTypeId: gala.ticketTypes[0].id, qty: 1 }],
        }),
      ),
    reverse: (order, reason?: string) =>
      act(order, `payments/${order.payments.at(-1).id}/reverse`, { reason }),
  };
}

describe('orders.csv and payments.csv', () => {
  it('add up to the report after every kind of change, and so do the totals that an upgrade works out', async () => {
    const { promoter, gala, act, place, sell, sellAtTill, reverse, checkedReport } = await scene();
    expect(await checkedReport()).toMatchObject({ vatCents: 0, receivedCents: 0 });

    const pair = await sell({ qty: 2 });
    for (const method of ['cash', 'card', 'card', 'complimentary']) await sellAtTill(method);
    expect(await checkedReport()).toMatchObject({
      revenueCents: 12_500,
      vatCents: 413 + 3 * 206,
      byMethod: [{ receivedCents: 5000 }, { receivedCents: 2500 }, { receivedCents: 5000 }],
    });

    await act(pair, 'refund', { amountCents: 2500, ticketIds: [pair.tickets[0].id] });
    const surplus = await act(await place(), 'payments', { amountCents: 25_000 });
    await act(await place(), 'payments', { amountCents: 1000 });
    expect(await checkedReport()).toMatchObject({
      revenueCents: 12_500,
      vatCents: 413 - 206 + 4 * 206,
      receivedCents: 38_500,
      owedCents: 25_000,
    });

    await act(pair, 'repayments', { amountCents: 2500 });
    await act(surplus, 'repayments', { amountCents: 22_500 });
    expect(await checkedReport()).toMatchObject({ repaidCents: 25_000, owedCents: 0 });
    await act(surplus, 'repayments/undo', { amountCents: 22_500 });
    expect(await checkedReport()).toMatchObject({ repaidCents: 2500, owedCents: 22_500 });

    await reverse(surplus);
    expect(await checkedReport()).toMatchObject({
      revenueCents: 10_000,
      receivedCents: 13_500,
      owedCents: 0,
    });
    await act(surplus, 'payments', { amountCents: 2500, method: 'cash' });
    await reverse(pair);
    expect(await checkedReport()).toMatchObject({ revenueCents: 10_000, vatCents: 4 * 206 });

    await act(await sell(), 'cancel');
    await ok(promoter.get(`/orders/${surplus.id}/invoice`));
    await ok(editGala(promoter, gala.id, { vatPercent: 21 }));
    const before = await checkedReport();
    await sql
      .raw(
        `drop table sales_by_amount, money_totals, billing_details, commission_payouts;
         alter table invoices drop column event_id, drop column vat_percent; ${books}`,
      )
      .execute(server.ctx.db);
    expect(await checkedReport()).toEqual(before);

    await ok(promoter.post(`/galas/${gala.id}/cancel`, {}));
    expect(await checkedReport()).toMatchObject({ revenueCents: 0, vatCents: 0, owedCents: 13_500 });
  });

  it('keep an invoiced order at its invoice’s rate, until a reversal undoes that invoice', async () => {
    const { promoter, gala, act, sell, reverse, file, checkedReport } = await scene();
    const invoiced = await sell();
    server.clock.advance({ minutes: 1 });
    await sell();
    await ok(promoter.get(`/orders/${invoiced.id}/invoice`));
    await ok(editGala(promoter, gala.id, { vatPercent: 21 }));
    expect((await checkedReport()).vatCents).toBe(206 + 434);
    expect(await file('orders')).toMatchObject([
      { Invoice: 'INV-000001', 'VAT rate (%)': '9.00' },
      { Invoice: '', 'VAT rate (%)': '21.00' },
    ]);

    await reverse(invoiced);
    await act(invoiced, 'payments', { amountCents: 2500 });
    expect((await checkedReport()).vatCents).toBe(2 * 434);
  });

  it('show a reversal as a row of its own with who made it, and keep users’ text as text', async () => {
    const { promoter, sell, reverse, file } = await scene();
    await ok(promoter.patch('/me', { displayName: '@Sanne' }));
    const billing = { company: '+Plus BV', address: 'Kade 4', vatNumber: '0123456789' };
    const order = await sell({ buyerName: '=1+1', billing });
    server.clock.advance({ minutes: 5 });
    await reverse(order, '-typo');

    const common = { Name: "'=1+1", Method: 'Bank transfer', 'Recorded by': "'@Sanne" };
    expect(await file('payments')).toMatchObject([
      { ...common, Entry: 'Payment', 'Received (EUR)': '25.00', Reason: '' },
      { ...common, Entry: 'Payment reversed', 'Received (EUR)': '-25.00', Reason: "'-typo" },
    ]);
    const [row] = await file('orders');
    expect(row).toMatchObject({ Name: "'=1+1", Company: "'+Plus BV", 'VAT number': "'0123456789" });
    expect(JSON.stringify(row)).not.toContain(order.buyerEmail);
  });

  it('list every order once, also more than a batch of them from one moment', async () => {
    const { sell, file } = await scene();
    const { id } = await sell();
    await sql`
      insert into orders select (copy).* from orders model, generate_series(1, 450) n,
        jsonb_populate_record(model, jsonb_build_object('id', gen_random_uuid(), 'number', 'COPY' || n)) copy
      where model.id = ${id}`.execute(server.ctx.db);
    const numbers = (await file('orders')).map((row) => row.Order);
    expect([numbers.length, new Set(numbers).size]).toEqual([451, 451]);
  });
});
