import { existsSync } from 'node:fs';
import { basename } from 'node:path';

import { expect, it } from 'vitest';

import { uploadPath } from '../services/uploads/store-upload';
import { makeAccount, PASSWORD } from './support/accounts';
import { ok, refusal } from './support/client';
import {
  addPhoto,
  makeFighter,
  makeGym,
  ownRecord,
  uploadRegistry,
  type TestFighter,
} from './support/fighters';
import { useServer } from './support/server';

const server = useServer();

const addOfficial = ({ licenceNumber }: TestFighter) =>
  ok(
    uploadRegistry(
      server,
      'results',
      `licence_number,date,opponent,event,result,method\n${licenceNumber},2021-06-05,Bea Holt,Spring Cup,loss,Decision`,
    ),
  );

it('lets a fighter add, change and delete their own records', async () => {
  const fighter = await makeFighter(server);
  const { id } = await ok(fighter.post('/fighter/records', ownRecord));
  await ok(fighter.put(`/fighter/records/${id}`, { ...ownRecord, result: 'draw', method: 'Points' }));
  expect((await ok(fighter.get('/fighter/records'))).items).toEqual([
    { ...ownRecord, id, fighterId: fighter.fighterId, source: 'self', result: 'draw', method: 'Points' },
  ]);
  await ok(fighter.delete(`/fighter/records/${id}`));
  expect((await ok(fighter.get('/fighter/records'))).items).toEqual([]);
});

it('refuses a fight in the future, and a record before there is a profile', async () => {
  const fighter = await makeAccount(server, { roles: ['fighter'] });
  expect(await refusal(fighter.post('/fighter/records', { ...ownRecord, date: '2999-01-01' }))).toBe(
    '422 bad_input',
  );
  expect(await refusal(fighter.post('/fighter/records', ownRecord))).toBe('409 profile_needed');
});

it('lists official and own records together, newest first, page by page', async () => {
  const fighter = await makeFighter(server);
  await addOfficial(fighter);
  for (const date of ['2020-02-02', '2022-02-02'])
    await ok(fighter.post('/fighter/records', { ...ownRecord, date }));
  const first = await ok(fighter.get('/fighter/records?limit=2'));
  const second = await ok(fighter.get(`/fighter/records?limit=2&cursor=${first.next}`));
  expect([...first.items, ...second.items].map(({ date, source }) => `${date} ${source}`)).toEqual([
    '2022-02-02 self',
    '2021-06-05 official',
    '2020-02-02 self',
  ]);
  expect(second.next).toBeNull();
});

it('lets nobody change an official record, or another fighter’s', async () => {
  const [fighter, other] = [await makeFighter(server), await makeFighter(server)];
  await addOfficial(fighter);
  const [official] = (await ok(fighter.get('/fighter/records'))).items;
  for (const { id } of [official, await ok(other.post('/fighter/records', ownRecord))]) {
    expect(await refusal(fighter.put(`/fighter/records/${id}`, ownRecord))).toBe('404 not_found');
    expect(await refusal(fighter.delete(`/fighter/records/${id}`))).toBe('404 not_found');
  }
});

it('removes the profile, photos and own records with the account, and leaves the official ones', async () => {
  const gym = await makeGym(server);
  const fighter = await makeFighter(server, { gym });
  const photo = uploadPath(server.ctx, basename(await addPhoto(fighter)));
  await addOfficial(fighter);
  await ok(fighter.post('/fighter/records', ownRecord));
  expect(existsSync(photo)).toBe(true);

  await ok(fighter.delete('/me', { password: PASSWORD }));
  expect(existsSync(photo)).toBe(false);
  expect((await ok(gym.get(`/gyms/${gym.gymId}/roster`))).items).toEqual([]);
  expect(
    await server.ctx.db
      .selectFrom('ownRecords')
      .select('id')
      .where('fighterId', '=', fighter.fighterId)
      .execute(),
  ).toEqual([]);

  const returned = await makeAccount(server, { roles: ['fighter'] });
  await ok(returned.put('/fighter', { ...fighter.fields, licenceNumber: fighter.licenceNumber }));
  expect((await ok(returned.get('/fighter/records'))).items).toMatchObject([
    { source: 'official', opponentName: 'Bea Holt' },
  ]);
});
