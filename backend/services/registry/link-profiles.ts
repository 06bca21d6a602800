import { sql } from 'kysely';

import type { Context } from '../../context';
import { sameProof } from './proof';

/** Links the profiles that named a licence before the registry knew it. Of two with the same proof, the older wins. */
export async function linkWaitingProfiles(tx: Context, licences: string[]): Promise<void> {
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
    .where('namedLicence', '=', sql<string>`any(${licences})`)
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
  await sql`
    update fighters
    set passport = named_licence, former_passport = null, first_name = passports.first_name, gender = passports.gender
    from passports
    where passports.licence_number = named_licence and id = any(${[...winners.values()]})`.execute(tx.db);
}
