import { eligibilityOf } from '@csm/contract/rules/eligibility';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Context } from '../../context';
import type { FighterRow } from '../../database/tables/fighters';
import type { GalaRow } from '../../database/tables/galas';
import { invalid } from '../../support/refusal';
import { papersOf } from './papers';

/** `eligibilityOf` as a condition on the query's `fighters` row, for a list that is paged in the database. */
export const fitToFight = (
  today: Expression<string>,
  galaDay: Expression<string>,
): Expression<SqlBool> => sql`
  exists (select from passports where passports.licence_number = fighters.passport
          and medical_status = 'valid' and licence_valid_until >= ${today})
  and not exists (select from bans where bans.licence_number = fighters.passport
                  and (daterange(starts_on, ends_on, '[]') @> ${today} or daterange(starts_on, ends_on, '[]') @> ${galaDay}))`;

/** Refuses a blocked fighter with the kind of reason, which only their own gym may be told. */
export async function mustBeEligible(
  ctx: Context,
  { firstName, lastName, passport }: Pick<FighterRow, 'firstName' | 'lastName' | 'passport'>,
  { startsAt, timeZone }: GalaRow,
): Promise<void> {
  const today = dayAtVenue(ctx.clock.now(), timeZone);
  const papers = await papersOf(ctx, [passport], today);
  const { blockedBy } = eligibilityOf(papers.get(passport) ?? null, today, dayAtVenue(startsAt, timeZone));
  if (blockedBy) throw invalid(`blocked_${blockedBy}`, { values: { name: `${firstName} ${lastName}` } });
}
