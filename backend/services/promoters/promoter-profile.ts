import type { PromoterProfile } from '@csm/contract/schemas/promoters';

import type { Context } from '../../context';
import type { PromoterRow } from '../../database/tables/galas';
import type { Actor } from '../../policies/actor';
import { ownPromoter, promoterOf } from '../../policies/galas';
import { newShortCode } from '../../support/secrets';
import { pictureUrl } from '../uploads/public-pictures';

/** 26 of these characters hold 128 bits. */
export const newScannerCode = (): string => newShortCode(26);

/** The account's promoter record. An empty one is made on first use, so that drafting needs no form first. */
export async function ensurePromoter(ctx: Context, actor: Actor): Promise<PromoterRow> {
  const found = await promoterOf(ctx, actor);
  if (found) return found;
  const now = ctx.clock.now();
  await ctx.db
    .insertInto('promoters')
    .values({
      userId: actor.id,
      federation: '',
      accountHolder: '',
      scannerCode: newScannerCode(),
      approvedAt: ctx.settings.mode === 'demo' ? now : null,
      createdAt: now,
    })
    .onConflict((taken) => taken.column('userId').doNothing())
    .execute();
  return ownPromoter(ctx, actor);
}

export const asProfile = (row: PromoterRow): PromoterProfile => ({
  ...row,
  ticketLogoUrl: pictureUrl(row.ticketLogo),
  approved: row.approvedAt !== null,
});
