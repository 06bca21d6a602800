import { readableForm } from '@csm/contract/rules/address-forms';
import { links } from '@csm/contract/rules/links';
import type { Language } from '@csm/contract/schemas/codes';

import type { Context } from '../context';
import type { PromoterRow } from '../database/tables/galas';
import type { MailContent, MailTemplate } from '../mail/template';
import { textsIn } from '../support/texts';
import { operatorLanguage } from './operators';

const promoterWithAccount = (
  ctx: Context,
  promoterId: string,
): Promise<
  | ({ email: string; language: Language } & Pick<PromoterRow, 'federation' | 'approvedAt' | 'refusalReason'>)
  | undefined
> =>
  ctx.db
    .selectFrom('promoters')
    .innerJoin('users', 'users.id', 'promoters.userId')
    .select(['email', 'language', 'federation', 'approvedAt', 'refusalReason'])
    .where('promoters.id', '=', promoterId)
    .executeTakeFirst();

const promoterWaiting: MailTemplate<'promoterWaiting'> = {
  async write(ctx, { promoterId, operator }): Promise<MailContent | null> {
    const promoter = await promoterWithAccount(ctx, promoterId);
    if (!promoter || promoter.approvedAt || promoter.refusalReason !== null) return null;
    const language = await operatorLanguage(ctx, operator);
    const t = textsIn(language);
    return {
      to: operator,
      language,
      subject: t('mail.galas.promoterWaiting.subject'),
      blocks: [
        {
          text: t('mail.galas.promoterWaiting.text', {
            email: readableForm(promoter.email),
            federation: promoter.federation,
          }),
        },
        { button: t('mail.galas.promoterWaiting.button'), path: links.operator() },
      ],
    };
  },
};

const promoterApproved: MailTemplate<'promoterApproved'> = {
  async write(ctx, { promoterId }): Promise<MailContent | null> {
    const promoter = await promoterWithAccount(ctx, promoterId);
    if (!promoter) return null;
    const t = textsIn(promoter.language);
    return {
      to: promoter.email,
      language: promoter.language,
      subject: t('mail.galas.promoterApproved.subject'),
      blocks: [
        { text: t('mail.galas.promoterApproved.text') },
        { button: t('mail.galas.promoterApproved.button'), path: links.galas() },
      ],
    };
  },
};

const promoterRefused: MailTemplate<'promoterRefused'> = {
  async write(ctx, { promoterId }): Promise<MailContent | null> {
    const promoter = await promoterWithAccount(ctx, promoterId);
    if (!promoter || promoter.refusalReason === null) return null;
    const t = textsIn(promoter.language);
    const reason = promoter.refusalReason;
    return {
      to: promoter.email,
      language: promoter.language,
      subject: t('mail.galas.promoterRefused.subject'),
      blocks: [
        { text: t('mail.galas.promoterRefused.text') },
        ...(reason ? [{ text: t('mail.galas.promoterRefused.reason', { reason }) }] : []),
        { button: t('mail.galas.promoterRefused.button'), path: links.promoterProfile() },
      ],
    };
  },
};

const ibanChanged: MailTemplate<'ibanChanged'> = {
  async write(_ctx, { to, language, lastDigits }): Promise<MailContent> {
    const t = textsIn(language);
    return {
      to,
      language,
      subject: t('mail.galas.ibanChanged.subject'),
      blocks: [
        { text: t('mail.galas.ibanChanged.text', { lastDigits }) },
        { note: t('mail.galas.ibanChanged.note') },
      ],
    };
  },
};

export const promoterMails = { promoterWaiting, promoterApproved, promoterRefused, ibanChanged };
