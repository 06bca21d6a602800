import type { Context } from '../context';
import { writeServerAlert } from '../mail-templates/operators';
import { layOut, type Mail } from '../mail/layout';
import { ALERT_EVERY_SECONDS, alertOperators } from '../services/operations/alert-operators';
import { readDisk } from '../services/operations/disk';
import { repeat, type Stop } from '../support/repeat';

const PAUSE_MS = 10_000;

/**
 * A disk that fills up at once stops the embedded database, and the mail queue in it. That one alert then goes
 * straight to the mail server.
 */
export function startWatchingServer(ctx: Context, send: (mail: Mail) => Promise<unknown>): Stop {
  const { settings, clock } = ctx;
  let quietUntil = 0;

  return repeat(ctx.log, PAUSE_MS, async () => {
    const now = clock.now();
    const toldOfDisk = now.getTime() < quietUntil;
    const tomorrow = now.getTime() + ALERT_EVERY_SECONDS * 1000;
    try {
      if ((await alertOperators(ctx, toldOfDisk ? ['disk'] : [])).includes('disk')) quietUntil = tomorrow;
    } catch (error) {
      const disk = readDisk(settings);
      if (toldOfDisk || !disk.full || settings.databaseUrl) throw error;
      const alerts = settings.operatorEmails.map((operator) => ({ operator, at: now.toISOString(), disk }));
      await Promise.any(
        alerts.map((alert) => send(layOut(writeServerAlert(alert, 'en', settings), settings))),
      );
      quietUntil = tomorrow;
    }
  });
}
