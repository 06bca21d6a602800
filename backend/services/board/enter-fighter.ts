import { mayMove } from '@csm/contract/rules/registration-states';
import { toTenths } from '@csm/contract/rules/weight';
import type { Seen } from '@csm/contract/schemas/common';
import type { RegistrationInput } from '@csm/contract/schemas/registrations';

import { inTransaction, type Context } from '../../context';
import type { RegistrationRow } from '../../database/tables/board';
import type { GalaRow } from '../../database/tables/galas';
import { onViolation } from '../../database/violations';
import { notFound, conflict } from '../../support/refusal';
import { newShortCode } from '../../support/secrets';
import { mustBeAsSeen } from '../../support/versions';
import { mustBeEligible } from '../fighters/eligibility';
import { lockForEntries, mustOffer } from './gala-guards';
import { moveRegistrations, mustAllow, registrationRow } from './move-registrations';

const LINK_CODE_LENGTH = 6;

/** A board is read whole, so it has a largest size. */
const ENTRIES_PER_GALA = 2000;

async function mustBeFitToEnter(
  tx: Context,
  gala: GalaRow,
  { gymId, fighterId }: Pick<RegistrationRow, 'gymId' | 'fighterId'>,
): Promise<void> {
  const member = await tx.db
    .selectFrom('gymMembers')
    .innerJoin('fighters', 'fighters.id', 'gymMembers.fighterId')
    .select(['state', 'firstName', 'lastName', 'passport'])
    .where('gymId', '=', gymId)
    .where('fighterId', '=', fighterId)
    .executeTakeFirstOrThrow(notFound);
  if (member.state !== 'active') throw conflict('not_on_roster');
  await mustBeEligible(tx, member, gala);
}

async function freeLinkCode(tx: Context, eventId: string): Promise<string> {
  const taken = await tx.db
    .selectFrom('registrations')
    .select('linkCode')
    .where('eventId', '=', eventId)
    .execute();
  if (taken.length >= ENTRIES_PER_GALA) throw conflict('gala_full', { values: { limit: ENTRIES_PER_GALA } });
  for (;;) {
    const code = newShortCode(LINK_CODE_LENGTH);
    if (!taken.some(({ linkCode }) => linkCode === code)) return code;
  }
}

/** Answers the registration's id. A fighter who was withdrawn or cancelled keeps their history and link code. */
export const enterFighter = (ctx: Context, { weightKg, ...input }: RegistrationInput): Promise<string> =>
  inTransaction(ctx, async (tx) => {
    const gala = await lockForEntries(tx, input.eventId);
    await mustBeFitToEnter(tx, gala, input);
    mustOffer(gala, input.category);

    const columns = { ...input, weightTenths: toTenths(weightKg) };
    const earlier = await tx.db
      .selectFrom('registrations')
      .select(['id', 'state', 'gymId'])
      .where('eventId', '=', gala.id)
      .where('fighterId', '=', input.fighterId)
      .executeTakeFirst();
    if (earlier) {
      if (earlier.gymId !== input.gymId && !mayMove(earlier.state, 'reenter'))
        throw conflict('entered_by_other_gym');
      mustAllow(earlier, 'reenter');
      await tx.db.updateTable('registrations').set(columns).where('id', '=', earlier.id).execute();
      await moveRegistrations(tx, [earlier.id], 'reenter');
      return earlier.id;
    }

    const now = tx.clock.now();
    const { id } = await tx.db
      .insertInto('registrations')
      .values({
        ...columns,
        state: 'entered',
        history: JSON.stringify([{ state: 'entered', at: now }]),
        linkCode: await freeLinkCode(tx, gala.id),
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(onViolation({ registrations_fighter_id_fkey: notFound }));
    return id;
  });

export const restoreEntry = (
  ctx: Context,
  { id, eventId, gymId }: RegistrationRow,
  seen: Seen = {},
): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const gala = await lockForEntries(tx, eventId);
    const entry = await registrationRow(tx, { id, gymId });
    mustAllow(entry, 'restore');
    mustBeAsSeen(entry, seen);
    await mustBeFitToEnter(tx, gala, entry);
    mustOffer(gala, entry.category);
    await moveRegistrations(tx, [id], 'restore');
  });
