import { describe, expect, it } from 'vitest';

import { makeAccount, makeOperator } from './support/accounts';
import { makeBout } from './support/board';
import { ok, refusal } from './support/client';
import {
  addBan,
  fighterFields,
  inDays,
  makeFighter,
  makeGym,
  newLicence,
  ownRecord,
  person,
  savePassport,
} from './support/fighters';
import { makeGala, makePromoter } from './support/galas';
import { useServer } from './support/server';

const server = useServer();
const newcomer = () => makeAccount(server, { roles: ['fighter'] });

describe('a fighter’s profile', () => {
  it('is empty until it is saved, and keeps the optional fields that a later save leaves out', async () => {
    const fighter = await newcomer();
    expect(await ok(fighter.get('/fighter'))).toBeNull();
    const first = await ok(fighter.put('/fighter', { ...fighterFields, style: 'karate', vaNumber: '0042' }));
    const second = await ok(fighter.put('/fighter', { ...fighterFields, weightKg: 71.1 }));
    expect(second).toMatchObject({
      id: first.id,
      weightKg: 71.1,
      style: 'karate',
      vaNumber: '0042',
      gymId: null,
    });
    expect(await ok(fighter.get('/fighter'))).toEqual(second);
  });

  it('is made once by first saves that arrive together', async () => {
    const fighter = await newcomer();
    const saves = await Promise.all([1, 2, 3, 4].map(() => ok(fighter.put('/fighter', fighterFields))));
    expect(new Set(saves.map(({ id }) => id)).size).toBe(1);
  });

  it.each([30, 200, 70.3])('takes a weight of %s kg', async (weightKg) => {
    expect(await ok((await newcomer()).put('/fighter', { ...fighterFields, weightKg }))).toMatchObject({
      weightKg,
    });
  });

  it.each([
    [{ weightKg: 29.9 }, 'The lowest allowed is 30.'],
    [{ weightKg: 200.1 }, 'The highest allowed is 200.'],
    [{ weightKg: 70.25 }, 'Use at most one decimal.'],
    [{ birthDate: '2999-01-01' }, 'This date lies in the future.'],
    [{ birthDate: '0000-01-01' }, 'Enter a real date.'],
    [{ birthDate: '1999-02-30' }, 'Enter a real date.'],
    [{ lastName: '  ' }, 'Fill this in.'],
  ])('refuses %j beside its field', async (change, text) => {
    const { status, body } = await (await newcomer()).put('/fighter', { ...fighterFields, ...change });
    expect([status, body.fields]).toEqual([422, { [Object.keys(change)[0]]: text }]);
  });
});

describe('the passport', () => {
  it.each([
    [31, 'valid'],
    [30, 'expiring'],
    [10, 'expiring'],
    [0, 'expiring'],
    [-1, 'expired'],
  ])('with %i days left is %s', async (days, licenceState) => {
    server.clock.set(`${inDays(server, 1)}T00:05:00Z`);
    const licenceValidUntil = inDays(server, days);
    const fighter = await makeFighter(server, { passport: { licenceValidUntil } });
    expect(await ok(fighter.get('/fighter/passport'))).toMatchObject({
      licenceValidUntil,
      licenceState,
      licenceDaysLeft: days,
      medicalStatus: 'valid',
      bans: [],
    });
  });

  it('lists running and coming bans, a ban’s last day included', async () => {
    const fighter = await makeFighter(server);
    await addBan(server, fighter, { from: inDays(server, -20), to: inDays(server, -1), reason: 'Over' });
    await addBan(server, fighter, { from: inDays(server, -9), to: inDays(server, 0), reason: 'Last day' });
    await addBan(server, fighter, { from: inDays(server, 5), reason: 'Coming' });
    expect((await ok(fighter.get('/fighter/passport'))).bans).toEqual([
      { from: inDays(server, -9), to: inDays(server, 0), reason: 'Last day', active: true },
      { from: inDays(server, 5), to: null, reason: 'Coming', active: false },
    ]);
  });

  it('says that there is none, also before the profile exists', async () => {
    const none = { licenceValidUntil: null, licenceState: null, medicalStatus: 'missing', bans: [] };
    expect(await ok((await newcomer()).get('/fighter/passport'))).toMatchObject(none);
    expect(await ok((await makeFighter(server, { passport: null })).get('/fighter/passport'))).toMatchObject(
      none,
    );
  });
});

