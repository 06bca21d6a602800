import { setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

/** A request needs several queries in a row. Without a pause, each of them would wait for a long piece of work. */
const PAUSE_MS = 15;

const oneAtATime = pLimit(1);

/** For work that holds the one connection for long, so that a request waits for one such piece and not for two. */
export const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
  oneAtATime(async () => {
    await sleep(PAUSE_MS);
    return work();
  });
