import { createParser } from 'eventsource-parser';

import type { Client } from './client';
import { eventually } from './eventually';

export type LiveStream = Awaited<ReturnType<typeof listen>>;

/** Opens the live feed as this caller, and keeps what arrives. */
export async function listen(caller: Client, { after, query = '' }: { after?: number; query?: string } = {}) {
  const leaving = new AbortController();
  const response = await fetch(`${caller.url}/api/live${query}`, {
    headers: { ...caller.headers, ...(after !== undefined && { 'last-event-id': String(after) }) },
    signal: leaving.signal,
  });
  const events: { id?: string; event?: string; data: any }[] = [];
  const parser = createParser({
    onEvent: (event) => events.push({ ...event, data: JSON.parse(event.data) }),
  });
  const ended = response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
    .catch(() => undefined);
  const heard = (name: string) => events.filter(({ event }) => event === name).map(({ data }) => data);
  return {
    response,
    events,
    heard,
    ended,
    /** Waits for this many events of one name, and answers their data. */
    waitFor: (name: string, count = 1) =>
      eventually(`${count} × ${name}`, () => (heard(name).length >= count ? heard(name) : undefined)),
    close() {
      leaving.abort();
      return ended;
    },
  };
}
