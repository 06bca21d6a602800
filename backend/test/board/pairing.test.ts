import { randomUUID } from 'node:crypto';

import { addDays, subYears } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';

import { makeBout, makeEntry, makeMatchmaker, pair } from '../support/board';
import { ok, refusal } from '../support/client';
import { inDays, makeFighter, makeGym, savePassport, type TestGym } from '../support/fighters';
import { makeGala, makePromoter } from '../support/galas';
import { useServer } from '../support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
let gym: TestGym;
let gala: { id: string; startsAtLocal: string };

beforeAll(async () => {
  [promoter, gym] = [await makePromoter(server), await makeGym(server)];
  gala = await makeGala(server, promoter, { categories: ['kickboxing', 'mma'] });
});

const enter = async (terms = {}, profile = {}) =>
  makeEntry(server, gala, { gym, fighter: await makeFighter(server, { gym, ...profile }), ...terms });

describe('a new match', () => {
  it('of 70.2 and 71.1 kg has maximum weight on at 70.5 kg, and is saved with a warning', async () => {
    const match = await ok(pair(promoter, await enter({ weightKg: 70.2 }), await enter({ weightKg: 71.1 })));
    expect(match).toMatchObject({
      maxWeightOn: true,
      matchWeightKg: 70.5,
      rounds: 3,
      status: 'proposed',
      warnings: ['blue_over_weight'],
    });
  });

  it.each([{ maxWeightOn: false }, { matchWeightKg: 71.1 }])(
    'has no weight warning with %o',
    async (terms) => {
      const match = await ok(pair(promoter, await enter(), await enter({ weightKg: 71.1 }), terms));
      expect(match).toMatchObject({ ...terms, warnings: [] });
    },
  );

  it('warns of a different gender, class and category', async () => {
    const red = await enter({}, { gender: 'f' });
    const blue = await enter({ class: 'b', category: 'mma' }, { gender: 'm' });
    const { warnings } = await ok(pair(promoter, red, blue));
    expect(warnings).toEqual(['gender_differs', 'class_differs', 'category_differs']);
  });

  it('refuses a fighter against themselves, and one from another gala', async () => {
    const red = await enter();
    expect((await pair(promoter, red, red)).body.fields).toEqual({
      blueRegId: 'A fighter cannot meet themselves.',
    });
    const elsewhere = await makeEntry(server, await makeGala(server, promoter), { gym });
    expect(await refusal(pair(promoter, red, elsewhere))).toBe('404 not_found');
  });

  it('refuses a minor against an adult, counting age on the gala’s day', async () => {
    const eighteenAfter = (days: number) => ({
      birthDate: subYears(addDays(`${gala.startsAtLocal.slice(0, 10)}T12:00Z`, days), 18)
        .toISOString()
        .slice(0, 10),
    });
    const adult = await enter();
    expect(await refusal(pair(promoter, adult, await enter({}, eighteenAfter(2))))).toBe(
      '422 minor_against_adult',
    );
    await ok(pair(promoter, adult, await enter({}, eighteenAfter(-2))));
  });

  it('warns once a corrected birth date makes it a minor against an adult', async () => {
    const { id, red } = await makeBout(server, promoter, gala, { confirmed: true });
    const birthDate = inDays(server, -16 * 365);
    await savePassport(server, { licenceNumber: red.fighter.licenceNumber, birthDate });
    expect((await ok(promoter.get(`/matches/${id}`))).warnings).toEqual(['minor_against_adult']);
  });
});

