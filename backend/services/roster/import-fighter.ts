import { licenceKey } from '@csm/contract/rules/folding';
import type { Membership, RegistryHit, RosterImport } from '@csm/contract/schemas/roster';
import { sql, type Selectable } from 'kysely';

import { inTransaction, type Context } from '../../context';
import type { Tables } from '../../database/tables';
import { conflict, forbidden, invalid } from '../../support/refusal';
import { readGym } from '../gyms/read-gyms';
import { countGuess } from '../registry/count-guess';
import { sameProof } from '../registry/proof';
import { holdRegistry } from '../registry/registry-lock';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { gymMemberOf, putOnRoster } from './gym-members';

async function mustBeCertified(ctx: Context, gymId: string): Promise<void> {
  const { certificationState } = await readGym(ctx, gymId);
  if (certificationState === null || certificationState === 'expired') throw forbidden('not_certified');
}

async function lookUp(ctx: Context, typed: string) {
  const licence = licenceKey(typed);
  const passport = await ctx.db
    .selectFrom('passports')
    .selectAll()
    .where('licenceNumber', '=', licence)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => invalid('licence_unknown', { field: 'licenceNumber' }));
  const holder = await ctx.db
    .selectFrom('fighters')
    .select(['id', 'userId'])
    .where('passport', '=', licence)
    .executeTakeFirst();
  return { passport, importable: !holder || (!holder.userId && !(await gymMemberOf(ctx, holder.id))) };
}

export async function searchRegistry(
  ctx: Context,
  gymId: string,
  licenceNumber: string,
): Promise<RegistryHit> {
  await mustBeCertified(ctx, gymId);
  await enforceRateLimit(ctx, { key: `registry searches ${gymId}`, limit: 300, perSeconds: 86_400 });
  const { passport, importable } = await lookUp(ctx, licenceNumber);
  const initials = [passport.firstName, passport.lastName]
    .map(([letter = '']) => `${letter.toUpperCase()}.`)
    .join(' ');
  return { licenceNumber, initials, importable };
}

/** One of the gym's own fighters who let go of this passport gets it back, in place of a second profile. */
async function relinkMember(
  tx: Context,
  gymId: string,
  passport: Selectable<Tables['passports']>,
): Promise<Membership | undefined> {
  const { licenceNumber: licence, firstName, gender } = passport;
  const members = await tx.db
    .selectFrom('fighters')
    .innerJoin('gymMembers', 'gymMembers.fighterId', 'fighters.id')
    .selectAll('gymMembers')
    .select(['lastName', 'birthDate'])
    .where((eb) => eb.and({ formerPassport: licence, gymId, state: 'active' }))
    .where(sql<boolean>`not exists (select from fighters holder where holder.passport = ${licence})`)
    .forNoKeyUpdate('fighters')
    .execute();
  const member = members.find((profile) => sameProof(profile, passport));
  if (!member) return undefined;
  await tx.db
    .updateTable('fighters')
    .set({
      firstName,
      gender,
      licenceNumber: licence,
      namedLicence: licence,
      passport: licence,
      formerPassport: null,
    })
    .where('id', '=', member.fighterId)
    .execute();
  return member;
}

/** Makes a profile without an account, or takes on one that another gym made and let go. */
export const addToRoster = (ctx: Context, gymId: string, input: RosterImport): Promise<Membership> =>
  inTransaction(ctx, async (tx) => {
    await holdRegistry(tx);
    const { passport, importable } = await lookUp(tx, input.licenceNumber);
    if (!importable) throw conflict('not_importable');
    const { licenceNumber: licence, firstName, lastName, birthDate, gender } = passport;
    if (birthDate !== input.birthDate) throw invalid('wrong_birth_date', { field: 'birthDate' });
    const member = await relinkMember(tx, gymId, passport);
    if (member) return member;

    const columns = {
      firstName,
      lastName,
      birthDate,
      gender,
      licenceNumber: input.licenceNumber,
      importedBy: gymId,
    };
    const { id } = await tx.db
      .insertInto('fighters')
      .values({ ...columns, namedLicence: licence, passport: licence, createdAt: tx.clock.now() })
      .onConflict((known) => known.column('passport').doUpdateSet(columns))
      .returning('id')
      .executeTakeFirstOrThrow();
    return putOnRoster(tx, gymId, id, 'active');
  });

export async function importFighter(
  ctx: Context,
  userId: string,
  gymId: string,
  input: RosterImport,
): Promise<Membership> {
  await mustBeCertified(ctx, gymId);
  const forgiveGuess = await countGuess(ctx, userId, licenceKey(input.licenceNumber));
  const member = await addToRoster(ctx, gymId, input);
  await forgiveGuess();
  return member;
}
