import { dayInUtc } from '@csm/contract/rules/expiry';
import { fold } from '@csm/contract/rules/folding';
import type { BanInput, PassportInput, ResultInput } from '@csm/contract/schemas/registry';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { onViolation } from '../../database/violations';
import { notifyBansChanged } from '../../notifications/suspensions';
import { conflict, notFound } from '../../support/refusal';
import { linkWaitingProfiles } from './link-profiles';
import { changeRegistry } from './registry-lock';
import { upsertRows } from './upsert-rows';

const licencesOf = (entries: { licenceNumber: string }[]): string[] =>
  entries.map(({ licenceNumber }) => licenceNumber);

export const savePassports = (ctx: Context, passports: PassportInput[]): Promise<void> =>
  changeRegistry(ctx, licencesOf(passports), async (tx) => {
    await upsertRows(
      tx,
      {
        table: 'passports',
        key: { licence_number: ['text', (row) => row.licenceNumber] },
        rest: {
          first_name: ['text', (row) => row.firstName],
          last_name: ['text', (row) => row.lastName],
          birth_date: ['date', (row) => row.birthDate],
          gender: ['text', (row) => row.gender],
          licence_valid_until: ['date', (row) => row.licenceValidUntil],
          medical_status: ['text', (row) => row.medicalStatus],
        },
      },
      passports,
    );
    await linkWaitingProfiles(tx, licencesOf(passports));
    // Age decides who may be paired, so a corrected birth date does not wait for the fighter or their gym.
    const registered = sql`(select birth_date from passports where licence_number = fighters.passport)`;
    await sql`update fighters set birth_date = ${registered}
              where passport = any(${licencesOf(passports)}) and birth_date <> ${registered}`.execute(tx.db);
    await sql`update fighters set gender = passports.gender from passports
              where passports.licence_number = passport and passport = any(${licencesOf(passports)})
                and user_id is not null and fighters.gender <> passports.gender`.execute(tx.db);
  });

export const saveResults = (ctx: Context, results: ResultInput[]): Promise<void> =>
  changeRegistry(ctx, licencesOf(results), (tx) =>
    upsertRows(
      tx,
      {
        table: 'official_results',
        key: {
          licence_number: ['text', (row) => row.licenceNumber],
          date: ['date', (row) => row.date],
          opponent_key: ['text', (row) => fold(row.opponent)],
        },
        rest: {
          opponent_name: ['text', (row) => row.opponent],
          event_name: ['text', (row) => row.event],
          result: ['text', (row) => row.result],
          method: ['text', (row) => row.method],
        },
      },
      results,
    ),
  );

export const replaceResult = (ctx: Context, id: string, result: ResultInput): Promise<void> =>
  changeRegistry(ctx, [result.licenceNumber], (tx) => {
    const { opponent, event, ...rest } = result;
    return tx.db
      .updateTable('officialResults')
      .set({ ...rest, opponentKey: fold(opponent), opponentName: opponent, eventName: event })
      .where('licenceNumber', '=', result.licenceNumber)
      .where('id', '=', id)
      .execute()
      .catch(onViolation({ official_results_pkey: () => conflict('result_exists', { field: 'date' }) }));
  });

export const deleteResult = (ctx: Context, licence: string, id: string): Promise<void> =>
  changeRegistry(ctx, [licence], (tx) =>
    tx.db.deleteFrom('officialResults').where('licenceNumber', '=', licence).where('id', '=', id).execute(),
  );

/** For each of these licences that a profile holds, its bans that have not ended, as one text to compare. */
async function openBans(tx: Context, licences: string[], today: string): Promise<Map<string, string>> {
  const { rows } = await sql<{ licence: string; bans: string }>`
    select passport as licence,
           (select coalesce(json_agg(bans order by starts_on)::text, '') from bans
            where licence_number = passport and (ends_on is null or ends_on >= ${today})) as bans
    from fighters where passport = any(${licences})`.execute(tx.db);
  return new Map(rows.map(({ licence, bans }) => [licence, bans]));
}

/** Tells those whose open bans differ afterwards, so a repeated ban, or one that is long over, tells nobody. */
const changeBans = (
  ctx: Context,
  licences: string[],
  change: (tx: Context) => Promise<unknown>,
): Promise<void> =>
  changeRegistry(ctx, licences, async (tx) => {
    const today = dayInUtc(tx.clock.now());
    const before = await openBans(tx, licences, today);
    await change(tx);
    const after = await openBans(tx, licences, today);
    await notifyBansChanged(
      tx,
      [...after.keys()].filter((licence) => before.get(licence) !== after.get(licence)),
    );
  });

export const saveBans = (ctx: Context, bans: BanInput[]): Promise<void> =>
  changeBans(ctx, licencesOf(bans), (tx) =>
    upsertRows(
      tx,
      {
        table: 'bans',
        key: { licence_number: ['text', (row) => row.licenceNumber], starts_on: ['date', (row) => row.from] },
        rest: { ends_on: ['date', (row) => row.to], reason: ['text', (row) => row.reason] },
      },
      bans,
    ),
  );

/** One change, so that the fighter hears once and is at no moment without the ban. */
export const replaceBan = (ctx: Context, formerFrom: string, ban: BanInput): Promise<void> =>
  changeBans(ctx, [ban.licenceNumber], (tx) =>
    tx.db
      .updateTable('bans')
      .set({ startsOn: ban.from, endsOn: ban.to, reason: ban.reason })
      .where('licenceNumber', '=', ban.licenceNumber)
      .where('startsOn', '=', formerFrom)
      .returning('startsOn')
      .executeTakeFirstOrThrow(notFound)
      .catch(onViolation({ bans_pkey: () => conflict('ban_exists', { field: 'from' }) })),
  );

export const deleteBan = (ctx: Context, licence: string, from: string): Promise<void> =>
  changeBans(ctx, [licence], (tx) =>
    tx.db
      .deleteFrom('bans')
      .where('licenceNumber', '=', licence)
      .where('startsOn', '=', from)
      .returning('startsOn')
      .executeTakeFirstOrThrow(notFound),
  );
