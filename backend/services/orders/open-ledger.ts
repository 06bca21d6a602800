import { sql } from 'kysely';

import { atomically, type Context } from '../../context';
import type { OrderRow } from '../../database/tables/sales';
import { lockGalas } from '../galas/stock';
import { byId, type Ledger } from './ledger';
import { ordersById } from './read-orders';
import { tellBuyers } from './tell-buyers';
import { writeLedger } from './write-ledger';

/** Bounds the memory of a change to all orders of a gala. */
const ORDERS_AT_ONCE = 1000;

/** Locks the galas and lets `decide` fill the ledger. Orders, figures, notifications and mail then commit together. */
export const inLedger = <Result>(
  ctx: Context,
  eventIds: string[],
  decide: (ledger: Ledger) => Result | Promise<Result>,
): Promise<Result> =>
  atomically(ctx, async (tx) => {
    const galas = await lockGalas(tx, eventIds);
    const types = await tx.db
      .selectFrom('ticketTypes')
      .selectAll()
      .where('eventId', '=', sql<string>`any(${eventIds})`)
      .execute();
    const ledger: Ledger = {
      tx,
      now: tx.clock.now().toISOString(),
      galas: byId(galas),
      types: byId(types),
      orders: new Set(),
      takings: new Map(),
      tickets: [],
      voided: { ticketIds: [], orderIds: [] },
      payments: [],
      refunds: [],
      keys: [],
      news: { due: [], paid: [], failed: [], cancelled: [], refunded: [] },
    };
    const result = await decide(ledger);
    if (ledger.orders.size > 0) {
      await writeLedger(ledger);
      await tellBuyers(ledger);
    }
    return result;
  });

/** An order as it was found before the lock. Only these fields never change. */
export type OrderRef = Pick<OrderRow, 'id' | 'eventId'>;

/** Hands `decide` the orders as they are under their galas' locks. */
export const withOrders = <Result>(
  ctx: Context,
  refs: OrderRef[],
  decide: (ledger: Ledger, orders: Map<string, OrderRow>) => Result | Promise<Result>,
): Promise<Result> =>
  inLedger(ctx, [...new Set(refs.map((ref) => ref.eventId))], async (ledger) =>
    decide(
      ledger,
      await ordersById(
        ledger.tx,
        refs.map((ref) => ref.id),
      ),
    ),
  );

/** Applies `change` to those of the orders that are `wanted` once locked, and says how many were. */
export async function changeOrders(
  ctx: Context,
  refs: OrderRef[],
  wanted: (order: OrderRow) => boolean,
  change: (ledger: Ledger, order: OrderRow) => void,
): Promise<number> {
  let changed = 0;
  for (let start = 0; start < refs.length; start += ORDERS_AT_ONCE) {
    changed += await withOrders(ctx, refs.slice(start, start + ORDERS_AT_ONCE), (ledger, orders) => {
      const chosen = [...orders.values()].filter(wanted);
      for (const order of chosen) change(ledger, order);
      return chosen.length;
    });
  }
  return changed;
}

export const isPending = (order: OrderRow): boolean => order.status === 'pending';
