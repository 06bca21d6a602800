import { subDays, subYears } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';

import { makeBout, makeEntry, makeMatchmaker, type Entry } from '../support/board';
import { ok, refusal } from '../support/client';
import { addBan, inDays, makeFighter, makeGym, savePassport, type TestGym } from '../support/fighters';
import { makeGala, makePromoter } from '../support/galas';
import { useServer } from '../support/server';
import { linkIn } from '../support/smtp-sink';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
let reader: TestGym;
let gala: { id: string };
const listed: Entry[] = [];

beforeAll(async () => {
  [promoter, reader] = [await makePromoter(server), await makeGym(server)];
  gala = await makeGala(server, promoter, { categories: ['kickboxing', 'mma'] });
  const gym = await makeGym(server);
  for (const [age, gender, terms] of [
    [17, 'f', { weightKg: 57.4, class: 'youth' }],
    [25, 'm', { weightKg: 70.5 }],
    [25, 'm', { weightKg: 71.4 }],
    [31, 'm', { weightKg: 84, category: 'mma' }],
  ] as const) {
    const birthDate = subDays(subYears(server.clock.now(), age), 100).toISOString().slice(0, 10);
    const fighter = await makeFighter(server, { gym, gender, birthDate });
    listed.push(await makeEntry(server, gala, { gym, fighter, ...terms }));
  }
  await makeEntry(server, gala, { gym: reader });
  await makeBout(server, promoter, gala);
  await ok(gym.post(`/registrations/${(await makeEntry(server, gala, { gym })).id}/withdraw`));
});

const weights = async (query = '') =>
  (await ok(reader.get(`/fighters-wanted?${query}`))).items.map(({ weightKg }) => weightKg);

describe('fighters wanted', () => {
  it('lists other gyms’ unpaired fighters in whole kilos and years, and nothing else of them', async () => {
    const { items } = await ok(reader.get('/fighters-wanted'));
    expect(items.map(({ weightKg }) => weightKg)).toEqual([57, 71, 71, 84]);
    expect(items[0]).toEqual({
      ...{ eventId: gala.id, event: expect.objectContaining({ id: gala.id }) },
      ...{ category: 'kickboxing', class: 'youth', gender: 'f', weightKg: 57, age: 17 },
    });
  });

  it.each([
    ['category=mma', [84]],
    ['class=youth', [57]],
    ['gender=m', [71, 71, 84]],
    ['minAge=25&maxAge=25', [71, 71]],
    ['minAge=26', [84]],
    ['maxAge=24', [57]],
    ['minWeightKg=71&maxWeightKg=71', [71, 71]],
    ['maxWeightKg=70.9', [57]],
    ['minWeightKg=71.1', [84]],
    ['minWeightKg=58', [71, 71, 84]],
    ['category=mma&maxAge=30', []],
  ])('filters by %s on the shown values', async (query, expected) => {
    expect(await weights(query)).toEqual(expected);
  });

  it('names a range that runs backwards', async () => {
    expect(await reader.get('/fighters-wanted?minAge=30&maxAge=20')).toMatchObject({
      status: 422,
      body: { fields: { maxAge: 'The upper limit is below the lower one.' } },
    });
  });

  it('filters by gala', async () => {
    const other = await makeGala(server, promoter);
    expect(await weights(`eventId=${gala.id}`)).toEqual([57, 71, 71, 84]);
    expect(await weights(`eventId=${other.id}`)).toEqual([]);
  });

  it('pages with a cursor that holds no id of a person, gym or registration, nor an exact weight', async () => {
    const secrets = listed.flatMap(({ id, linkCode, body }) => [id, linkCode, body.fighterId, body.gymId]);
    const seen: number[] = [];
    for (let cursor = ''; ;) {
      const { items, next } = await ok(reader.get(`/fighters-wanted?limit=1${cursor}`));
      seen.push(items[0].weightKg);
      if (!next) break;
      const parts = Buffer.from(next, 'base64url').toString().split('\n');
      expect(parts.slice(1)).toEqual([gala.id, String(items[0].weightKg), expect.stringMatching(/^\w{32}$/)]);
      for (const secret of secrets) expect(parts[3]).not.toBe(secret.replaceAll('-', ''));
      cursor = `&cursor=${next}`;
    }
    expect(seen).toEqual([57, 71, 71, 84]);
  });
});

