import { sql } from 'kysely';

import type { Context } from '../context';
import type { FighterRow } from '../database/tables/fighters';
import { notFound } from '../support/refusal';
import type { Actor } from './actor';
import { permittedGalas, permittedPlaces } from './members';

export const fighterOf = (ctx: Context, actor: Pick<Actor, 'id'>): Promise<FighterRow | undefined> =>
  ctx.db.selectFrom('fighters').selectAll().where('userId', '=', actor.id).executeTakeFirst();

export const ownFighter = async (ctx: Context, actor: Actor): Promise<FighterRow> =>
  (await fighterOf(ctx, actor)) ?? Promise.reject(notFound());

/** A photo opens to the fighter, their gym, and the board of the galas that they entered. */
export async function mustSeePhoto(ctx: Context, actor: Actor, name: string): Promise<void> {
  const { rows } = await sql`
    select from uploads left join fighter_photos photo on photo.upload = uploads.name
    where uploads.name = ${name} and (
      uploads.owner_id = ${actor.id}
      or exists (
        select from gym_members member
        where member.fighter_id = photo.fighter_id and member.state = 'active'
          and member.gym_id in ${permittedPlaces(actor, 'gym', 'gym.manage')})
      or exists (
        select from registrations entry
        where entry.fighter_id = photo.fighter_id and entry.event_id in ${permittedGalas(actor, 'board.manage')}))`.execute(
    ctx.db,
  );
  if (rows.length === 0) throw notFound();
}
