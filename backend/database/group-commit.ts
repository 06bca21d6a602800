import { setImmediate as nextTurn } from 'node:timers/promises';

import { isBadData } from './violations';

const LARGEST_BATCH = 256;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** One answer per turn of the event loop, so that writing them fills the next batch's waits and does not delay it. */
async function answer<Item, Result>(
  batch: Waiting<Item, Result>[],
  outcomes: (Result | Error)[],
): Promise<void> {
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome instanceof Error) batch[index]?.reject(outcome);
    else batch[index]?.resolve(outcome);
    await nextTurn();
  }
}

/**
 * Whatever queued in a lane during its last transaction forms the next one. There is no timer, so a lone item is a
 * batch of one. `commit` answers an outcome per item, and an Error among them refuses only that item.
 */
export function groupCommit<Item, Result>(
  commit: (lane: string, items: Item[]) => Promise<(Result | Error)[]>,
): (lane: string, item: Item) => Promise<Result> {
  const lanes = new Map<string, Waiting<Item, Result>[]>();

  async function settle(lane: string, batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const outcomes = await commit(
        lane,
        batch.map(({ item }) => item),
      );
      void answer(batch, outcomes);
    } catch (error) {
      if (batch.length > 1 && isBadData(error)) {
        await settle(lane, batch.slice(0, batch.length >> 1));
        await settle(lane, batch.slice(batch.length >> 1));
      } else {
        for (const { reject } of batch) reject(error);
      }
    }
  }

  async function drain(lane: string, queue: Waiting<Item, Result>[]): Promise<void> {
    lanes.set(lane, queue);
    while (queue.length > 0) await settle(lane, queue.splice(0, LARGEST_BATCH));
    lanes.delete(lane);
  }

  return (lane, item) =>
    new Promise((resolve, reject) => {
      const queue = lanes.get(lane);
      if (queue) queue.push({ item, resolve, reject });
      else void drain(lane, [{ item, resolve, reject }]);
    });
}
