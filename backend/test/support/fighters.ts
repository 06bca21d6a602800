import { randomInt } from 'node:crypto';

import { dayInUtc } from '@csm/contract/rules/expiry';
import sharp from 'sharp';

import { makeAccount, makeOperator } from './accounts';
import { ok, type Client } from './client';
import type { TestServer } from './server';

type Traits = Parameters<typeof makeAccount>[1];

/** The day that lies this many days from the server's today. */
export const inDays = (server: TestServer, days: number) =>
  dayInUtc(new Date(server.clock.now().getTime() + days * 86_400_000));

export const newLicence = () => `NL${randomInt(1e9, 1e10)}`;

export const gymFields = {
  name: 'Dockside Gym',
  address: 'Kade 4, Zaandam',
  contactEmail: 'desk@example.org',
};

export const person = { firstName: 'Yara', lastName: 'Stolwijk', birthDate: '1999-04-17', gender: 'f' };

export const fighterFields = { ...person, weightKg: 70.2, class: 'b' };

export type TestGym = Awaited<ReturnType<typeof makeGym>>;

/** The signed-in manager of a new gym. */
export async function makeGym(
  server: TestServer,
  { account, certifiedUntil, ...fields }: { account?: Traits; certifiedUntil?: string; name?: string } = {},
) {
  const manager = await makeAccount(server, { roles: ['gym_manager'], ...account });
  const { id } = await ok(manager.post('/gyms', { ...gymFields, ...fields }));
  if (certifiedUntil)
    await ok((await makeOperator(server)).put(`/operator/gyms/${id}/certification`, { certifiedUntil }));
  return Object.assign(manager, { gymId: id as string });
}

/** Adds or changes a passport, by default one that is in order for ten years. Answers its licence number. */
export async function savePassport(server: TestServer, changes: object = {}): Promise<string> {
  const passport = {
    ...person,
    licenceNumber: newLicence(),
    licenceValidUntil: inDays(server, 3650),
    medicalStatus: 'valid',
    ...changes,
  };
  return (await ok((await makeOperator(server)).post('/operator/passports', passport))).licenceNumber;
}

interface FighterTraits extends Partial<typeof fighterFields> {
  account?: Traits;
  /** The gym that confirms the fighter. */
  gym?: Client & { gymId: string };
  /** Changes to a passport that is in order, or null for none. */
  passport?: { licenceValidUntil?: string; medicalStatus?: string } | null;
}

export type TestFighter = Awaited<ReturnType<typeof makeFighter>>;

/** A signed-in fighter with a profile and a linked passport. */
export async function makeFighter(
  server: TestServer,
  { account, gym, passport = {}, ...changes }: FighterTraits = {},
) {
  const fields = { ...fighterFields, ...changes };
  const fighter = await makeAccount(server, { roles: ['fighter'], ...account });
  const licenceNumber = passport ? await savePassport(server, { ...fields, ...passport }) : '';
  const { id } = await ok(fighter.put('/fighter', { ...fields, licenceNumber, gymId: gym?.gymId }));
  if (gym) await ok(gym.post(`/gyms/${gym.gymId}/roster/${id}/confirm`));
  return Object.assign(fighter, { fighterId: id as string, licenceNumber, fields });
}

/** By default a ban since yesterday that has no end. */
export const addBan = async (
  server: TestServer,
  { licenceNumber }: { licenceNumber: string },
  changes: object = {},
) =>
  ok(
    (await makeOperator(server)).post('/operator/bans', {
      licenceNumber,
      from: inDays(server, -1),
      reason: 'Knockout',
      ...changes,
    }),
  );

export const blankPicture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Makes one photo the fighter's only one, and answers its address. */
export async function addPhoto(fighter: TestFighter): Promise<string> {
  const { url } = await ok(fighter.post('/fighter/photos', await blankPicture(40, 40).jpeg().toBuffer()));
  await ok(fighter.put('/fighter', { ...fighter.fields, photos: [url] }));
  return url;
}

export const uploadRegistry = async (server: TestServer, kind: string, file: string | Buffer, headers = {}) =>
  (await makeOperator(server)).post(`/operator/registry/${kind}`, Buffer.from(file), {
    'content-type': 'text/csv',
    ...headers,
  });

export const ownRecord = {
  date: '2020-02-02',
  opponentName: 'Ana Brink',
  eventName: 'Club night',
  result: 'win',
};
