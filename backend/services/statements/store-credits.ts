import { sql } from 'kysely';

import type { Context } from '../../context';
import { rowsLike } from '../../database/rows';
import type { CreditRow } from '../../database/tables/statements';

/** Every import and every step of a review takes this first, and then the locks of its galas. */
export async function lockCredits({ db }: Context, promoterId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`statements ${promoterId}`}, 0))`.execute(db);
}

export async function lastPosition({ db }: Context, promoterId: string): Promise<number> {
  const last = await db
    .selectFrom('bankCredits')
    .select('position')
    .where('promoterId', '=', promoterId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.position ?? 0;
}

export const creditsById = ({ db }: Context, ids: string[]): Promise<CreditRow[]> =>
  db
    .selectFrom('bankCredits')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();

export const isDebit = (credit: Pick<CreditRow, 'doubt'>): boolean => credit.doubt === 'taken_back';

/** Changes only the row in memory, which `saveCredits` writes. */
export function setState(
  { clock }: Context,
  credit: CreditRow,
  state: CreditRow['state'],
  changes: Partial<Pick<CreditRow, 'reason' | 'orderId' | 'relatedId'>> = {},
): void {
  const settledAt = state === 'open' || state === 'duplicate' ? null : clock.now().toISOString();
  Object.assign(credit, { state, settledAt }, changes);
}

export async function insertCredits({ db }: Context, credits: CreditRow[]): Promise<void> {
  if (credits.length === 0) return;
  await sql`insert into bank_credits select * from ${rowsLike('bankCredits', credits)}`.execute(db);
}

export async function saveCredits({ db }: Context, credits: CreditRow[]): Promise<void> {
  if (credits.length === 0) return;
  await sql`
    update bank_credits
    set state = new.state, reason = new.reason, order_id = new.order_id, related_id = new.related_id,
        marked_ids = new.marked_ids, settled_at = new.settled_at
    from ${rowsLike('bankCredits', credits)} new
    where bank_credits.id = any(${credits.map(({ id }) => id)}) and bank_credits.id = new.id`.execute(db);
}
