import { links } from '@csm/contract/rules/links';

import type { MailContent, MailTemplate } from '../mail/template';
import { prefFor } from '../notifications/pref-for';
import { renderMessage } from '../notifications/render';
import { unsubscribePath } from '../services/notifications/unsubscribe';
import { textsIn } from '../support/texts';

/** The switch, the address and the language are read as the mail leaves. */
const notification: MailTemplate<'notification'> = {
  async write(ctx, { userId, subject, message, link }): Promise<MailContent | null> {
    const account = await ctx.db
      .selectFrom('users')
      .select(['email', 'language'])
      .where('id', '=', userId)
      .where('emailVerified', '=', true)
      .executeTakeFirst();
    if (!account || !(await prefFor(ctx, userId, subject)).email) return null;

    const t = textsIn(account.language);
    const { title, body } = renderMessage(subject, message, account.language);
    const about = 'gala' in message ? message.gala : 'fighter' in message ? message.fighter : undefined;
    const unsubscribe = await unsubscribePath(ctx, userId, subject);
    return {
      to: account.email,
      language: account.language,
      subject: about ? `${title} · ${about}` : title,
      blocks: [
        { text: body },
        { button: t('mail.notifications.open'), path: link },
        { note: t('mail.notifications.why', { subject: title }) },
        { link: t('mail.notifications.stop'), path: unsubscribe },
        { link: t('mail.notifications.settings'), path: links.notificationSettings() },
      ],
      headers: {
        'List-Unsubscribe': `<${ctx.settings.publicUrl}${unsubscribe}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    };
  },
};

export const notificationMails = { notification };
