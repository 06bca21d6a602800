import type { Context } from '../../context';
import type { FighterRow } from '../../database/tables/fighters';
import { conflict, invalid } from '../../support/refusal';
import { sameProof } from '../registry/proof';
import { gymMemberOf, putOnRoster } from '../roster/gym-members';

type Claim = Pick<FighterRow, 'namedLicence' | 'lastName' | 'birthDate'>;

export const sameClaim = (one: Claim, other: Claim | undefined): boolean =>
  one.namedLicence === other?.namedLicence && sameProof(one, other);

interface Outcome {
  passport: string | null;
  /** The profile without an account that holds the passport, which the claimant takes over. */
  imported?: FighterRow;
}

/** An unknown number and a wrong proof end alike, without a passport, so that neither tells what the registry holds. */
export async function claimPassport(
  tx: Context,
  userId: string,
  claim: Claim,
  own: FighterRow | undefined,
): Promise<Outcome> {
  if (own?.passport && sameClaim(claim, own)) return { passport: own.passport };

  const field = 'licenceNumber';
  const licence = claim.namedLicence;
  const passport = await tx.db
    .selectFrom('passports')
    .selectAll()
    .where('licenceNumber', '=', licence)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!passport || !sameProof(claim, passport)) {
    // A slip in the name must not cost a fighter their passport, and with it their bout.
    if (own?.passport === licence) {
      throw invalid('differs_from_passport', {
        field: claim.birthDate === passport?.birthDate ? 'lastName' : 'birthDate',
      });
    }
    return { passport: null };
  }

  const undone = await tx.db
    .selectFrom('undoneClaims')
    .select('userId')
    .where('userId', '=', userId)
    .where('licenceNumber', '=', licence)
    .executeTakeFirst();
  const holder = await tx.db
    .selectFrom('fighters')
    .selectAll()
    .where('passport', '=', licence)
    .executeTakeFirst();
  if (undone || (holder?.userId && holder.userId !== userId)) throw conflict('passport_taken', { field });
  return { passport: licence, imported: holder?.userId === null ? holder : undefined };
}

/** Moves what an account added itself, its photos and own records, to another profile. */
export async function moveBelongings(tx: Context, fromId: string, toId: string): Promise<void> {
  for (const table of ['fighterPhotos', 'ownRecords'] as const) {
    await tx.db.updateTable(table).set({ fighterId: toId }).where('fighterId', '=', fromId).execute();
  }
}

/** The imported profile survives, since entries point to it. Another gym that the fighter chose comes along. */
export async function mergeInto(tx: Context, imported: FighterRow, own: FighterRow): Promise<void> {
  const entry = await tx.db
    .selectFrom('registrations')
    .select('id')
    .where('fighterId', '=', own.id)
    .limit(1)
    .executeTakeFirst();
  if (entry) throw conflict('profile_has_entries', { field: 'licenceNumber' });
  await moveBelongings(tx, own.id, imported.id);
  const chosen = await gymMemberOf(tx, own.id);
  if (chosen && chosen.gymId !== (await gymMemberOf(tx, imported.id))?.gymId)
    await putOnRoster(tx, chosen.gymId, imported.id, chosen.state);
  await tx.db.deleteFrom('fighters').where('id', '=', own.id).execute();
}
