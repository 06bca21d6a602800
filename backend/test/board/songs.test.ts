import { readdir } from 'node:fs/promises';

import { beforeAll, describe, expect, it } from 'vitest';

import { uploadsFolder } from '../../services/uploads/store-upload';
import { makeBout, makeEntry, makeMatchmaker, silentMp3, type Entry } from '../support/board';
import { ok, refusal, type Client } from '../support/client';
import { makeGala, makePromoter } from '../support/galas';
import { useServer } from '../support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
let gala: { id: string };

beforeAll(async () => {
  promoter = await makePromoter(server);
  gala = await makeGala(server, promoter);
});

function box(type: string, content: string) {
  const size = Buffer.alloc(4);
  size.writeUInt32BE(8 + content.length);
  return Buffer.concat([size, Buffer.from(type + content, 'latin1')]);
}
const mp4 = (brand: string, tracks: string[]) =>
  Buffer.concat([
    box('ftyp', `${brand}\0\0\0\0isom`),
    ...tracks.map((kind) => box('hdlr', '\0'.repeat(8) + kind)),
  ]);

const songOf = ({ id }: Entry) => `/registrations/${id}/song`;
const upload = (person: Client, entry: Entry, file: Buffer) =>
  person.post(songOf(entry), file, { 'content-type': 'audio/mpeg' });
const storedFiles = async () => (await readdir(uploadsFolder(server.ctx.settings))).length;

describe('a walk-out song', () => {
  it('opens to the fighter, their gym and the gala, and not to the opponent', async () => {
    const { red, blue } = await makeBout(server, promoter, gala);
    expect((await ok(upload(red.fighter, red, silentMp3()))).songFormat).toBe('mp3');
    for (const person of [red.fighter, red.gym, promoter, await makeMatchmaker(server, gala)])
      expect(await ok(person.get(songOf(red)))).toEqual(silentMp3());
    for (const person of [blue.fighter, blue.gym]) {
      expect(await refusal(person.get(songOf(red)))).toBe('404 not_found');
      expect(await refusal(upload(person, red, silentMp3()))).toBe('404 not_found');
    }
    expect(await refusal(server.guest().get(songOf(red)))).toBe('401 not_signed_in');
  });

  it.each(['M4A ', 'mp42'])('may be an M4A of the brand %j, whatever type it claims', async (brand) => {
    const entry = await makeEntry(server, gala);
    await ok(upload(entry.gym, entry, mp4(brand, ['soun'])));
    expect((await entry.gym.get(songOf(entry))).headers.get('content-disposition')).toContain('.m4a');
  });

  it('may be an MP3 with a tag, and padding beyond it', async () => {
    const entry = await makeEntry(server, gala);
    const tag = Buffer.concat([Buffer.from('ID3\x03\0\0\0\0\x01\0'), Buffer.alloc(128 + 600)]);
    expect((await ok(upload(entry.gym, entry, Buffer.concat([tag, silentMp3()])))).songFormat).toBe('mp3');
  });

  it('is refused when it is something else or over 15 MB, and the earlier song stays', async () => {
    const entry = await makeEntry(server, gala);
    await ok(upload(entry.gym, entry, silentMp3(15 * 2 ** 20)));
    const page = '<!doctype html><script>alert(1)</script>';
    const others = [
      Buffer.alloc(0),
      Buffer.from(page),
      Buffer.from(`ID3${page}`),
      mp4('mp42', ['vide', 'soun']),
    ];
    for (const file of others) expect(await refusal(upload(entry.gym, entry, file))).toBe('422 not_a_song');

    const { status, body } = await upload(entry.gym, entry, silentMp3(15 * 2 ** 20 + 1));
    expect([status, body.message]).toEqual([413, 'This is too large. The limit is 15 MB.']);
    expect((await ok(entry.gym.get(songOf(entry)))).length).toBe(15 * 2 ** 20);
  });

  it('leaves no file behind when it is replaced or removed', async () => {
    const entry = await makeEntry(server, gala);
    await ok(upload(entry.fighter, entry, silentMp3()));
    const withSong = await storedFiles();
    await ok(upload(entry.gym, entry, silentMp3()));
    expect(await storedFiles()).toBe(withSong);
    expect((await ok(entry.fighter.delete(songOf(entry)))).songFormat).toBeNull();
    expect(await storedFiles()).toBe(withSong - 1);
  });
});
