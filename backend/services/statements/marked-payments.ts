import { sumOf } from '@csm/contract/rules/split';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { rowsLike } from '../../database/rows';
import type { PaymentRow } from '../../database/tables/orders';
import type { CreditRow } from '../../database/tables/statements';
import { addTo } from './known-transfers';

/** An order's transfers that the promoter marked by hand, and that no credit stands behind yet. */
export interface Marks {
  payments: PaymentRow[];
  /** Their money, less the credits that showed a part of one. */
  unshownCents: number;
}

export const isMark = sql<boolean>`(payments.method = 'transfer' and payments.credit_id is null and payments.reversed_at is null)`;

/** For a row of `bank_credits` named `part`: it showed a part of a mark, so no payment bears its id. */
const IS_PART = sql<boolean>`(
  part.reason = 'marked_paid' and part.state <> 'taken_back'
  and not exists (select from payments own where own.credit_id = part.id))`;

/** Has an entry for each of these orders that has marks. To change anything, read it under their galas' locks. */
export async function marksOn({ db }: Context, orderIds: string[]): Promise<Map<string, Marks>> {
  if (orderIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('payments')
    .selectAll()
    .select(
      sql<number>`(
        select coalesce(sum(amount_cents), 0)::bigint from bank_credits part
        where part.order_id = payments.order_id and ${IS_PART})`.as('shownCents'),
    )
    .where('orderId', '=', sql<string>`any(${orderIds})`)
    .where(isMark)
    .orderBy('position')
    .execute();
  const byOrder = new Map<string, typeof rows>();
  for (const row of rows) addTo(byOrder, row.orderId, row);
  return new Map(
    [...byOrder].map(([orderId, payments]) => [
      orderId,
      { payments, unshownCents: sumOf(payments, 'amountCents') - (payments[0]?.shownCents ?? 0) },
    ]),
  );
}

/** Whether a credit is most likely the marked money, in one piece or several, and not what the order still misses. */
export const showsMarks = (marks: Marks, cents: number, missingCents: number): boolean =>
  marks.unshownCents > 0 &&
  (cents > missingCents || marks.payments.some((mark) => mark.amountCents === cents));

/** Whether a credit is exactly the marked money of several orders, of which no other credit has shown a part. */
export const showsWholeMarks = (all: Marks[], cents: number): boolean =>
  sumOf(all, 'unshownCents') === cents &&
  all.every(({ payments, unshownCents }) => sumOf(payments, 'amountCents') === unshownCents);

export type Link = Pick<PaymentRow, 'id' | 'creditId' | 'payerName' | 'payerIban'>;

export const payerOf = ({
  payerName,
  payerIban,
}: CreditRow): Pick<PaymentRow, 'payerName' | 'payerIban'> => ({
  payerName: payerName || null,
  payerIban: payerIban || null,
});

/**
 * Takes the marks that `cents` of the credit cover out of `marks`. If it covers none, it is a part of one, which then
 * gets only its payer. Answers the cents that are accounted for, and what `saveLinks` must write.
 */
export function linkMarks(
  credit: CreditRow,
  marks: Marks,
  cents: number,
): { usedCents: number; links: Link[] } {
  const exact = marks.payments.find((mark) => mark.amountCents === cents);
  const covered: PaymentRow[] = [];
  for (const mark of exact ? [exact] : marks.payments) {
    if (sumOf(covered, 'amountCents') + mark.amountCents <= cents) covered.push(mark);
  }
  const whole = covered.length > 0;
  const usedCents = whole ? sumOf(covered, 'amountCents') : cents;
  const links = (whole ? covered : marks.payments.slice(0, 1)).map(({ id }) => ({
    id,
    creditId: whole ? credit.id : null,
    ...payerOf(credit),
  }));
  marks.payments = marks.payments.filter((mark) => !covered.includes(mark));
  marks.unshownCents -= usedCents;
  credit.markedIds = [...credit.markedIds, ...links.map(({ id }) => id)];
  return { usedCents, links };
}

export async function saveLinks({ db }: Context, links: Link[]): Promise<void> {
  if (links.length === 0) return;
  const latest = [...new Map(links.map((link) => [link.id, link])).values()];
  await sql`
    update payments set credit_id = new.credit_id, payer_name = new.payer_name, payer_iban = new.payer_iban
    from ${rowsLike('payments', latest)} new
    where payments.id = any(${latest.map(({ id }) => id)}) and payments.id = new.id`.execute(db);
}

/** The marks that still stand are as they were before this credit. */
export async function unlinkMarks({ db }: Context, credit: CreditRow): Promise<void> {
  if (credit.markedIds.length === 0) return;
  await db
    .updateTable('payments')
    .set({ creditId: null, payerName: null, payerIban: null })
    .where('id', 'in', credit.markedIds)
    .where('reversedAt', 'is', null)
    .where((eb) => eb('creditId', 'is', null).or('creditId', '=', credit.id))
    .execute();
  credit.markedIds = [];
}

/** Call it before a mark's reversal is written. Credits that showed a part of it go back under review. */
export async function reviewPartsOf(tx: Context, { id, orderId, amountCents }: PaymentRow): Promise<void> {
  const marks = (await marksOn(tx, [orderId])).get(orderId);
  if (!marks?.payments.some((mark) => mark.id === id) || marks.unshownCents >= amountCents) return;
  await sql`
    update bank_credits part set state = 'open', reason = 'reversed', settled_at = null
    where part.order_id = ${orderId} and ${IS_PART}`.execute(tx.db);
}
