import { inMajorUnits } from '@csm/contract/rules/money';
import { revenueOf, shortfallOn } from '@csm/contract/rules/order-money';
import { sum } from '@csm/contract/rules/split';
import { vatOnRevenue } from '@csm/contract/rules/vat';
import type { Language } from '@csm/contract/schemas/codes';
import type { Page, PageQuery } from '@csm/contract/schemas/common';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { ACCOUNT_NAME } from '../../database/full-name';
import { readPage } from '../../database/paging';
import type { GalaRow } from '../../database/tables/galas';
import type { OrderRow, PaymentRow } from '../../database/tables/orders';
import { serial } from '../../documents/invoice-pdf';
import { minuteCell, moneyColumn, type Cell, type Column, type Table } from '../../documents/table';
import { textsIn } from '../../support/texts';
import { IS_CURRENT_INVOICE } from '../invoices/current-invoice';

const ORDERS_AT_A_TIME = 200;
const OLDEST_FIRST = { by: ['orders.createdAt', 'orders.id'] };

async function* inBatches<Row>(
  read: (page: PageQuery) => Promise<Page<Row>>,
  rowsOf: (items: Row[]) => Cell[][] | Promise<Cell[][]>,
): AsyncGenerator<Cell[][]> {
  let cursor: string | undefined;
  do {
    const { items, next } = await read({ cursor, limit: ORDERS_AT_A_TIME });
    yield await rowsOf(items);
    cursor = next ?? undefined;
  } while (cursor);
}

const textColumn = (title: string): Column => ({ title, share: 1 });

/** A row for every order. Each column of the report is the sum of one here. */
export function orderList({ db }: Context, gala: GalaRow, language: Language): Table {
  const t = textsIn(language);
  const { currency, timeZone } = gala;
  const orders = db
    .selectFrom('orders')
    .select(['number', 'createdAt', 'paidAt', 'status', 'needsConfirmation', 'channel', 'buyerName', 'lines'])
    .select(['totalCents', 'receivedCents', 'refundedCents', 'repaidCents', 'owedCents'])
    // Subqueries and not joins, so that a batch costs the same whatever the planner knows of these tables.
    .select([
      sql<{ number: number; vatPercent: number } | null>`(
        select json_build_object('number', number, 'vat_percent', vat_percent) from invoices where ${IS_CURRENT_INVOICE})`.as(
        'invoice',
      ),
      sql<{ company: string; vatNumber: string } | null>`(
        select to_json(billing_details) from billing_details where order_id = orders.id)`.as('billing'),
      sql<string | null>`(select name from gyms where id = orders.gym_id)`.as('gymName'),
    ])
    .where('eventId', '=', gala.id);

  const amounts = [
    'orderTotal',
    'gross',
    'refunded',
    'revenue',
    'net',
    'vat',
    'received',
    'repaid',
    'owed',
    'shortfall',
  ] as const;
  const texts = [
    'order',
    'placedAt',
    'paidAt',
    'state',
    'channel',
    'name',
    'company',
    'vatNumber',
    'invoice',
    'gym',
  ] as const;
  const columns = [
    ...texts.map((name) => textColumn(t(`documents.column.${name}`))),
    { title: t('documents.column.tickets'), share: 1, digits: 0 },
    { title: t('documents.column.vatPercent'), share: 1, digits: 2 },
    ...amounts.map((name) => moneyColumn(t(`documents.column.${name}`), 1, currency)),
  ];

  function rowOf(order: Awaited<ReturnType<typeof orders.execute>>[number]): Cell[] {
    const { totalCents, refundedCents, paidAt, invoice, billing } = order;
    const revenueCents = revenueOf(order);
    const vatPercent = invoice?.vatPercent ?? gala.vatPercent;
    const vat = vatOnRevenue({ totalCents, revenueCents }, vatPercent);
    const cents: Record<(typeof amounts)[number], number> = {
      orderTotal: totalCents,
      gross: revenueCents + refundedCents,
      refunded: refundedCents,
      revenue: revenueCents,
      net: revenueCents - vat,
      vat,
      received: order.receivedCents,
      repaid: order.repaidCents,
      owed: order.owedCents,
      shortfall: shortfallOn(order),
    };
    const text: Record<(typeof texts)[number], string | null> = {
      order: order.number,
      placedAt: minuteCell(order.createdAt, timeZone),
      paidAt: minuteCell(paidAt, timeZone),
      state: t(`codes.orderStatus.${order.status}`),
      channel: t(`documents.channel.${order.channel}`),
      name: order.buyerName,
      company: billing?.company ?? null,
      vatNumber: billing?.vatNumber ?? null,
      invoice: invoice && serial('INV', invoice.number),
      gym: order.gymName,
    };
    return [
      ...texts.map((name) => text[name]),
      paidAt ? sum(order.lines.map(({ qty, voided }) => qty - voided)) : 0,
      vatPercent,
      ...amounts.map((name) => inMajorUnits(cents[name], currency)),
    ];
  }

  return {
    columns,
    batches: inBatches(
      (page) => readPage(orders, OLDEST_FIRST, page),
      (items) => items.map(rowOf),
    ),
  };
}

