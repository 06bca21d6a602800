import { isPast } from '@csm/contract/rules/gala-phase';
import { links } from '@csm/contract/rules/links';
import { formatAtVenue } from '@csm/contract/rules/venue-time';
import type { Language } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { textsIn } from '../../support/texts';
import type { Letter, MailKind } from '../letter';

/** Managers with a verified address who have this invitation switched on for one of their gyms. */
export const readersOfWantedMail = (
  ctx: Context,
  userId?: string,
): Promise<{ id: string; email: string; language: Language }[]> =>
  ctx.db
    .selectFrom('gymManagers')
    .innerJoin('users', 'users.id', 'gymManagers.userId')
    .select(['users.id', 'email', 'language'])
    .distinct()
    .where((eb) => eb.and({ userId, state: 'accepted', mailFightersWanted: true, emailVerified: true }))
    .execute();

const fightersWanted: MailKind<{ userId: string; eventId: string }> = {
  lane: 'bulk',
  async write(ctx, { userId, eventId }): Promise<Letter | null> {
    const [reader] = await readersOfWantedMail(ctx, userId);
    const gala = await ctx.db.selectFrom('events').selectAll().where('id', '=', eventId).executeTakeFirst();
    if (!reader || gala?.status !== 'published' || isPast(gala, ctx.clock.now())) return null;
    const t = textsIn(reader.language);
    const values = {
      gala: gala.name,
      city: gala.city,
      when: formatAtVenue(gala.startsAt, gala.timeZone, reader.language),
    };
    return {
      to: reader.email,
      language: reader.language,
      subject: t('mail.board.wanted.subject', values),
      blocks: [
        { text: t('mail.board.wanted.text', values) },
        { button: t('mail.board.wanted.button'), path: links.fightersWanted(eventId) },
        { note: t('mail.board.wanted.note') },
      ],
    };
  },
};

/** Says that a fighter cannot fight, and never why. */
const fighterBlocked: MailKind<{ matchId: string; registrationId: string }> = {
  lane: 'account',
  async write(ctx, { matchId, registrationId }): Promise<Letter | null> {
    const found = await ctx.db
      .selectFrom('registrations')
      .innerJoin('fighters', 'fighters.id', 'registrations.fighterId')
      .innerJoin('events', 'events.id', 'registrations.eventId')
      .innerJoin('promoters', 'promoters.id', 'events.promoterId')
      .innerJoin('users', 'users.id', 'promoters.userId')
      .select(['email', 'language', 'eventId', 'events.name as gala'])
      .select(sql<string>`first_name || ' ' || last_name`.as('name'))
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

export const boardMails = { fightersWanted, fighterBlocked };
