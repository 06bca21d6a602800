import { dayInUtc } from '@csm/contract/rules/expiry';

import { ok } from '../../backend/test/support/client';
import { fighterFields as yara, gymFields, newLicence } from '../../backend/test/support/fighters';
import type { Site } from './site';

export { newLicence, yara };

export const dayFromNow = (days: number) => dayInUtc(new Date(Date.now() + days * 86_400_000));

/** Adds or changes a passport of Yara's that is in order, and answers its licence number. */
export async function makePassport(site: Site, changes: object = {}): Promise<string> {
  const papers = { licenceNumber: newLicence(), licenceValidUntil: dayFromNow(400), medicalStatus: 'valid' };
  const operator = await site.operator();
  return (await ok(operator.post('/operator/passports', { ...yara, ...papers, ...changes }))).licenceNumber;
}

/** The manager of a gym whose name no other has. */
export async function makeGym(site: Site, certifiedUntil: string | null = null) {
  const manager = await site.makeAccount({ role: 'gym_manager', verified: false });
  const { id, name } = await ok(manager.post('/gyms', { ...gymFields, name: `Gym ${newLicence()}` }));
  await ok((await site.operator()).put(`/operator/gyms/${id}/certification`, { certifiedUntil }));
  return Object.assign(manager, { gymId: id as string, name: name as string });
}

/** A fighter with a linked passport, who has asked to join the gym if one is given. */
export async function makeFighter(site: Site, passport: object = {}, gym?: { gymId: string }) {
  const fighter = await site.makeAccount({ role: 'fighter', verified: false });
  const licenceNumber = await makePassport(site, passport);
  await ok(fighter.put('/fighter', { ...yara, licenceNumber, gymId: gym?.gymId }));
  return Object.assign(fighter, { licenceNumber });
}
