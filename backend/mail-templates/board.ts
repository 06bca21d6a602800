import { links } from '@csm/contract/rules/links';

import { nameOf } from '../database/full-name';
import type { MailContent, MailTemplate } from '../mail/template';
import { textsIn } from '../support/texts';

/** Says that a fighter cannot fight, and never why. */
const fighterBlocked: MailTemplate<'fighterBlocked'> = {
  async write(ctx, { matchId, registrationId }): Promise<MailContent | null> {
    const found = await ctx.db
      .selectFrom('registrations')
      .innerJoin('fighters', 'fighters.id', 'registrations.fighterId')
      .innerJoin('events', 'events.id', 'registrations.eventId')
      .innerJoin('promoters', 'promoters.id', 'events.promoterId')
      .innerJoin('users', 'users.id', 'promoters.userId')
      .select(['email', 'language', 'eventId', 'events.name as gala'])
      .select(nameOf('fighters').as('name'))
      .where('registrations.id', '=', registrationId)
      .where('matchId', '=', matchId)
      .executeTakeFirst();
    if (!found) return null;
    const { email, language, eventId, ...values } = found;
    const t = textsIn(language);
    return {
      to: email,
      language,
      subject: t('mail.board.blocked.subject', values),
      blocks: [
        { text: t('mail.board.blocked.text', values) },
        { button: t('mail.board.blocked.button'), path: links.board(eventId) },
      ],
    };
  },
};

export const boardMails = { fighterBlocked };
