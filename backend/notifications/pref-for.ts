import { defaultPref } from '@csm/contract/rules/notification-defaults';
import type { Subject } from '@csm/contract/schemas/codes';
import type { NotificationPref } from '@csm/contract/schemas/notifications';

import type { Context } from '../context';

/** The channels by which this account hears of a subject. */
export const prefFor = async (ctx: Context, userId: string, subject: Subject): Promise<NotificationPref> =>
  (await ctx.db
    .selectFrom('notificationPrefs')
    .select(['subject', 'push', 'email'])
    .where((eb) => eb.and({ userId, subject }))
    .executeTakeFirst()) ?? defaultPref(subject);
