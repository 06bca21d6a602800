import { addDays } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';

import { makeAccount, PASSWORD } from '../support/accounts';
import { makeBout, makeEntry, makeMatchmaker, pair } from '../support/board';
import { ok, refusal, type Client } from '../support/client';
import { makeGym } from '../support/fighters';
import { makeGala, makePromoter } from '../support/galas';
import { paidOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
let matchmaker: Awaited<ReturnType<typeof makeMatchmaker>>;
let bout: Awaited<ReturnType<typeof makeBout>>;
let gala: any;

beforeAll(async () => {
  promoter = await makePromoter(server);
  gala = await makeGala(server, promoter);
  matchmaker = await makeMatchmaker(server, gala);
  bout = await makeBout(server, matchmaker, gala);
});

const idsAt = async (person: Client, path: string) => (await ok(person.get(path))).items.map(({ id }) => id);

describe('registrations', () => {
  it('show a fighter and a gym their own, and the board all of its gala', async () => {
    const { red, blue } = bout;
    const path = `/registrations?eventId=${gala.id}`;
    const stranger = await makeAccount(server, {
      roles: ['fighter', 'gym_manager', 'promoter', 'matchmaker'],
    });
    expect(await idsAt(red.fighter, path)).toEqual([red.id]);
    expect(await idsAt(red.fighter, '/fighter/registrations')).toEqual([red.id]);
    expect(await idsAt(blue.gym, path)).toEqual([blue.id]);
    for (const board of [promoter, matchmaker]) expect(await idsAt(board, path)).toEqual([red.id, blue.id]);
    expect(await idsAt(stranger, path)).toEqual([]);
    expect(await refusal(blue.gym.get(`/registrations/${red.id}`))).toBe('404 not_found');
  });

  it('count the tickets that the fighter link sold, but not for a matchmaker', async () => {
    const fighterLinkCode = ` ${bout.red.linkCode.toLowerCase()} `;
    await paidOrder(server, promoter, gala, { qty: 3, fighterLinkCode });
    const sold = async (person: Client) =>
      (await ok(person.get(`/registrations/${bout.red.id}`))).ticketsSold;
    expect(await Promise.all([bout.red.fighter, bout.red.gym, promoter, matchmaker].map(sold))).toEqual([
      3,
      3,
      3,
      null,
    ]);
  });

  it('are withdrawn by their gym alone, and removed by the board alone', async () => {
    const { id } = bout.red;
    const [coach, board] = [await makeEntry(server, gala), await makeMatchmaker(server, gala)];
    await ok(bout.red.gym.post('/me/roles', { role: 'matchmaker' }));
    await ok(board.post('/me/roles', { role: 'gym_manager' }));
    expect(await refusal(bout.red.fighter.post(`/registrations/${id}/withdraw`))).toBe('403 role_missing');
    for (const other of [coach.gym, board])
      expect(await refusal(other.post(`/registrations/${id}/withdraw`))).toBe('404 not_found');
    expect(await refusal(bout.red.gym.post(`/registrations/${id}/remove`))).toBe('404 not_found');
    expect(await refusal(bout.red.gym.post(`/matches/${bout.id}/confirm`))).toBe('404 not_found');
  });
});

it('a gala’s matchmaker sees none of its orders or money, even with the promoter role', async () => {
  const curious = await makeMatchmaker(server, gala);
  await ok(curious.post('/me/roles', { role: 'promoter' }));
  const order = await paidOrder(server, promoter, gala);
  const ofGala = ['', '/boxes', '/report', '/downloads/gyms.csv'].map((part) => `/galas/${gala.id}${part}`);
  for (const path of [...ofGala, `/orders?eventId=${gala.id}`, `/orders/${order.id}`])
    expect(await refusal(curious.get(path)), path).toBe('404 not_found');
});

describe('a bout', () => {
  it('opens to both corners and the board, and to no other gym at the gala', async () => {
    const { id, red, blue } = bout;
    for (const person of [red.fighter, red.gym, blue.fighter, blue.gym, promoter, matchmaker]) {
      const match = await ok(person.get(`/matches/${id}`));
      expect(match).toMatchObject({ red: { id: red.id }, blue: { id: blue.id }, event: { id: gala.id } });
      expect(JSON.stringify(match)).not.toMatch(/linkCode|birthDate|ticketsSold/);
    }
    expect(await idsAt(blue.fighter, '/fighter/matches')).toEqual([id]);
    expect(await refusal((await makeEntry(server, gala)).gym.get(`/matches/${id}`))).toBe('404 not_found');
  });

  it('between two fighters of one gym is listed once, with both corners', async () => {
    const gym = await makeGym(server);
    await makeBout(server, promoter, gala, { red: { gym }, blue: { gym } });
    const { items } = await ok(gym.get(`/gyms/${gym.gymId}/matches`));
    expect(items).toMatchObject([{ red: { gymId: gym.gymId }, blue: { gymId: gym.gymId } }]);
  });
});

it('lists the next gala first and finished ones last, across pages', async () => {
  const gym = await makeGym(server);
  const galas: string[] = [];
  for (const days of [9, 1, 6, 2]) {
    const at = await makeGala(server, promoter, {
      startsAt: addDays(server.clock.now(), days).toISOString(),
    });
    await makeBout(server, promoter, at, { red: { gym } });
    galas[days] = at.id;
  }
  server.clock.advance({ days: 4 });
  for (const path of ['/registrations', `/gyms/${gym.gymId}/matches`]) {
    const first = await ok(gym.get(`${path}?limit=3`));
    const second = await ok(gym.get(`${path}?cursor=${first.next}`));
    expect([...first.items, ...second.items].map(({ eventId }) => galas.indexOf(eventId))).toEqual([
      6, 9, 2, 1,
    ]);
  }
});

it('closes the board to a matchmaker who is revoked', async () => {
  const former = await makeMatchmaker(server, gala);
  expect(await idsAt(former, '/boards')).toEqual([gala.id]);
  await server.ctx.db
    .updateTable('memberships')
    .set({ state: 'revoked' })
    .where('userId', '=', former.id)
    .execute();
  expect(await idsAt(former, '/boards')).toEqual([]);
  expect(await refusal(former.get(`/galas/${gala.id}/board`))).toBe('404 not_found');
  expect(await refusal(pair(former, bout.red, bout.blue))).toBe('404 not_found');
});

it('withdraws a deleted fighter, cancels their coming bouts, and keeps earlier ones without the name', async () => {
  const earlier = await makeBout(server, promoter, gala, { confirmed: true });
  const { gym, fighter } = earlier.red;
  server.clock.advance({ days: 32 });
  const entry = await makeEntry(server, await makeGala(server, promoter), { gym, fighter });
  const coming = await makeBout(server, promoter, await makeGala(server, promoter), {
    red: { gym, fighter },
    confirmed: true,
  });
  await ok(fighter.delete('/me', { password: PASSWORD }));

  expect(await ok(gym.get(`/registrations/${entry.id}`))).toMatchObject({ state: 'withdrawn', name: null });
  expect(await ok(coming.blue.fighter.get(`/matches/${coming.id}`))).toMatchObject({ status: 'cancelled' });
  expect(await ok(earlier.blue.fighter.get(`/matches/${earlier.id}`))).toMatchObject({
    status: 'confirmed',
    red: { name: null, fighterId: null, age: null },
  });
});
