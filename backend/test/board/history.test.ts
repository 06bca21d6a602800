import { describe, expect, it } from 'vitest';

import { makeBout, makeEntry, pair, silentMp3, type Entry } from '../support/board';
import { ok, refusal } from '../support/client';
import { makeGym, type TestGym } from '../support/fighters';
import { paidOrder } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';

const server = useServer();
const shop = useShop(server);

const boutsOf = async (gym: TestGym) => (await ok(gym.get(`/gyms/${gym.gymId}/matches`))).items;
const entriesOf = async (gym: TestGym) => (await ok(gym.get('/registrations'))).items;
const sell = ({ linkCode }: Entry, qty: number) =>
  paidOrder(server, shop.promoter, shop.gala, { fighterLinkCode: linkCode, qty });

async function cancelledBout() {
  const bout = await makeBout(server, shop.promoter, shop.gala);
  return { ...bout, asCancelled: await ok(shop.promoter.post(`/matches/${bout.id}/cancel`)) };
}

async function join({ fighter }: Entry, gym: TestGym) {
  await ok(fighter.put('/fighter', { ...fighter.fields, gymId: gym.gymId }));
  await ok(gym.post(`/gyms/${gym.gymId}/roster/${fighter.fighterId}/confirm`));
  return gym;
}

describe('a cancelled bout', () => {
  it('keeps its corners when a fighter is entered again, edited and paired, and sorts below the live one', async () => {
    const { id, red, asCancelled } = await cancelledBout();
    await ok(red.gym.post('/registrations', { ...red.body, class: 'b', weightKg: 76.5 }));
    await ok(shop.promoter.put(`/registrations/${red.id}`, { ...red.body, class: 'a', weightKg: 77 }));
    const live = await ok(pair(shop.promoter, red, await makeEntry(server, shop.gala)));

    const kept = { weightKg: 70, class: 'c', state: 'cancelled', matchId: null };
    expect(asCancelled.red).toMatchObject(kept);
    expect(await boutsOf(red.gym)).toMatchObject([
      { id: live.id, red: { weightKg: 77, class: 'a' } },
      { id, red: kept },
    ]);
    const first = await ok(red.fighter.get('/fighter/matches?limit=1'));
    const second = await ok(red.fighter.get(`/fighter/matches?limit=1&cursor=${first.next}`));
    expect([...first.items, ...second.items]).toMatchObject([{ id: live.id }, { id }]);
  });

  it('stays with the former gym, as do its entry and the tickets that it sold', async () => {
    const { id, red, asCancelled } = await cancelledBout();
    await sell(red, 3);
    const next = await join(red, await makeGym(server, { name: 'Northside Gym' }));
    const again = await makeEntry(server, shop.gala, { gym: next, fighter: red.fighter, weightKg: 76 });
    // The link that the fighter shared before goes on working, for the gym that they fight for now.
    await sell(red, 1);
    await sell(again, 1);

    expect(await boutsOf(red.gym)).toEqual([asCancelled]);
    expect(await boutsOf(next)).toEqual([]);
    expect(await refusal(next.get(`/matches/${id}`))).toBe('404 not_found');
    expect(await ok(red.fighter.get(`/matches/${id}`))).toEqual(asCancelled);
    expect(await entriesOf(red.gym)).toMatchObject([{ state: 'cancelled', weightKg: 70, ticketsSold: 3 }]);
    expect(await entriesOf(next)).toMatchObject([{ state: 'entered', weightKg: 76, ticketsSold: 2 }]);
    expect(await ok(shop.promoter.get(`/galas/${shop.gala.id}/report`))).toMatchObject({
      fighters: [{ fighterId: red.fighter.fighterId, tickets: 5 }],
      gyms: [
        { gymId: red.gym.gymId, tickets: 3 },
        { gymId: next.gymId, tickets: 2 },
      ],
    });
  });
});

it('a fighter who changes gyms takes their song along, and is on the board once', async () => {
  const entry = await makeEntry(server, shop.gala);
  await ok(entry.fighter.post(`/registrations/${entry.id}/song`, silentMp3()));
  await ok(entry.gym.post(`/registrations/${entry.id}/withdraw`));
  const next = await join(entry, await makeGym(server));
  const second = await makeEntry(server, shop.gala, { gym: next, fighter: entry.fighter });
  expect(await entriesOf(next)).toMatchObject([{ songFormat: 'mp3' }]);

  await join(entry, entry.gym);
  expect(await refusal(entry.gym.post(`/registrations/${entry.id}/restore`))).toBe(
    '409 entered_by_other_gym',
  );
  await ok(next.post(`/registrations/${second.id}/withdraw`));
  expect(await ok(entry.gym.post(`/registrations/${entry.id}/restore`))).toMatchObject({
    id: entry.id,
    songFormat: 'mp3',
  });
});
