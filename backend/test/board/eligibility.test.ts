import { beforeAll, describe, expect, it } from 'vitest';

import { makeBout, makeEntry, pair } from '../support/board';
import { ok, refusal } from '../support/client';
import { addBan, inDays, makeFighter, makeGym, savePassport, type TestGym } from '../support/fighters';
import { editGala, makeGala, makePromoter } from '../support/galas';
import { useServer } from '../support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
let gym: TestGym;
let gala: { id: string };

beforeAll(async () => {
  [promoter, gym] = [await makePromoter(server), await makeGym(server)];
  gala = await makeGala(server, promoter);
});

const ban = (fighter, from = -2) =>
  addBan(server, fighter, { from: inDays(server, from), to: inDays(server, 60), reason: 'Concussion' });
const enter = (fighter: { fighterId: string }, changes = {}) =>
  gym.post('/registrations', {
    ...{ eventId: gala.id, gymId: gym.gymId, fighterId: fighter.fighterId },
    ...{ category: 'kickboxing', class: 'c', weightKg: 70, ...changes },
  });

describe('entering a fighter', () => {
  it.each([
    ['blocked_no_passport', () => null],
    ['blocked_licence', () => ({ licenceValidUntil: inDays(server, -2) })],
    ['blocked_medical', () => ({ medicalStatus: 'expired' })],
  ])('is refused by name as %s', async (code, passport) => {
    const fighter = await makeFighter(server, { gym, firstName: 'Lotte', passport: passport() });
    const { status, body } = await enter(fighter);
    expect([status, body.code]).toEqual([422, code]);
    expect(body.message).toContain('Lotte');
  });

  it.each([-2, 20])('is refused for a ban that starts in %d days and covers the gala', async (from) => {
    const fighter = await makeFighter(server, { gym });
    await ban(fighter, from);
    expect(await refusal(enter(fighter))).toBe('422 blocked_ban');
  });

  it('warns of a licence that runs out before the gala, and so does the bout', async () => {
    const fighter = await makeFighter(server, { gym, passport: { licenceValidUntil: inDays(server, 10) } });
    const { id, red } = await makeBout(server, promoter, gala, { red: { gym, fighter } });
    expect(await ok(gym.get(`/registrations/${red.id}`))).toMatchObject({
      eligible: true,
      licenceRunsOut: true,
    });
    expect((await ok(promoter.get(`/matches/${id}`))).warnings).toEqual(['red_licence_ends']);
  });

  it('needs a fighter on the active roster, a published gala and one of its categories', async () => {
    const fighter = await makeFighter(server, { gym });
    const draft = await makeGala(server, promoter, { status: 'draft' });
    const outsider = await makeFighter(server);
    expect(await refusal(enter(outsider))).toBe('404 not_found');
    await ok(outsider.put('/fighter', { ...outsider.fields, gymId: gym.gymId }));
    expect(await refusal(enter(outsider))).toBe('409 not_on_roster');
    expect(await refusal(enter(fighter, { eventId: draft.id }))).toBe('404 not_found');
    expect(await refusal(enter(fighter, { category: 'mma' }))).toBe('422 category_not_offered');
  });

  it('is not restored in a category that the gala has dropped', async () => {
    const own = await makeGala(server, promoter);
    const { id } = await makeEntry(server, own, { gym });
    await ok(gym.post(`/registrations/${id}/withdraw`));
    await ok(editGala(promoter, own.id, { categories: ['mma'] }));
    expect(await refusal(gym.post(`/registrations/${id}/restore`))).toBe('422 category_not_offered');
  });

  it('is refused while the entry of their former gym stands', async () => {
    const former = await makeEntry(server, gala);
    const { fighter } = former;
    await ok(fighter.put('/fighter', { ...fighter.fields, gymId: gym.gymId }));
    await ok(gym.post(`/gyms/${gym.gymId}/roster/${fighter.fighterId}/confirm`));
    expect(await refusal(enter(fighter))).toBe('409 entered_by_other_gym');
    await ok(former.gym.post(`/registrations/${former.id}/withdraw`));
    expect(await ok(enter(fighter))).toMatchObject({ gymId: gym.gymId, state: 'entered' });
  });

  it('makes one registration when two coaches do it at once', async () => {
    const fighter = await makeFighter(server, { gym });
    const answers = await Promise.all([enter(fighter), enter(fighter)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('a fighter who is banned after entering', () => {
  it('cannot be restored', async () => {
    const { id, fighter } = await makeEntry(server, gala, { gym });
    await ok(gym.post(`/registrations/${id}/withdraw`));
    await ban(fighter);
    expect(await refusal(gym.post(`/registrations/${id}/restore`))).toBe('422 blocked_ban');
  });

  it('cannot be paired or confirmed, and the board is not told why', async () => {
    const [entry, bout] = [await makeEntry(server, gala), await makeBout(server, promoter, gala)];
    await ban(entry.fighter);
    await ban(bout.blue.fighter);
    const answers = [
      await pair(promoter, entry, await makeEntry(server, gala)),
      await promoter.post(`/matches/${bout.id}/confirm`),
    ];
    expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
      '422 blocked',
      '422 blocked',
    ]);

    const board = await ok(promoter.get(`/galas/${gala.id}/board`));
    expect(board.registrations.find(({ id }) => id === entry.id).eligible).toBe(false);
    expect(board.matches.find(({ id }) => id === bout.id)).toMatchObject({
      red: { eligible: true },
      blue: { eligible: false },
    });
    expect(JSON.stringify([board, answers])).not.toMatch(/concussion|\bban(ned)?\b|medical|birthDate/i);
  });
});

describe('the promoter of a paired fighter who becomes blocked', () => {
  async function ownBout(passport = {}) {
    const owner = await makePromoter(server);
    const fighter = await makeFighter(server, { gym, firstName: 'Daan', lastName: 'Stokvis', passport });
    await makeBout(server, owner, await makeGala(server, owner), { red: { gym, fighter }, confirmed: true });
    const warnings = async () => {
      await Promise.all([server.sweep(), server.sweep()]);
      await server.mailSent();
      return server.mail.to(owner.email).filter(({ subject }) => subject?.includes('not eligible'));
    };
    return { owner, fighter, warnings };
  }

  it('is mailed once, as soon as the ban is entered, without its reason', async () => {
    const { owner, fighter, warnings } = await ownBout();
    await ban(fighter);
    const mail = await server.mail.waitFor(owner.email, /Daan Stokvis is not eligible/);
    expect(mail.text).not.toMatch(/concussion|\bban/i);
    expect(await warnings()).toHaveLength(1);
  });

  it('is mailed three times a day at most, however often the fighter drops their passport', async () => {
    const { fighter, warnings } = await ownBout();
    for (let round = 0; round < 5; round++) {
      for (const licenceNumber of ['', fighter.licenceNumber])
        await ok(fighter.put('/fighter', { ...fighter.fields, licenceNumber }));
    }
    expect(await warnings()).toHaveLength(3);
  });

  it('is mailed when a licence simply runs out, and again only after it was renewed', async () => {
    const { fighter, warnings } = await ownBout({ licenceValidUntil: inDays(server, 2) });
    expect(await warnings()).toHaveLength(0);
    server.clock.advance({ days: 4 });
    expect(await warnings()).toHaveLength(1);

    const { fields, licenceNumber } = fighter;
    await savePassport(server, { ...fields, licenceNumber, licenceValidUntil: inDays(server, 2) });
    expect(await warnings()).toHaveLength(1);
    server.clock.advance({ days: 4 });
    expect(await warnings()).toHaveLength(2);
  });
});
