import { addHours, addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { editMatch } from '../../services/board/save-match';
import { matchRow } from '../../services/board/read-matches';
import { editGym } from '../../services/gyms/save-gym';
import { makeAccount, makeOperator, PASSWORD } from '../support/accounts';
import { makeBout, makeEntry, pair, silentMp3 } from '../support/board';
import { ok, refusal } from '../support/client';
import { OPERATOR } from '../support/environment';
import { addPhoto, fighterFields, gymFields, makeFighter, makeGym } from '../support/fighters';
import { backdateGala, editGala, galaFields, makeApplicant, makeGala, makePromoter } from '../support/galas';
import { overlapping } from '../support/races';
import { useServer } from '../support/server';
import { linkIn } from '../support/smtp-sink';

const server = useServer();
const STALE = '409 saved_meanwhile';

async function newGala() {
  const promoter = await makePromoter(server);
  return { promoter, gala: await makeGala(server, promoter) };
}

describe('the board', () => {
  it('does not remove a fighter who was paired or confirmed after it was read', async () => {
    const { promoter, gala } = await newGala();
    const [red, blue] = [await makeEntry(server, gala), await makeEntry(server, gala)];
    const onBoard = async () =>
      (await ok(promoter.get(`/galas/${gala.id}/board`))).registrations.find(({ id }) => id === red.id);
    const remove = ({ version }) => refusal(promoter.post(`/registrations/${red.id}/remove`, { version }));

    const free = await onBoard();
    const bout = await ok(pair(promoter, red, blue));
    expect(await remove(free)).toBe(STALE);
    const paired = await onBoard();
    await ok(promoter.post(`/matches/${bout.id}/confirm`, { version: bout.version }));
    expect(await remove(paired)).toBe(STALE);
    expect((await ok(promoter.get(`/matches/${bout.id}`))).status).toBe('confirmed');
  });

  it('does not confirm a bout whose corner has another weight, but a new song changes nothing', async () => {
    const { promoter, gala } = await newGala();
    const { id, red } = await makeBout(server, promoter, gala);
    const seen = await ok(promoter.get(`/matches/${id}`));
    await ok(red.gym.post(`/registrations/${red.id}/song`, silentMp3()));
    expect(await ok(promoter.get(`/matches/${id}`))).toEqual(seen);

    await ok(promoter.put(`/registrations/${red.id}`, { ...seen.red, weightKg: 79 }));
    expect(await refusal(promoter.post(`/matches/${id}/confirm`, { version: seen.version }))).toBe(STALE);
  });
});

describe('a fighter’s older form', () => {
  it('neither deletes a new photo nor asks again to join a gym that removed them', async () => {
    const gym = await makeGym(server);
    const fighter = await makeFighter(server, { gym });
    const withoutPhoto = await ok(fighter.get('/fighter'));
    const photo = await addPhoto(fighter);
    expect(await refusal(fighter.put('/fighter', withoutPhoto))).toBe(STALE);

    const member = await ok(fighter.get('/fighter'));
    await ok(gym.delete(`/gyms/${gym.gymId}/roster/${fighter.fighterId}`));
    expect(await refusal(fighter.put('/fighter', member))).toBe(STALE);
    expect(await ok(fighter.get('/fighter'))).toMatchObject({ photos: [photo], gym: null });
  });

  it('that saw no profile does not overwrite a first save', async () => {
    const fighter = await makeAccount(server, { roles: ['fighter'] });
    await ok(fighter.put('/fighter', { ...fighterFields, version: 0 }));
    expect(await refusal(fighter.put('/fighter', { ...fighterFields, version: 0 }))).toBe(STALE);
  });
});

describe('the version is checked under the lock', () => {
  it('of a gym', async () => {
    const gym = await makeGym(server);
    const seen = await ok(gym.get(`/gyms/${gym.gymId}`));
    const second = overlapping(
      server.ctx,
      (tx) => editGym(tx, gym.gymId, { ...gymFields, name: 'First' }),
      () => gym.put(`/gyms/${gym.gymId}`, seen),
    );
    expect(await refusal(second)).toBe(STALE);
  });

  it('of a bout', async () => {
    const { promoter, gala } = await newGala();
    const bout = await matchRow(server.ctx, (await makeBout(server, promoter, gala)).id);
    const second = overlapping(
      server.ctx,
      (tx) => editMatch(tx, bout, { redRegId: bout.redRegId, blueRegId: bout.blueRegId, rounds: 5 }),
      () => promoter.post(`/matches/${bout.id}/confirm`, { version: bout.version }),
    );
    expect(await refusal(second)).toBe(STALE);
  });
});

describe('an applicant', () => {
  const OTHER_IBAN = 'DE89370400440532013000';
  const waiting = async (id: string) =>
    (await ok((await makeOperator(server)).get('/operator/promoters?limit=200'))).items.find(
      (item) => item.id === id,
    );

  it('is not approved with another IBAN than the operator saw, and an older form is not asked for a password', async () => {
    const [promoter, operator] = [await makeApplicant(server), await makeOperator(server)];
    const [card, form] = [await waiting(promoter.promoterId), await ok(promoter.get('/promoter'))];
    await ok(promoter.put('/promoter', { ...form, iban: OTHER_IBAN, password: PASSWORD }));

    expect(
      await refusal(operator.post(`/operator/promoters/${card.id}/approve`, { version: card.version })),
    ).toBe(STALE);
    expect(await refusal(promoter.put('/promoter', form))).toBe(STALE);
    expect(await waiting(card.id)).toMatchObject({ iban: OTHER_IBAN, approved: false });
  });

  it('who is refused is told why, once, and applies again by saving', async () => {
    const [promoter, operator] = [await makeApplicant(server), await makeOperator(server)];
    const path = `/operator/promoters/${promoter.promoterId}`;
    const applications = () => server.mail.to(OPERATOR).filter(({ text }) => text?.includes(promoter.email));
    await server.mailSent();
    const reason = 'The <b>IBAN</b> is not in your name.';
    await ok(operator.post(`${path}/refuse`, { reason }));
    await ok(operator.post(`${path}/refuse`));
    await server.mailSent();

    const [mail, ...more] = server.mail.to(promoter.email);
    expect(more).toEqual([]);
    expect(mail.text).toContain(reason);
    expect(mail.html).not.toContain('<b>IBAN');
    expect(linkIn(mail, '/promoter').pathname).toBe('/promoter/profile');
    expect(await waiting(promoter.promoterId)).toBeUndefined();
    expect(await refusal(promoter.post('/galas', galaFields(server.clock.now())))).toBe(
      '403 promoter_refused',
    );

    const profile = await ok(promoter.get('/promoter'));
    expect(profile).toMatchObject({ approved: false, refusalReason: reason });
    expect(await ok(promoter.put('/promoter', profile))).toMatchObject({ refusalReason: null });
    await server.mailSent();
    expect(applications()).toHaveLength(2);
    await ok(operator.post(`${path}/approve`, await waiting(promoter.promoterId)));
    expect(await refusal(operator.post(`${path}/refuse`))).toBe('409 promoter_approved');
  });
});

it('moving one switch leaves the other as it was set elsewhere', async () => {
  const person = await makeAccount(server);
  await ok(person.put('/me/notification-prefs/payment', { push: true, email: false }));
  expect(await ok(person.put('/me/notification-prefs/payment', { push: false }))).toMatchObject({
    push: false,
    email: false,
  });

  const gym = await makeGym(server);
  const path = `/gyms/${gym.gymId}/email-prefs`;
  await ok(gym.put(path, { newGala: false }));
  expect(await ok(gym.put(path, { fightersWanted: true }))).toEqual({ newGala: false, fightersWanted: true });
});

describe('a start that has passed', () => {
  it('is refused when it is new or changed', async () => {
    const { promoter, gala } = await newGala();
    const startsAt = addMinutes(server.clock.now(), -1).toISOString();
    const { status, body } = await editGala(promoter, gala.id, { startsAt });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['startsAt']]);
    expect(await refusal(promoter.post('/galas', galaFields(server.clock.now(), { startsAt })))).toBe(
      '422 start_passed',
    );
  });

  it('is refused when another time zone moves it there', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter, {
      startsAt: addHours(server.clock.now(), 2).toISOString(),
    });
    const moved = editGala(promoter, gala.id, { startsAt: gala.startsAtLocal, timeZone: 'Asia/Tokyo' });
    expect(await refusal(moved)).toBe('422 start_passed');
  });

  it('can be kept by a running gala, as a moment or as the wall clock', async () => {
    const { promoter, gala } = await newGala();
    await backdateGala(server, gala);
    const { startsAt, startsAtLocal } = await ok(editGala(promoter, gala.id, { city: 'Delft' }));
    expect(await ok(editGala(promoter, gala.id, { startsAt: startsAtLocal }))).toMatchObject({ startsAt });
  });
});
