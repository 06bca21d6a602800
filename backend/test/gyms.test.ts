import { describe, expect, it } from 'vitest';

import { makeAccount, PASSWORD } from './support/accounts';
import { makeEntry } from './support/board';
import { ok, refusal } from './support/client';
import {
  addBan,
  addPhoto,
  blankPicture,
  fighterFields,
  gymFields,
  inDays,
  makeFighter,
  makeGym,
  newLicence,
  person,
  savePassport,
  type TestGym,
} from './support/fighters';
import { makeGala, makePromoter } from './support/galas';
import { inboxOf } from './support/notifications';
import { paidOrder } from './support/orders';
import { useServer } from './support/server';

const server = useServer();
const rosterOf = async (gym: TestGym, query = '') =>
  (await ok(gym.get(`/gyms/${gym.gymId}/roster${query}`))).items;

async function asker(gym: TestGym) {
  const fighter = await makeFighter(server);
  await ok(fighter.put('/fighter', { ...fighterFields, gymId: gym.gymId }));
  return Object.assign(fighter, { path: `/gyms/${gym.gymId}/roster/${fighter.fighterId}` });
}

describe('a gym', () => {
  it('is managed by the account that made it, which may have several', async () => {
    const manager = await makeGym(server, { name: 'Zenith' });
    await ok(manager.post('/gyms', { ...gymFields, name: 'Anvil' }));
    expect((await ok(manager.get('/me/gyms'))).items).toMatchObject([
      { name: 'Anvil', certificationState: null },
      { name: 'Zenith' },
    ]);
  });

  it('saves its logo and contact details, but cannot certify itself', async () => {
    const gym = await makeGym(server);
    const { url } = await ok(gym.post('/pictures', await blankPicture(40, 40).png().toBuffer()));
    const changes = { ...gymFields, logoUrl: url, contactPhone: '+31 (0)75 123-4567' };
    await ok(gym.put(`/gyms/${gym.gymId}`, { ...changes, certifiedUntil: '2099-01-01' }));
    expect(await ok(gym.get(`/gyms/${gym.gymId}`))).toMatchObject({ ...changes, certifiedUntil: null });
    expect(await refusal(gym.put(`/gyms/${gym.gymId}`, { ...gymFields, contactPhone: 'ask' }))).toBe(
      '422 bad_input',
    );
  });

  it('takes a phone number that was pasted from an address book', async () => {
    const gym = await makeGym(server);
    const contactPhone = '\u202D+31\u00A06 1234\u20115678\u202C';
    const saved = await ok(gym.put(`/gyms/${gym.gymId}`, { ...gymFields, contactPhone }));
    expect(saved.contactPhone).toBe('+31 6 1234-5678');
  });

  it.each([
    [61, 'valid'],
    [60, 'expiring'],
    [0, 'expiring'],
    [-1, 'expired'],
  ])('certified for %i more days is %s', async (days, certificationState) => {
    server.clock.set(`${inDays(server, 1)}T00:05:00Z`);
    const gym = await makeGym(server, { certifiedUntil: inDays(server, days) });
    expect(await ok(gym.get(`/gyms/${gym.gymId}`))).toMatchObject({
      certificationState,
      certificationDaysLeft: days,
    });
  });

  it('is found by parts of its name, without its contact details', async () => {
    const { gymId } = await makeGym(server, { name: 'Kämpferhöhle 100% Süd' });
    const fighter = await makeAccount(server, { roles: ['fighter'] });
    const find = async (q: string) => (await ok(fighter.get(`/gyms?q=${encodeURIComponent(q)}`))).items;
    expect(await find(' SUD  kampfer')).toEqual([
      { id: gymId, name: 'Kämpferhöhle 100% Süd', address: gymFields.address, logoUrl: null },
    ]);
    expect(await find('%')).toHaveLength(1);
  });

  it('keeps its last manager while it has fighters, and closes with them when it has none', async () => {
    const gym = await makeGym(server);
    const [member, waiting] = [await makeFighter(server, { gym }), await asker(gym)];
    const { status, body } = await gym.delete('/me', { password: PASSWORD });
    expect([status, body.message]).toEqual([409, expect.stringContaining('last manager of Dockside Gym')]);

    await ok(gym.delete(`/gyms/${gym.gymId}/roster/${member.fighterId}`));
    await ok(gym.delete('/me', { password: PASSWORD }));
    expect((await ok(waiting.get('/fighter'))).gym).toBeNull();
    expect(await refusal(waiting.put('/fighter', { ...fighterFields, gymId: gym.gymId }))).toBe(
      '422 gym_unknown',
    );
  });

  it('lets its last manager go after it sold tickets for a fighter whom another gym has entered since', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter);
    const { id, gym, fighter, linkCode } = await makeEntry(server, gala);
    await paidOrder(server, promoter, gala, { fighterLinkCode: linkCode });
    await ok(gym.post(`/registrations/${id}/withdraw`));
    const next = await makeGym(server);
    await ok(fighter.put('/fighter', { ...fighter.fields, gymId: next.gymId }));
    await ok(next.post(`/gyms/${next.gymId}/roster/${fighter.fighterId}/confirm`));
    await makeEntry(server, gala, { gym: next, fighter });

    await ok(gym.delete('/me', { password: PASSWORD }));
    expect((await ok(promoter.get(`/galas/${gala.id}/report`))).gyms).toMatchObject([
      { gymId: gym.gymId, commissionCents: 600 },
    ]);
  });
});

