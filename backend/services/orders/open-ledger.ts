import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import type { OrderRow } from '../../database/tables/sales';
import { lockAllButStock, lockGalas, lockStock } from '../galas/stock';
import { byId, type Ledger } from './ledger';
import { ordersById } from './read-orders';
import { mailBuyers, notifyBuyers } from './tell-buyers';
import { writeLedger } from './write-ledger';

/** Bounds the memory of a change to all orders of a gala. */
const ORDERS_AT_ONCE = 1000;

const LOCKS = { all: lockGalas, stock: lockStock, allButStock: lockAllButStock };

/** Locks the galas and lets `decide` fill the ledger. Orders, figures, notifications and mail then commit together. */
export const inLedger = <Result>(
  ctx: Context,
  eventIds: string[],
  decide: (ledger: Ledger) => Result | Promise<Result>,
  lock: keyof typeof LOCKS = 'all',
): Promise<Result> =>
  inTransaction(ctx, async (tx) => {
    const galas = await LOCKS[lock](tx, eventIds);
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
      moves: new Map(),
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
      await mailBuyers(ledger);
      await writeLedger(ledger, lock !== 'allButStock');
      await notifyBuyers(ledger);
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
  lock?: 'allButStock',
): Promise<Result> =>
  inLedger(
    ctx,
    [...new Set(refs.map((ref) => ref.eventId))],
    async (ledger) =>
      decide(
        ledger,
        await ordersById(
          ledger.tx,
          refs.map((ref) => ref.id),
        ),
      ),
    lock,
  );

/**
 * Applies `change` to those of the orders that are `wanted` once locked, and says how many were. New orders go on
 * meanwhile, so `change` may sell held seats or free them, but not take free ones.
 */
export async function changeOrders(
  ctx: Context,
  refs: OrderRef[],
  wanted: (order: OrderRow) => boolean,
  change: (ledger: Ledger, order: OrderRow) => void,
): Promise<number> {
  let changed = 0;
  function decide(ledger: Ledger, orders: Map<string, OrderRow>): void {
    for (const order of [...orders.values()].filter(wanted)) {
      change(ledger, order);
      changed++;
    }
  }
  for (let start = 0; start < refs.length; start += ORDERS_AT_ONCE) {
    await withOrders(ctx, refs.slice(start, start + ORDERS_AT_ONCE), decide, 'allButStock');
  }
  return changed;
}

export const isPending = (order: OrderRow): boolean => order.status === 'pending';
