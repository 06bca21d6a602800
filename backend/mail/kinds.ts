import type { Language, Subject } from '@csm/contract/schemas/codes';

import type { MailLane } from '../database/job-queue';
import type { Message } from '../database/tables/messages';

/** Addressed when the change is made, so that changing the address next does not divert the mail. */
interface Addressed {
  to: string;
  language: Language;
}

/**
 * Every kind of mail by the name under which it is queued, with what its job holds. Jobs outlast an upgrade and are
 * in backups, so a name or a field changes only with a migration.
 */
export interface MailData {
  verifyEmail: { userId: string; to: string };
  resetPassword: { to: string };
  passwordChanged: Addressed;
  emailChanging: Addressed & { newEmail: string };
  accountDeleted: Addressed;

  invitation: { membershipId: string; sender: string; language: Language };
  newGala: { userId: string; eventId: string };
  fightersWanted: { userId: string; eventId: string };
  fighterBlocked: { matchId: string; registrationId: string };
  notification: { userId: string; subject: Subject; message: Message; link: string };

  confirmOrder: { orderId: string };
  paymentDue: { orderId: string };
  paymentReminder: { orderId: string };
  moreTime: { orderId: string };
  tickets: { orderId: string };
  orderEnded: { orderId: string };
  orderRefunded: { orderId: string; cents: number };
  paymentReversed: { orderId: string; cents: number; reopened: boolean };
  moneyOwed: { orderId: string };
  ticketVoided: { orderId: string; shortCode: string };
  galaCancelled: { orderId: string };
  galaMoved: { orderId: string; startsAt: string };

  promoterWaiting: { promoterId: string; operator: string };
  promoterApproved: { promoterId: string };
  promoterRefused: { promoterId: string };
  ibanChanged: Addressed & { lastDigits: string };
}

export type MailName = keyof MailData;

export const laneOf: Record<MailName, MailLane> = {
  verifyEmail: 'account',
  resetPassword: 'account',
  passwordChanged: 'account',
  emailChanging: 'account',
  accountDeleted: 'account',

  invitation: 'account',
  newGala: 'bulk',
  fightersWanted: 'bulk',
  fighterBlocked: 'account',
  notification: 'bulk',

  confirmOrder: 'tickets',
  paymentDue: 'tickets',
  paymentReminder: 'tickets',
  moreTime: 'tickets',
  tickets: 'tickets',
  orderEnded: 'tickets',
  orderRefunded: 'tickets',
  paymentReversed: 'tickets',
  moneyOwed: 'tickets',
  ticketVoided: 'tickets',
  galaCancelled: 'bulk',
  galaMoved: 'bulk',

  promoterWaiting: 'bulk',
  promoterApproved: 'account',
  promoterRefused: 'account',
  ibanChanged: 'account',
};

export interface MailJob<Name extends MailName = MailName> {
  name: Name;
  data: MailData[Name];
}
