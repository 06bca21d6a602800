import { links } from '@csm/contract/rules/links';
import { formatBytes } from '@csm/contract/rules/bytes';
import type { Language } from '@csm/contract/schemas/codes';

import type { Context } from '../context';
import type { Block, MailContent } from '../mail/template';
import type { ServerAlert } from '../services/operations/alert-operators';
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

/** Needs no database. */
export function writeServerAlert(
  { settings, clock }: Context,
  operator: string,
  language: Language,
  { problems, disk, backup, mail }: ServerAlert,
): MailContent {
  const t = textsIn(language);
  const host = new URL(settings.publicUrl).host;
  const time = (moment: string | Date): string =>
    `${new Date(moment).toLocaleString(language, { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' })} UTC`;

  const blocks: Block[] = [{ text: t('mail.operators.alert.intro', { host, time: time(clock.now()) }) }];
  if (problems.includes('disk')) {
    const free = formatBytes(disk.freeBytes, language);
    blocks.push({ text: t(`mail.operators.alert.${disk.full ? 'diskFull' : 'diskLow'}`, { free }) });
  }
  if (problems.includes('database_disk')) blocks.push({ text: t('mail.operators.alert.databaseFull') });
  if (problems.includes('backup') && backup?.failure) {
    const last = backup.lastGoodAt ? time(backup.lastGoodAt) : t('mail.operators.alert.never');
    blocks.push({ text: t('mail.operators.alert.backupFailed', { failure: backup.failure, last }) });
  }
  if (problems.includes('backup') && backup?.missingUploads.length) {
    const { length } = backup.missingUploads;
    const names =
      backup.missingUploads.slice(0, UPLOADS_NAMED).join(', ') + (length > UPLOADS_NAMED ? ', …' : '');
    blocks.push({ text: t('mail.operators.alert.uploadsMissing', { total: length, names }) });
  }
  if (problems.includes('mail') && mail)
    blocks.push({ text: t('mail.operators.alert.mailFailing', { total: mail.stuck }) });
  blocks.push(
    { button: t('mail.operators.alert.button'), path: links.operator() },
    { note: t('mail.operators.alert.note') },
  );
  return { to: operator, language, subject: t('mail.operators.alert.subject', { host }), blocks };
}
