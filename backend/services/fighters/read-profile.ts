import { toKg } from '@csm/contract/rules/weight';
import type { FighterProfile } from '@csm/contract/schemas/fighters';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context';
import type { FighterRow } from '../../database/tables/fighters';
import { photoUrls } from './photos';

export const weightOf = ({ weightTenths }: FighterRow): number | null =>
  weightTenths === null ? null : toKg(weightTenths);

export async function readProfile(ctx: Context, userId: string): Promise<FighterProfile | null> {
  const row = await ctx.db
    .selectFrom('fighters')
    .selectAll()
    .select((eb) => [
      photoUrls.as('photos'),
      jsonObjectFrom(
        eb
          .selectFrom('gymMembers')
          .innerJoin('gyms', 'gyms.id', 'gymMembers.gymId')
          .select(['gyms.id', 'gyms.name', 'gymMembers.state'])
          .whereRef('fighterId', '=', 'fighters.id')
          .where('state', '<>', 'removed'),
      ).as('gym'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...row,
    weightKg: weightOf(row),
    gymId: row.gym?.id ?? null,
    passportLinked: row.passport !== null,
  };
}
