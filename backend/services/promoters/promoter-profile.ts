import { may } from '@csm/contract/rules/permissions';
import type { PromoterProfile } from '@csm/contract/schemas/promoters';

import type { Context } from '../../context';
import type { PromoterRow } from '../../database/tables/galas';
import type { Actor } from '../../policies/actor';
import type { WithRole } from '../../policies/members';
import { actingPromoter, promoterOf } from '../../policies/promoters';
import { notFound } from '../../support/refusal';
import { newShortCode } from '../../support/secrets';
import { lockAccount, lockOwnAccount } from '../accounts/lock-account';
import { pictureUrl } from '../uploads/public-pictures';

/** 26 of these characters hold 128 bits. */
export const newScannerCode = (): string => newShortCode(26);

/** An empty profile is made on first use, so that drafting needs no form first. */
export async function addOwnPromoter(ctx: Context, actor: Actor): Promise<void> {
  if (await promoterOf(ctx, actor)) return;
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
}

/** The promoter that the call is for: the account's own, or one whose team gives it the endpoint's permission. */
export async function ensurePromoter(ctx: Context, actor: Actor): Promise<WithRole<PromoterRow>> {
  const found = await actingPromoter(ctx, actor);
  if (found) return found;
  await addOwnPromoter(ctx, actor);
  return (await actingPromoter(ctx, actor)) ?? Promise.reject(notFound());
}

/** As `ensurePromoter`, and its owner's account is neither deleted nor reset until the transaction ends. */
export async function lockActingPromoter(tx: Context, actor: Actor): Promise<WithRole<PromoterRow>> {
  const before = await actingPromoter(tx, actor);
  if (before?.userId && before.actorRole !== 'owner') await lockAccount(tx, before.userId, notFound);
  else await lockOwnAccount(tx, actor);
  return ensurePromoter(tx, { ...actor, chosenPromoterId: before?.id });
}

const HIDDEN_FROM_TILL = { iban: null, address: '', vatNumber: '', refusalReason: null };

/** A team member gets a scanner code of their own, never the owner's. */
export async function readProfile(
  ctx: Context,
  actor: Actor,
  row: WithRole<PromoterRow>,
): Promise<PromoterProfile> {
  const { scannerCode } =
    row.actorRole === 'owner'
      ? row
      : await ctx.db
          .selectFrom('memberships')
          .select((eb) => eb.ref('scannerCode').$notNull().as('scannerCode'))
          .where((eb) => eb.and({ promoterId: row.id, userId: actor.id, state: 'accepted' }))
          .executeTakeFirstOrThrow(notFound);
  return {
    ...row,
    ...(!may(row.actorRole, 'profile.edit') && HIDDEN_FROM_TILL),
    scannerCode,
    ticketLogoUrl: pictureUrl(row.ticketLogo),
    approved: row.approvedAt !== null,
  };
}
