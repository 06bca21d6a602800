import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { memoryToScale } from '../services/uploads/picture-memory';
import { LARGE_JOB_BYTES, SMALL_JOB_BYTES } from '../support/heavy-work';
import { ok, refusal, type Client } from './support/client';
import { makePromoter } from './support/galas';
import { useServer } from './support/server';

const server = useServer();

const picture = (width: number, height: number, channels: 3 | 4 = 3) =>
  sharp({ create: { width, height, channels, background: '#0808' } });

async function arriving() {
  const { dataDir } = server.ctx.settings;
  return (await readdir(dataDir)).filter((folder) => existsSync(join(dataDir, folder, 'upload'))).length;
}

/** An upload that does not say how long it is. */
function startUpload({ url, headers }: Client) {
  const upload = request(`${url}/api/pictures`, { method: 'POST', headers });
  upload.on('error', () => undefined).write('x');
  return upload;
}

it('one account’s unfinished uploads take four places, hold up nobody else and leave nothing behind', async () => {
  const [slow, other] = [await makePromoter(server), await makePromoter(server)];
  const logo = await picture(40, 40).png().toBuffer();
  const unfinished = Array.from({ length: 70 }, () => startUpload(slow));
  await expect.poll(arriving, { timeout: 60_000 }).toBe(4);
  await ok(other.post('/pictures', logo));
  expect(await arriving()).toBeLessThanOrEqual(4);

  for (const upload of unfinished) upload.destroy();
  await ok(slow.post('/pictures', logo));
  await expect.poll(arriving, { timeout: 60_000 }).toBe(0);
});

it('an upload of unknown length is refused as soon as it passes the limit', async () => {
  const upload = startUpload(await makePromoter(server));
  upload.write(Buffer.alloc(10 * 2 ** 20));
  const [answer] = (await once(upload, 'response')) as [IncomingMessage];
  upload.destroy();
  expect(answer.statusCode).toBe(413);
});

it('pictures that are sent together are all stored', async () => {
  const promoter = await makePromoter(server);
  const poster = await picture(400, 600).jpeg({ progressive: true }).toBuffer();
  const stored = await Promise.all(Array.from({ length: 12 }, () => ok(promoter.post('/pictures', poster))));
  expect(new Set(stored.map(({ url }) => url)).size).toBe(12);
});

it('a picture that must be decoded whole is refused when that takes too much memory', async () => {
  const heavy = await picture(7000, 5000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  expect(await refusal((await makePromoter(server)).post('/pictures', heavy))).toBe('413 picture_too_heavy');
});

const sample = (channels: 3 | 4 = 3) => picture(64, 48, channels);

it.each([
  ['a camera’s JPEG', sample().jpeg({ chromaSubsampling: '4:4:4' }), 8160, 'small'],
  ['the app’s largest PNG', sample(4).png(), 1600, 'small'],
  ['a progressive JPEG', sample().jpeg({ progressive: true }), 8160, 'large'],
  ['a PNG', sample(4).png(), 8160, 'large'],
  ['a lossy WebP', sample().webp(), 8160, 'small'],
  ['a progressive JPEG in CMYK', sample().toColourspace('cmyk').jpeg({ progressive: true }), 8160, 'refused'],
  ['an interlaced PNG', sample(4).png({ progressive: true }), 8160, 'refused'],
  ['a lossless WebP', sample().webp({ lossless: true }), 8160, 'refused'],
])('%s is weighed by how it is decoded', async (_what, kind, width, lane) => {
  const file = await kind.toBuffer();
  const memory = memoryToScale(
    file,
    { ...(await sharp(file).metadata()), width, height: width * 0.75 },
    1600,
  );
  expect(memory > LARGE_JOB_BYTES ? 'refused' : memory > SMALL_JOB_BYTES ? 'large' : 'small').toBe(lane);
});
