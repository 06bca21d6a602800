import type { OutgoingHttpHeaders } from 'node:http';

import type { FastifyReply } from 'fastify';

import type { Stream } from '../notifications/live-inboxes';

const HEARTBEAT_MS = 10_000;
/** The listener then reconnects, and so shows that its token is still good. */
const LIFETIME_MS = 30 * 60_000;

interface EventStream extends Stream {
  /** For a snapshot: while the listener is behind, only the newest one is kept for it. */
  sendLatest(frame: string | Buffer): void;
}

/** Answers with server-sent events. What waits for a slow listener stays small, and one that stalls is cut off. */
export function openEventStream(reply: FastifyReply): EventStream {
  const { raw } = reply.hijack();
  const closing = new AbortController();
  let latest: string | Buffer | undefined;
  let stalledBeats = 0;

  const stream: EventStream = {
    closed: closing.signal,
    behind: () => raw.writableNeedDrain,
    onCaughtUp: (resume) => void raw.on('drain', resume),
    send(frame) {
      if (!closing.signal.aborted) raw.write(frame);
    },
    sendLatest(frame) {
      if (stream.behind()) latest = frame;
      else stream.send(frame);
    },
    close() {
      if (closing.signal.aborted) return;
      clearInterval(heartbeat);
      clearTimeout(lifetime);
      closing.abort();
      if (stream.behind()) raw.destroy();
      else raw.end();
    },
  };

  const lifetime = setTimeout(stream.close, LIFETIME_MS);
  const heartbeat = setInterval(() => {
    if (!stream.behind()) stream.send(':\n\n');
    else if (++stalledBeats >= 3) stream.close();
  }, HEARTBEAT_MS);
  raw.on('close', stream.close).on('drain', () => {
    stalledBeats = 0;
    if (latest) stream.send(latest);
    latest = undefined;
  });

  raw.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
  // The first bytes tell the listener that nothing on the way holds the stream back.
  stream.send(':\n\n');
  // It may have left while its token was being checked.
  if (reply.request.raw.socket.destroyed) stream.close();
  return stream;
}
