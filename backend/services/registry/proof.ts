import { fold } from '@csm/contract/rules/folding';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { giveBack, spend } from '../throttle/spend';

interface Proof {
  lastName: string;
  birthDate: string;
}

export const sameProof = (one: Proof, other: Proof): boolean =>
  one.birthDate === other.birthDate && fold(one.lastName) === fold(other.lastName);

/** Counts a guess before it is tried, so that parallel ones cannot outrun the limit. Answers how to take it back. */
export async function countGuess(
  ctx: Context,
  userId: string,
  licence: string,
): Promise<() => Promise<void>> {
  const allowances = [
    { key: `passport guesses by ${userId}`, limit: 10, perSeconds: 3600 },
    { key: `passport guesses at ${licence}`, limit: 30, perSeconds: 86_400 },
  ];
  for (const allowance of allowances) await spend(ctx, { ...allowance, code: 'too_many_guesses' });
  return async () => {
    for (const allowance of allowances) await giveBack(ctx, allowance);
  };
}

/** Links the profiles that named a licence before the registry knew it. Of two with the same proof, the older wins. */
export async function linkWaitingProfiles(tx: Context): Promise<void> {
  const candidates = await tx.db
    .selectFrom('fighters')
    .innerJoin('passports', (join) =>
      join
        .onRef('passports.licenceNumber', '=', 'namedLicence')
        .onRef('passports.birthDate', '=', 'fighters.birthDate'),
    )
    .select([
      'id',
      'namedLicence',
      'fighters.lastName',
      'fighters.birthDate',
      'passports.lastName as registeredName',
    ])
    .where('passport', 'is', null)
    .where(
      sql<boolean>`not exists (select from fighters holder where holder.passport = passports.licence_number)`,
    )
    .where(
      sql<boolean>`not exists (select from undone_claims undone
        where undone.user_id = fighters.user_id and undone.licence_number = passports.licence_number)`,
    )
    .orderBy('createdAt', 'desc')
    .execute();
  const winners = new Map(
    candidates
      .filter((profile) => sameProof(profile, { ...profile, lastName: profile.registeredName }))
      .map(({ namedLicence, id }) => [namedLicence, id]),
  );
  await sql`update fighters set passport = named_licence where id = any(${[...winners.values()]})`.execute(
    tx.db,
  );
}
