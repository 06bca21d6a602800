import { formatMoney } from '@csm/contract/rules/money';
import { dayAtVenue, formatAtVenue } from '@csm/contract/rules/venue-time';
import type { Language, Subject } from '@csm/contract/schemas/codes';
import type { Notification } from '@csm/contract/schemas/notifications';

import type { Message, NotificationRow } from '../database/tables/notifications';
import { textsIn } from '../support/texts';

type Words = Pick<Notification, 'title' | 'body' | 'tag'>;

/** Always the full date and never "tomorrow": a message may be read at any time. */
export function wordsFor(subject: Subject, message: Message, language: Language): Words {
  const t = textsIn(language);
  const gone = t('notifications.formerFighter');
  return {
    title: t(`codes.subject.${subject}`),
    body: t(`notifications.body.${message.kind}`, {
      ...message,
      ...('red' in message && { red: message.red ?? gone, blue: message.blue ?? gone }),
      ...('startsAt' in message && { when: formatAtVenue(message.startsAt, message.timeZone, language) }),
      ...('cents' in message && { amount: formatMoney(message.cents, message.currency, language) }),
    } as Record<string, string | number>),
    ...(message.kind === 'reminder' && {
      tag: `reminder:${message.eventId}:${dayAtVenue(message.startsAt, message.timeZone)}`,
    }),
  };
}

export const asNotification = (
  { seq, subject, message, link, createdAt, readAt }: NotificationRow,
  language: Language,
): Notification => ({ seq, subject, ...wordsFor(subject, message, language), link, createdAt, readAt });
