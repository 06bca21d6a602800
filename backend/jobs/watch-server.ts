import type { Context } from '../context';
import { operatorLanguage, writeServerAlert } from '../mail-templates/operators';
import { layOut } from '../mail/layout';
import type { Mailer } from '../mail/smtp';
import { classifyFailure } from '../mail/smtp-failure';
import { operatorAlerter } from '../services/operations/alert-operators';
import { repeat, type Stop } from '../support/repeat';

const PAUSE_MS = 10_000;

/** Alerts go straight to the mail server. The queue needs room in the database, and may hold the very mail that fails. */
export function startWatchingServer(ctx: Context, send: Mailer['send']): Stop {
  const check = operatorAlerter(ctx, async (operator, alert) => {
    const language = await operatorLanguage(ctx, operator).catch(() => 'en' as const);
    await send(layOut(writeServerAlert(ctx, operator, language, alert), ctx.settings)).catch(
      (err: unknown) => {
        if (classifyFailure(err) !== 'refused') throw err;
        ctx.log.error({ err }, 'an address in OPERATOR_EMAILS is refused');
      },
    );
  });
  return repeat(ctx.log, PAUSE_MS, check);
}
