import pLimit from 'p-limit';
import type PgBoss from 'pg-boss';

import type { Context } from '../context';
import { mailLanes, type MailLane } from '../database/job-queue';
import { handBack } from '../database/job-table';
import { templates } from '../mail-templates';
import { unpackBundle } from '../mail/bundles';
import type { MailJob, MailName } from '../mail/kinds';
import { layOut } from '../mail/layout';
import type { Mailer } from '../mail/smtp';
import type { MailTemplate, BatchMailTemplate, Renderer } from '../mail/template';
import { repeat, type Stop } from '../support/repeat';

const BATCH = 100;
const PAUSE_MS = 250;
/** A batch that outlasts its jobs' expiry would be sent again by another process, so a slow one is cut short. */
const BATCH_MS = 5000;

/** Buyers in a rush wait for their answer, not for their mail. It keeps trickling, and catches up afterwards. */
const RUSH = { batch: 10, everyMs: 1000, lingersMs: 1000 };

const AT_ONCE: Record<MailLane, number> = { account: 4, tickets: 8, bulk: 4 };

async function rendererFor(
  ctx: Context,
  name: MailName,
  jobs: PgBoss.Job<MailJob>[],
): Promise<Renderer<MailName>> {
  const kind = templates[name] as MailTemplate<MailName> | BatchMailTemplate<MailName>;
  if ('write' in kind) return { write: (data) => kind.write(ctx, data) };
  return kind.read(
    ctx,
    jobs.filter((job) => job.data.name === name).map((job) => job.data.data),
  );
}

/** Sends a lane's next batch, and says how many it took. A mail that fails is retried alone. */
async function sendBatch(
  ctx: Context,
  send: Mailer['send'],
  lane: MailLane,
  batchSize: number,
  stopping: () => boolean,
): Promise<number> {
  const jobs = await ctx.queue.fetch<MailJob>(lane, { batchSize, priority: false });
  const renderers: Partial<Record<MailName, Promise<Renderer<MailName>>>> = {};
  const sent: string[] = [];
  const untried: string[] = [];
  const endsAt = ctx.clock.now().getTime() + BATCH_MS;
  const release = async ({ name, data }: MailJob): Promise<void> =>
    (await renderers[name]?.catch(() => undefined))?.release?.(data);
  await pLimit(AT_ONCE[lane]).map(jobs, async ({ id, data: job }: PgBoss.Job<MailJob>) => {
    if (stopping() || ctx.clock.now().getTime() > endsAt) {
      untried.push(id);
      return release(job);
    }
    try {
      const renderer = await (renderers[job.name] ??= rendererFor(ctx, job.name, jobs));
      const content = await renderer.write(job.data);
      if (content && 'postponeSeconds' in content)
        await ctx.queue.send(lane, job, { startAfter: content.postponeSeconds });
      else if (content) await send(layOut(content, ctx.settings));
      sent.push(id);
    } catch (err) {
      ctx.log.warn({ err, mail: job.name }, 'mail not sent, will retry');
      await release(job);
      await ctx.queue.fail(lane, id);
    }
  });
  if (sent.length > 0) await ctx.queue.deleteJob(lane, sent);
  await handBack(ctx.db, lane, untried);
  return jobs.length;
}

export function startSendingMail(ctx: Context, send: Mailer['send']): Stop {
  let stopping = false;
  let rushEndsAt = 0;
  ctx.signals.on('rush', () => (rushEndsAt = performance.now() + RUSH.lingersMs));

  /** Repeats `step` while it says that more may wait. */
  function keepAt(givesWay: boolean, step: (batchSize: number) => Promise<boolean>): Stop {
    let nextTrickleAt = 0;
    return repeat(ctx.log, PAUSE_MS, async () => {
      while (!stopping) {
        const now = performance.now();
        const trickles = givesWay && now < rushEndsAt;
        if (trickles && now < nextTrickleAt) return;
        if (trickles) nextTrickleAt = now + RUSH.everyMs;
        if (!(await step(trickles ? RUSH.batch : BATCH))) return;
      }
    });
  }

  const stops = [
    keepAt(true, () => unpackBundle(ctx)),
    ...mailLanes.map((lane) =>
      keepAt(
        lane !== 'account',
        async (size) => (await sendBatch(ctx, send, lane, size, () => stopping)) === BATCH,
      ),
    ),
  ];
  return async () => {
    stopping = true;
    await Promise.all(stops.map((stop) => stop()));
  };
}
