import { lastFinishedStart } from '@csm/contract/rules/gala-phase';
import type { Account } from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import type { Actor } from '../../policies/actor';
import { fighterOf } from '../../policies/fighters';
import { promoterOf } from '../../policies/promoters';
import { conflict } from '../../support/refusal';
import { leaveGyms } from '../gyms/leave-gyms';
import { disbandTeam, giveUpMemberships } from '../invitations/memberships';
import { asAccount } from './actor';
import { lockAccount } from './lock-account';

const unfinishedGalas = (tx: Context) =>
  tx.db
    .selectFrom('events')
    .select('events.name')
    .where('events.status', '=', 'published')
    .where('startsAt', '>', lastFinishedStart(tx.clock.now()))
    .orderBy('startsAt')
    .limit(1);

async function mustHaveNoGymOrEntry(tx: Context, actor: Actor): Promise<void> {
  const fighter = await fighterOf(tx, actor);
  if (!fighter) return;
  const gala = await unfinishedGalas(tx)
    .innerJoin('registrations', 'registrations.eventId', 'events.id')
    .where('fighterId', '=', fighter.id)
    .where('state', 'in', ['entered', 'matched', 'confirmed'])
    .executeTakeFirst();
  if (gala) throw conflict('role_has_entry', { values: { gala: gala.name } });
  const gym = await tx.db
    .selectFrom('gymMembers')
    .innerJoin('gyms', 'gyms.id', 'gymMembers.gymId')
    .select('gyms.name')
    .where('fighterId', '=', fighter.id)
    .where('state', '<>', 'removed')
    .executeTakeFirst();
  if (gym) throw conflict('role_has_gym', { values: { gym: gym.name } });
}

async function stopPromoting(tx: Context, actor: Actor): Promise<void> {
  const promoter = await promoterOf(tx, actor);
  if (!promoter) return;
  const gala = await unfinishedGalas(tx).where('promoterId', '=', promoter.id).executeTakeFirst();
  if (gala) throw conflict('role_has_gala', { values: { gala: gala.name } });
  const owed = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('promoterId', '=', promoter.id)
    .where('owedCents', '>', sql.lit(0))
    .limit(1)
    .executeTakeFirst();
  if (owed) throw conflict('role_owes_refunds');
  await disbandTeam(tx, promoter.id);
}

/** Nobody may be left waiting for someone who no longer sees their screens. Profiles and past galas stay. */
const windUp: Record<Role, (tx: Context, actor: Actor) => Promise<void>> = {
  fighter: mustHaveNoGymOrEntry,
  async promoter(tx, actor) {
    await stopPromoting(tx, actor);
    await giveUpMemberships(tx, actor.id, 'promoter');
  },
  matchmaker: (tx, actor) => giveUpMemberships(tx, actor.id, 'matchmaker'),
  async gym_manager(tx, actor) {
    await leaveGyms(tx, actor.id);
    await giveUpMemberships(tx, actor.id, 'gym_manager');
  },
};

export const removeRole = (ctx: Context, actor: Actor, role: Role): Promise<Account> =>
  inTransaction(ctx, async (tx) => {
    const user = await lockAccount(tx, actor.id);
    if (!user.roles.includes(role)) return asAccount(tx, user);
    await windUp[role](tx, actor);
    const roles = user.roles.filter((held) => held !== role);
    const mainRole = user.mainRole === role ? (roles[0] ?? null) : user.mainRole;
    await tx.db.updateTable('users').set({ roles, mainRole }).where('id', '=', user.id).execute();
    return asAccount(tx, { ...user, roles, mainRole });
  });