describe('linking a passport', () => {
  const linked = async (fighter, changes: object) =>
    (await ok(fighter.put('/fighter', { ...fighterFields, ...changes }))).passportLinked;

  it('overlooks case, accents and kind of apostrophe in the name, and the spelling of the number', async () => {
    await savePassport(server, { licenceNumber: 'FR-77120', lastName: 'N’Diayé' });
    await savePassport(server, { licenceNumber: '004711' });
    expect(await linked(await newcomer(), { licenceNumber: ' fr 77 120', lastName: "n'diaye" })).toBe(true);
    expect(await linked(await newcomer(), { licenceNumber: '4711' })).toBe(true);
  });

  it('uses the VA number only when no licence number is given', async () => {
    const vaNumber = await savePassport(server);
    const fighter = await newcomer();
    expect(await linked(fighter, { licenceNumber: newLicence(), vaNumber })).toBe(false);
    expect(await linked(fighter, { licenceNumber: '', vaNumber })).toBe(true);
  });

  it.each([{ birthDate: '1999-04-18' }, { lastName: 'Stolk' }])(
    'shows nothing to someone with %j',
    async (wrong) => {
      const licenceNumber = await savePassport(server);
      await addBan(server, { licenceNumber });
      const stranger = await newcomer();
      expect(await linked(stranger, { licenceNumber, ...wrong })).toBe(false);
      expect(await ok(stranger.get('/fighter/passport'))).toMatchObject({
        licenceValidUntil: null,
        bans: [],
      });
    },
  );

  it('gives a number to one profile, also when several ask at once', async () => {
    const licenceNumber = await savePassport(server);
    const rivals = await Promise.all([newcomer(), newcomer(), newcomer()]);
    const answers = await Promise.all(
      rivals.map((rival) => refusal(rival.put('/fighter', { ...fighterFields, licenceNumber }))),
    );
    expect(answers.sort()).toEqual(['200 undefined', '409 passport_taken', '409 passport_taken']);
  });

  it('happens by itself when the registry learns the number later, for the older of two right profiles', async () => {
    const licenceNumber = newLicence();
    const fighters = [await newcomer(), await newcomer(), await newcomer()];
    await linked(fighters[0], { licenceNumber, lastName: 'Stolk' });
    await linked(fighters[1], { licenceNumber });
    await linked(fighters[2], { licenceNumber });
    await savePassport(server, { licenceNumber });
    const profiles = await Promise.all(fighters.map((fighter) => ok(fighter.get('/fighter'))));
    expect(profiles.map(({ passportLinked }) => passportLinked)).toEqual([false, true, false]);
  });

  it('is not lost by a slip in the name, nor by a new name in the registry', async () => {
    const fighter = await makeFighter(server);
    const slip = await fighter.put('/fighter', { ...fighterFields, lastName: 'Stolwik' });
    expect([slip.status, Object.keys(slip.body.fields)]).toEqual([422, ['lastName']]);
    await savePassport(server, { licenceNumber: fighter.licenceNumber, lastName: 'de Ruiter' });
    expect(await linked(fighter, { weightKg: 69 })).toBe(true);
    expect(await linked(fighter, { lastName: 'De Ruiter' })).toBe(true);
  });

  it.each([{ gender: 'm' }, { firstName: 'Joris' }])('refuses %j while it is linked', async (change) => {
    const fighter = await makeFighter(server);
    const { status, body } = await fighter.put('/fighter', { ...fighterFields, ...change });
    expect([status, body.code, Object.keys(body.fields)]).toEqual([
      422,
      'differs_from_passport',
      Object.keys(change),
    ]);
    expect(await ok(fighter.get('/fighter'))).toMatchObject(person);
  });

  it('takes first name and gender from the passport, also when that is registered later', async () => {
    const [known, coming] = [await savePassport(server), newLicence()];
    const fighters = [await newcomer(), await newcomer()];
    const other = { firstName: 'Joris', gender: 'm' };
    await linked(fighters[0], { ...other, licenceNumber: known });
    await linked(fighters[1], { ...other, licenceNumber: coming });
    await savePassport(server, { licenceNumber: coming });
    for (const fighter of fighters)
      expect(await ok(fighter.get('/fighter'))).toMatchObject({ ...person, passportLinked: true });
  });

  it('follows a new gender in the registry, and lets the fighter take a new first name from it', async () => {
    const fighter = await makeFighter(server);
    await savePassport(server, { licenceNumber: fighter.licenceNumber, firstName: 'Joris', gender: 'm' });
    expect(await ok(fighter.get('/fighter'))).toMatchObject({ firstName: 'Yara', gender: 'm' });
    expect(await linked(fighter, { gender: 'm', weightKg: 69 })).toBe(true);
    expect(await linked(fighter, { gender: 'm', firstName: 'Joris' })).toBe(true);
  });

  it('passes a corrected birth date on to the profile', async () => {
    const fighter = await makeFighter(server);
    await savePassport(server, { licenceNumber: fighter.licenceNumber, birthDate: '2011-04-17' });
    expect(await ok(fighter.get('/fighter'))).toMatchObject({
      birthDate: '2011-04-17',
      passportLinked: true,
    });
    expect(await refusal(fighter.put('/fighter', fighterFields))).toBe('422 differs_from_passport');
  });

  it('makes an account wait after ten wrong guesses, even with the right one, but still saves other changes', async () => {
    const licenceNumber = await savePassport(server);
    const guesser = await newcomer();
    for (let year = 1980; year < 1990; year++)
      await linked(guesser, { licenceNumber, birthDate: `${year}-04-17` });
    expect(await refusal(guesser.put('/fighter', { ...fighterFields, licenceNumber }))).toBe(
      '429 too_many_guesses',
    );
    expect(await linked(guesser, { birthDate: '1989-04-17', weightKg: 72 })).toBe(false);
    server.clock.advance({ hours: 1 });
    expect(await linked(guesser, { licenceNumber })).toBe(true);
  });

  it('limits the guesses at one number that many accounts share out', async () => {
    const guess = { ...fighterFields, licenceNumber: await savePassport(server), birthDate: '1990-01-01' };
    const guessers = await Promise.all(Array.from({ length: 33 }, newcomer));
    const answers = await Promise.all(guessers.map((guesser) => guesser.put('/fighter', guess)));
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(3);
  });

  it('tells the promoter when a paired fighter lets go of their passport', async () => {
    const promoter = await makePromoter(server);
    const { red } = await makeBout(server, promoter, await makeGala(server, promoter));
    await server.mailSent();
    const before = server.mail.to(promoter.email).length;
    expect(await linked(red.fighter, { licenceNumber: '' })).toBe(false);
    await server.mailSent();
    expect(server.mail.to(promoter.email)).toHaveLength(before + 1);
  });
});

