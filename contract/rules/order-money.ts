import type { OrderStatus } from '../schemas/codes';
import type { ExpectedMoney, OrderFacts } from '../schemas/orders';
import { mayMoveOrder, orderMoves } from './order-states';
import { splitInProportion, sum } from './split';

/** The flags are missing from an order that a device stored before they existed. */
type Standing = { status: OrderStatus } & Partial<Pick<OrderFacts, 'needsConfirmation' | 'cancelledUnpaid'>>;

interface Balance extends Standing {
  paidAt: string | null;
  totalCents: number;
  receivedCents: number;
  refundedCents: number;
  repaidCents: number;
}

/** An order in one of these holds seats or has tickets, and can be cancelled or resent. */
export const openStatuses = orderMoves.cancel.from;

export const isOpen = (order: Pick<Balance, 'status'>): boolean => mayMoveOrder(order, 'cancel');

export const holdsSeats = (order: Standing): boolean =>
  order.status === 'pending' && !order.needsConfirmation;

/** It holds nothing, but money for it buys its tickets if their seats are free, and is owed back if not. */
export const paysLate = ({ status, needsConfirmation = false, cancelledUnpaid = false }: Standing): boolean =>
  status === 'failed' || (status === 'pending' && needsConfirmation) || cancelledUnpaid;

export const seatsOf = (lines: { qty: number }[]): number => sum(lines.map((line) => line.qty));

export const totalOf = (lines: { qty: number; priceCents: number }[]): number =>
  sum(lines.map((line) => line.qty * line.priceCents));

/** What the promoter has in hand for this order. */
export const inHand = (order: Pick<Balance, 'receivedCents' | 'repaidCents'>): number =>
  order.receivedCents - order.repaidCents;

export const dueOn = (order: Balance): number => (holdsSeats(order) ? order.totalCents - inHand(order) : 0);

/** What must still come in for tickets. What an expired order is owed back counts again once the rest is paid. */
export const missingOn = (order: Balance): number =>
  paysLate(order) ? Math.max(0, order.totalCents - inHand(order)) : dueOn(order) + shortfallOn(order);

/** The price of the tickets less refunds, which is also the most that can still be refunded. */
export const chargeOf = (order: Pick<Balance, 'paidAt' | 'totalCents' | 'refundedCents'>): number =>
  order.paidAt ? order.totalCents - order.refundedCents : 0;

/** The charge as far as the promoter holds it. It is less only after a reversal on a partly refunded order. */
export const revenueOf = (order: Omit<Balance, keyof Standing>): number =>
  Math.min(chargeOf(order), Math.max(0, inHand(order)));

/** The revenue of each of the order's lines. */
export function revenueByLine(
  order: Omit<Balance, keyof Standing> & {
    lines: { qty: number; priceCents: number; refundedCents: number }[];
  },
): number[] {
  const charged = order.lines.map((line) =>
    order.paidAt ? line.qty * line.priceCents - line.refundedCents : 0,
  );
  const revenue = revenueOf(order);
  return revenue === chargeOf(order) ? charged : splitInProportion(revenue, charged);
}

/** One rule for refunds and for money that came twice, too late or for a cancelled order. */
export const owedOn = (order: Balance): number =>
  holdsSeats(order) ? 0 : Math.max(0, inHand(order) - chargeOf(order));

/** What a reversal left missing on an order that it did not reopen: money that was sent back, or valid tickets. */
export const shortfallOn = (order: Balance): number =>
  holdsSeats(order) ? 0 : Math.max(0, chargeOf(order) - inHand(order));

/** Whether an order is pending again once a payment of this amount is reversed. A free one keeps its tickets. */
export const reversalReopens = (order: Balance, cents: number): boolean =>
  mayMoveOrder(order, 'reopen') && order.totalCents > 0 && inHand(order) - cents < order.totalCents;

type Money = Required<ExpectedMoney>;

export const moneyOf = ({ receivedCents, refundedCents, repaidCents }: Money): Money => ({
  receivedCents,
  refundedCents,
  repaidCents,
});

/** What has happened to an order's money since it was seen. A figure that was not seen is not compared. */
export function moneyChange(seen: ExpectedMoney, now: Money): 'payment' | 'refund' | undefined {
  const differs = (figure: keyof Money): boolean => (seen[figure] ?? now[figure]) !== now[figure];
  if (differs('receivedCents')) return 'payment';
  return differs('refundedCents') || differs('repaidCents') ? 'refund' : undefined;
}

interface RefundedLine {
  /** The line's revenue before this refund. */
  leftCents: number;
  /** The price of its tickets that this refund voids. */
  voidedCents: number;
}

/**
 * How a refund falls on an order's lines: on those of the voided tickets as far as their revenue goes, and otherwise
 * on all of them in proportion. So no line ends below zero.
 */
export function splitRefund(cents: number, lines: RefundedLine[]): number[] {
  const left = lines.map((line) => line.leftCents);
  const take = (wanted: number, weights: number[]): void => {
    const shares = splitInProportion(Math.min(wanted, sum(weights)), weights);
    shares.forEach((share, index) => (left[index] = (left[index] ?? 0) - share));
  };
  const rest = (): number => cents - sum(lines.map((line) => line.leftCents)) + sum(left);

  take(
    rest(),
    lines.map((line) => Math.min(line.voidedCents, line.leftCents)),
  );
  take(
    rest(),
    lines.map((line, index) => (line.voidedCents > 0 ? (left[index] ?? 0) : 0)),
  );
  take(rest(), left);
  return lines.map((line, index) => line.leftCents - (left[index] ?? 0));
}
