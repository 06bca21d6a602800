import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

const LOG_AGAIN_MS = 60_000;

export type Stop = () => Promise<void>;

/** `wake` skips the pause. However often it is called during one turn, one more follows. */
type Repeating = Stop & { wake(): void };

/**
 * Runs `work` now and again after each pause, never overlapping. After a failure the next turn still comes.
 * The same failure is logged once a minute, so that an outage does not bury its cause.
 */
export function repeat(log: Logger, pauseMs: number, work: () => Promise<unknown>): Repeating {
  let stopping = false;
  let pause = new AbortController();
  let logged = { failure: '', at: 0 };
  function report(err: unknown): void {
    if (String(err) === logged.failure && performance.now() - logged.at < LOG_AGAIN_MS) return;
    logged = { failure: String(err), at: performance.now() };
    log.error({ err }, 'background work failed');
  }
  const running = (async () => {
    while (!stopping) {
      pause = new AbortController();
      await work().catch(report);
      await sleep(pauseMs, undefined, { signal: pause.signal }).catch(() => undefined);
    }
  })();
  const wake = (): void => pause.abort();
  const stop: Stop = () => {
    stopping = true;
    wake();
    return running;
  };
  return Object.assign(stop, { wake });
}
