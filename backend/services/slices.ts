import { inTransaction, type Context } from '../context';
import { inTurn } from '../database/embedded/turns';

/** On PostgreSQL only a slice's own galas wait for it. On the embedded database, every request does. */
export const sliceSize = ({ settings }: Context): number => (settings.databaseUrl ? 200 : 50);

/** One transaction of a bulk change. On the embedded database's one connection, the slices of all such changes take turns. */
export function inSlice<Result>(ctx: Context, work: (tx: Context) => Promise<Result>): Promise<Result> {
  if (ctx.settings.databaseUrl || ctx.db.isTransaction) return inTransaction(ctx, work);
  return inTurn(() => inTransaction(ctx, work));
}

/** Each slice commits by itself, so `work` must be safe to repeat on all items after a failure halfway. */
export async function inSlices<Item, Result>(
  ctx: Context,
  items: Item[],
  work: (tx: Context, slice: Item[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const size = sliceSize(ctx);
  for (let start = 0; start < items.length; start += size) {
    results.push(await inSlice(ctx, (tx) => work(tx, items.slice(start, start + size))));
  }
  return results;
}