describe('a fighter is in one live bout at most', () => {
  it('when matchmakers take them at once, in either corner', async () => {
    const [one, other] = [await makeMatchmaker(server, gala), await makeMatchmaker(server, gala)];
    const wanted = await enter({}, { firstName: 'Sem', lastName: 'Wildeman' });
    const rivals = [await enter(), await enter(), await enter(), await enter()];
    const answers = await Promise.all(
      rivals.map((rival, place) => (place % 2 ? pair(one, wanted, rival) : pair(other, rival, wanted))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(answers.find(({ status }) => status === 409)?.body.message).toMatch(
      /^Sem Wildeman already has a bout/,
    );

    const states = await Promise.all(rivals.map(({ id }) => ok(one.get(`/registrations/${id}`))));
    expect(states.map(({ state }) => state).sort()).toEqual(['entered', 'entered', 'entered', 'matched']);
  });

  it('which the database holds by itself', async () => {
    const { db } = server.ctx;
    const { id, red } = await makeBout(server, promoter, gala);
    const bout = await db.selectFrom('matches').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const [rival, second] = [await enter(), randomUUID()];
    await expect(
      db.transaction().execute(async (tx) => {
        await tx
          .updateTable('registrations')
          .set({ state: 'matched', matchId: second })
          .where('id', '=', rival.id)
          .execute();
        const corners = { redRegId: rival.id, blueRegId: red.id };
        await tx
          .insertInto('matches')
          .values({ ...bout, ...corners, id: second, liveId: second })
          .execute();
      }),
    ).rejects.toThrow(/foreign key/);
  });
});

describe('editing', () => {
  it('changes a proposed bout’s terms and corners, but not its fighters', async () => {
    const { id, red, blue } = await makeBout(server, promoter, gala);
    const swapped = { redRegId: blue.id, blueRegId: red.id, rounds: 5, matchWeightKg: 69.5, category: 'mma' };
    expect(await ok(promoter.put(`/matches/${id}`, swapped))).toMatchObject({
      ...swapped,
      maxWeightOn: true,
      warnings: ['red_over_weight', 'blue_over_weight'],
    });
    const replaced = { ...swapped, redRegId: (await enter()).id };
    expect(await refusal(promoter.put(`/matches/${id}`, replaced))).toBe('409 opponent_fixed');

    await ok(promoter.post(`/matches/${id}/confirm`));
    expect(await refusal(promoter.put(`/matches/${id}`, swapped))).toBe('409 bout_confirmed');
  });

  it('corrects a registration, after which its bout warns', async () => {
    const { id, red } = await makeBout(server, promoter, gala);
    const edit = (changes: object) => promoter.put(`/registrations/${red.id}`, { ...red.body, ...changes });
    expect(await refusal(edit({ category: 'boxing' }))).toBe('422 category_not_offered');
    for (const weightKg of [29.9, 200.1, 70.25])
      expect(await refusal(edit({ weightKg }))).toBe('422 bad_input');

    expect(await ok(edit({ weightKg: 70.1 }))).toMatchObject({ weightKg: 70.1, state: 'matched' });
    expect((await ok(promoter.get(`/matches/${id}`))).warnings).toEqual(['red_over_weight']);
  });
});

it('sorts the board by category, class and weight, without those who left it', async () => {
  const fresh = await makeGala(server, promoter, { categories: ['kickboxing', 'mma'] });
  const at = (terms: object) => makeEntry(server, fresh, { gym, ...terms });
  const [mma, heavy, novice, light, gone] = [
    await at({ category: 'mma', class: 'n' }),
    await at({ weightKg: 100 }),
    await at({ class: 'n', weightKg: 120 }),
    await at({ weightKg: 60 }),
    await at({}),
  ];
  await ok(gym.post(`/registrations/${gone.id}/withdraw`));
  await ok(pair(promoter, light, heavy));

  const { registrations, matches } = await ok(promoter.get(`/galas/${fresh.id}/board`));
  expect(registrations.map(({ id }) => id)).toEqual([novice.id, light.id, heavy.id, mma.id]);
  expect(matches).toHaveLength(1);
  const { items } = await ok(promoter.get('/boards?when=coming'));
  expect(items.find(({ id }) => id === fresh.id)).toMatchObject({ unpaired: 2, bouts: 1 });
});
