import type { Language } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { NotificationRow } from '../database/tables/messages';
import type { Actor } from '../policies/actor';
import { throttled } from '../support/refusal';
import { repeat, type Stop } from '../support/repeat';
import { newPresenter, type Presenter } from './render';

const STREAMS_PER_ACCOUNT = 500;
const LISTENERS_PER_READ = 500;
const MESSAGES_PER_READ = 25;

/** The open connection to one device. */
export interface Stream {
  closed: AbortSignal;
  send(frame: string | Buffer): void;
  behind(): boolean;
  onCaughtUp(resume: () => void): void;
  close(): void;
}

interface Listener {
  actor: Actor;
  stream: Stream;
  /** The `seq` of the last message that it has. */
  cursor: number;
}

interface LiveInboxes {
  /** Calls `open` only if the account has room for another stream. */
  listen<Opened extends Stream>(actor: Actor, cursor: number, open: () => Opened): Opened;
  stop: Stop;
}

/** A row per listener with nothing new, and none for a listener whose session has ended. */
type NewsRow = { place: number; language: Language } & (NotificationRow | { seq: null });

async function readNews(ctx: Context, listeners: Listener[]): Promise<NewsRow[]> {
  const { rows } = await sql<NewsRow>`
    select place, account.language, news.*
    from unnest(${listeners.map(({ actor }) => actor.sessionId)}::uuid[], ${listeners.map(({ cursor }) => cursor)}::int[])
      with ordinality as listener(session_id, last_seq, place)
    cross join lateral (select users.id, users.language from sessions join users on users.id = sessions.user_id
                        where sessions.id = session_id limit 1) account
    left join lateral (select * from notifications where user_id = account.id and seq > last_seq
                       order by seq limit ${MESSAGES_PER_READ}) news on true
    order by place, seq`.execute(ctx.db);
  return rows;
}

/** A signal only marks listeners as due. What they get is read from their cursor, so none is skipped or repeated. */
export function startLiveInboxes(ctx: Context): LiveInboxes {
  const byUser = new Map<string, Set<Listener>>();
  const due = new Set<Listener>();
  let stopped = false;

  const everyone = (): Listener[] => [...byUser.values()].flatMap((listeners) => [...listeners]);
  const ofUsers = (userIds: string[]): Listener[] => userIds.flatMap((id) => [...(byUser.get(id) ?? [])]);

  function markDue(listeners: Listener[]): void {
    for (const listener of listeners) due.add(listener);
    if (due.size > 0) serving.wake();
  }

  function takeDue(): Listener[] {
    const batch: Listener[] = [];
    for (const listener of due) {
      due.delete(listener);
      // One that is behind is marked again once it has caught up.
      if (!listener.stream.behind() && !listener.stream.closed.aborted) batch.push(listener);
      if (batch.length === LISTENERS_PER_READ) break;
    }
    return batch;
  }

  function serve(listener: Listener, rows: NewsRow[], present: Presenter): void {
    if (rows.length === 0) return listener.stream.close();
    let frames = '';
    for (const row of rows) {
      if (row.seq === null) return;
      frames += `id: ${row.seq}\nevent: notification\ndata: ${JSON.stringify(present(row, row.language))}\n\n`;
      listener.cursor = row.seq;
    }
    listener.stream.send(frames);
    if (rows.length === MESSAGES_PER_READ) due.add(listener);
  }

  const serving = repeat(ctx.log, 1000, async () => {
    const batch = takeDue();
    if (batch.length === 0) return;
    const rows = await readNews(ctx, batch).catch((error: unknown) => {
      for (const listener of batch) due.add(listener);
      throw error;
    });
    const news = batch.map((): NewsRow[] => []);
    for (const row of rows) news[row.place - 1]?.push(row);
    const present = newPresenter();
    batch.forEach((listener, place) => serve(listener, news[place] ?? [], present));
    if (due.size > 0) serving.wake();
  });

  function tellOfReading(listeners: Listener[]): void {
    for (const { stream } of listeners) if (!stream.behind()) stream.send('event: read\ndata: {}\n\n');
  }

  ctx.signals
    .on('inbox', (userIds) => markDue(ofUsers(userIds)))
    .on('read', (userIds) => tellOfReading(ofUsers(userIds)))
    .on('resumed', () => markDue(everyone()))
    .on('memberships', (userIds) => {
      for (const { stream } of ofUsers(userIds)) stream.close();
    })
    .on('sessions', (sessionIds) => {
      const ended = new Set(sessionIds);
      for (const { actor, stream } of everyone()) if (ended.has(actor.sessionId)) stream.close();
    });

  return {
    listen(actor, cursor, open) {
      const theirs = byUser.get(actor.id) ?? new Set();
      if (theirs.size >= STREAMS_PER_ACCOUNT) throw throttled(60, 'too_many_streams');
      const stream = open();
      if (stopped) stream.close();
      if (stream.closed.aborted) return stream;

      const listener = { actor, stream, cursor };
      byUser.set(actor.id, theirs.add(listener));
      stream.onCaughtUp(() => markDue([listener]));
      stream.closed.addEventListener('abort', () => {
        theirs.delete(listener);
        if (theirs.size === 0) byUser.delete(actor.id);
      });
      markDue([listener]);
      return stream;
    },
    stop() {
      stopped = true;
      for (const { stream } of everyone()) stream.close();
      return serving();
    },
  };
}
