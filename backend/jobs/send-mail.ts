import { compareAsc } from 'date-fns/compareAsc';
import pLimit from 'p-limit';
import type PgBoss from 'pg-boss';

import type { Context } from '../context';
import { mailLanes, type MailLane } from '../database/job-queue';
import { releaseJobs, requeue } from '../database/job-table';
import { templates } from '../mail-templates';
import { unpackBundle } from '../mail/bundles';
import type { MailJob, MailName } from '../mail/kinds';
import { layOut } from '../mail/layout';
import type { Mailer } from '../mail/smtp';
import type { MailTemplate, BatchMailTemplate, Renderer } from '../mail/template';
import { throttled, type ThrottledMailer } from '../mail/throttle';
import { repeat, type Stop } from '../support/repeat';

const BATCH = 100;
const PAUSE_MS = 250;
/** A batch that outlasts its jobs' expiry would be sent again by another process, so a slow one is cut short. */
const BATCH_MS = 5000;

/** Buyers in a rush wait for their answer, not for their mail. It keeps trickling, and catches up afterwards. */
const RUSH = { batch: 10, everyMs: 1000, lingersMs: 1000 };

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

type Result = 'done' | 'untried' | 'throttled' | 'failed';

async function sendOne(
  ctx: Context,
  mailer: ThrottledMailer,
  lane: MailLane,
  job: MailJob,
  renderer: Renderer<MailName>,
): Promise<Result> {
  const content = await renderer.write(job.data);
  if (!content) return 'done';
  if ('postponeSeconds' in content) {
    await ctx.queue.send(lane, job, { startAfter: content.postponeSeconds });
    return 'done';
  }
  const outcome = await mailer.send(lane, layOut(content, ctx.settings));
  if (outcome.is === 'sent') {
    // A retry would send it again.
    await renderer
      .settle?.(job.data, 'sent')
      .catch((err: unknown) => ctx.log.error({ err }, 'mail sent, but not recorded'));
    return 'done';
  }
  const { is, err } = outcome;
  if (is === 'failed') throw err;
  if (is === 'throttled') {
    ctx.log.warn({ err, mail: job.name }, 'the mail server is at its limit, slowing down');
    return is;
  }
  ctx.log.warn({ err, mail: job.name }, 'recipient refused, will not retry');
  await renderer.settle?.(job.data, 'refused');
  return 'done';
}

/** Sends a lane's next batch, and says if more may wait. A mail that fails is retried alone. */
async function sendBatch(
  ctx: Context,
  mailer: ThrottledMailer,
  lane: MailLane,
  batchSize: number,
  stopping: () => boolean,
): Promise<boolean> {
  const concurrency = mailer.concurrency(lane);
  if (concurrency === 0) return false;
  const jobs = await ctx.queue.fetch<MailJob>(lane, { batchSize, priority: false, includeMetadata: true });
  // pg-boss takes the oldest, but answers in no order, and a batch that is cut short must not always end at one mail.
  jobs.sort((a, b) => compareAsc(a.createdOn, b.createdOn));
  const renderers: Partial<Record<MailName, Promise<Renderer<MailName>>>> = {};
  const endsAt = ctx.clock.now().getTime() + BATCH_MS;

  async function attempt(job: MailJob): Promise<Result> {
    if (stopping() || ctx.clock.now().getTime() > endsAt || mailer.concurrency(lane) < concurrency)
      return 'untried';
    try {
      return await sendOne(
        ctx,
        mailer,
        lane,
        job,
        await (renderers[job.name] ??= rendererFor(ctx, job.name, jobs)),
      );
    } catch (err) {
      ctx.log.warn({ err, mail: job.name }, 'mail not sent, will retry');
      return 'failed';
    }
  }

  const ids: Record<Result, string[]> = { done: [], untried: [], throttled: [], failed: [] };
  await pLimit(concurrency).map(jobs, async ({ id, data: job }: PgBoss.Job<MailJob>) => {
    const result = await attempt(job);
    ids[result].push(id);
    if (result === 'done') return;
    const renderer = await renderers[job.name]?.catch(() => undefined);
    await renderer?.release?.(job.data);
  });
  if (ids.done.length > 0) await ctx.queue.deleteJob(lane, ids.done);
  if (ids.failed.length > 0) await ctx.queue.fail(lane, ids.failed);
  await requeue(ctx.db, lane, ids.throttled);
  await releaseJobs(ctx.db, lane, ids.untried);
  return jobs.length === BATCH;
}

export function startSendingMail(ctx: Context, send: Mailer['send']): Stop {
  const mailer = throttled(send);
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
      keepAt(lane !== 'account', (size) => sendBatch(ctx, mailer, lane, size, () => stopping)),
    ),
  ];
  return async () => {
    stopping = true;
    await Promise.all(stops.map((stop) => stop()));
  };
}
