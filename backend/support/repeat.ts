import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

export type Stop = () => Promise<void>;

/** `wake` skips the pause. However often it is called during one turn, one more follows. */
type Repeating = Stop & { wake(): void };

/** Runs `work` now and again after each pause, never overlapping. A failure is logged and the next turn still comes. */
export function repeat(log: Logger, pauseMs: number, work: () => Promise<unknown>): Repeating {
  let stopping = false;
  let pause = new AbortController();
  const running = (async () => {
    while (!stopping) {
      pause = new AbortController();
      await work().catch((err: unknown) => log.error({ err }, 'background work failed'));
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
