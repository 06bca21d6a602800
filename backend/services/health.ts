import type { Health } from '@csm/contract/schemas/server';
import { sql } from 'kysely';

import type { Context } from '../context';

/**
 * `failed` counts mail whose last try failed, whether or not it will be tried again. Mail that a recipient's hourly
 * limit put off is not `waiting`; a notification that has yet to be sorted into push and mail is.
 */
export async function readHealth(ctx: Context): Promise<Health> {
  const { mode } = ctx.settings;
  try {
    const { rows } = await sql<{ waiting: number; failed: number }>`
      select coalesce(sum(coalesce(jsonb_array_length(data -> 'items'), 1))
               filter (where state in ('retry', 'active') or (state = 'created' and start_after <= now())), 0)
               + (select count(*) from outbox) as waiting,
             count(*) filter (where state in ('retry', 'failed')) as failed
      from pgboss.job`.execute(ctx.db);
    return { status: 'ok', mode, mail: rows[0] };
  } catch (err) {
    ctx.log.error({ err }, 'the database does not answer');
    return { status: 'down', mode };
  }
}