describe('at one gala, fighters wanted', () => {
  const wantedAt = async ({ id }: { id: string }, query = '') =>
    (await ok(reader.get(`/fighters-wanted?eventId=${id}&${query}`))).items;

  it('offers those whom the board can pair, and nobody else', async () => {
    const [own, gym] = [await makeGala(server, promoter), await makeGym(server)];
    const [past, soon] = [inDays(server, -2), inDays(server, 3)];
    const changes: ((fighter: Entry['fighter']) => Promise<unknown>)[] = [
      (fighter) => addBan(server, fighter, { from: inDays(server, -9), to: past }),
      (fighter) => addBan(server, fighter, { from: soon, to: soon }),
      ({ licenceNumber }) => savePassport(server, { licenceNumber, licenceValidUntil: soon }),
      (fighter) => addBan(server, fighter, { to: soon }),
      (fighter) => addBan(server, fighter, { from: soon }),
      ({ licenceNumber }) => savePassport(server, { licenceNumber, licenceValidUntil: past }),
      ({ licenceNumber }) => savePassport(server, { licenceNumber, medicalStatus: 'expired' }),
      (fighter) => ok(fighter.put('/fighter', { ...fighter.fields, licenceNumber: '' })),
    ];
    for (const [index, change] of changes.entries())
      await change((await makeEntry(server, own, { gym, weightKg: 60 + index })).fighter);

    const { registrations } = await ok(promoter.get(`/galas/${own.id}/board`));
    for (const offered of [await wantedAt(own), registrations.filter(({ eligible }) => eligible)])
      expect(offered.map(({ weightKg }) => weightKg)).toEqual([60, 61, 62]);
  });

  it('gives and filters the age on the gala’s day at its venue', async () => {
    // In Tokyo this is the next morning.
    const own = await makeGala(server, promoter, {
      startsAt: `${inDays(server, 20)}T20:00:00Z`,
      timeZone: 'Asia/Tokyo',
    });
    const gym = await makeGym(server);
    for (const [days, weightKg] of [
      [21, 60],
      [22, 61],
    ] as const) {
      const birthDate = inDays(server, days).replace(/^\d+/, (year) => String(Number(year) - 20));
      await makeEntry(server, own, { gym, weightKg, fighter: await makeFighter(server, { gym, birthDate }) });
    }
    expect(await wantedAt(own)).toMatchObject([{ age: 20 }, { age: 19 }]);
    expect(await wantedAt(own, 'minAge=20')).toMatchObject([{ weightKg: 60 }]);
    expect(await wantedAt(own, 'maxAge=19')).toMatchObject([{ weightKg: 61 }]);
  });
});

describe('the fighters-wanted mail', () => {
  const wantedMails = (email: string) =>
    server.mail.to(email).filter(({ subject }) => subject?.includes('wanted'));

  it('reaches the managers who want it, once a week per gala', async () => {
    const [matchmaker, uninterested] = [await makeMatchmaker(server, gala), await makeGym(server)];
    await server.ctx.db
      .updateTable('memberships')
      .set({ mailFightersWanted: false })
      .where('gymId', '=', uninterested.gymId)
      .execute();
    const path = `/galas/${gala.id}/fighters-wanted`;
    const answers = await Promise.all([matchmaker.post(path), promoter.post(path)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 429]);
    expect((await ok(promoter.get(`/galas/${gala.id}/board`))).nextWantedMailAt).not.toBeNull();
    await server.mailSent();
    expect(wantedMails(uninterested.email)).toHaveLength(0);
    expect(wantedMails(reader.email).map((mail) => linkIn(mail, '/gym/wanted').search)).toEqual([
      `?eventId=${gala.id}`,
    ]);

    server.clock.advance({ hours: 167 });
    expect(await refusal(matchmaker.post(path))).toBe('429 wanted_mail_sent');
    server.clock.advance({ hours: 1 });
    await ok(matchmaker.post(path));
  });

  it('is not sent for a draft', async () => {
    const draft = await makeGala(server, promoter, { status: 'draft' });
    expect(await refusal(promoter.post(`/galas/${draft.id}/fighters-wanted`))).toBe('409 gala_not_published');
  });
});

it('lists nobody once the gala has started', async () => {
  server.clock.advance({ days: 31 });
  expect(await weights()).toEqual([]);
});
