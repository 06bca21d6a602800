import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { atomically } from '../../context';
import { makeAccount } from '../support/accounts';
import { Client, ok } from '../support/client';
import { makeFighter, makeGym } from '../support/fighters';
import { listen } from '../support/live';
import { numbered, raise } from '../support/notifications';
import { spawnServer } from '../support/process';
import { useServer } from '../support/server';
import { postgresUrl } from '../support/storage';

// The embedded database serves one process.
describe.runIf(postgresUrl)('on PostgreSQL', () => {
  const server = useServer();

  test('with two API processes, 1,000 messages and a listener that is cut off at random, each arrives once and in order', async () => {
    const second = await spawnServer('serve', { ...server.env, PORT: '0' });
    const through = (person: Client, turn: number) =>
      new Client(turn % 2 ? second.url : server.url, person.headers);
    const [coach, elsewhere] = [await makeGym(server), await makeGym(server)];
    const fighters = await Promise.all(
      numbered(10).map((_, place) =>
        makeFighter(server, { passport: null, lastName: `Joiner ${'ABCDEFGHIJ'[place]}` }),
      ),
    );

    // Each asks to join the coach's gym 100 times, by way of another gym, in turn through both processes.
    const asking = Promise.all(
      fighters.map(async (fighter, place) => {
        for (let round = 0; round < 100; round++) {
          for (const { gymId } of [coach, elsewhere]) {
            const firstName = `Round ${round}`;
            await ok(
              through(fighter, place + round).put('/fighter', { ...fighter.fields, firstName, gymId }),
            );
          }
        }
      }),
    );

    const heard: any[] = [];
    const cuts = fc.sample(fc.integer({ min: 1, max: 40 }), { numRuns: 1000, seed: 5 });
    let connections = 0;
    async function hearAll() {
      while (heard.length < 1000) {
        const stream = await listen(through(coach, connections), { after: heard.at(-1)?.seq ?? 0 });
        const wanted = Math.min(cuts[connections++]!, 1000 - heard.length);
        // Whatever came beyond these is lost with the connection.
        heard.push(...(await stream.waitFor('notification', wanted)).slice(0, wanted));
        await stream.close();
      }
    }
    await Promise.all([asking, hearAll()]).finally(() => second.stop());

    expect(connections).toBeGreaterThan(20);
    expect(heard.map(({ seq }) => `/${seq}`)).toEqual(numbered(1000));
    for (const { fields } of fighters) {
      const theirs = heard.filter(({ body }) => body.includes(`${fields.lastName} `));
      expect(theirs.map(({ body }) => Number(/\d+/.exec(body)))).toEqual([...Array(100).keys()]);
    }
    expect((await ok(coach.get('/notifications/unread'))).lastSeq).toBe(1000);
  }, 300_000);

  test('a message whose transaction began first and commits last is not skipped, and the two do not wait for each other', async () => {
    const [coach, fighter] = [await makeAccount(server), await makeAccount(server)];
    const stream = await listen(coach);
    await atomically(server.ctx, async (slow) => {
      await raise(slow, coach.id, ['/slow']);
      await atomically(server.ctx, async (quick) => {
        for (const { id } of [fighter, coach]) await raise(quick, id, ['/quick']);
      });
      await raise(slow, fighter.id, ['/slow']);
      await stream.waitFor('notification');
    });
    expect(await stream.waitFor('notification', 2)).toMatchObject([
      { seq: 1, link: '/quick' },
      { seq: 2, link: '/slow' },
    ]);
    await stream.close();
  });
});
