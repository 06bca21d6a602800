import type { Context } from '../context';
import { notFound } from '../support/refusal';

export async function mustBeDoorOf(ctx: Context, promoterId: string, eventId: string): Promise<void> {
  await ctx.db
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .where('promoterId', '=', promoterId)
    .executeTakeFirstOrThrow(notFound);
}
