import { readableForm } from '@csm/contract/rules/address-forms';
import { links } from '@csm/contract/rules/links';
import type { Language } from '@csm/contract/schemas/codes';

import type { MailContent, MailTemplate } from '../mail/template';
import { issueMailedToken } from '../services/accounts/mailed-tokens';
import { textsIn } from '../support/texts';

type LinkMail = 'verify' | 'move' | 'reset';
type SecurityNotice = 'passwordChanged' | 'emailChanging';

/** Holds no name or other typed text: anyone can have it sent to any address. */
function mailWithLink(kind: LinkMail, to: string, language: Language, path: string): MailContent {
  const t = textsIn(language);
  return {
    to,
    language,
    subject: t(`mail.accounts.${kind}.subject`),
    blocks: [
      { text: t(`mail.accounts.${kind}.text`) },
      { button: t(`mail.accounts.${kind}.button`), path },
      { note: t(`mail.accounts.${kind}.note`) },
    ],
  };
}

const verifyEmail: MailTemplate<'verifyEmail'> = {
  async write(ctx, { userId, to }): Promise<MailContent | null> {
    const user = await ctx.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
    const purpose = user?.pendingEmail === to ? 'move' : 'verify';
    if (!user || (purpose === 'verify' && (user.email !== to || user.emailVerified))) return null;
    return mailWithLink(
      purpose,
      to,
      user.language,
      links.verify(await issueMailedToken(ctx, purpose, userId, to)),
    );
  },
};

const resetPassword: MailTemplate<'resetPassword'> = {
  async write(ctx, { to }): Promise<MailContent | null> {
    const user = await ctx.db
      .selectFrom('users')
      .select(['id', 'language'])
      .where('email', '=', to)
      .executeTakeFirst();
    if (!user) return null;
    return mailWithLink(
      'reset',
      to,
      user.language,
      links.reset(await issueMailedToken(ctx, 'reset', user.id, to)),
    );
  },
};

const securityNotice = (kind: SecurityNotice): MailTemplate<SecurityNotice> => ({
  async write(_ctx, { to, language, ...change }): Promise<MailContent> {
    const t = textsIn(language);
    const values = 'newEmail' in change ? { newEmail: readableForm(change.newEmail) } : undefined;
    return {
      to,
      language,
      subject: t(`mail.accounts.${kind}.subject`),
      blocks: [
        { text: t(`mail.accounts.${kind}.text`, values) },
        { text: t('mail.accounts.notYou') },
        { button: t('mail.accounts.reset.button'), path: links.forgotPassword() },
      ],
    };
  },
});

const accountDeleted: MailTemplate<'accountDeleted'> = {
  async write(_ctx, { to, language }): Promise<MailContent> {
    const t = textsIn(language);
    return {
      to,
      language,
      subject: t('mail.accounts.deleted.subject'),
      blocks: [{ text: t('mail.accounts.deleted.text') }],
    };
  },
};

export const accountMails = {
  accountDeleted,
  verifyEmail,
  resetPassword,
  passwordChanged: securityNotice('passwordChanged'),
  emailChanging: securityNotice('emailChanging'),
};
