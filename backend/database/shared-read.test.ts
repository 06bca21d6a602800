import { expect, it } from 'vitest';

import { sharedRead } from './shared-read';

it('shares a read between equal questions, but never one that began before the question', async () => {
  let reads = 0;
  const read = sharedRead(async ({ category }) => `${category} ${++reads}`);
  const answers = ['mma', 'mma', 'boxing', 'mma'].map((category) => read({ category }));
  expect(await Promise.all(answers)).toEqual(['mma 1', 'mma 3', 'boxing 2', 'mma 3']);
});
