import type { RosterRefresh } from '@csm/contract/schemas/roster';
import { sql, type Expression } from 'kysely';

import { inTransaction, type Context } from '../../context';

/** Copies name and gender from the registry to the chosen profiles that no account looks after. */
export async function copyFromRegistry(ctx: Context, chosen: Expression<boolean>): Promise<RosterRefresh> {
  const registered = sql`(passports.first_name, passports.last_name, passports.gender)`;
  const { numAffectedRows } = await sql`
    update fighters set (first_name, last_name, gender) = ${registered}
    from passports
    where passports.licence_number = fighters.passport and fighters.user_id is null and ${chosen}
      and (fighters.first_name, fighters.last_name, fighters.gender) <> ${registered}`.execute(ctx.db);
  return { updated: Number(numAffectedRows) };
}

/** Licences, medicals and bans need no refresh, since every list reads them from the registry itself. */
export const refreshRoster = (ctx: Context, gymId: string): Promise<RosterRefresh> =>
  inTransaction(ctx, (tx) =>
    copyFromRegistry(
      tx,
      sql`fighters.id in (select fighter_id from gym_members where gym_id = ${gymId} and state = 'active')`,
    ),
  );
