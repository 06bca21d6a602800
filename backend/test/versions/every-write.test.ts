import { randomUUID } from 'node:crypto';

import { endpoints } from '@csm/contract/endpoints/all';
import type { EndpointWith } from '@csm/contract/endpoints/types';
import { expect, it } from 'vitest';

import { makeOperator } from '../support/accounts';
import { makeBout, makeEntry } from '../support/board';
import { ok, refusal, type Client } from '../support/client';
import { inDays, makeFighter, makeGym } from '../support/fighters';
import { makeApplicant, makeGala, makePromoter } from '../support/galas';
import { useServer } from '../support/server';
import { unversioned } from './unversioned';

const server = useServer();

interface Scene {
  /** Who makes the write, and the values of its path in order. */
  by: Client;
  params: string[];
  /** The record as its sender sees it. */
  read: () => Promise<any>;
  /** What someone else does to it meanwhile. */
  change: () => Promise<unknown>;
  /** Added to the record, which is sent as it was read. */
  body?: object;
}

/** A record that one person reads and saves at one path, on two devices. */
function savedAt(by: Client, path: string, changes: object, ...params: string[]): Scene {
  const read = () => ok(by.get(path));
  return { by, params, read, change: async () => ok(by.put(path, { ...(await read()), ...changes })) };
}

async function newGala() {
  const promoter = await makePromoter(server);
  return { promoter, gala: await makeGala(server, promoter) };
}

async function gala(): Promise<Scene> {
  const { promoter, gala } = await newGala();
  return savedAt(promoter, `/galas/${gala.id}`, { city: 'Delft' }, gala.id);
}

async function gym(): Promise<Scene> {
  const manager = await makeGym(server);
  return savedAt(manager, `/gyms/${manager.gymId}`, { name: 'Quayside Gym' }, manager.gymId);
}

async function applicant(): Promise<Scene> {
  const promoter = await makeApplicant(server);
  return savedAt(promoter, '/promoter', { accountHolder: 'Someone Else' }, promoter.promoterId);
}

async function bout(): Promise<Scene> {
  const { promoter, gala } = await newGala();
  const { id } = await makeBout(server, promoter, gala);
  return savedAt(promoter, `/matches/${id}`, { rounds: 5 }, id);
}

async function entry(sender: 'board' | 'gym'): Promise<Scene> {
  const { promoter, gala } = await newGala();
  const { id, gym } = await makeEntry(server, gala);
  return {
    ...savedAt(promoter, `/registrations/${id}`, { weightKg: 72 }, id),
    ...(sender === 'gym' && { by: gym }),
  };
}

async function member(state: 'pending' | 'active'): Promise<Scene> {
  const by = await makeGym(server);
  const fighter = await makeFighter(server, { gym: state === 'active' ? by : undefined });
  await ok(fighter.put('/fighter', { ...fighter.fields, gymId: by.gymId }));
  return {
    ...savedAt(fighter, '/fighter', { weightKg: 80 }, by.gymId, fighter.fighterId),
    by,
    read: async () => (await ok(by.get(`/gyms/${by.gymId}/roster`))).items[0] ?? {},
  };
}

const byOperator = async (scene: Promise<Scene>, body?: object): Promise<Scene> => ({
  ...(await scene),
  by: await makeOperator(server),
  body,
});

const scenes: Record<EndpointWith<{ versionOf: string }>, () => Promise<Scene>> = {
  'PUT /galas/:id': gala,
  'POST /galas/:id/cancel': gala,
  'PUT /gyms/:id': gym,
  'PUT /operator/gyms/:id/certification': () => byOperator(gym(), { certifiedUntil: inDays(server, 90) }),
  'PUT /promoter': applicant,
  'POST /operator/promoters/:id/approve': () => byOperator(applicant()),
  'POST /operator/promoters/:id/refuse': () => byOperator(applicant()),
  'PUT /fighter': async () =>
    savedAt(await makeFighter(server, { gym: await makeGym(server) }), '/fighter', { class: 'a' }),
  'POST /gyms/:id/roster/:fighterId/confirm': () => member('pending'),
  'POST /gyms/:id/roster/:fighterId/reject': () => member('pending'),
  'DELETE /gyms/:id/roster/:fighterId': () => member('active'),
  'PUT /matches/:id': bout,
  'POST /matches/:id/confirm': bout,
  'POST /matches/:id/cancel': bout,
  'PUT /registrations/:id': () => entry('board'),
  'POST /registrations/:id/remove': () => entry('board'),
  'POST /registrations/:id/withdraw': () => entry('gym'),
  async 'POST /registrations/:id/restore'() {
    const scene = await entry('gym');
    return { ...scene, change: () => ok(scene.by.post(`/registrations/${scene.params[0]}/withdraw`)) };
  },
};

it('every write takes a version and has a scene here, or says in unversioned.ts why it needs none', () => {
  const writes = Object.entries(endpoints).filter(([name]) => !name.startsWith('GET '));
  const named = (versioned: boolean) =>
    writes
      .filter(([, endpoint]) => 'versionOf' in endpoint === versioned)
      .map(([name]) => name)
      .sort();
  expect(Object.keys(scenes).sort()).toEqual(named(true));
  expect(Object.values(unversioned).flat().sort()).toEqual(named(false));
});

it.each(Object.entries(scenes))(
  '%s refuses a stale version, and takes the record as it is read',
  async (name, setUp) => {
    const { by, params, read, change, body } = await setUp();
    const [method, pattern] = name.split(' ');
    const values = [...params];
    const path = pattern.replace(/:\w+/g, () => values.shift()!);
    const send = (record: object, headers = {}) => by.send(method, path, { ...record, ...body }, headers);

    const older = await read();
    await change();
    const newer = await read();
    expect(newer.version).toBeGreaterThan(older.version);

    expect(await refusal(send(older))).toBe('409 saved_meanwhile');
    expect(await read()).toEqual(newer);

    // A repeat carries the version that its own first try has overtaken.
    const key = { 'idempotency-key': randomUUID() };
    expect(await ok(send(newer, key))).toEqual(await ok(send(newer, key)));
  },
);
