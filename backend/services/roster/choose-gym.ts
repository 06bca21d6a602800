import type { Context } from '../../context';
import { notifyJoinRequested } from '../../notifications/roster';
import { invalid } from '../../support/refusal';
import { isManaged } from '../gyms/read-gyms';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { leaveRoster, gymMemberOf, putOnRoster } from './gym-members';

/** The fighter's side of the roster: ask to join a gym, or with null leave it. */
export async function chooseGym(tx: Context, fighterId: string, gymId: string | null): Promise<void> {
  if (gymId === null) return leaveRoster(tx, fighterId);
  if ((await gymMemberOf(tx, fighterId))?.gymId === gymId) return;

  const gym = tx.db.selectFrom('gyms').select('id').where('id', '=', gymId);
  // Its last manager may be leaving. A statement that waits for a lock does not see that, so another one asks.
  await gym.forShare().execute();
  await gym.where(isManaged).executeTakeFirstOrThrow(() => invalid('gym_unknown', { field: 'gymId' }));
  // Each request alerts the gym's managers.
  await enforceRateLimit(tx, { key: `join requests ${fighterId}`, limit: 10, perSeconds: 86_400 });
  await putOnRoster(tx, gymId, fighterId, 'pending');
  await notifyJoinRequested(tx, gymId, fighterId);
}
