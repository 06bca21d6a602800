import { formatMoney } from '@csm/contract/rules/money';
import { dayAtVenue, formatAtVenue } from '@csm/contract/rules/venue-time';
import type { Language, Subject } from '@csm/contract/schemas/codes';
import type { Notification } from '@csm/contract/schemas/notifications';

import type { Message, NotificationRow } from '../database/tables/messages';
import { textsIn } from '../support/texts';

type RenderedText = Pick<Notification, 'title' | 'body' | 'tag'>;

/** Always the full date and never "tomorrow": a message may be read at any time. */
export function renderMessage(subject: Subject, message: Message, language: Language): RenderedText {
  const t = textsIn(language);
  const gone = t('notifications.formerFighter');
  return {
    title: t(`codes.subject.${subject}`),
    body: t(`notifications.body.${message.kind}`, {
      ...message,
      ...('red' in message && { red: message.red ?? gone, blue: message.blue ?? gone }),
      ...('startsAt' in message && { when: formatAtVenue(message.startsAt, message.timeZone, language) }),
      ...('percent' in message && { percent: message.percent.toLocaleString(language) }),
      ...('cents' in message && { amount: formatMoney(message.cents, message.currency, language) }),
    } as Record<string, string | number>),
    ...(message.kind === 'reminder' && {
      tag: `reminder:${message.eventId}:${dayAtVenue(message.startsAt, message.timeZone)}`,
    }),
  };
}

export type Presenter = (row: NotificationRow, language: Language) => Notification;

/** Turns rows into what the API answers. A hall gets one and the same reminder, so a presenter renders each message once. */
export function newPresenter(): Presenter {
  const rendered = new Map<string, RenderedText>();
  return ({ seq, subject, message, link, createdAt, readAt }, language) => {
    const key = JSON.stringify([subject, message, language]);
    const text = rendered.get(key) ?? renderMessage(subject, message, language);
    rendered.set(key, text);
    return { seq, subject, ...text, link, createdAt, readAt };
  };
}
