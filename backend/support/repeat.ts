import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

export type Stop = () => Promise<void>;

/** Runs `work` now and again after each pause, never overlapping. A failure is logged and the next turn still comes. */
export function repeat(log: Logger, pauseMs: number, work: () => Promise<unknown>): Stop {
  const stopping = new AbortController();
  const running = (async () => {
    while (!stopping.signal.aborted) {
      await work().catch((err: unknown) => log.error({ err }, 'background work failed'));
      await sleep(pauseMs, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
