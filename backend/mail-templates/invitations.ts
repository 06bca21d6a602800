import { readableForm } from '@csm/contract/rules/address-forms';
import { isPast } from '@csm/contract/rules/gala-phase';
import { links } from '@csm/contract/rules/links';
import { formatAtVenue } from '@csm/contract/rules/venue-time';

import type { MailContent, MailTemplate } from '../mail/template';
import { managersWhoWant, type GymMail } from '../services/invitations/email-prefs';
import { issueInvitationToken, openInvitation } from '../services/invitations/read-invitation';
import { textsIn } from '../support/texts';

/** In the sender's language, unless the address has an account. */
const invitation: MailTemplate<'invitation'> = {
  async write(ctx, { membershipId, sender, language: sendersLanguage }): Promise<MailContent | null> {
    const open = await openInvitation(ctx, membershipId);
    if (!open) return null;
    const recipient = await ctx.db
      .selectFrom('users')
      .select('language')
      .where('email', '=', open.inviteEmail)
      .executeTakeFirst();
    const language = recipient?.language ?? sendersLanguage;
    const t = textsIn(language);
    const values = { sender: readableForm(sender), place: open.placeName };
    return {
      to: open.inviteEmail,
      language,
      subject: t(`mail.accounts.invitation.${open.role}.subject`, values),
      blocks: [
        { text: t(`mail.accounts.invitation.${open.role}.text`, values) },
        {
          button: t('mail.accounts.invitation.button'),
          path: links.invite(await issueInvitationToken(ctx, membershipId)),
        },
        { note: t('mail.accounts.invitation.note') },
      ],
    };
  },
};

const callToGyms = (mail: GymMail, pathOf: (eventId: string) => string): MailTemplate<GymMail> => ({
  async write(ctx, { userId, eventId }): Promise<MailContent | null> {
    const [recipient] = await managersWhoWant(ctx, mail, userId);
    const gala = await ctx.db.selectFrom('events').selectAll().where('id', '=', eventId).executeTakeFirst();
    if (!recipient || gala?.status !== 'published' || isPast(gala, ctx.clock.now())) return null;
    const t = textsIn(recipient.language);
    const values = {
      gala: gala.name,
      city: gala.city,
      when: formatAtVenue(gala.startsAt, gala.timeZone, recipient.language),
    };
    return {
      to: recipient.email,
      language: recipient.language,
      subject: t(`mail.gyms.${mail}.subject`, values),
      blocks: [
        { text: t(`mail.gyms.${mail}.text`, values) },
        { button: t(`mail.gyms.${mail}.button`), path: pathOf(eventId) },
        { note: t('mail.gyms.switchOff') },
      ],
    };
  },
});

export const invitationMails = {
  invitation,
  newGala: callToGyms('newGala', links.entries),
  fightersWanted: callToGyms('fightersWanted', links.fightersWanted),
};
