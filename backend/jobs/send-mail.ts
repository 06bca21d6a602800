import pLimit from 'p-limit';
import type PgBoss from 'pg-boss';

import type { Context } from '../context';
import { mailLanes, type MailLane } from '../database/job-queue';
import { catalogue, type MailJob } from '../mail/catalogue';
import { layOut } from '../mail/layout';
import type { MailKind } from '../mail/letter';
import type { Mailer } from '../mail/smtp';
import { repeat, type Stop } from '../support/repeat';

const BATCH = 100;
const PAUSE_MS = 250;
const AT_ONCE: Record<MailLane, number> = { account: 4, tickets: 8, bulk: 4 };

/** Sends a lane's next batch, and says how many it took. A mail that fails is retried alone. */
async function sendBatch(ctx: Context, send: Mailer['send'], lane: MailLane): Promise<number> {
  const jobs = await ctx.queue.fetch<MailJob>(lane, { batchSize: BATCH, priority: false });
  const sent: string[] = [];
  await pLimit(AT_ONCE[lane]).map(jobs, async ({ id, data: job }: PgBoss.Job<MailJob>) => {
    try {
      const letter = await (catalogue[job.name] as MailKind<unknown>).write(ctx, job.data);
      if (letter) await send(layOut(letter, ctx.settings));
      sent.push(id);
    } catch (err) {
      ctx.log.warn({ err, mail: job.name }, 'mail not sent, will retry');
      await ctx.queue.fail(lane, id);
    }
  });
  if (sent.length > 0) await ctx.queue.deleteJob(lane, sent);
  return jobs.length;
}

export function startSendingMail(ctx: Context, send: Mailer['send']): Stop {
  let stopping = false;
  const stops = mailLanes.map((lane) =>
    repeat(ctx.log, PAUSE_MS, async () => {
      while (!stopping && (await sendBatch(ctx, send, lane)) === BATCH);
    }),
  );
  return async () => {
    stopping = true;
    await Promise.all(stops.map((stop) => stop()));
  };
}