interface Movement {
  kind: 'payment' | 'reversal' | 'repaid' | 'repayment_undone';
  at: string;
  by?: string | null;
  receivedCents: number;
  repaidCents: number;
  payment?: PaymentRow;
}

/** A correction is a row of its own with the opposite sign, so what a bookkeeper has already entered stays true. */
function movementsOf({
  history,
  payments,
}: Pick<OrderRow, 'history'> & { payments: PaymentRow[] }): Movement[] {
  const movements: Movement[] = [];
  for (const payment of payments) {
    const { amountCents, createdAt, recordedBy, reversedAt, reversedBy } = payment;
    const common = { payment, repaidCents: 0 };
    movements.push({ ...common, kind: 'payment', at: createdAt, by: recordedBy, receivedCents: amountCents });
    if (reversedAt)
      movements.push({
        ...common,
        kind: 'reversal',
        at: reversedAt,
        by: reversedBy,
        receivedCents: -amountCents,
      });
  }
  for (const { step: kind, at, by, amountCents = 0 } of history) {
    if (kind === 'repaid' || kind === 'repayment_undone')
      movements.push({
        kind,
        at,
        by,
        receivedCents: 0,
        repaidCents: kind === 'repaid' ? amountCents : -amountCents,
      });
  }
  return movements.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** A row for each time that money came in or went back, order by order. */
export function paymentList(ctx: Context, { id, currency, timeZone }: GalaRow, language: Language): Table {
  const t = textsIn(language);
  const orders = ctx.db
    .selectFrom('orders')
    .select(['number', 'buyerName', 'history'])
    .select(
      sql<PaymentRow[]>`(
        select coalesce(json_agg(payments order by position), '[]') from payments
        where order_id = orders.id and amount_cents > 0)`.as('payments'),
    )
    .where('eventId', '=', id);

  async function rowsOf(items: Awaited<ReturnType<typeof orders.execute>>): Promise<Cell[][]> {
    const movements = items.flatMap((order) =>
      movementsOf(order).map((movement) => ({ ...movement, order })),
    );
    const accounts = await ctx.db
      .selectFrom('users')
      .select(['id', ACCOUNT_NAME.as('name')])
      .where('id', '=', sql<string>`any(${[...new Set(movements.flatMap(({ by }) => by ?? []))]})`)
      .execute();
    return movements.map(({ kind, at, by, receivedCents, repaidCents, payment, order }) => [
      minuteCell(at, timeZone),
      order.number,
      order.buyerName,
      t(`documents.movement.${kind}`),
      payment ? t(`documents.method.${payment.method}`) : null,
      inMajorUnits(receivedCents, currency),
      inMajorUnits(repaidCents, currency),
      payment?.payerName ?? null,
      payment?.payerIban ?? null,
      accounts.find((account) => account.id === by)?.name ?? null,
      (kind === 'reversal' && payment?.reversalReason) || null,
    ]);
  }

  return {
    columns: [
      ...(['date', 'order', 'name', 'movement', 'method'] as const).map((name) =>
        textColumn(t(`documents.column.${name}`)),
      ),
      moneyColumn(t('documents.column.received'), 1, currency),
      moneyColumn(t('documents.column.repaid'), 1, currency),
      ...(['payer', 'iban', 'recordedBy', 'reason'] as const).map((name) =>
        textColumn(t(`documents.column.${name}`)),
      ),
    ],
    batches: inBatches((page) => readPage(orders, OLDEST_FIRST, page), rowsOf),
  };
}
