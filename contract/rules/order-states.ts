import type { OrderStatus } from '../schemas/codes';

/** Every change that an order's status can go through. Anything else is refused. */
export const orderMoves = {
  /** Of the cancelled ones, only those for which `paysLate` holds. */
  pay: { from: ['pending', 'failed', 'cancelled'], to: 'paid' },
  /** A payment was reversed, and the rest does not cover the order. */
  reopen: { from: ['paid'], to: 'pending' },
  fail: { from: ['pending'], to: 'failed' },
  refundPart: { from: ['paid', 'partially_refunded'], to: 'partially_refunded' },
  refundAll: { from: ['paid', 'partially_refunded'], to: 'refunded' },
  cancel: { from: ['pending', 'paid', 'partially_refunded'], to: 'cancelled' },
} as const satisfies Record<string, { from: readonly OrderStatus[]; to: OrderStatus }>;

export type OrderMove = keyof typeof orderMoves;

export const mayMoveOrder = ({ status }: { status: OrderStatus }, move: OrderMove): boolean =>
  orderMoves[move].from.some((from) => from === status);
