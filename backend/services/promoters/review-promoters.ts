import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { PromoterForReview } from '@csm/contract/schemas/promoters';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { readPage } from '../../database/paging';
import { queueMail } from '../../mail/queue-mail';
import { notFound, conflict } from '../../support/refusal';

const forReview = ({ db }: Context) =>
  db
    .selectFrom('promoters')
    .innerJoin('users', 'users.id', 'promoters.userId')
    .selectAll('promoters')
    .select(['email', 'emailVerified', sql<boolean>`approved_at is not null`.as('approved')]);

export const listWaitingPromoters = (ctx: Context, page: PageQuery): Promise<Page<PromoterForReview>> =>
  readPage(
    forReview(ctx).where('approvedAt', 'is', null).where('iban', 'is not', null),
    { by: ['promoters.createdAt', 'promoters.id'] },
    page,
  );

export const approvePromoter = (ctx: Context, promoterId: string): Promise<PromoterForReview> =>
  inTransaction(ctx, async (tx) => {
    const promoter = await forReview(tx)
      .where('promoters.id', '=', promoterId)
      .forNoKeyUpdate('promoters')
      .executeTakeFirstOrThrow(notFound);
    if (promoter.approved) return promoter;
    if (!promoter.iban) throw conflict('profile_incomplete');
    await tx.db
      .updateTable('promoters')
      .set({ approvedAt: tx.clock.now() })
      .where('id', '=', promoterId)
      .execute();
    await queueMail(tx, 'promoterApproved', [{ promoterId }]);
    return { ...promoter, approved: true };
  });
