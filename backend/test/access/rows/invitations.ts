import { makeAccount, newAddress } from '../../support/accounts';
import { ok } from '../../support/client';
import { makeGym } from '../../support/fighters';
import { makeGala, makePromoter } from '../../support/galas';
import { invitationToken } from '../../support/invitations';
import { subject } from '../table';

const body = { email: newAddress() };

export default subject(
  async (server) => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter);
    const [gym, coach] = [await makeGym(server), await makeAccount(server)];
    const { membership, token } = await invitationToken(
      server,
      gym,
      `/gyms/${gym.gymId}/managers`,
      coach.email,
    );
    return { promoter, gala, gym, coach, membership, token };
  },
  {
    'GET /gyms/{id}/managers': [['gym_manager'], 404, ({ gym }) => ({ by: gym, params: [gym.gymId] })],
    'POST /gyms/{id}/managers': [['gym_manager'], 404, ({ gym }) => ({ by: gym, params: [gym.gymId], body })],
    'DELETE /gyms/{id}/managers/{membershipId}': [
      ['gym_manager'],
      404,
      ({ gym, membership }) => ({ by: gym, params: [gym.gymId, membership.id] }),
    ],
    'GET /gyms/{id}/email-prefs': [['gym_manager'], 404, ({ gym }) => ({ by: gym, params: [gym.gymId] })],
    'PUT /gyms/{id}/email-prefs': [
      ['gym_manager'],
      404,
      ({ gym }) => ({ by: gym, params: [gym.gymId], body: { newGala: false, fightersWanted: true } }),
    ],
    'GET /galas/{id}/matchmakers': [
      ['promoter'],
      404,
      ({ promoter, gala }) => ({ by: promoter, params: [gala.id] }),
    ],
    'POST /galas/{id}/matchmakers': [
      ['promoter'],
      404,
      ({ promoter, gala }) => ({ by: promoter, params: [gala.id], body }),
    ],
    'DELETE /galas/{id}/matchmakers/{membershipId}': [
      ['promoter'],
      404,
      async ({ promoter, gala }) => ({
        by: promoter,
        params: [gala.id, (await ok(promoter.post(`/galas/${gala.id}/matchmakers`, body))).id],
      }),
    ],
    'POST /invitations/preview': ['account', 'same', ({ coach, token }) => ({ by: coach, body: { token } })],
    'POST /invitations/accept': ['account', 422, ({ coach, token }) => ({ by: coach, body: { token } })],
  },
);