describe('the roster', () => {
  it('tells the managers of a request and the fighter of the confirmation, once each', async () => {
    const gym = await makeGym(server);
    const fighter = await asker(gym);
    await ok(fighter.put('/fighter', { ...fighterFields, gymId: gym.gymId }));
    expect(await rosterOf(gym, '?state=active')).toEqual([]);
    await Promise.all([ok(gym.post(`${fighter.path}/confirm`)), ok(gym.post(`${fighter.path}/confirm`))]);
    expect(await ok(fighter.put('/fighter', { ...fighterFields, gymId: gym.gymId }))).toMatchObject({
      gym: { state: 'active' },
    });
    await expect.poll(() => inboxOf(fighter, 'fighter_joined'), { timeout: 30_000 }).toHaveLength(1);
    expect(await inboxOf(gym, 'fighter_joined')).toHaveLength(1);
  });

  it('shows photos, medical and bans only once the fighter is the gym’s own', async () => {
    const gym = await makeGym(server);
    const fighter = await asker(gym);
    const photo = await addPhoto(fighter);
    await addBan(server, fighter);
    expect(await rosterOf(gym)).toMatchObject([
      { state: 'pending', photos: [], passport: null, blockedBy: null },
    ]);
    await ok(gym.post(`${fighter.path}/confirm`));
    expect(await rosterOf(gym)).toMatchObject([
      { photos: [photo], blockedBy: 'ban', passport: { bans: [{ reason: 'Knockout' }] } },
    ]);
  });

  it('does not confirm a rejected fighter, reject an active one, or take one who never asked', async () => {
    const gym = await makeGym(server);
    const [rejected, active, stranger] = [await asker(gym), await asker(gym), await makeFighter(server)];
    await ok(gym.post(`${rejected.path}/reject`));
    await ok(gym.post(`${active.path}/confirm`));
    expect((await ok(rejected.get('/fighter'))).gymId).toBeNull();
    expect(await refusal(gym.post(`${rejected.path}/confirm`))).toBe('409 roster_changed');
    expect(await refusal(gym.post(`${active.path}/reject`))).toBe('409 roster_changed');
    expect(await refusal(gym.post(`/gyms/${gym.gymId}/roster/${stranger.fighterId}/confirm`))).toBe(
      '404 not_found',
    );
  });

  it('lets go of a fighter who asks another gym, or leaves', async () => {
    const [first, second] = [await makeGym(server), await makeGym(server)];
    const fighter = await makeFighter(server, { gym: first });
    await ok(fighter.put('/fighter', { ...fighterFields, gymId: second.gymId }));
    expect([await rosterOf(first), await rosterOf(second)]).toMatchObject([[], [{ state: 'pending' }]]);
    await ok(fighter.put('/fighter', { ...fighterFields, gymId: null }));
    expect(await rosterOf(second)).toEqual([]);
  });

  it('is read in pages, by name whatever its case and accents', async () => {
    const gym = await makeGym(server);
    for (const firstName of ['Mo', 'Łukasz', 'Cas', 'anouk', 'Çağrı'])
      await makeFighter(server, { gym, firstName });
    const { items, next } = await ok(gym.get(`/gyms/${gym.gymId}/roster?limit=2`));
    expect([...items, ...(await rosterOf(gym, `?cursor=${next}`))].map(({ firstName }) => firstName)).toEqual(
      ['anouk', 'Çağrı', 'Cas', 'Łukasz', 'Mo'],
    );
  });
});

