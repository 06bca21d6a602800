import { commissionOn } from '@csm/contract/rules/commission';
import { formatMoney } from '@csm/contract/rules/money';
import { sumOf } from '@csm/contract/rules/split';
import type { CommissionBalance, Payout, PayoutInput } from '@csm/contract/schemas/reports';
import { sql, type Expression, type RawBuilder } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { ACCOUNT_NAME } from '../../database/full-name';
import { conflict, notFound } from '../../support/refusal';
import { lockGala } from '../galas/stock';
import { summedTakings } from './summed-takings';

export interface GymAtGala {
  eventId: string;
  gymId: string;
}

const nameOfUser = (column: string): RawBuilder<string | null> =>
  sql`(select ${ACCOUNT_NAME} from users where id = ${sql.ref(column)})`;

/** For a select: a gym's payouts for a gala, oldest first. */
export const payoutsOf = (
  eventId: string | Expression<string>,
  gymId: string | Expression<string>,
): RawBuilder<Payout[]> => sql`(
  select coalesce(json_agg(payout), '[]') from (
    select id, amount_cents, created_at, ${nameOfUser('recorded_by')} as recorded_by_name,
      undone_at, ${nameOfUser('undone_by')} as undone_by_name
    from commission_payouts where event_id = ${eventId} and gym_id = ${gymId} order by position) payout)`;

const asIso = (moment: string): string => new Date(moment).toISOString();

/** A payout is an amount and not a flag, so a later sale, refund or rate shows as a difference. */
export function balanceOf(
  { revenueCents, payouts }: { revenueCents: number; payouts: Payout[] },
  percent: number,
): CommissionBalance {
  const commissionCents = commissionOn(revenueCents, percent);
  const paidCents = sumOf(
    payouts.filter(({ undoneAt }) => !undoneAt),
    'amountCents',
  );
  return {
    commissionCents,
    paidCents,
    outstandingCents: commissionCents - paidCents,
    payouts: payouts.map((payout) => ({
      ...payout,
      createdAt: asIso(payout.createdAt),
      undoneAt: payout.undoneAt && asIso(payout.undoneAt),
    })),
  };
}

async function readBalance(
  { db }: Context,
  { eventId, gymId }: GymAtGala,
  percent: number,
): Promise<CommissionBalance> {
  const sales = await db
    .selectFrom('salesByLink')
    .select([...summedTakings, payoutsOf(eventId, gymId).as('payouts')])
    .where('eventId', '=', eventId)
    .where('gymId', '=', gymId)
    .groupBy('gymId')
    .executeTakeFirstOrThrow(notFound);
  return balanceOf(sales, percent);
}

/** Notes that what was outstanding has been paid, or given back if it was negative. */
export const recordPayout = (
  ctx: Context,
  of: GymAtGala,
  { amountCents }: PayoutInput,
): Promise<CommissionBalance> =>
  inTransaction(ctx, async (tx) => {
    const { commissionPercent, currency } = await lockGala(tx, of.eventId);
    const { outstandingCents, payouts } = await readBalance(tx, of, commissionPercent);
    if (outstandingCents === 0) throw conflict('commission_settled');
    if (amountCents !== outstandingCents) {
      throw conflict('commission_differs', {
        values: (language) => ({ outstanding: formatMoney(outstandingCents, currency, language) }),
      });
    }
    await tx.db
      .insertInto('commissionPayouts')
      .values({
        ...of,
        position: payouts.length,
        amountCents,
        recordedBy: ctx.actorId,
        createdAt: tx.clock.now(),
      })
      .execute();
    return readBalance(tx, of, commissionPercent);
  });

export const undoPayout = (ctx: Context, of: GymAtGala, payoutId: string): Promise<CommissionBalance> =>
  inTransaction(ctx, async (tx) => {
    const { commissionPercent } = await lockGala(tx, of.eventId);
    const payout = (await readBalance(tx, of, commissionPercent)).payouts.find(({ id }) => id === payoutId);
    if (!payout) throw notFound();
    if (payout.undoneAt) throw conflict('payout_undone');
    await tx.db
      .updateTable('commissionPayouts')
      .set({ undoneAt: tx.clock.now(), undoneBy: ctx.actorId })
      .where('id', '=', payoutId)
      .execute();
    return readBalance(tx, of, commissionPercent);
  });
