import pg from 'pg';
import { expect, it } from 'vitest';

import { groupCommit } from '../../database/group-commit';

/** Sends 1 to 9 through one lane, and answers the batches that were tried and each item's fate. */
async function run(commit: (items: number[]) => (number | Error)[]) {
  const tried: number[][] = [];
  const add = groupCommit<number, number>(async (_lane, items) => {
    tried.push(items);
    return commit(items);
  });
  const fates = await Promise.allSettled([1, 2, 3, 4, 5, 6, 7, 8, 9].map((item) => add('gala', item)));
  return { tried, refused: fates.flatMap((fate, index) => (fate.status === 'rejected' ? index + 1 : [])) };
}

const failingOn = (item: number, code: string) => (items: number[]) => {
  if (items.includes(item)) throw Object.assign(new pg.DatabaseError('refused', 0, 'error'), { code });
  return items;
};

it('what queues during a commit is the next batch, in which a refusal touches only its own item', async () => {
  expect(await run((items) => items.map((item) => (item === 4 ? new Error('sold out') : item)))).toEqual({
    tried: [[1], [2, 3, 4, 5, 6, 7, 8, 9]],
    refused: [4],
  });
});

it('a batch that breaks a constraint is halved until the item at fault stands alone', async () => {
  const { tried, refused } = await run(failingOn(4, '23505'));

  expect(refused).toEqual([4]);
  expect(tried).toContainEqual([6, 7, 8, 9]);
});

it('a batch whose connection is lost is not tried again, since it may have committed', async () => {
  const { tried, refused } = await run(failingOn(4, '57P01'));

  expect([tried.length, refused.length]).toEqual([2, 8]);
});
