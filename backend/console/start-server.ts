import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import type { Clock, Context } from '../context';
import { connect } from '../database/connect';
import { startJobQueue } from '../database/job-queue';
import { migrateFor } from '../database/migrate';
import { listenForSignals } from '../database/signals';
import { createDemo, type Demo } from '../demo';
import { buildApp } from '../http/build-app';
import { routes } from '../http/routes';
import { startDelivering } from '../jobs/deliver-notifications';
import { startSendingMail } from '../jobs/send-mail';
import { startSweeps } from '../jobs/sweeps';
import { startWatchingServer } from '../jobs/watch-server';
import { smtpMailer } from '../mail/smtp';
import { backUpNightly } from '../services/backups/nightly-backup';
import { refuseUnfinishedRestore } from '../services/backups/unfinished-restore';
import { createLog } from '../support/log';
import { repeat, type Stop } from '../support/repeat';
import type { Settings } from '../support/settings';
import { startListener } from './listener';

export interface RunningServer {
  ctx: Context;
  demo: Demo | undefined;
  stop: Stop;
}

const BACKUP_CHECK_MS = 600_000;

const systemClock: Clock = { now: () => new Date() };

/** Puts the parts together. They stop in the reverse of the order in which they started. */
export async function startServer(asked: Settings, clock = systemClock): Promise<RunningServer> {
  const stops: Stop[] = [];
  const stop: Stop = async () => {
    for (const stopPart of stops.splice(0).reverse()) await stopPart();
  };

  try {
    const listener = await startListener(asked);
    stops.push(listener.close);
    const { port } = listener.server.address() as AddressInfo;
    const settings = { ...asked, port, publicUrl: asked.publicUrl.replace(/:0$/, `:${port}`) };
    const log = createLog(settings.logLevel);

    const { db, engine } = await connect(settings, log);
    stops.push(() => engine.close());
    const signals = await listenForSignals(engine);

    const { ctx, demo } = await engine.exclusively(async () => {
      await refuseUnfinishedRestore(db, settings);
      await migrateFor(db, settings.mode);
      const queue = await startJobQueue(db, log);
      stops.push(() => queue.stop({ graceful: false, close: false }));
      const ctx: Context = { db, engine, queue, signals, clock, settings, log };
      return { ctx, demo: settings.mode === 'demo' ? await createDemo(ctx) : undefined };
    });
    // Syncing the files of new tables takes a second, which would otherwise fall on the first buyers.
    await engine.checkpoint().catch((err: unknown) => log.warn({ err }, 'the checkpoint failed'));

    const smtp = settings.smtpUrl ? smtpMailer(settings.smtpUrl) : undefined;
    const mailers = [smtp, demo?.mailbox].filter((mailer) => mailer !== undefined);
    stops.push(async () => smtp?.close());
    stops.push(
      startSendingMail(ctx, async (mail, signal) => {
        for (const mailer of mailers) await mailer.send(mail, signal);
      }),
      startDelivering(ctx),
      startSweeps(ctx),
    );
    if (demo) stops.push(demo.start());
    else if (smtp) {
      stops.push(
        repeat(log, BACKUP_CHECK_MS, () => backUpNightly(ctx)),
        startWatchingServer(ctx, smtp.send),
      );
    }

    const app = await buildApp(ctx, {
      routes: [...routes, ...(demo?.routes ?? [])],
      intercept: demo?.intercept,
      webRoot: fileURLToPath(import.meta.resolve('#dist/web')),
    });
    await app.ready();
    listener.routeTo(app);
    stops.push(async () => void (await Promise.all([listener.close(), app.close()])));
    return { ctx, demo, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
