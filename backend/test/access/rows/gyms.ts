import { ok } from '../../support/client';
import { gymFields, inDays, makeFighter, makeGym, person, savePassport } from '../../support/fighters';
import { subject } from '../table';

export default subject(
  async (server) => {
    const by = await makeGym(server, { certifiedUntil: inDays(server, 100) });
    const [member, applicant] = [await makeFighter(server, { gym: by }), await makeFighter(server)];
    await ok(applicant.put('/fighter', { ...applicant.fields, gymId: by.gymId }));
    return {
      gym: { by, params: [by.gymId] },
      member: { by, params: [by.gymId, member.fighterId] },
      applicant: { by, params: [by.gymId, applicant.fighterId] },
      licenceNumber: await savePassport(server),
    };
  },
  {
    'POST /gyms': [['gym_manager'], 'own', ({ gym }) => ({ ...gym, body: gymFields })],
    'GET /me/gyms': [['gym_manager'], 'own', ({ gym }) => gym],
    'GET /gyms/{id}': [['gym_manager'], 404, ({ gym }) => gym],
    'PUT /gyms/{id}': [['gym_manager'], 404, ({ gym }) => ({ ...gym, body: gymFields })],
    'GET /gyms/{id}/roster': [['gym_manager'], 404, ({ gym }) => gym],
    'POST /gyms/{id}/roster/{fighterId}/confirm': [['gym_manager'], 404, ({ applicant }) => applicant],
    'POST /gyms/{id}/roster/{fighterId}/reject': [['gym_manager'], 404, ({ applicant }) => applicant],
    'DELETE /gyms/{id}/roster/{fighterId}': [['gym_manager'], 404, ({ member }) => member],
    'GET /gyms/{id}/registry': [
      ['gym_manager'],
      404,
      ({ gym, licenceNumber }) => ({ ...gym, query: { licenceNumber } }),
    ],
    'POST /gyms/{id}/roster/import': [
      ['gym_manager'],
      404,
      ({ gym, licenceNumber }) => ({ ...gym, body: { licenceNumber, birthDate: person.birthDate } }),
    ],
    'POST /gyms/{id}/roster/refresh': [['gym_manager'], 404, ({ gym }) => gym],
  },
);
