import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { eventually } from './eventually';

/**
 * Starts `second` while `first` has done its work but not committed, and commits once `second` waits for it or is
 * done. On the embedded database, whose one connection `first` holds, `second` simply comes after.
 */
export async function overlapping<Result>(
  ctx: Context,
  first: (tx: Context) => Promise<unknown>,
  second: () => Promise<Result>,
): Promise<Result> {
  const { answer } = await inTransaction(ctx, async (tx) => {
    await first(tx);
    let done = !ctx.settings.databaseUrl;
    const answer = second();
    answer.catch(() => undefined).finally(() => (done = true));
    const waiters = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await eventually(
      'the second to wait',
      async () => done || (await waiters.execute(tx.db)).rows.length > 0,
    );
    return { answer };
  });
  return answer;
}
