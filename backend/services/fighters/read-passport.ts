import { dayInUtc } from '@csm/contract/rules/expiry';
import type { PassportStatus } from '@csm/contract/schemas/fighters';

import type { Context } from '../../context';
import type { FighterRow } from '../../database/tables/fighters';
import { readRegistryStatus } from '../registry/registry-lock';
import { papersOf, standingOf } from './papers';

export async function readPassport(ctx: Context, fighter: FighterRow | undefined): Promise<PassportStatus> {
  const now = ctx.clock.now();
  const today = dayInUtc(now);
  const licence = fighter?.passport ?? null;
  const papers = await papersOf(ctx, [licence], today);
  return {
    ...standingOf(papers.get(licence), today),
    fighterId: fighter?.id ?? null,
    name: fighter ? `${fighter.firstName} ${fighter.lastName}` : '',
    licenceNumber: fighter ? fighter.licenceNumber || fighter.vaNumber : '',
    fetchedAt: now.toISOString(),
    registryUpdatedAt: (await readRegistryStatus(ctx)).updatedAt,
  };
}
