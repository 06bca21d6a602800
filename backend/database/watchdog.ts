import type { Engine } from './engine';
import { DatabaseUnavailable } from './outage';

const LOOK_EVERY_MS = 100;
const LONGEST_WAIT_MS = 12_000;

/** Waits for `answer` while the database is merely busy, and gives up as soon as it has fallen silent. */
export async function whileAnswering<Result>(engine: Engine, answer: Promise<Result>): Promise<Result> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<never>((_resolve, reject) => {
    const look = (): void => {
      if (engine.state() !== 'up' || performance.now() > deadline)
        reject(new DatabaseUnavailable('The database does not answer'));
    };
    // After a stall of this process, timers run before the answers that came meanwhile are read.
    timer = setInterval(() => setImmediate(look), LOOK_EVERY_MS);
  });
  return Promise.race([answer, silence]).finally(() => clearInterval(timer));
}
