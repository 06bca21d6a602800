import { sql } from 'kysely';

import type { Context } from '../context';
import { notFound } from '../support/refusal';
import type { Actor } from './actor';
import { permittedPlaces } from './members';

export async function managedGymIds(
  ctx: Context,
  actor: Pick<Actor, 'id' | 'permission'>,
): Promise<string[]> {
  const gyms = permittedPlaces(actor, 'gym', actor.permission);
  const { rows } = await sql<{ id: string }>`select id from ${gyms} gym`.execute(ctx.db);
  return rows.map(({ id }) => id);
}

export async function mustManageGym(ctx: Context, actor: Actor, gymId: string): Promise<void> {
  if (!(await managedGymIds(ctx, actor)).includes(gymId)) throw notFound();
}
