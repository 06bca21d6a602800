import { promoterRoles } from '@csm/contract/rules/permissions';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { PromoterRow } from '../database/tables/galas';
import { forbidden, notFound } from '../support/refusal';
import { mustBeVerified } from './accounts';
import type { Actor } from './actor';
import { mustBePermitted, permittedPlaces, roleAt, type WithRole } from './members';

/** The profile that the account itself owns. */
export const promoterOf = (ctx: Context, actor: Pick<Actor, 'id'>): Promise<PromoterRow | undefined> =>
  ctx.db.selectFrom('promoters').selectAll().where('userId', '=', actor.id).executeTakeFirst();

/** Those that the account works for. Its own comes first once it is in use, and otherwise last. */
export function promotersOf(ctx: Context, actor: Pick<Actor, 'id'>): Promise<WithRole<PromoterRow>[]> {
  const role = roleAt(actor, sql.ref('promoters.id')).$notNull();
  return ctx.db
    .selectFrom('promoters')
    .selectAll()
    .select(role.as('actorRole'))
    .where('id', 'in', permittedPlaces(actor, 'promoter', 'till.use'))
    .orderBy(
      sql`user_id = ${actor.id} and iban is null and not exists (select from events where promoter_id = promoters.id)`,
    )
    .orderBy(sql`array_position(${promoterRoles}::text[], ${role})`)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Whom a call that names no record is for. Undefined for an account without a profile or a team. */
export async function actingPromoter(ctx: Context, actor: Actor): Promise<WithRole<PromoterRow> | undefined> {
  const { chosenPromoterId } = actor;
  const promoter = (await promotersOf(ctx, actor)).find(({ id }) => id === (chosenPromoterId ?? id));
  if (!promoter && chosenPromoterId) throw notFound();
  if (promoter) mustBePermitted(promoter, actor.permission);
  return promoter;
}

/** Buyers pay straight to the promoter's IBAN, so an operator must have looked at it first. */
export async function mustBeFitToPublish(ctx: Context, actor: Actor, promoterId: string): Promise<void> {
  mustBeVerified(actor);
  const promoter = await ctx.db
    .selectFrom('promoters')
    .selectAll()
    .where('id', '=', promoterId)
    .executeTakeFirstOrThrow();
  if (!promoter.iban) throw forbidden('profile_incomplete');
  if (promoter.refusalReason !== null) throw forbidden('promoter_refused');
  if (!promoter.approvedAt) throw forbidden('not_approved');
}
