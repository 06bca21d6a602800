import { beforeAll, describe, expect, it } from 'vitest';

import { makeOperator } from './support/accounts';
import { ok, refusal, type Client } from './support/client';
import { addBan, inDays, makeFighter, makeGym, uploadRegistry } from './support/fighters';
import { inboxOf } from './support/notifications';
import { useServer } from './support/server';

const server = useServer();
let operator: Client;
beforeAll(async () => void (operator = await makeOperator(server)));

describe('an official result', () => {
  const upload = (licence: string, ...dates: string[]) =>
    uploadRegistry(
      server,
      'results',
      [
        'licence_number,date,opponent,event,result,method',
        ...dates.map((date) => `${licence},${date},Bea Holt,Cup,win,KO`),
      ].join('\n'),
    );

  async function withResults(...dates: string[]) {
    const fighter = await makeFighter(server);
    await ok(upload(fighter.licenceNumber, ...dates));
    const passport = `/operator/passports/${fighter.licenceNumber}`;
    const [newest] = (await ok(operator.get(passport))).results;
    const records = async () => (await ok(fighter.get('/fighter/records'))).items;
    return { fighter, passport, newest, path: `${passport}/results/${newest.id}`, records };
  }

  it('is corrected in place, also its date and opponent', async () => {
    const { newest, path, records } = await withResults('2021-06-05');
    await ok(operator.put(path, { ...newest, date: '2021-05-06', opponent: 'Bea Holst', result: 'loss' }));
    expect(await records()).toMatchObject([
      { id: newest.id, date: '2021-05-06', opponentName: 'Bea Holst', result: 'loss', source: 'official' },
    ]);
  });

  it('is not corrected onto another, and is deleted under its own passport only', async () => {
    const { newest, path, records } = await withResults('2021-06-05', '2021-05-06');
    expect(await refusal(operator.put(path, { ...newest, date: '2021-05-06' }))).toBe('409 result_exists');
    const other = await withResults('2020-01-01');
    expect(await refusal(operator.delete(`${other.passport}/results/${newest.id}`))).toBe('404 not_found');
    await ok(operator.delete(path));
    expect(await records()).toMatchObject([{ date: '2021-05-06' }]);
  });

  it('cannot lie in the future, but one that is stored so can be put right', async () => {
    const { fighter, passport, newest, path } = await withResults('2021-06-05');
    expect(await upload(fighter.licenceNumber, '2020-01-01', '2062-06-05')).toMatchObject({
      status: 422,
      body: { message: 'Row 3, column date, “2062-06-05”: This date lies in the future.' },
    });
    expect((await operator.put(path, { ...newest, date: '2062-06-05' })).status).toBe(422);

    await server.ctx.db
      .updateTable('officialResults')
      .set({ date: '2062-06-05' })
      .where('id', '=', newest.id)
      .execute();
    expect((await ok(operator.get(passport))).results).toMatchObject([{ date: '2062-06-05' }]);
    expect((await ok(operator.put(path, newest))).results).toEqual([newest]);
  });
});

describe('a ban', () => {
  it('with a corrected first day leaves no old one, and the fighter hears of it once', async () => {
    const fighter = await makeFighter(server);
    await addBan(server, fighter, { from: inDays(server, -1) });
    const path = `/operator/passports/${fighter.licenceNumber}/bans/${inDays(server, -1)}`;
    const corrected = { from: inDays(server, 4), to: inDays(server, 30), reason: 'Cut' };
    await ok(operator.put(path, corrected));
    expect((await ok(fighter.get('/fighter/passport'))).bans).toEqual([{ ...corrected, active: false }]);
    await server.sweep();
    expect(await inboxOf(fighter, 'suspension')).toHaveLength(2);
    expect(await refusal(operator.put(path, corrected))).toBe('404 not_found');
  });

  it('is not corrected onto another, nor to end before it begins', async () => {
    const fighter = await makeFighter(server);
    const [first, second] = [inDays(server, 2), inDays(server, 9)];
    for (const from of [first, second]) await addBan(server, fighter, { from });
    const path = `/operator/passports/${fighter.licenceNumber}/bans/${first}`;
    expect(await refusal(operator.put(path, { from: second }))).toBe('409 ban_exists');
    expect((await operator.put(path, { from: first, to: inDays(server, 1) })).status).toBe(422);
    expect((await ok(fighter.get('/fighter/passport'))).bans).toMatchObject([
      { from: first },
      { from: second },
    ]);
  });
});

it('a certification is cleared, which closes the registry to that gym', async () => {
  const gym = await makeGym(server, { certifiedUntil: inDays(server, 100) });
  expect(
    await ok(operator.put(`/operator/gyms/${gym.gymId}/certification`, { certifiedUntil: null })),
  ).toMatchObject({
    certifiedUntil: null,
    certificationState: null,
  });
  const wish = { licenceNumber: 'NL1', birthDate: '2000-01-01' };
  expect(await refusal(gym.post(`/gyms/${gym.gymId}/roster/import`, wish))).toBe('403 not_certified');
});
