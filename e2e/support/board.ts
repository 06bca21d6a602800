import { ok } from '../../backend/test/support/client';
import { gymFields, newLicence } from '../../backend/test/support/fighters';
import { galaFields, promoterFields } from '../../backend/test/support/galas';
import type { Site } from './site';

const passport = {
  birthDate: '2000-03-09',
  gender: 'm',
  licenceValidUntil: '2099-01-01',
  medicalStatus: 'valid',
};

/** A published gala of its own, with a gym and the calls that fill its board. */
export async function stageGala(site: Site, name: string) {
  const [promoter, coach, operator] = await Promise.all([
    site.makeAccount({ role: 'promoter' }),
    site.makeAccount({ role: 'gym_manager' }),
    site.operator(),
  ]);
  await ok(promoter.put('/promoter', promoterFields));
  const gala = await ok(
    promoter.post('/galas', galaFields(new Date(), { name, categories: ['kickboxing', 'mma'] })),
  );
  const { id: gymId } = await ok(coach.post('/gyms', gymFields));

  async function savePassport(fullName: string, changes: object = {}) {
    const [firstName, lastName] = fullName.split(' ');
    const fields = { ...passport, firstName, lastName, licenceNumber: newLicence(), ...changes };
    await ok(operator.post('/operator/passports', fields));
    return fields;
  }

  /** From the registry, and so without an account, a class or a weight. */
  async function importFighter(fullName: string) {
    await ok(operator.put(`/operator/gyms/${gymId}/certification`, { certifiedUntil: '2099-01-01' }));
    await ok(coach.post(`/gyms/${gymId}/roster/import`, await savePassport(fullName)));
  }

  /** With an account and a passport, on the gym's roster. */
  async function addFighter(fullName: string, weightKg = 70, changes: object = {}) {
    const fields = await savePassport(fullName, { weightKg, class: 'b', ...changes });
    const fighter = await site.makeAccount({ role: 'fighter', verified: false });
    const { id } = await ok(fighter.put('/fighter', { ...fields, gymId }));
    await ok(coach.post(`/gyms/${gymId}/roster/${id}/confirm`));
    return Object.assign(fighter, { fighterId: id as string, fields });
  }

  async function enter(...details: Parameters<typeof addFighter>) {
    const fighter = await addFighter(...details);
    const terms = { category: 'kickboxing', ...fighter.fields, fighterId: fighter.fighterId };
    const { id, linkCode } = await ok(coach.post('/registrations', { ...terms, eventId: gala.id, gymId }));
    return { id: id as string, linkCode: linkCode as string, fighter };
  }

  const pair = (red: { id: string }, blue: { id: string }) =>
    ok(promoter.post('/matches', { eventId: gala.id, redRegId: red.id, blueRegId: blue.id }));

  const ban = ({ fields }: { fields: { licenceNumber: string } }, from = '2020-01-01') =>
    ok(
      operator.post('/operator/bans', {
        licenceNumber: fields.licenceNumber,
        from,
        reason: 'Knockout',
      }),
    );

  return { promoter, coach, gala, importFighter, addFighter, enter, pair, ban };
}
