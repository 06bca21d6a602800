import { openStates } from '@csm/contract/rules/registration-states';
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

/** A profile that let go of a passport is the same person as the one that holds it now. */
async function mustNotBeOnBoard(
  tx: Context,
  eventId: string,
  { gymId, fighterId, passport }: { gymId: string; fighterId: string; passport: string | null },
): Promise<void> {
  const profiles = tx.db
    .selectFrom('fighters')
    .select('id')
    .where((eb) => eb('id', '=', fighterId).or('formerPassport', '=', passport));
  const open = await tx.db
    .selectFrom('registrations')
    .select(['fighterId', 'gymId', 'state'])
    .where('eventId', '=', eventId)
    .where('fighterId', 'in', profiles)
    .where('state', 'in', openStates)
    .executeTakeFirst();
  if (!open) return;
  if (open.fighterId !== fighterId) throw conflict('entered_under_other_profile');
  if (open.gymId !== gymId) throw conflict('entered_by_other_gym');
  mustAllow(open, 'reenter');
}

async function mustBeFitToEnter(
  tx: Context,
  gala: GalaRow,
  { gymId, fighterId }: Pick<RegistrationRow, 'gymId' | 'fighterId'>,
): Promise<void> {
  const member = await tx.db
    .selectFrom('gymMembers')
    .innerJoin('fighters', 'fighters.id', 'gymMembers.fighterId')
    .select(['gymId', 'fighterId', 'state', 'firstName', 'lastName', 'passport'])
    .where('gymId', '=', gymId)
    .where('fighterId', '=', fighterId)
    .executeTakeFirstOrThrow(notFound);
  if (member.state !== 'active') throw conflict('not_on_roster');
  await mustBeEligible(tx, member, gala);
  await mustNotBeOnBoard(tx, gala.id, member);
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

const entriesOf = (tx: Context, { eventId, fighterId }: Pick<RegistrationRow, 'eventId' | 'fighterId'>) =>
  tx.db
    .selectFrom('registrations')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('fighterId', '=', fighterId)
    .orderBy('createdAt')
    .execute();

/** The walk-out song is the fighter's, so it follows them from a former gym's entry. */
async function bringSong(tx: Context, id: string, entries: RegistrationRow[]): Promise<void> {
  const holder = entries.find(({ song }) => song);
  if (!holder || entries.some((entry) => entry.id === id && entry.song)) return;
  await tx.db.updateTable('registrations').set({ song: null }).where('id', '=', holder.id).execute();
  await tx.db.updateTable('registrations').set({ song: holder.song }).where('id', '=', id).execute();
}

type Terms = Omit<RegistrationInput, 'weightKg'> & { weightTenths: number };

async function addEntry(tx: Context, terms: Terms): Promise<string> {
  const now = tx.clock.now();
  const { id } = await tx.db
    .insertInto('registrations')
    .values({
      ...terms,
      state: 'entered',
      history: JSON.stringify([{ state: 'entered', at: now }]),
      linkCode: await freeLinkCode(tx, terms.eventId),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(onViolation({ registrations_fighter_id_fkey: notFound }));
  return id;
}

async function reopenEntry(tx: Context, id: string, terms: Terms): Promise<string> {
  await tx.db.updateTable('registrations').set(terms).where('id', '=', id).execute();
  await moveRegistrations(tx, [id], 'reenter');
  return id;
}

/**
 * Answers the registration's id. A gym that enters a fighter again goes on with its history and link code. Another gym
 * gets a registration of its own, so that the former keeps its bouts and sales.
 */
export const enterFighter = (ctx: Context, { weightKg, ...input }: RegistrationInput): Promise<string> =>
  inTransaction(ctx, async (tx) => {
    const gala = await lockForEntries(tx, input.eventId);
    await mustBeFitToEnter(tx, gala, input);
    mustOffer(gala, input.category);

    const terms = { ...input, weightTenths: toTenths(weightKg) };
    const earlier = await entriesOf(tx, input);
    const own = earlier.find(({ gymId }) => gymId === input.gymId);
    const id = await (own ? reopenEntry(tx, own.id, terms) : addEntry(tx, terms));
    await bringSong(tx, id, earlier);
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
    await bringSong(tx, id, await entriesOf(tx, entry));
  });
