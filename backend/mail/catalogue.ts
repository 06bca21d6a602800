import type { MailKind, MassMailKind } from './letter';
import { accountMails } from './letters/accounts';
import { boardMails } from './letters/board';
import { invitationMails } from './letters/invitations';
import { notificationMails } from './letters/notifications';
import { orderMails } from './letters/orders';
import { promoterMails } from './letters/promoters';

/** Every kind of mail, by the name under which it is queued. A queued name must stay readable after an upgrade. */
export const catalogue = {
  ...accountMails,
  ...boardMails,
  ...invitationMails,
  ...notificationMails,
  ...orderMails,
  ...promoterMails,
};

export type MailName = keyof typeof catalogue;
export type MailData<Name extends MailName> =
  (typeof catalogue)[Name] extends MassMailKind<infer Data>
    ? Data
    : (typeof catalogue)[Name] extends MailKind<infer Data>
      ? Data
      : never;

export interface MailJob {
  name: MailName;
  data: unknown;
}
