import type { Context } from '../context';
import { notFound } from '../support/refusal';
import type { Actor } from './actor';

export async function managedGymIds(ctx: Context, actor: Pick<Actor, 'id'>): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('gymManagers')
    .select('gymId')
    .where('userId', '=', actor.id)
    .where('state', '=', 'accepted')
    .execute();
  return rows.map(({ gymId }) => gymId);
}

export async function mustManageGym(ctx: Context, actor: Actor, gymId: string): Promise<void> {
  if (!(await managedGymIds(ctx, actor)).includes(gymId)) throw notFound();
}
