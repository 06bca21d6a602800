import type { Context } from '../context';
import { addJobs } from '../database/job-queue';
import { laneOf, type MailData, type MailJob, type MailName } from './kinds';

/** Queues one mail per item. Inside a transaction, they commit or vanish with the change that caused them. */
export async function queueMail<Name extends MailName>(
  ctx: Context,
  name: Name,
  items: MailData[Name][],
): Promise<void> {
  if (items.length === 0) return;
  await addJobs(
    ctx.queue,
    ctx.db,
    items.map((data) => ({ name: laneOf[name], data: { name, data } satisfies MailJob })),
  );
}
