import type { Seat, Team } from '@csm/contract/schemas/invitations';

import { atomically, type Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import { mustBeVerified } from '../../policies/accounts';
import { conflict } from '../../support/refusal';
import type { Actor } from '../accounts/actor';
import { spend } from '../throttle/spend';
import { liveSeats, lockTeam, seatTables } from './seats';

async function addSeat(tx: Context, { role, placeId }: Team, inviteEmail: string): Promise<Seat> {
  const { table, column } = seatTables[role];
  const seat = await tx.db
    .insertInto(table)
    .values({ [column]: placeId, inviteEmail, state: 'invited', createdAt: tx.clock.now() })
    .returning(['id', 'userId', 'inviteEmail', 'state', 'createdAt'])
    .executeTakeFirstOrThrow();
  return { ...seat, displayName: null };
}

/** Inviting an address again sends another mail for the same seat. */
export const invite = (ctx: Context, actor: Actor, team: Team, email: string): Promise<Seat> =>
  atomically(ctx, async (tx) => {
    mustBeVerified(actor);
    await lockTeam(tx, team);
    const held = await tx.db
      .selectFrom(liveSeats(tx, team).as('live'))
      .selectAll()
      .where('inviteEmail', '=', email)
      .orderBy('state')
      .executeTakeFirst();
    if (held?.state === 'accepted') throw conflict('already_seated', { field: 'email' });
    await spend(tx, {
      key: `invitations ${actor.id}`,
      limit: 20,
      perSeconds: 86_400,
      code: 'too_many_invitations',
    });

    const seat = held ?? (await addSeat(tx, team, email));
    await queueMail(tx, 'invitation', [
      { role: team.role, seatId: seat.id, sender: actor.email, language: actor.language },
    ]);
    return seat;
  });
