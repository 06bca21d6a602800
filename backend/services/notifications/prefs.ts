import { defaultPref } from '@csm/contract/rules/notification-defaults';
import { subjects, type Subject } from '@csm/contract/schemas/codes';
import type { NotificationPref, Switches } from '@csm/contract/schemas/notifications';

import { inTransaction, type Context } from '../../context';

export async function readPrefs(ctx: Context, userId: string): Promise<NotificationPref[]> {
  const chosen = await ctx.db
    .selectFrom('notificationPrefs')
    .select(['subject', 'push', 'email'])
    .where('userId', '=', userId)
    .execute();
  return subjects.map((subject) => chosen.find((pref) => pref.subject === subject) ?? defaultPref(subject));
}

export const savePref = (
  ctx: Context,
  userId: string,
  subject: Subject,
  change: Partial<Switches>,
): Promise<NotificationPref> =>
  inTransaction(ctx, (tx) =>
    tx.db
      .insertInto('notificationPrefs')
      .values({ userId, ...defaultPref(subject), ...change })
      .onConflict((taken) => taken.columns(['userId', 'subject']).doUpdateSet(change))
      .returning(['subject', 'push', 'email'])
      .executeTakeFirstOrThrow(),
  );
