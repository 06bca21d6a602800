import { referenceOf } from '@csm/contract/rules/order-codes';
import type { BankCredit } from '@csm/contract/schemas/statements';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { lockAllButStock } from '../galas/stock';
import type { Credit } from './read/statement';

type Match = Pick<BankCredit, 'orderId' | 'reason'>;

/**
 * The order numbers that valid RF references in the credit would stand for. Banks break lines and payers add spaces
 * anywhere, so a reference has no visible end, and every length is tried.
 */
function numbersIn({ description, endToEndId }: Credit): string[] {
  const text = `${description} ${endToEndId}`
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  return [...text.matchAll(/RF(\d\d)(?=(.{1,21}))/g)].flatMap(([, check, rest = '']) =>
    Array.from(rest, (_, last) => rest.slice(0, last + 1)).filter(
      (number) => referenceOf(number) === `RF${check}${number}`,
    ),
  );
}

const TRANSFERS = sql`select amount_cents from payments where order_id = orders.id and method = 'transfer'`;
const SHOWN = sql`select amount_cents from bank_credits
  where order_id = orders.id and (state = 'recorded' or reason = 'marked_paid')`;
const totalOf = (rows: RawBuilder<unknown>) =>
  sql`(select coalesce(sum(amount_cents), 0) from (${rows}) part)`;

interface Marks {
  /** The transfers that the promoter marked by hand, and whose amount no statement has shown yet. */
  markedCents: number[];
  /** How much of all marked money the statements have still to show. */
  unshownCents: number;
  missingCents: number;
}

/**
 * Whether the credit is most likely money that was marked by hand, in one piece or several, and if so counts it as
 * shown. Recording it again would make the promoter pay back what came only once.
 */
function settlesMark(order: Marks, cents: number): boolean {
  const same = order.markedCents.indexOf(cents);
  if (order.unshownCents <= 0 || (same < 0 && cents <= order.missingCents)) return false;
  if (same >= 0) order.markedCents.splice(same, 1);
  order.unshownCents -= cents;
  return true;
}

/** Locks the orders' galas before it reads their marks, because the promoter may be marking them paid right now. */
async function lockOrdersNumbered(tx: Context, promoterId: string, numbers: string[]) {
  const named = tx.db
    .selectFrom('orders')
    .where('number', '=', sql<string>`any(${numbers})`)
    .where('orders.promoterId', '=', promoterId);
  const galas = await named.select('eventId').distinct().execute();
  const eventIds = galas.map(({ eventId }) => eventId);
  await lockAllButStock(tx, eventIds);
  return named
    .innerJoin('events', 'events.id', 'orders.eventId')
    .select(['orders.id', 'number', 'currency'])
    .select([
      sql<number[]>`to_json(array(${TRANSFERS} except all ${SHOWN}))`.as('markedCents'),
      sql<number>`(${totalOf(TRANSFERS)} - ${totalOf(SHOWN)})::bigint`.as('unshownCents'),
      sql<number>`total_cents - received_cents`.as('missingCents'),
    ])
    .where('eventId', '=', sql<string>`any(${eventIds})`)
    .execute();
}

/**
 * Adds to each credit the promoter's order that it names, and the reason if it must wait for review. Record the credits
 * in the same transaction.
 */
export async function matchCredits<Row extends Credit>(
  tx: Context,
  promoterId: string,
  credits: Row[],
): Promise<(Row & Match)[]> {
  const named = credits.map((credit) => ({ credit, numbers: [...new Set(numbersIn(credit))] }));
  const found = await lockOrdersNumbered(
    tx,
    promoterId,
    named.flatMap(({ numbers }) => numbers),
  );
  const orders = new Map(found.map((order) => [order.number, order]));

  function match(credit: Credit, numbers: string[]): Match {
    const [order, another] = numbers.flatMap((number) => orders.get(number) ?? []);
    if (!order || another) {
      return { orderId: null, reason: credit.doubt ?? (order ? 'several_orders' : 'no_reference') };
    }
    const orderId = order.id;
    if (credit.doubt) return { orderId, reason: credit.doubt };
    if (credit.currency !== order.currency) return { orderId, reason: 'other_currency' };
    if (settlesMark(order, credit.amountCents)) return { orderId, reason: 'marked_paid' };
    order.missingCents -= credit.amountCents;
    return { orderId, reason: null };
  }

  return named.map(({ credit, numbers }) => ({ ...credit, ...match(credit, numbers) }));
}
