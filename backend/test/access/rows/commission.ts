import { makeEntry } from '../../support/board';
import { ok } from '../../support/client';
import { makeGala, makePromoter } from '../../support/galas';
import { paidOrder } from '../../support/orders';
import { subject } from '../table';

const body = { amountCents: 600 };

export default subject(
  async (server) => {
    const by = await makePromoter(server);
    const gala = await makeGala(server, by);
    const { gym, linkCode } = await makeEntry(server, gala);
    await paidOrder(server, by, gala, { fighterLinkCode: linkCode });
    return { by, gym, eventId: gala.id as string, params: [gala.id, gym.gymId] as string[] };
  },
  {
    'GET /galas/{id}/commission/{gymId}/statement': [['promoter'], 404, ({ by, params }) => ({ by, params })],
    'POST /galas/{id}/commission/{gymId}/payouts': [
      ['promoter'],
      404,
      ({ by, params }) => ({ by, params, body }),
    ],
    'POST /galas/{id}/commission/{gymId}/payouts/{payoutId}/undo': [
      ['promoter'],
      404,
      async ({ by, gym, eventId, params }) => {
        const { payouts } = await ok(by.post(`/galas/${eventId}/commission/${gym.gymId}/payouts`, body));
        return { by, params: [...params, payouts[0].id] };
      },
    ],
    'GET /gyms/{id}/commission/{eventId}/statement': [
      ['gym_manager'],
      404,
      ({ gym, eventId }) => ({ by: gym, params: [gym.gymId, eventId] }),
    ],
  },
);
