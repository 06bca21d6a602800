import type { Context } from '../context';
import type { GalaRow, PromoterRow } from '../database/tables/galas';
import { notFound, forbidden } from '../support/refusal';
import { mustBeVerified } from './accounts';
import type { Actor } from './actor';

export const promoterOf = (ctx: Context, actor: Actor): Promise<PromoterRow | undefined> =>
  ctx.db.selectFrom('promoters').selectAll().where('userId', '=', actor.id).executeTakeFirst();

export const ownPromoter = async (ctx: Context, actor: Actor): Promise<PromoterRow> =>
  (await promoterOf(ctx, actor)) ?? Promise.reject(notFound());

export const ownGala = (ctx: Context, actor: Actor, eventId: string): Promise<GalaRow> =>
  ctx.db
    .selectFrom('events')
    .innerJoin('promoters', 'promoters.id', 'events.promoterId')
    .selectAll('events')
    .where('events.id', '=', eventId)
    .where('promoters.userId', '=', actor.id)
    .executeTakeFirstOrThrow(notFound);

/** Buyers pay straight to the promoter's IBAN, so an operator must have looked at it first. */
export async function mustBeFitToPublish(ctx: Context, actor: Actor): Promise<void> {
  mustBeVerified(actor);
  const promoter = await ownPromoter(ctx, actor);
  if (!promoter.iban) throw forbidden('profile_incomplete');
  if (promoter.refusalReason !== null) throw forbidden('promoter_refused');
  if (!promoter.approvedAt) throw forbidden('not_approved');
}
