import type { MailName } from '../mail/kinds';
import type { MailTemplate, BatchMailTemplate } from '../mail/template';
import { accountMails } from './accounts';
import { boardMails } from './board';
import { invitationMails } from './invitations';
import { notificationMails } from './notifications';
import { orderMails } from './orders';
import { promoterMails } from './promoters';

export const templates: { [Name in MailName]: MailTemplate<Name> | BatchMailTemplate<Name> } = {
  ...accountMails,
  ...boardMails,
  ...invitationMails,
  ...notificationMails,
  ...orderMails,
  ...promoterMails,
};
