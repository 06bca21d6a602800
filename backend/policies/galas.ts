import { sql } from 'kysely';

import type { Context } from '../context';
import type { GalaRow } from '../database/tables/galas';
import type { Actor } from './actor';
import { mustBePermitted, roleAt, type WithRole } from './members';

/** A gala of a promoter for whom the actor may do what the endpoint declares, or else `permission`. */
export async function ownGala(
  ctx: Context,
  actor: Actor,
  eventId: string,
  permission = actor.permission,
): Promise<WithRole<GalaRow>> {
  const gala = await ctx.db
    .selectFrom('events')
    .selectAll()
    .select(roleAt(actor, sql.ref('events.promoterId')).as('actorRole'))
    .where('id', '=', eventId)
    .executeTakeFirst();
  mustBePermitted(gala, permission);
  return gala;
}
