import type { Page, PageQuery, Seen } from '@csm/contract/schemas/common';
import type { PromoterForReview, RefusalInput } from '@csm/contract/schemas/promoters';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { readPage } from '../../database/paging';
import type { PromoterRow } from '../../database/tables/galas';
import { queueMail } from '../../mail/queue-mail';
import { notFound, conflict } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';

const forReview = ({ db }: Context) =>
  db
    .selectFrom('promoters')
    .innerJoin('users', 'users.id', 'promoters.userId')
    .selectAll('promoters')
    .select(['email', 'emailVerified', sql<boolean>`approved_at is not null`.as('approved')])
    .select(sql<string | null>`substring(email from '@(.*xn--.*)$')`.as('punycodeDomain'));

export const listWaitingPromoters = (ctx: Context, page: PageQuery): Promise<Page<PromoterForReview>> =>
  readPage(
    forReview(ctx)
      .where('approvedAt', 'is', null)
      .where('iban', 'is not', null)
      .where('refusalReason', 'is', null)
      .where(sql<boolean>`'promoter' = any (users.roles)`),
    { by: ['promoters.createdAt', 'promoters.id'] },
    page,
  );

async function lockForReview(tx: Context, promoterId: string, seen: Seen): Promise<PromoterForReview> {
  const promoter = await forReview(tx)
    .where('promoters.id', '=', promoterId)
    .forNoKeyUpdate('promoters')
    .executeTakeFirstOrThrow(notFound);
  mustBeAsSeen(promoter, seen);
  if (!promoter.approved && !promoter.iban) throw conflict('profile_incomplete');
  return promoter;
}

async function decide(
  tx: Context,
  promoterId: string,
  decision: Pick<PromoterRow, 'approvedAt' | 'refusalReason'>,
): Promise<PromoterForReview> {
  await tx.db.updateTable('promoters').set(decision).where('id', '=', promoterId).execute();
  await queueMail(tx, decision.approvedAt ? 'promoterApproved' : 'promoterRefused', [{ promoterId }]);
  return forReview(tx).where('promoters.id', '=', promoterId).executeTakeFirstOrThrow();
}

export const approvePromoter = (
  ctx: Context,
  promoterId: string,
  seen: Seen = {},
): Promise<PromoterForReview> =>
  inTransaction(ctx, async (tx) => {
    const promoter = await lockForReview(tx, promoterId, seen);
    if (promoter.approved) return promoter;
    return decide(tx, promoterId, { approvedAt: tx.clock.now().toISOString(), refusalReason: null });
  });

/** The applicant leaves the list until they save their profile again. */
export const refusePromoter = (
  ctx: Context,
  promoterId: string,
  { reason = '', ...seen }: RefusalInput & Seen,
): Promise<PromoterForReview> =>
  inTransaction(ctx, async (tx) => {
    const promoter = await lockForReview(tx, promoterId, seen);
    if (promoter.approved) throw conflict('promoter_approved');
    if (promoter.refusalReason !== null) return promoter;
    return decide(tx, promoterId, { approvedAt: null, refusalReason: reason });
  });
