import type { Context } from '../../context';

const RUSH_ORDERS = 8;

/** Makes ticket mail give way for a moment, if one transaction places or pays many orders. */
export function signalRush({ signals }: Context, orders: number): void {
  if (orders >= RUSH_ORDERS) signals.emit('rush');
}
