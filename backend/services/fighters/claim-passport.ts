import { fold } from '@csm/contract/rules/folding';

import type { Context } from '../../context';
import type { FighterRow } from '../../database/tables/fighters';
import { conflict, invalid } from '../../support/refusal';
import { mergeEntries } from '../board/merge-entries';
import { sameProof } from '../registry/proof';
import { gymMemberOf, putOnRoster } from '../roster/gym-members';

type Claim = Pick<FighterRow, 'namedLicence' | 'lastName' | 'birthDate'>;

export const sameClaim = (one: Claim, other: Claim | undefined): boolean =>
  one.namedLicence === other?.namedLicence && sameProof(one, other);

type Identity = Pick<FighterRow, 'firstName' | 'gender'>;

interface Outcome {
  passport: string | null;
  /** What a newly linked profile takes from the passport. */
  registered?: Identity;
  /** The profile without an account that holds the passport, which the claimant takes over. */
  imported?: FighterRow;
}

/** What the profile already says may stay, since the registry can change after it was linked. */
async function mustFollowPassport(tx: Context, wanted: Identity, own: FighterRow): Promise<void> {
  const changed = (['firstName', 'gender'] as const).filter(
    (field) => fold(wanted[field]) !== fold(own[field]),
  );
  if (changed.length === 0) return;
  const passport = await tx.db
    .selectFrom('passports')
    .select(changed)
    .where('licenceNumber', '=', own.passport)
    .executeTakeFirstOrThrow();
  const field = changed.find((name) => fold(wanted[name]) !== fold(passport[name]));
  if (field) throw invalid('differs_from_passport', { field });
}

/** An unknown number and a wrong proof end alike, without a passport, so that neither tells what the registry holds. */
export async function claimPassport(
  tx: Context,
  userId: string,
  claim: Claim & Identity,
  own: FighterRow | undefined,
): Promise<Outcome> {
  if (own?.passport === claim.namedLicence) await mustFollowPassport(tx, claim, own);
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
  if (own?.passport === licence) return { passport: licence };
  const firstName = fold(claim.firstName) === fold(passport.firstName) ? claim.firstName : passport.firstName;
  return {
    passport: licence,
    registered: { firstName, gender: passport.gender },
    imported: holder?.userId === null ? holder : undefined,
  };
}

/** Moves what an account added itself, its photos and own records, to another profile. */
export async function movePhotosAndRecords(tx: Context, fromId: string, toId: string): Promise<void> {
  for (const table of ['fighterPhotos', 'ownRecords'] as const) {
    await tx.db.updateTable(table).set({ fighterId: toId }).where('fighterId', '=', fromId).execute();
  }
}

/** The imported profile survives, with the entries of both. Another gym that the fighter chose comes along. */
export async function mergeInto(tx: Context, imported: FighterRow, own: FighterRow): Promise<void> {
  await mergeEntries(tx, own.id, imported.id);
  await movePhotosAndRecords(tx, own.id, imported.id);
  const chosen = await gymMemberOf(tx, own.id);
  if (chosen && chosen.gymId !== (await gymMemberOf(tx, imported.id))?.gymId)
    await putOnRoster(tx, chosen.gymId, imported.id, chosen.state);
  await tx.db.deleteFrom('fighters').where('id', '=', own.id).execute();
}
