import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { BankCredit } from '@csm/contract/schemas/statements';

import { inTransaction, type Context } from '../../context';
import { readPage } from '../../database/paging';
import { notFound, conflict } from '../../support/refusal';
import { recordCredits } from './record-credits';

export const listOpenCredits = (
  ctx: Context,
  promoterId: string,
  page: PageQuery,
): Promise<Page<BankCredit>> =>
  readPage(
    ctx.db
      .selectFrom('bankCredits')
      .selectAll()
      .where('promoterId', '=', promoterId)
      .where('state', '=', 'open'),
    { by: ['createdAt', 'id'], direction: 'desc' },
    page,
  );

async function settle(
  tx: Context,
  promoterId: string,
  creditId: string,
  change: Pick<BankCredit, 'state'> & { orderId?: string },
): Promise<BankCredit> {
  const credit = await tx.db
    .selectFrom('bankCredits')
    .selectAll()
    .where('id', '=', creditId)
    .where('promoterId', '=', promoterId)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (credit.state !== 'open') throw conflict('credit_settled');
  await tx.db.updateTable('bankCredits').set(change).where('id', '=', creditId).execute();
  return { ...credit, ...change };
}

export const dismissCredit = (ctx: Context, promoterId: string, creditId: string): Promise<BankCredit> =>
  inTransaction(ctx, (tx) => settle(tx, promoterId, creditId, { state: 'dismissed' }));

export const assignCredit = (
  ctx: Context,
  promoterId: string,
  creditId: string,
  orderId: string,
): Promise<BankCredit> =>
  inTransaction(ctx, async (tx) => {
    const order = await tx.db
      .selectFrom('orders')
      .innerJoin('events', 'events.id', 'orders.eventId')
      .select(['orders.id', 'currency'])
      .where('orders.id', '=', orderId)
      .where('orders.promoterId', '=', promoterId)
      .executeTakeFirstOrThrow(notFound);
    const credit = await settle(tx, promoterId, creditId, { state: 'recorded', orderId: order.id });
    if (credit.reason === 'taken_back') throw conflict('credit_taken_back');
    if (credit.currency !== order.currency) {
      throw conflict('credit_other_currency', { values: { credit: credit.currency, order: order.currency } });
    }
    await recordCredits(tx, [credit]);
    return credit;
  });
