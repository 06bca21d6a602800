import { fold } from '@csm/contract/rules/folding';
import type { Seen } from '@csm/contract/schemas/common';
import type { Gym, GymInput } from '@csm/contract/schemas/gyms';

import { inTransaction, type Context } from '../../context';
import type { Actor } from '../../policies/actor';
import { notFound } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';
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
      .insertInto('memberships')
      .values({
        role: 'gym_manager',
        gymId: id,
        userId: actor.id,
        inviteEmail: actor.email,
        state: 'accepted',
        createdAt,
      })
      .execute();
    return readGym(tx, id);
  });

async function lockGym(tx: Context, gymId: string, seen: Seen): Promise<void> {
  const gym = tx.db.selectFrom('gyms').select('version').where('id', '=', gymId).forNoKeyUpdate();
  mustBeAsSeen(await gym.executeTakeFirstOrThrow(notFound), seen);
}

export const editGym = (ctx: Context, gymId: string, { version, ...input }: GymInput & Seen): Promise<Gym> =>
  inTransaction(ctx, async (tx) => {
    await lockGym(tx, gymId, { version });
    await tx.db
      .updateTable('gyms')
      .set(await columnsOf(tx, input))
      .where('id', '=', gymId)
      .execute();
    return readGym(tx, gymId);
  });

export const certifyGym = (
  ctx: Context,
  gymId: string,
  certifiedUntil: string | null,
  seen: Seen = {},
): Promise<Gym> =>
  inTransaction(ctx, async (tx) => {
    await lockGym(tx, gymId, seen);
    await tx.db.updateTable('gyms').set({ certifiedUntil }).where('id', '=', gymId).execute();
    return readGym(tx, gymId);
  });
