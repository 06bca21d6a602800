import type { Context } from '../context';
import { flagBlockedFighters } from '../services/board/flag-blocked';
import { warnOfHeldSeats } from '../notifications/held-seats';
import { sendReminders } from '../notifications/reminders';
import { purgeNotifications } from '../services/notifications/purge-notifications';
import { purgeExpiredSecrets } from '../services/accounts/purge-secrets';
import { forgetOrigins } from '../services/holds/forget-origins';
import { resumeReleases } from '../services/holds/release-holds';
import { purgeIdempotencyKeys } from '../services/idempotency-keys';
import { expireUnconfirmedOrders } from '../services/orders/confirm-orders';
import { expireOrders } from '../services/orders/fail-orders';
import { continueFollowUps } from '../services/orders/follow-gala';
import { purgePaymentReminders, remindOfPayments } from '../services/orders/remind-of-payments';
import { purgeRateLimits } from '../services/rate-limits/rate-limit';
import { resumeRegistryImports } from '../services/registry/finish-imports';
import { discardUnusedUploads } from '../services/uploads/discard-uploads';
import { repeat, type Stop } from '../support/repeat';

/** Work that the clock makes due. Every process runs each one, so each must be safe beside itself. */
export const sweeps: { everySeconds: number; run: (ctx: Context) => Promise<unknown> }[] = [
  { everySeconds: 600, run: flagBlockedFighters },
  { everySeconds: 10, run: sendReminders },
  { everySeconds: 3600, run: purgeNotifications },
  { everySeconds: 600, run: purgeExpiredSecrets },
  { everySeconds: 1, run: continueFollowUps },
  { everySeconds: 10, run: resumeReleases },
  { everySeconds: 10, run: expireOrders },
  { everySeconds: 60, run: expireUnconfirmedOrders },
  { everySeconds: 60, run: remindOfPayments },
  { everySeconds: 3600, run: purgePaymentReminders },
  { everySeconds: 3, run: warnOfHeldSeats },
  { everySeconds: 3600, run: forgetOrigins },
  { everySeconds: 600, run: purgeIdempotencyKeys },
  { everySeconds: 600, run: purgeRateLimits },
  { everySeconds: 3600, run: discardUnusedUploads },
  { everySeconds: 10, run: resumeRegistryImports },
];

export function startSweeps(ctx: Context): Stop {
  const stops = sweeps.map(({ everySeconds, run }) => repeat(ctx.log, everySeconds * 1000, () => run(ctx)));
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
