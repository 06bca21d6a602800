import { addHours } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';

import { makeBout, makeEntry, pair, type Entry } from './support/board';
import { ok, refusal } from './support/client';
import {
  inDays,
  makeFighter,
  makeGym,
  newLicence,
  person,
  type TestFighter,
  type TestGym,
} from './support/fighters';
import { makeGala, makePromoter } from './support/galas';
import { inboxOf } from './support/notifications';
import { paidOrder } from './support/orders';
import { useServer } from './support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
beforeAll(async () => void (promoter = await makePromoter(server)));

const certifiedGym = () => makeGym(server, { certifiedUntil: inDays(server, 100) });
const name = (fighter: TestFighter, licenceNumber: string) =>
  ok(fighter.put('/fighter', { ...fighter.fields, licenceNumber }));
const importInto = (gym: TestGym, { licenceNumber }: TestFighter) =>
  ok(gym.post(`/gyms/${gym.gymId}/roster/import`, { licenceNumber, birthDate: person.birthDate }));
const read = ({ id }: { id: string }) => ok(promoter.get(`/registrations/${id}`));

/** The fighter mistypes their number, and another gym imports the passport that this frees. */
async function secondProfile({ fighter, body }: Entry) {
  await name(fighter, newLicence());
  const gym = await certifiedGym();
  const { fighterId } = await importInto(gym, fighter);
  return { gym, fighterId, body: { ...body, gymId: gym.gymId, fighterId } };
}

/** The first release did not know whose passport it had been, and took both entries. */
async function enteredTwice(first: Entry): Promise<Entry> {
  const { gym, body } = await secondProfile(first);
  await server.ctx.db.updateTable('fighters').set({ formerPassport: null }).execute();
  const { id, linkCode } = await ok(gym.post('/registrations', body));
  return { ...first, id, linkCode, gym, body };
}

describe('after a slip in the licence number', () => {
  it('an import by the fighter’s own gym links their profile again', async () => {
    const gym = await certifiedGym();
    const fighter = await makeFighter(server, { gym });
    expect((await name(fighter, newLicence())).passportLinked).toBe(false);
    await name(fighter, newLicence());
    expect((await importInto(gym, fighter)).fighterId).toBe(fighter.fighterId);
    expect((await ok(gym.get(`/gyms/${gym.gymId}/roster`))).items).toHaveLength(1);
    expect(await ok(fighter.get('/fighter'))).toMatchObject({
      passportLinked: true,
      licenceNumber: fighter.licenceNumber,
    });
  });

  it('another gym’s import cannot be entered beside them, and the right number merges the two', async () => {
    const gala = await makeGala(server, promoter);
    const later = await makeGala(server, promoter, { startsAt: `${inDays(server, 60)}T19:00:00Z` });
    const { id, red } = await makeBout(server, promoter, gala);
    const { gym, body, fighterId } = await secondProfile(red);
    expect(await refusal(gym.post('/registrations', body))).toBe('409 entered_under_other_profile');
    const elsewhere = await ok(gym.post('/registrations', { ...body, eventId: later.id }));

    expect(await name(red.fighter, red.fighter.licenceNumber)).toMatchObject({
      id: fighterId,
      passportLinked: true,
      gymId: red.gym.gymId,
    });
    expect((await ok(red.fighter.get('/fighter/registrations'))).items).toMatchObject([
      { id: red.id, state: 'matched', eligible: true },
      { id: elsewhere.id, state: 'entered' },
    ]);
    await ok(promoter.post(`/matches/${id}/confirm`));
  });
});

describe('merging two profiles that were both entered for a gala', () => {
  it('keeps the entry that has a bout, and the sales and links of both', async () => {
    const gala = await makeGala(server, promoter);
    const first = await makeEntry(server, gala);
    const second = await enteredTwice(first);
    await ok(pair(promoter, second, await makeEntry(server, gala)));
    await paidOrder(server, promoter, gala, { fighterLinkCode: first.linkCode, qty: 2 });
    await name(first.fighter, first.fighter.licenceNumber);
    await paidOrder(server, promoter, gala, { fighterLinkCode: first.linkCode, qty: 1 });

    expect([await read(first), await read(second)]).toMatchObject([
      { state: 'cancelled', ticketsSold: 2 },
      { state: 'matched', ticketsSold: 1 },
    ]);
    expect((await ok(promoter.get(`/galas/${gala.id}/report`))).fighters).toMatchObject([{ tickets: 3 }]);
  });

  it('calls off the lesser of two bouts, and tells its opponent', async () => {
    const gala = await makeGala(server, promoter);
    const { red } = await makeBout(server, promoter, gala, { confirmed: true });
    const [second, opponent] = [await enteredTwice(red), await makeEntry(server, gala)];
    await ok(pair(promoter, second, opponent));
    await name(red.fighter, red.fighter.licenceNumber);

    expect([await read(red), await read(second)]).toMatchObject([
      { state: 'confirmed' },
      { state: 'cancelled' },
    ]);
    expect(await inboxOf(opponent.fighter, 'bout_cancelled')).toHaveLength(1);
  });

  it('leaves a gala that is over as it was', async () => {
    const gala = await makeGala(server, promoter, {
      startsAt: addHours(server.clock.now(), 1).toISOString(),
    });
    const { red } = await makeBout(server, promoter, gala, { confirmed: true });
    const second = await enteredTwice(red);
    server.clock.advance({ hours: 26 });
    const { id: fighterId } = await name(red.fighter, red.fighter.licenceNumber);

    expect([await read(red), await read(second)]).toMatchObject([
      { fighterId, state: 'confirmed' },
      { fighterId, state: 'entered' },
    ]);
  });
});
