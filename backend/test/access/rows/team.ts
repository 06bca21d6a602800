import { newAddress } from '../../support/accounts';
import { makeGala, makePromoter } from '../../support/galas';
import { makeMember } from '../../support/team';
import { subject } from '../table';

export default subject(
  async (server) => {
    const by = await makePromoter(server);
    return {
      by,
      gala: await makeGala(server, by),
      cashier: await makeMember(server, by.promoterId, 'cashier'),
    };
  },
  {
    'GET /promoter/team': [['promoter'], 'own', ({ by }) => ({ by })],
    'POST /promoter/team': [
      ['promoter'],
      'own',
      ({ by }) => ({ by, body: { email: newAddress(), role: 'manager' } }),
    ],
    'DELETE /promoter/team/{id}': [
      ['promoter'],
      404,
      ({ by, cashier }) => ({ by, params: [cashier.membershipId] }),
    ],
    'GET /me/promoters': [['promoter'], 'own', ({ cashier }) => ({ by: cashier })],
    'DELETE /me/promoters/{id}': [
      ['promoter'],
      404,
      ({ by, cashier }) => ({ by: cashier, params: [by.promoterId] }),
    ],
    'GET /galas/{id}/till': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id] })],
  },
);
