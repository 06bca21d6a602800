import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { boundedQueue } from './bounded-queue';

/** Asks for all jobs at once. A job is written as its owner and a number, as in `hall/ann 1`. */
async function serve(limits: Parameters<typeof boundedQueue>[0], jobs: string[]) {
  const queue = boundedQueue(limits);
  const [started, refused]: string[][] = [[], []];
  let [running, most] = [0, 0];
  const work = async (job: string) => {
    started.push(job);
    most = Math.max(most, ++running);
    await setImmediate();
    running--;
  };
  await Promise.all(
    jobs.map((job) => queue(job.split(' ')[0].split('/'), () => work(job)).catch(() => refused.push(job))),
  );
  return { started, refused, most };
}

it('serves owners in turn, and each one’s jobs in order', async () => {
  const { started, most } = await serve({ atOnce: 1, waiting: 9 }, [
    'a 1',
    'a 2',
    'a 3',
    'a 4',
    'b 1',
    'b 2',
  ]);
  expect([started, most]).toEqual([['a 1', 'a 2', 'b 1', 'a 3', 'b 2', 'a 4'], 1]);
});

it('makes room for a newcomer by refusing the newest job of the longest line', async () => {
  const { started, refused } = await serve({ atOnce: 1, waiting: 3 }, [
    'a 1',
    'a 2',
    'a 3',
    'a 4',
    'a 5',
    'b 1',
  ]);
  expect(started).toEqual(['a 1', 'a 2', 'b 1', 'a 3']);
  expect(refused).toEqual(['a 5', 'a 4']);
});

it('shares one owner’s turns among those behind it', async () => {
  const jobs = ['hall/bot 1', 'hall/bot 2', 'hall/bot 3', 'hall/bot 4', 'hall/ann 1', 'home/bo 1'];
  const { started, refused } = await serve({ atOnce: 1, waiting: 4 }, jobs);
  expect(started).toEqual(['hall/bot 1', 'hall/bot 2', 'home/bo 1', 'hall/ann 1', 'hall/bot 3']);
  expect(refused).toEqual(['hall/bot 4']);
});

it('keeps places free that one owner may not fill', async () => {
  const { started, most } = await serve({ atOnce: 3, perOwner: 1, waiting: 9 }, ['a 1', 'a 2', 'a 3', 'b 1']);
  expect([started, most]).toEqual([['a 1', 'b 1', 'a 2', 'a 3'], 2]);
});

it('goes on after a job that fails', async () => {
  const queue = boundedQueue({ atOnce: 1, waiting: 1 });
  const [failing, next] = [
    queue(['a'], () => Promise.reject(new Error('broken'))),
    queue(['a'], async () => 2),
  ];
  await expect(failing).rejects.toThrow('broken');
  expect(await next).toBe(2);
});

it('refuses a job that has waited too long, and never runs it', async () => {
  const queue = boundedQueue({ atOnce: 1, waiting: 9, waitMs: 1 });
  const ran: string[] = [];
  await queue(['a'], () =>
    expect(queue(['b'], async () => ran.push('b'))).rejects.toThrow('too_many_requests'),
  );
  await queue(['c'], async () => ran.push('c'));
  expect(ran).toEqual(['c']);
});
