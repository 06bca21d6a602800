import type { Seen } from '@csm/contract/schemas/common';
import type { PromoterInput, PromoterProfile } from '@csm/contract/schemas/promoters';

import { inTransaction, type Context } from '../../context';
import { isRepeat } from '../../database/journal';
import { queueMail } from '../../mail/queue-mail';
import type { Actor } from '../../policies/actor';
import { mustBePermitted } from '../../policies/members';
import { conflict, invalid } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';
import { mayBeMailed } from '../accounts/may-be-mailed';
import { confirmPassword } from '../accounts/passwords';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { pictureNamedBy } from '../uploads/public-pictures';
import { ensurePromoter, lockActingPromoter, readProfile } from './promoter-profile';

export async function savePromoter(
  ctx: Context,
  actor: Actor,
  { version, password, ticketLogoUrl, ...fields }: PromoterInput & Seen,
): Promise<PromoterProfile> {
  const before = await ensurePromoter(ctx, actor);
  // Before the password is asked for an IBAN that only differs because the form is old.
  if (!isRepeat()) mustBeAsSeen(before, { version });
  if (!isRepeat() && (before.iban !== fields.iban || before.accountHolder !== fields.accountHolder))
    mustBePermitted(before, 'iban.change');
  const newIban = before.iban !== null && before.iban !== fields.iban;
  if (newIban) {
    if (!password) throw invalid('password_needed', { field: 'password' });
    await confirmPassword(ctx, actor, password);
    // Each change mails a notice.
    await enforceRateLimit(ctx, { key: `iban changes ${actor.id}`, limit: 10, perSeconds: 86_400 });
  }

  return inTransaction(ctx, async (tx) => {
    // A reset or a deletion takes the bank account off, and a save that was under way must not put one back.
    const { actorRole } = await lockActingPromoter(tx, { ...actor, chosenPromoterId: before.id });
    const current = await tx.db
      .selectFrom('promoters')
      .selectAll()
      .where('id', '=', before.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    mustBeAsSeen(current, { version });
    // The password was asked, or not, for this IBAN.
    if (current.iban !== before.iban || current.accountHolder !== before.accountHolder)
      throw conflict('promoter_changed');
    const saved = await tx.db
      .updateTable('promoters')
      .set({
        ...fields,
        refusalReason: null,
        ticketLogo: await pictureNamedBy(tx, ticketLogoUrl, 'ticketLogoUrl'),
      })
      .where('id', '=', before.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await tx.db
      .insertInto('promoterIbans')
      .values({ promoterId: saved.id, iban: fields.iban })
      .onConflict((known) => known.doNothing())
      .execute();

    if (newIban && (await mayBeMailed(tx, actor))) {
      await queueMail(tx, 'ibanChanged', [
        { to: actor.email, language: actor.language, lastDigits: fields.iban.slice(-4) },
      ]);
    }
    const applies = current.iban === null || current.refusalReason !== null;
    if (applies && !saved.approvedAt) {
      await queueMail(
        tx,
        'promoterWaiting',
        tx.settings.operatorEmails.map((operator) => ({ promoterId: saved.id, operator })),
      );
    }
    return readProfile(tx, actor, { ...saved, actorRole });
  });
}
