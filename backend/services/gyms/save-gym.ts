import { fold } from '@csm/contract/rules/folding';
import type { Gym, GymInput } from '@csm/contract/schemas/gyms';

import { inTransaction, type Context } from '../../context';
import type { Actor } from '../../policies/actor';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { pictureNamedBy } from '../uploads/public-pictures';
import { readGym } from './read-gyms';

const columnsOf = async (ctx: Context, { logoUrl, ...fields }: GymInput) => ({
  ...fields,
  // Cut short, since it travels in the cursor of the list.
  searchName: fold(fields.name).slice(0, 120),
  logo: await pictureNamedBy(ctx, logoUrl, 'logoUrl'),
});

export const createGym = (ctx: Context, actor: Pick<Actor, 'id' | 'email'>, input: GymInput): Promise<Gym> =>
  inTransaction(ctx, async (tx) => {
    await enforceRateLimit(tx, { key: `new gyms ${actor.id}`, limit: 20, perSeconds: 86_400 });
    const createdAt = tx.clock.now();
    const { id } = await tx.db
      .insertInto('gyms')
      .values({ ...(await columnsOf(tx, input)), createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await tx.db
      .insertInto('gymManagers')
      .values({ gymId: id, userId: actor.id, inviteEmail: actor.email, state: 'accepted', createdAt })
      .execute();
    return readGym(tx, id);
  });

export async function editGym(ctx: Context, gymId: string, input: GymInput): Promise<Gym> {
  await inTransaction(ctx, async (tx) =>
    tx.db
      .updateTable('gyms')
      .set(await columnsOf(tx, input))
      .where('id', '=', gymId)
      .execute(),
  );
  return readGym(ctx, gymId);
}

export async function certifyGym(ctx: Context, gymId: string, certifiedUntil: string | null): Promise<Gym> {
  await inTransaction(ctx, (tx) =>
    tx.db.updateTable('gyms').set({ certifiedUntil }).where('id', '=', gymId).execute(),
  );
  return readGym(ctx, gymId);
}
