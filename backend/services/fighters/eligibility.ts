import { eligibilityOf, type Eligibility } from '@csm/contract/rules/eligibility';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { invalid } from '../../support/refusal';
import { papersOf } from './papers';

interface Scheduled {
  startsAt: string;
  timeZone: string;
}

type NamedEligibility = Eligibility & { name: string };

/** Whether each fighter may fight at the gala, by fighter id, in two queries however many they are. */
export async function eligibilityFor(
  ctx: Context,
  fighterIds: string[],
  { startsAt, timeZone }: Scheduled,
): Promise<Map<string, NamedEligibility>> {
  const today = dayAtVenue(ctx.clock.now(), timeZone);
  const galaDay = dayAtVenue(startsAt, timeZone);
  const fighters = await ctx.db
    .selectFrom('fighters')
    .select(['id', 'firstName', 'lastName', 'passport'])
    .where(sql<boolean>`id = any(${fighterIds})`)
    .execute();
  const papers = await papersOf(
    ctx,
    fighters.map(({ passport }) => passport),
    today,
  );
  return new Map(
    fighters.map(({ id, firstName, lastName, passport }) => [
      id,
      { name: `${firstName} ${lastName}`, ...eligibilityOf(papers.get(passport) ?? null, today, galaDay) },
    ]),
  );
}

/** Refuses the first blocked fighter by name. Their gym is told the kind of reason; the board is not. */
export async function mustBeEligible(
  ctx: Context,
  fighterIds: string[],
  gala: Scheduled,
  reader: 'gym' | 'board',
): Promise<void> {
  for (const { name, blockedBy } of (await eligibilityFor(ctx, fighterIds, gala)).values()) {
    if (blockedBy) throw invalid(reader === 'gym' ? `blocked_${blockedBy}` : 'blocked', { values: { name } });
  }
}
