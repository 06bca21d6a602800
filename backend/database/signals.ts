import { EventEmitter } from 'node:events';

import { sql, type RawBuilder } from 'kysely';

import type { Database } from './connect';
import type { Engine } from './engine';
import { outsideJournal } from './journal';

/**
 * `figures`: ids of galas whose ticket boxes changed. `outbox`: subjects with messages to deliver. `inbox`: ids of users
 * with a new notification. `read`: ids of users who read one. `sessions`: ids of sessions that ended.
 * `memberships`: ids of users who lost one.
 */
type Topic = 'figures' | 'outbox' | 'inbox' | 'read' | 'sessions' | 'memberships';

/**
 * Hears what any process announced. Two stay within this one: `resumed` follows a lost connection, when anything may
 * have changed unheard, and `rush` comes with each large batch of orders.
 */
export type Signals = EventEmitter<Record<Topic, [ids: string[]]> & { resumed: []; rush: [] }>;

const CHANNEL = 'csm';

/** A NOTIFY holds under 8,000 bytes. */
const IDS_PER_NOTIFY = 200;

/** The statement of `announce`, to end a `with` and so save a round trip. */
export function announcement(topic: Topic, ids: readonly string[]): RawBuilder<unknown> {
  const payloads = Array.from({ length: Math.ceil(ids.length / IDS_PER_NOTIFY) }, (_, part) =>
    [topic, ...ids.slice(part * IDS_PER_NOTIFY, (part + 1) * IDS_PER_NOTIFY)].join(' '),
  );
  return sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`;
}

/** Sent when the transaction commits, and never if it rolls back. */
export async function announce(db: Database, topic: Topic, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await announcement(topic, ids).execute(db);
}

export async function listenForSignals(engine: Engine): Promise<Signals> {
  const signals: Signals = new EventEmitter();
  await engine.listen(
    CHANNEL,
    (payload) => {
      const [topic, ...ids] = payload.split(' ');
      // The connection that hears it may have been opened by a call that is still running.
      outsideJournal(() => signals.emit(topic as Topic, ids));
    },
    () => outsideJournal(() => signals.emit('resumed')),
  );
  return signals;
}
