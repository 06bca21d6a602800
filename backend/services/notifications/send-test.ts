import { links } from '@csm/contract/rules/links';
import type { Subject } from '@csm/contract/schemas/codes';
import type { Switches } from '@csm/contract/schemas/notifications';

import { inTransaction, type Context } from '../../context';
import { notify } from '../../notifications/notify';
import { prefFor } from '../../notifications/pref-for';
import type { Actor } from '../../policies/actor';
import { enforceRateLimit } from '../rate-limits/rate-limit';

/** Takes the way of a real message of this subject, and answers by which channels it goes. */
export const sendTest = (ctx: Context, actor: Actor, subject: Subject): Promise<Switches> =>
  inTransaction(ctx, async (tx) => {
    await enforceRateLimit(tx, { key: `notification-test ${actor.id}`, limit: 20, perSeconds: 3600 });
    await notify(tx, subject, [
      { userId: actor.id, message: { kind: 'test' }, link: links.notificationSettings() },
    ]);
    const { push, email } = await prefFor(tx, actor.id, subject);
    return { push, email: email && actor.emailVerified };
  });
