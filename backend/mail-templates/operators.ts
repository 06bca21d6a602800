import { links } from '@csm/contract/rules/links';
import { formatBytes } from '@csm/contract/rules/bytes';
import type { Language } from '@csm/contract/schemas/codes';

import type { Context } from '../context';
import type { MailData } from '../mail/kinds';
import type { Block, MailContent, MailTemplate } from '../mail/template';
import type { Settings } from '../support/settings';
import { textsIn } from '../support/texts';

const UPLOADS_NAMED = 10;

/** An operator's address need not have an account. */
export async function operatorLanguage(ctx: Context, operator: string): Promise<Language> {
  const account = await ctx.db
    .selectFrom('users')
    .select('language')
    .where('email', '=', operator)
    .executeTakeFirst();
  return account?.language ?? 'en';
}

/** Tells what was the case `at` that time, since a mail about failing mail comes late. Needs no database. */
export function writeServerAlert(
  { operator, at, disk, backup, mail }: MailData['serverAlert'],
  language: Language,
  { publicUrl }: Settings,
): MailContent {
  const t = textsIn(language);
  const host = new URL(publicUrl).host;
  const time = (moment: string): string =>
    `${new Date(moment).toLocaleString(language, { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' })} UTC`;

  const blocks: Block[] = [{ text: t('mail.operators.alert.intro', { host, time: time(at) }) }];
  if (disk) {
    const free = formatBytes(disk.freeBytes, language);
    blocks.push({ text: t(`mail.operators.alert.${disk.full ? 'diskFull' : 'diskLow'}`, { free }) });
  }
  if (backup?.failure) {
    const last = backup.lastGoodAt ? time(backup.lastGoodAt) : t('mail.operators.alert.never');
    blocks.push({ text: t('mail.operators.alert.backupFailed', { failure: backup.failure, last }) });
  }
  if (backup?.missingUploads.length) {
    const { length } = backup.missingUploads;
    const names =
      backup.missingUploads.slice(0, UPLOADS_NAMED).join(', ') + (length > UPLOADS_NAMED ? ', …' : '');
    blocks.push({ text: t('mail.operators.alert.uploadsMissing', { total: length, names }) });
  }
  if (mail) blocks.push({ text: t('mail.operators.alert.mailFailing', { total: mail.stuck }) });
  blocks.push(
    { button: t('mail.operators.alert.button'), path: links.operator() },
    { note: t('mail.operators.alert.note') },
  );
  return { to: operator, language, subject: t('mail.operators.alert.subject', { host }), blocks };
}

const serverAlert: MailTemplate<'serverAlert'> = {
  write: async (ctx, alert) =>
    writeServerAlert(alert, await operatorLanguage(ctx, alert.operator), ctx.settings),
};

export const operatorMails = { serverAlert };
