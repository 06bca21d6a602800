import pino, { type Logger } from 'pino';

/** Only what locates a fault. A database error also carries the refused row, which may hold a secret. */
const describeError = (err: Error & { code?: string }): object => ({
  code: err.code,
  stack: err.stack ?? err.message,
});

/** What waits in memory while the log's own disk is full. Later lines are dropped. */
const BACKLOG_BYTES = 8_000_000;

export const createLog = (level: string): Logger =>
  pino(
    { level, base: undefined, serializers: { err: describeError } },
    // Buffered: a write per request would cost a rush a tenth of its speed.
    pino
      .destination({ sync: false, minLength: 4096, maxLength: BACKLOG_BYTES, periodicFlush: 500 })
      // A log that cannot be written must not end the server.
      .on('error', () => undefined),
  );
