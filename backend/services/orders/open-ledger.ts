import type { OrderSelection } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import { lockAllButStock, lockGalas, lockStock } from '../galas/stock';
import { inSlices } from '../slices';
import { catchUp } from './catch-up';
import { mustHaveExpectedMoney } from './expected-money';
import { newLedger, type Ledger } from './ledger';
import { ordersById } from './read-orders';
import { mailBuyers, notifyBuyers } from './notify-buyers';
import { carryOverScans, writeLedger } from './write-ledger';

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
    const ledger = newLedger(tx, galas, types);
    const result = await decide(ledger);
    if (ledger.orders.size > 0) {
      await mailBuyers(ledger);
      await writeLedger(ledger, lock !== 'allButStock');
      await carryOverScans(ledger);
      await notifyBuyers(ledger);
    }
    return result;
  });

/** An order as it was found before the lock. Only these fields never change. */
export type OrderRef = Pick<OrderRow, 'id' | 'eventId'>;

const galasOf = (refs: OrderRef[]): string[] => [...new Set(refs.map((ref) => ref.eventId))];
const idsOf = (refs: OrderRef[]): string[] => refs.map((ref) => ref.id);

/** Saves what the cancellation or the move of their galas does to these orders. */
export async function catchUpOrders(ctx: Context, refs: OrderRef[]): Promise<void> {
  if (refs.length === 0) return;
  async function decide(ledger: Ledger): Promise<void> {
    for (const order of (await ordersById(ledger.tx, idsOf(refs))).values()) catchUp(ledger, order);
  }
  await inLedger(ctx, galasOf(refs), decide, 'allButStock');
}

/** Hands `decide` the orders as they are under their galas' locks, and never one that lags behind its gala. */
export const withOrders = <Result>(
  ctx: Context,
  refs: OrderRef[],
  decide: (ledger: Ledger, orders: Map<string, OrderRow>) => Result | Promise<Result>,
  lock?: 'allButStock',
): Promise<Result> =>
  inLedger(
    ctx,
    galasOf(refs),
    async (ledger) => {
      const mayLag = refs.filter((ref) => ledger.galas.get(ref.eventId)?.followUp);
      await catchUpOrders(ledger.tx, mayLag);
      return decide(ledger, await ordersById(ledger.tx, idsOf(refs)));
    },
    lock,
  );

type Change = [wanted: (order: OrderRow) => boolean, change: (ledger: Ledger, order: OrderRow) => void];

/**
 * Applies `change` to those of the orders that are `wanted` once locked, in one transaction, and says how many were.
 * New orders go on meanwhile, so `change` may sell held seats or free them, but not take free ones.
 */
export function changeOrdersAtOnce(
  ctx: Context,
  refs: OrderRef[],
  [wanted, change]: Change,
  expected?: OrderSelection['expected'],
): Promise<number> {
  function decide(ledger: Ledger, orders: Map<string, OrderRow>): number {
    if (expected) mustHaveExpectedMoney(ledger, [...orders.values()], expected);
    const chosen = [...orders.values()].filter(wanted);
    for (const order of chosen) change(ledger, order);
    return chosen.length;
  }
  return withOrders(ctx, refs, decide, 'allButStock');
}

/** The same in slices, for any number of orders. */
export async function changeOrders(ctx: Context, refs: OrderRef[], ...change: Change): Promise<number> {
  const changed = await inSlices(ctx, refs, (tx, slice) => changeOrdersAtOnce(tx, slice, change));
  return changed.reduce((sum, count) => sum + count, 0);
}

export const isPending = (order: OrderRow): boolean => order.status === 'pending';
