import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import type { CreditRow } from '../../database/tables/statements';
import { numbersIn } from './credit-text';

const CREDITS_AT_A_TIME = 500;

/** A credit with those of the promoter's orders that its text names. */
export type NamingCredit = CreditRow & { orders: Pick<OrderRow, 'id' | 'eventId'>[] };

export const naming = (credit: CreditRow): NamingCredit => ({ ...credit, orders: [] });

/** Fills in `orders`. */
export async function findNamedOrders(
  ctx: Context,
  promoterId: string,
  credits: NamingCredit[],
): Promise<void> {
  for (let start = 0; start < credits.length; start += CREDITS_AT_A_TIME) {
    await nextTurn();
    const part = credits
      .slice(start, start + CREDITS_AT_A_TIME)
      .map((credit) => ({ credit, numbers: numbersIn(credit) }));
    const wanted = [...new Set(part.flatMap(({ numbers }) => numbers))];
    if (wanted.length === 0) continue;
    // The subquery keeps the look-up on the index of numbers, however few orders the statistics give this promoter.
    const { rows } = await sql<Pick<OrderRow, 'id' | 'eventId' | 'number'>>`
      select id, event_id, number
      from (select id, event_id, number, promoter_id from orders where number = any(${wanted}) offset 0) named
      where promoter_id = ${promoterId}`.execute(ctx.db);
    const byNumber = new Map(rows.map((order) => [order.number, order]));
    for (const { credit, numbers } of part)
      credit.orders = numbers.flatMap((number) => byNumber.get(number) ?? []);
  }
}
