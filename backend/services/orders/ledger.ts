import { holdsSeats, owedOn, revenueByLine, revenueOf } from '@csm/contract/rules/order-money';
import { mayMoveOrder, orderMoves, type OrderMove } from '@csm/contract/rules/order-states';

import type { Context } from '../../context';
import type { BillingRow } from '../../database/tables/books';
import type { GalaRow, TicketTypeRow } from '../../database/tables/galas';
import type {
  KeyRow,
  OrderRow,
  PaymentRow,
  RefundRow,
  StoredStep,
  TicketRow,
} from '../../database/tables/orders';
import { notFound } from '../../support/refusal';
import { countOrder, newBookTotals, type BookTotals } from './book-totals';

/** The fields of an order that can change. The ledger saves these, and `amend` and `moveOrder` accept no others. */
export const SAVED_FIELDS = [
  'status',
  'failureReason',
  'buyerEmail',
  'mailRefusedAt',
  'secret',
  'search',
  'network',
  'mailbox',
  'needsConfirmation',
  'cancelledUnpaid',
  'lines',
  'receivedCents',
  'refundedCents',
  'repaidCents',
  'owedCents',
  'dueAt',
  'expiresAt',
  'history',
  'paidAt',
] as const satisfies (keyof OrderRow)[];

/** A change in what was sold in one minute through one link code, or through none. */
interface Taking extends Pick<OrderRow, 'eventId' | 'fighterLinkId' | 'gymId'> {
  minute: string;
  tickets: number;
  revenueCents: number;
}

type StockMove = Pick<TicketTypeRow, 'id' | 'sold' | 'held' | 'revenueCents' | 'refundedCents'>;

/**
 * One transaction's changes to orders. They are decided in memory under the galas' locks and written together, so a
 * use case must refuse before it changes anything.
 */
export interface Ledger {
  tx: Context;
  now: string;
  /** The account that acts: see `actingAs`. */
  by: string | undefined;
  galas: Map<string, GalaRow>;
  /** As they were read. `moves` holds what has changed since. */
  types: Map<string, TicketTypeRow>;
  moves: Map<string, StockMove>;
  orders: Set<OrderRow>;
  takings: Map<string, Taking>;
  books: BookTotals;
  tickets: TicketRow[];
  voided: { ticketIds: string[]; orderIds: string[] };
  /** The ids of the orders that a reversal made pending again, and of those that got new tickets after one. */
  reopened: string[];
  reissued: string[];
  payments: PaymentRow[];
  /** Stored payments, as they are now that they are reversed. */
  reversals: PaymentRow[];
  refunds: RefundRow[];
  billing: BillingRow[];
  keys: KeyRow[];
  /** What buyers must hear of. */
  news: Record<'due' | 'paid' | 'failed' | 'cancelled' | 'owed', OrderRow[]> & {
    voided: { order: OrderRow; shortCode: string }[];
    reversed: { order: OrderRow; cents: number; reopened: boolean }[];
    /** Only by push when another mail tells of it. */
    refunded: { order: OrderRow; cents: number; onlyBy?: 'push' }[];
  };
}

export const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

export const newLedger = (tx: Context, galas: GalaRow[], types: TicketTypeRow[]): Ledger => ({
  tx,
  now: tx.clock.now().toISOString(),
  by: tx.actorId,
  galas: byId(galas),
  types: byId(types),
  moves: new Map(),
  orders: new Set(),
  takings: new Map(),
  books: newBookTotals(),
  tickets: [],
  voided: { ticketIds: [], orderIds: [] },
  reopened: [],
  reissued: [],
  payments: [],
  reversals: [],
  refunds: [],
  billing: [],
  keys: [],
  news: { due: [], paid: [], failed: [], cancelled: [], owed: [], voided: [], reversed: [], refunded: [] },
});

export function known<Row>(rows: Map<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw notFound();
  return row;
}

export function remainingOf({ types, moves }: Ledger, ticketTypeId: string): number {
  const { capacity, sold, held } = known(types, ticketTypeId);
  const move = moves.get(ticketTypeId);
  return capacity - sold - held - (move ? move.sold + move.held : 0);
}

function moveOf({ moves }: Ledger, id: string): StockMove {
  const move = moves.get(id) ?? { id, sold: 0, held: 0, revenueCents: 0, refundedCents: 0 };
  moves.set(id, move);
  return move;
}

function takingOf({ takings }: Ledger, { eventId, fighterLinkId, gymId }: OrderRow, paidAt: string): Taking {
  const minute = `${paidAt.slice(0, 16)}:00Z`;
  const key = `${eventId} ${minute} ${fighterLinkId} ${gymId}`;
  const taking = takings.get(key) ?? { eventId, minute, fighterLinkId, gymId, tickets: 0, revenueCents: 0 };
  takings.set(key, taking);
  return taking;
}

/** Adds an order's whole part in every figure, or takes it out. No other code moves a figure, so they cannot drift. */
function count(ledger: Ledger, order: OrderRow, sign: 1 | -1): void {
  countOrder(ledger.books, order, sign);
  const taking = order.paidAt ? takingOf(ledger, order, order.paidAt) : undefined;
  if (taking) taking.revenueCents += sign * revenueOf(order);
  const revenues = taking ? revenueByLine(order) : [];
  for (const [index, { ticketTypeId, qty, voided, refundedCents }] of order.lines.entries()) {
    const move = moveOf(ledger, ticketTypeId);
    if (holdsSeats(order)) move.held += sign * (qty - voided);
    if (!taking) continue;
    taking.tickets += sign * (qty - voided);
    move.sold += sign * (qty - voided);
    move.revenueCents += sign * (revenues[index] ?? 0);
    move.refundedCents += sign * refundedCents;
  }
}

export function enter(ledger: Ledger, order: OrderRow): void {
  count(ledger, order, 1);
  ledger.orders.add(order);
}

type Step = Omit<StoredStep, 'at' | 'by'>;
type SavedField = (typeof SAVED_FIELDS)[number];
type AmendableField = Exclude<SavedField, 'status' | 'owedCents' | 'history'>;

/** `never` also refuses a field that comes in through a spread or a variable, which `Pick` would let pass. */
type Amendment = { [Field in keyof OrderRow]?: Field extends AmendableField ? OrderRow[Field] : never };

function apply(ledger: Ledger, order: OrderRow, changes: Partial<OrderRow>, step?: Step): void {
  const set = (fields: Partial<Pick<OrderRow, SavedField>>): OrderRow => Object.assign(order, fields);
  count(ledger, order, -1);
  set(changes);
  const capped = order.status === 'pending' || (order.status === 'paid' && order.totalCents === 0);
  set({ owedCents: owedOn(order), ...(!capped && { network: null, mailbox: null }) });
  if (step) order.history.push({ ...step, at: ledger.now, by: ledger.by });
  enter(ledger, order);
}

/** The only way in which an order changes while its status stays. */
export const amend: (ledger: Ledger, order: OrderRow, changes: Amendment, step?: Step) => void = apply;

/** The only way in which an order's status changes. A use case refuses first, so a move that is not allowed is a bug. */
export function moveOrder(
  ledger: Ledger,
  order: OrderRow,
  move: OrderMove,
  changes: Amendment,
  step?: Step,
): void {
  if (!mayMoveOrder(order, move)) throw new Error(`Order ${order.id} is ${order.status} and cannot ${move}`);
  apply(ledger, order, { ...changes, status: orderMoves[move].to }, step);
}
