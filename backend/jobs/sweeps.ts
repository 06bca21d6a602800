import type { Context } from '../context';
import { flagBlockedFighters } from '../services/board/flag-blocked';
import { sendReminders } from '../notifications/reminders';
import { forgetOldNotifications } from '../services/notifications/forget-old';
import { forgetExpiredSecrets } from '../services/accounts/forget-expired';
import { forgetOldAttempts } from '../services/orders/attempts';
import { expireOrders } from '../services/orders/fail-orders';
import { forgetOldThrottles } from '../services/throttle/spend';
import { discardUnusedUploads } from '../services/uploads/discard-uploads';
import { repeat, type Stop } from '../support/repeat';

/** Work that the clock makes due. Every process runs each one, so each must be safe beside itself. */
export const sweeps: { everySeconds: number; run: (ctx: Context) => Promise<unknown> }[] = [
  { everySeconds: 600, run: flagBlockedFighters },
  { everySeconds: 10, run: sendReminders },
  { everySeconds: 3600, run: forgetOldNotifications },
  { everySeconds: 600, run: forgetExpiredSecrets },
  { everySeconds: 10, run: expireOrders },
  { everySeconds: 600, run: forgetOldAttempts },
  { everySeconds: 600, run: forgetOldThrottles },
  { everySeconds: 3600, run: discardUnusedUploads },
];

export function startSweeps(ctx: Context): Stop {
  const stops = sweeps.map(({ everySeconds, run }) => repeat(ctx.log, everySeconds * 1000, () => run(ctx)));
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
