import type { Context } from '../context';
import { through } from '../database/job-queue';
import { catalogue, type MailData, type MailJob, type MailName } from './catalogue';

/** Queues one mail per item. Inside a transaction, they commit or vanish with the change that caused them. */
export async function queueMail<Name extends MailName>(
  ctx: Context,
  name: Name,
  items: MailData<Name>[],
): Promise<void> {
  if (items.length === 0) return;
  await ctx.queue.insert(
    items.map((data) => ({ name: catalogue[name].lane, data: { name, data } satisfies MailJob })),
    { db: through(ctx.db) },
  );
}