describe('importing from the registry', () => {
  const certified = () => makeGym(server, { certifiedUntil: inDays(server, 100) });
  const search = (gym: TestGym, licenceNumber: string) =>
    gym.get(`/gyms/${gym.gymId}/registry?licenceNumber=${licenceNumber}`);
  const add = (gym: TestGym, licenceNumber: string, birthDate = person.birthDate) =>
    gym.post(`/gyms/${gym.gymId}/roster/import`, { licenceNumber, birthDate });

  it('is only for a certified gym', async () => {
    const licence = await savePassport(server);
    for (const gym of [
      await makeGym(server),
      await makeGym(server, { certifiedUntil: inDays(server, -1) }),
    ]) {
      expect([await refusal(search(gym, licence)), await refusal(add(gym, licence))]).toEqual([
        '403 not_certified',
        '403 not_certified',
      ]);
    }
  });

  it('shows initials only, and adds on the right birth date', async () => {
    const [gym, licenceNumber] = [await certified(), await savePassport(server)];
    expect(await ok(search(gym, licenceNumber))).toEqual({
      licenceNumber,
      initials: 'Y. S.',
      importable: true,
    });
    expect(await refusal(search(gym, newLicence()))).toBe('422 licence_unknown');
    expect(await refusal(add(gym, licenceNumber, '1999-04-18'))).toBe('422 wrong_birth_date');
    await ok(add(gym, licenceNumber.toLowerCase()));
    expect(await rosterOf(gym)).toMatchObject([
      { ...person, state: 'active', hasAccount: false, blockedBy: null },
    ]);
  });

  it('leaves a fighter with an account or a gym alone, and gives a free one to one of two gyms', async () => {
    const gyms = [await certified(), await certified()];
    const withAccount = await makeFighter(server);
    expect((await ok(search(gyms[0], withAccount.licenceNumber))).importable).toBe(false);
    expect(await refusal(add(gyms[0], withAccount.licenceNumber))).toBe('409 not_importable');

    const licence = await savePassport(server);
    const answers = await Promise.all(gyms.map((gym) => add(gym, licence)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const won = answers.findIndex(({ status }) => status === 200);
    const { gymId, fighterId } = answers[won].body;
    await ok(gyms[won].delete(`/gyms/${gymId}/roster/${fighterId}`));
    expect((await ok(add(gyms[1 - won], licence))).fighterId).toBe(fighterId);
  });

  it('throttles wrong birth dates, and not a gym that adds its whole team', async () => {
    const gym = await certified();
    for (let count = 0; count < 12; count++) await ok(add(gym, await savePassport(server)));
    const licence = await savePassport(server);
    for (let year = 1980; year < 1990; year++)
      expect((await add(gym, licence, `${year}-04-17`)).status).toBe(422);
    expect(await refusal(add(gym, licence))).toBe('429 too_many_guesses');
  });

  it('updates imported profiles on a refresh, and not those of accounts or other gyms', async () => {
    const [gym, other] = [await certified(), await certified()];
    const licences = [
      await savePassport(server),
      await savePassport(server),
      (await makeFighter(server, { gym })).licenceNumber,
    ];
    await ok(add(gym, licences[0]));
    await ok(add(other, licences[1]));
    for (const licenceNumber of licences) await savePassport(server, { licenceNumber, lastName: 'Aalders' });
    expect(await ok(gym.post(`/gyms/${gym.gymId}/roster/refresh`))).toEqual({ updated: 1 });
    const names = [...(await rosterOf(gym)), ...(await rosterOf(other))].map(({ lastName }) => lastName);
    expect(names).toEqual(['Aalders', 'Stolwijk', 'Stolwijk']);
  });
});
