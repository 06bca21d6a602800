import type { Language } from '@csm/contract/schemas/codes';
import type { ManagerEmailPrefs } from '@csm/contract/schemas/invitations';

import { inTransaction, type Context } from '../../context';
import { notFound } from '../../support/refusal';

export type GymMail = keyof ManagerEmailPrefs;

const columns = { newGala: 'mailNewGala', fightersWanted: 'mailFightersWanted' } as const;

export const readEmailPrefs = (ctx: Context, userId: string, gymId: string): Promise<ManagerEmailPrefs> =>
  ctx.db
    .selectFrom('memberships')
    .select(['mailNewGala as newGala', 'mailFightersWanted as fightersWanted'])
    .where((eb) => eb.and({ userId, gymId, state: 'accepted' }))
    .executeTakeFirstOrThrow(notFound);

export async function saveEmailPrefs(
  ctx: Context,
  userId: string,
  gymId: string,
  prefs: Partial<ManagerEmailPrefs>,
): Promise<ManagerEmailPrefs> {
  await inTransaction(ctx, (tx) =>
    tx.db
      .updateTable('memberships')
      .set({ mailNewGala: prefs.newGala, mailFightersWanted: prefs.fightersWanted })
      .where((eb) => eb.and({ userId, gymId, state: 'accepted' }))
      .execute(),
  );
  return readEmailPrefs(ctx, userId, gymId);
}

/** Managers with a confirmed address who have this mail switched on for one of their gyms; or that one among them. */
export const managersWhoWant = (
  ctx: Context,
  mail: GymMail,
  userId?: string,
): Promise<{ id: string; email: string; language: Language }[]> =>
  ctx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'email', 'language'])
    .distinct()
    .where((eb) => eb.and({ userId, role: 'gym_manager', state: 'accepted', emailVerified: true }))
    .where(columns[mail], '=', true)
    .execute();
