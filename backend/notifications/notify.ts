import type { Subject } from '@csm/contract/schemas/codes';
import type { Channel } from '@csm/contract/schemas/notifications';
import { sql } from 'kysely';

import type { Context } from '../context';
import { announce } from '../database/signals';
import type { Message } from '../database/tables/messages';

export interface Notice {
  userId: string;
  message: Message;
  link: string;
  /** Without it, the message goes by every channel that the person has switched on. */
  onlyBy?: Channel;
}

/**
 * Stores messages with the change that causes them. It only appends, so it may come at any point of a transaction and
 * any number of times without a deadlock. Delivery numbers them after the commit.
 */
export async function notify(tx: Context, subject: Subject, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  await sql`
    insert into outbox (user_id, subject, message, link, only_by, created_at)
    select "userId", ${subject}, message, link, "onlyBy", ${tx.clock.now()}
    from jsonb_to_recordset(${JSON.stringify(notices)})
      as notice("userId" uuid, message jsonb, link text, "onlyBy" text)`.execute(tx.db);
  await announce(tx.db, 'outbox', [subject]);
}
