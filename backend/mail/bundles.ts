import { inTransaction, type Context } from '../context';
import { addJobs, MAIL_BUNDLES, asQueueDb } from '../database/job-queue';
import type { MailData, MailName } from './kinds';
import { queueMail } from './queue-mail';

const SMALLEST_BUNDLE = 8;

interface Bundle<Name extends MailName> {
  name: Name;
  items: MailData[Name][];
}

/** As `queueMail`, but many mails are stored as one job, which spares a batch of orders a row for each. */
export async function bundleMail<Name extends MailName>(
  ctx: Context,
  name: Name,
  items: MailData[Name][],
): Promise<void> {
  if (items.length < SMALLEST_BUNDLE) return queueMail(ctx, name, items);
  const data: Bundle<Name> = { name, items };
  await addJobs(ctx.queue, ctx.db, [{ name: MAIL_BUNDLES, data }]);
}

/** Turns the oldest bundle into a job per mail, so that each is retried alone. Says if there was one. */
export const unpackBundle = (ctx: Context): Promise<boolean> =>
  inTransaction(ctx, async (tx) => {
    const db = asQueueDb(tx.db);
    const [job] = await tx.queue.fetch<Bundle<MailName>>(MAIL_BUNDLES, { db, priority: false });
    if (!job) return false;
    await queueMail(tx, job.data.name, job.data.items);
    await tx.queue.deleteJob(MAIL_BUNDLES, job.id, { db });
    return true;
  });
