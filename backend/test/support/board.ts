import { makeAccount } from './accounts';
import { ok, type Client } from './client';
import { makeFighter, makeGym, type TestFighter, type TestGym } from './fighters';
import type { TestServer } from './server';

interface EntryTraits {
  gym?: TestGym;
  /** One who is on `gym`'s roster. */
  fighter?: TestFighter;
  category?: string;
  class?: string;
  weightKg?: number;
}

/** A C-class kickboxer of 70 kg, entered by their gym. Both are new unless given. */
export async function makeEntry(
  server: TestServer,
  gala: { id: string },
  { gym: givenGym, fighter: givenFighter, ...terms }: EntryTraits = {},
) {
  const gym = givenGym ?? (await makeGym(server));
  const fighter = givenFighter ?? (await makeFighter(server, { gym }));
  const fields = { eventId: gala.id, gymId: gym.gymId, fighterId: fighter.fighterId };
  const body = { ...fields, category: 'kickboxing', class: 'c', weightKg: 70, ...terms };
  const { id, linkCode } = await ok(gym.post('/registrations', body));
  return { id: id as string, linkCode: linkCode as string, gym, fighter, body };
}
export type Entry = Awaited<ReturnType<typeof makeEntry>>;

export const pair = (matchmaker: Client, red: Entry, blue: Entry, terms: object = {}) =>
  matchmaker.post('/matches', { eventId: red.body.eventId, redRegId: red.id, blueRegId: blue.id, ...terms });

/** A proposed bout, or a confirmed one, between two new entries. `matchmaker` may be the gala's promoter. */
export async function makeBout(
  server: TestServer,
  matchmaker: Client,
  gala: { id: string },
  traits: { red?: EntryTraits; blue?: EntryTraits; confirmed?: boolean } = {},
) {
  const red = await makeEntry(server, gala, traits.red);
  const blue = await makeEntry(server, gala, traits.blue);
  const { id } = await ok(pair(matchmaker, red, blue));
  if (traits.confirmed) await ok(matchmaker.post(`/matches/${id}/confirm`));
  return { id: id as string, red, blue };
}

/** A matchmaker who has accepted an invitation to the gala's board. */
export async function makeMatchmaker(server: TestServer, gala: { id: string }) {
  const person = await makeAccount(server, { roles: ['matchmaker'] });
  await server.ctx.db
    .insertInto('memberships')
    .values({
      role: 'matchmaker',
      eventId: gala.id,
      userId: person.id,
      inviteEmail: person.email,
      state: 'accepted',
      createdAt: server.clock.now(),
    })
    .execute();
  return person;
}

/** Frames of silence at 128 kbit/s, each 417 bytes long. */
export const silentMp3 = (bytes = 4170) =>
  Buffer.alloc(bytes, Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0x00]), Buffer.alloc(413)]));
