import { makeAccount } from '../../support/accounts';
import { ok } from '../../support/client';
import { makeGala, makePromoter } from '../../support/galas';
import { paidOrder } from '../../support/orders';
import { subject } from '../table';

export default subject(
  async (server) => {
    const [by, buyer] = [await makePromoter(server), await makeAccount(server)];
    const gala = await makeGala(server, by);
    const order = await paidOrder(buyer, by, gala);
    await ok(by.post(`/orders/${order.id}/refund`, { amountCents: 500 }));
    return { by, buyer, gala, order };
  },
  {
    'GET /orders/{id}/invoice': ['optional', 404, ({ buyer, order }) => ({ by: buyer, params: [order.id] })],
    'GET /orders/{id}/credit-note': ['optional', 404, ({ by, order }) => ({ by, params: [order.id] })],
    'GET /orders/{id}/billing': ['account', 404, ({ by, order }) => ({ by, params: [order.id] })],
    'PUT /orders/{id}/billing': [
      'account',
      404,
      ({ by, order }) => ({
        by,
        params: [order.id],
        body: { company: 'Kadewerk BV', address: 'Maaskade 12' },
      }),
    ],
    'DELETE /orders/{id}/billing': [
      'account',
      404,
      ({ buyer, order }) => ({ by: buyer, params: [order.id] }),
    ],
    'GET /galas/{id}/downloads': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id] })],
    'GET /galas/{id}/downloads/{name}': [
      ['promoter'],
      404,
      ({ by, gala }) => ({ by, params: [gala.id, 'attendance.csv'] }),
    ],
  },
);
