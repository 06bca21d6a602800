import type { Context } from '../context';
import { deliverNext } from '../notifications/deliver';
import { repeat, type Stop } from '../support/repeat';

/** A commit wakes it. Looking every second besides finds the end of a promoter's pause, and what a crash left. */
export function startDelivering(ctx: Context): Stop {
  const delivering = repeat(ctx.log, 1000, async () => {
    if (await deliverNext(ctx)) delivering.wake();
  });
  ctx.signals.on('outbox', delivering.wake);
  return delivering;
}
