import type { MailTemplate, BatchMailTemplate } from './template';
import { accountMails } from './templates/accounts';
import { boardMails } from './templates/board';
import { invitationMails } from './templates/invitations';
import { notificationMails } from './templates/notifications';
import { orderMails } from './templates/orders';
import { promoterMails } from './templates/promoters';

/** Every kind of mail, by the name under which it is queued. A queued name must stay readable after an upgrade. */
export const templates = {
  ...accountMails,
  ...boardMails,
  ...invitationMails,
  ...notificationMails,
  ...orderMails,
  ...promoterMails,
};

export type MailName = keyof typeof templates;
export type MailData<Name extends MailName> =
  (typeof templates)[Name] extends BatchMailTemplate<infer Data>
    ? Data
    : (typeof templates)[Name] extends MailTemplate<infer Data>
      ? Data
      : never;

export interface MailJob {
  name: MailName;
  data: unknown;
}
