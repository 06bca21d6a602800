import { banCovers, type Papers } from '@csm/contract/rules/eligibility';
import { daysLeft, licenceStateOn } from '@csm/contract/rules/expiry';
import type { PassportStanding } from '@csm/contract/schemas/fighters';
import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context';
import type { Tables } from '../../database/tables';

interface FullPapers extends Papers {
  bans: { from: string; to: string | null; reason: string }[];
}

/** The bans on the query's `passports` row, without those that ended before `today`. */
export const openBans = (today: string): RawBuilder<FullPapers['bans']> =>
  jsonArrayFrom(
    expressionBuilder<Tables, 'passports'>()
      .selectFrom('bans')
      .select(['startsOn as from', 'endsOn as to', 'reason'])
      .whereRef('bans.licenceNumber', '=', 'passports.licenceNumber')
      .where((ban) => ban('endsOn', 'is', null).or('endsOn', '>=', today))
      .orderBy('startsOn'),
  );

/** What the registry holds on these licences, by licence. */
export async function papersOf(
  ctx: Context,
  licences: (string | null)[],
  today: string,
): Promise<Map<string | null, FullPapers>> {
  const rows = await ctx.db
    .selectFrom('passports')
    .select(['licenceNumber', 'licenceValidUntil', 'medicalStatus'])
    .select(openBans(today).as('bans'))
    .where(sql<boolean>`licence_number = any(${licences})`)
    .execute();
  return new Map(rows.map(({ licenceNumber, ...papers }) => [licenceNumber, papers]));
}

export const standingOf = (papers: FullPapers | undefined, today: string): PassportStanding => ({
  licenceValidUntil: papers?.licenceValidUntil ?? null,
  licenceState: papers ? licenceStateOn(papers.licenceValidUntil, today) : null,
  licenceDaysLeft: papers ? daysLeft(papers.licenceValidUntil, today) : null,
  medicalStatus: papers?.medicalStatus ?? 'missing',
  bans: papers?.bans.map((ban) => ({ ...ban, active: banCovers(ban, today) })) ?? [],
});