describe('claiming a profile that a gym imported', () => {
  async function imported() {
    const gym = await makeGym(server, { certifiedUntil: inDays(server, 100) });
    const licenceNumber = await savePassport(server);
    const { fighterId } = await ok(
      gym.post(`/gyms/${gym.gymId}/roster/import`, { licenceNumber, birthDate: person.birthDate }),
    );
    return { gym, licenceNumber, fighterId };
  }

  it('keeps its place on the roster, and what the account had added before', async () => {
    const { gym, licenceNumber, fighterId } = await imported();
    const fighter = await makeFighter(server, { passport: null });
    await ok(fighter.post('/fighter/records', ownRecord));
    expect(await ok(fighter.put('/fighter', { ...fighterFields, licenceNumber, gymId: null }))).toMatchObject(
      {
        id: fighterId,
        gym: { id: gym.gymId, state: 'active' },
      },
    );
    expect((await ok(fighter.get('/fighter/records'))).items).toMatchObject([ownRecord]);
  });

  it('keeps the fighter at the gym that they had joined themselves', async () => {
    const { gym: importer, licenceNumber, fighterId } = await imported();
    const gym = await makeGym(server);
    const fighter = await makeFighter(server, { gym, passport: null });
    await ok(fighter.put('/fighter', { ...fighterFields, licenceNumber }));
    expect((await ok(gym.get(`/gyms/${gym.gymId}/roster`))).items).toMatchObject([
      { fighterId, state: 'active' },
    ]);
    expect((await ok(importer.get(`/gyms/${importer.gymId}/roster`))).items).toEqual([]);
  });

  it('settles a request to join the gym that imported it', async () => {
    const { gym, licenceNumber, fighterId } = await imported();
    const fighter = await newcomer();
    await ok(fighter.put('/fighter', { ...fighterFields, gymId: gym.gymId }));
    await ok(fighter.put('/fighter', { ...fighterFields, licenceNumber }));
    expect((await ok(gym.get(`/gyms/${gym.gymId}/roster`))).items).toMatchObject([
      { fighterId, state: 'active' },
    ]);
  });

  it('is undone by the operator, after which only someone else can claim it', async () => {
    const { gym, licenceNumber, fighterId } = await imported();
    const [impostor, owner, operator] = await Promise.all([newcomer(), newcomer(), makeOperator(server)]);
    const elsewhere = await makeGym(server);
    await ok(
      impostor.put('/fighter', {
        ...fighterFields,
        weightKg: 99,
        licenceNumber,
        gymId: elsewhere.gymId,
      }),
    );
    await ok(impostor.post('/fighter/records', ownRecord));
    expect((await ok(operator.get(`/operator/passports/${licenceNumber}`))).claimedBy).toBe(impostor.email);

    expect((await ok(operator.delete(`/operator/passports/${licenceNumber}/claim`))).claimedBy).toBeNull();
    expect((await ok(gym.get(`/gyms/${gym.gymId}/roster`))).items).toMatchObject([
      { fighterId, weightKg: null, state: 'active', hasAccount: false },
    ]);
    expect(await ok(impostor.get('/fighter'))).toMatchObject({
      weightKg: 99,
      passportLinked: false,
      gym: null,
    });
    expect((await ok(impostor.get('/fighter/records'))).items).toHaveLength(1);
    expect(await refusal(impostor.put('/fighter', { ...fighterFields, licenceNumber }))).toBe(
      '409 passport_taken',
    );
    expect((await ok(owner.put('/fighter', { ...fighterFields, licenceNumber }))).id).toBe(fighterId);
    expect((await ok(owner.get('/fighter/records'))).items).toEqual([]);
  });

  it('does not hand the gym another passport that the profile moved on to', async () => {
    const { licenceNumber, fighterId } = await imported();
    const [fighter, another] = [await newcomer(), await savePassport(server)];
    await ok(fighter.put('/fighter', { ...fighterFields, licenceNumber }));
    await ok(fighter.put('/fighter', { ...fighterFields, licenceNumber: another }));
    await ok((await makeOperator(server)).delete(`/operator/passports/${another}/claim`));
    expect(await ok(fighter.get('/fighter'))).toMatchObject({ id: fighterId, passportLinked: false });
  });

  it('undone on a profile that no gym imported, only frees the passport', async () => {
    const impostor = await makeFighter(server);
    const claim = `/operator/passports/${impostor.licenceNumber}/claim`;
    const operator = await makeOperator(server);
    await ok(operator.delete(claim));
    expect(await ok(impostor.get('/fighter'))).toMatchObject({
      id: impostor.fighterId,
      passportLinked: false,
    });
    expect(await refusal(operator.delete(claim))).toBe('409 not_claimed');
  });
});
