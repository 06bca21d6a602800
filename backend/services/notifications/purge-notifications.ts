import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { Context } from '../../context';

const KEPT_DAYS = 180;

export async function purgeNotifications(ctx: Context): Promise<void> {
  const limit = subDays(ctx.clock.now(), KEPT_DAYS);
  // A user's newest row stays, because the next `seq` is counted from it.
  await sql`
    delete from notifications aged where created_at < ${limit}
    and exists (select from notifications where user_id = aged.user_id and seq > aged.seq)`.execute(ctx.db);
  await sql`delete from reminded where gala_day < ${limit}::timestamptz`.execute(ctx.db);
  await sql`delete from payment_pauses where ends_at < ${limit}`.execute(ctx.db);
}
