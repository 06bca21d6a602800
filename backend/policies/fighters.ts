import { sql } from 'kysely';

import type { Context } from '../context';
import type { FighterRow } from '../database/tables/fighters';
import { notFound } from '../support/refusal';
import type { Actor } from './actor';

export const fighterOf = (ctx: Context, actor: Pick<Actor, 'id'>): Promise<FighterRow | undefined> =>
  ctx.db.selectFrom('fighters').selectAll().where('userId', '=', actor.id).executeTakeFirst();

export const ownFighter = async (ctx: Context, actor: Actor): Promise<FighterRow> =>
  (await fighterOf(ctx, actor)) ?? Promise.reject(notFound());

/** A photo opens to the fighter, their gym, and the promoter and matchmakers of the galas that they entered. */
export async function mustSeePhoto(ctx: Context, actor: Actor, name: string): Promise<void> {
  const { rows } = await sql`
    select from uploads left join fighter_photos photo on photo.upload = uploads.name
    where uploads.name = ${name} and (
      uploads.owner_id = ${actor.id}
      or exists (
        select from gym_members member join gym_managers manager using (gym_id)
        where member.fighter_id = photo.fighter_id and member.state = 'active'
          and manager.user_id = ${actor.id} and manager.state = 'accepted')
      or exists (
        select from registrations entry
        join events on events.id = entry.event_id
        join promoters on promoters.id = events.promoter_id
        where entry.fighter_id = photo.fighter_id and (
          promoters.user_id = ${actor.id}
          or exists (select from gala_matchmakers
                     where event_id = events.id and user_id = ${actor.id} and state = 'accepted'))))`.execute(
    ctx.db,
  );
  if (rows.length === 0) throw notFound();
}
