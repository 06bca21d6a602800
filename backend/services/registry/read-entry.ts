import { dayInUtc } from '@csm/contract/rules/expiry';
import type { RegistryEntry } from '@csm/contract/schemas/registry';

import type { Context } from '../../context';
import { notFound } from '../../support/refusal';
import { papersOf, standingOf } from '../fighters/papers';

export async function readEntry(ctx: Context, licence: string): Promise<RegistryEntry> {
  const today = dayInUtc(ctx.clock.now());
  const passport = await ctx.db
    .selectFrom('passports')
    .leftJoin('fighters', 'fighters.passport', 'passports.licenceNumber')
    .leftJoin('users', 'users.id', 'fighters.userId')
    .selectAll('passports')
    .select('users.email as claimedBy')
    .where('passports.licenceNumber', '=', licence)
    .executeTakeFirstOrThrow(notFound);
  const papers = await papersOf(ctx, [licence], today);
  const results = await ctx.db
    .selectFrom('officialResults')
    .select(['id', 'date', 'opponentName as opponent', 'eventName as event', 'result', 'method'])
    .where('licenceNumber', '=', licence)
    .orderBy('date', 'desc')
    .orderBy('opponentKey')
    .execute();
  return { ...passport, bans: standingOf(papers.get(licence), today).bans, results };
}
