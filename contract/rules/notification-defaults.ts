import type { Subject } from '../schemas/codes';
import type { NotificationPref } from '../schemas/notifications';

const NOT_MAILED: Subject[] = ['event_reminder', 'fighter_joined'];

/** The switches of someone who never touched them. */
export const defaultPref = (subject: Subject): NotificationPref => ({
  subject,
  push: true,
  email: !NOT_MAILED.includes(subject),
});
