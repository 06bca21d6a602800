import { existsSync } from 'node:fs';
import { basename } from 'node:path';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { uploadPath } from '../services/uploads/store-upload';
import { makeAccount, makeOperator } from './support/accounts';
import { makeEntry, makeMatchmaker } from './support/board';
import { ok, refusal, type Client } from './support/client';
import { addPhoto, blankPicture, fighterFields, makeFighter, makeGym } from './support/fighters';
import { makeGala, makePromoter } from './support/galas';
import { useServer } from './support/server';

const server = useServer();
const open = (caller: Client, url: string) => caller.get(url.replace('/api', ''));
const isStored = (url: string) => existsSync(uploadPath(server.ctx, basename(url)));

it('stores a photo square and without its location', async () => {
  const taken = await blankPicture(300, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(taken).metadata()).exif).toBeDefined();
  const fighter = await makeFighter(server);
  const { url } = await ok(fighter.post('/fighter/photos', taken));
  const stored = await sharp(await ok(open(fighter, url))).metadata();
  expect([stored.width, stored.height, stored.exif, stored.xmp]).toEqual([200, 200, undefined, undefined]);
});

it('refuses a file that is no picture, is cut short or is too large, whatever it claims', async () => {
  const fighter = await makeFighter(server);
  const send = (file: Buffer) =>
    refusal(fighter.post('/fighter/photos', file, { 'content-type': 'image/jpeg' }));
  const whole = await blankPicture(600, 600).jpeg().toBuffer();
  expect(await send(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).toBe('422 not_a_picture');
  expect(await send(Buffer.alloc(0))).toBe('422 not_a_picture');
  expect(await send(whole.subarray(0, whole.length / 2))).toBe('422 not_a_picture');
  expect(await send(await blankPicture(7100, 7100).jpeg().toBuffer())).toBe('413 too_large');
  expect(await send(Buffer.alloc(10 * 2 ** 20 + 1))).toBe('413 too_large');
});

it('keeps up to six in their order, and deletes the file of one that is taken off', async () => {
  const fighter = await makeFighter(server);
  const picture = await blankPicture(40, 40).jpeg().toBuffer();
  const urls: string[] = [];
  for (let count = 0; count < 7; count++) urls.push((await ok(fighter.post('/fighter/photos', picture))).url);
  const save = (photos: string[]) => fighter.put('/fighter', { ...fighterFields, photos });

  expect((await save(urls)).body.fields).toEqual({ photos: 'Choose at most 6.' });
  expect((await ok(save(urls.slice(0, 6)))).photos).toEqual(urls.slice(0, 6));
  expect((await ok(save([urls[2], urls[0]]))).photos).toEqual([urls[2], urls[0]]);
  expect(urls.slice(0, 3).map(isStored)).toEqual([true, false, true]);
  expect((await ok(fighter.put('/fighter', fighterFields))).photos).toHaveLength(2);
});

it('does not let a fighter put someone else’s photo on their profile', async () => {
  const url = await addPhoto(await makeFighter(server));
  const other = await makeFighter(server);
  expect(await refusal(other.put('/fighter', { ...fighterFields, photos: [url] }))).toBe('422 picture_gone');
});

it('shows a photo to the fighter, their gym and the galas that they entered, and to nobody else', async () => {
  const [gym, promoter, otherPromoter] = await Promise.all([
    makeGym(server),
    makePromoter(server),
    makePromoter(server),
  ]);
  const [gala, otherGala] = [await makeGala(server, promoter), await makeGala(server, promoter)];
  const fighter = await makeFighter(server, { gym });
  const url = await addPhoto(fighter);
  const statuses = (...callers: Client[]) =>
    Promise.all(callers.map(async (caller) => (await open(caller, url)).status));

  expect(await statuses(fighter, gym, promoter)).toEqual([200, 200, 404]);
  await makeEntry(server, gala, { gym, fighter });
  expect(await statuses(promoter, await makeMatchmaker(server, gala))).toEqual([200, 200]);
  const strangers = [
    otherPromoter,
    await makeMatchmaker(server, otherGala),
    await makeGym(server),
    await makeAccount(server),
    await makeOperator(server),
  ];
  expect(await statuses(server.guest(), ...strangers)).toEqual([401, 404, 404, 404, 404, 404]);
  expect((await server.guest().get(`/pictures/${basename(url)}`)).status).toBe(404);

  await ok(gym.delete(`/gyms/${gym.gymId}/roster/${fighter.fighterId}`));
  expect(await statuses(gym)).toEqual([404]);
});
