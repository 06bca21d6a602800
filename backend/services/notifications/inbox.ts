import type { InboxPage, InboxState, NotificationsQuery } from '@csm/contract/schemas/notifications';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { readPage } from '../../database/paging';
import { announce } from '../../database/signals';
import { deliverAll } from '../../notifications/deliver';
import { newPresenter } from '../../notifications/render';
import type { Actor } from '../../policies/actor';
import { notFound } from '../../support/refusal';

export async function inboxStateOf(ctx: Context, userId: string): Promise<InboxState> {
  const { rows } = await sql<InboxState>`
    select (select count(*) from notifications where user_id = ${userId} and read_at is null) as unread,
           (select coalesce(max(seq), 0) from notifications where user_id = ${userId}) as last_seq`.execute(
    ctx.db,
  );
  return rows[0] as InboxState;
}

/** Newest first; after a `seq`, oldest first. It holds every message whose cause was committed before the call. */
export async function readInbox(ctx: Context, actor: Actor, query: NotificationsQuery): Promise<InboxPage> {
  await deliverAll(ctx, actor.id);
  const { items, next } = await readPage(
    ctx.db
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', actor.id)
      .where('seq', '>', query.after ?? 0),
    { by: ['seq'], direction: query.after === undefined ? 'desc' : 'asc' },
    query,
  );
  const present = newPresenter();
  return {
    items: items.map((row) => present(row, actor.language)),
    next,
    ...(await inboxStateOf(ctx, actor.id)),
  };
}

const markRead = (ctx: Context, userId: string, which: '=' | '<=', seq: number): Promise<InboxState> =>
  inTransaction(ctx, async (tx) => {
    const { numUpdatedRows } = await tx.db
      .updateTable('notifications')
      .set({ readAt: tx.clock.now() })
      .where('userId', '=', userId)
      .where('seq', which, seq)
      .where('readAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await announce(tx.db, 'read', [userId]);
    return inboxStateOf(tx, userId);
  });

export async function markOneRead(ctx: Context, actor: Actor, seq: number): Promise<InboxState> {
  const state = await markRead(ctx, actor.id, '=', seq);
  if (seq > state.lastSeq) throw notFound();
  return state;
}

export const markAllRead = (ctx: Context, actor: Actor, upTo: number): Promise<InboxState> =>
  markRead(ctx, actor.id, '<=', upTo);
