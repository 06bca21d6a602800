import { makeAccount } from '../../support/accounts';
import { ok } from '../../support/client';
import { makeGala, makePromoter } from '../../support/galas';
import { confirmToken, orderFields, paidOrder, placeOrder } from '../../support/orders';
import { subject } from '../table';

export default subject(
  async (server) => {
    const [by, buyer] = [await makePromoter(server), await makeAccount(server)];
    const gala = await makeGala(server, by);
    const [paid, pending] = [await paidOrder(buyer, by, gala), await placeOrder(server, gala)];
    await ok(by.post(`/orders/${paid.id}/refund`, { amountCents: 1000 }));
    return { by, buyer, gala, paid, pending };
  },
  {
    'POST /orders': ['optional', 'same', ({ buyer, gala }) => ({ by: buyer, body: orderFields(gala) })],
    'GET /orders/{id}': ['optional', 404, ({ buyer, paid }) => ({ by: buyer, params: [paid.id] })],
    'POST /orders/{id}/confirm': [
      'public',
      'same',
      async ({ by, buyer, gala }, server) => {
        await ok(by.put(`/galas/${gala.id}/holds`, { confirmByMail: true }));
        const order = await placeOrder(server, gala);
        return { by: buyer, params: [order.id], body: { token: await confirmToken(server, order) } };
      },
    ],
    'GET /me/orders': ['account', 'own', ({ buyer }) => ({ by: buyer })],
    'GET /orders': [['promoter'], 'own', ({ by }) => ({ by })],
    'GET /promoter/owed': [['promoter'], 'own', ({ by }) => ({ by })],
    'POST /orders/{id}/payments': [
      ['promoter'],
      404,
      ({ by, pending }) => ({ by, params: [pending.id], body: { amountCents: 6000 } }),
    ],
    'GET /promoter/owed.csv': [['promoter'], 'own', ({ by }) => ({ by })],
    'POST /orders/{id}/payments/{paymentId}/reverse': [
      ['promoter'],
      404,
      ({ by, paid }) => ({ by, params: [paid.id, paid.payments[0].id], body: { reason: 'Typing error' } }),
    ],
    'POST /orders/{id}/tickets/{ticketId}/void': [
      ['promoter'],
      404,
      ({ by, paid }) => ({ by, params: [paid.id, paid.tickets[0].id] }),
    ],
    'POST /orders/{id}/repayments/undo': [
      ['promoter'],
      404,
      async ({ by, paid }) => {
        const body = { amountCents: 1000 };
        await ok(by.post(`/orders/${paid.id}/repayments`, body));
        return { by, params: [paid.id], body };
      },
    ],
    'POST /orders/{id}/refund': [
      ['promoter'],
      404,
      ({ by, paid }) => ({ by, params: [paid.id], body: { amountCents: 5000 } }),
    ],
    'POST /orders/{id}/repayments': [
      ['promoter'],
      404,
      ({ by, paid }) => ({ by, params: [paid.id], body: { amountCents: 1000 } }),
    ],
    'POST /orders/{id}/cancel': [['promoter'], 404, ({ by, paid }) => ({ by, params: [paid.id] })],
    'POST /orders/{id}/extend': [
      ['promoter'],
      404,
      ({ by, pending }) => ({ by, params: [pending.id], body: { days: 1 } }),
    ],
    'POST /orders/{id}/resend': [['promoter'], 404, ({ by, paid }) => ({ by, params: [paid.id] })],
    'GET /events/{id}/link-code': [
      'public',
      'same',
      ({ by, gala }) => ({ by, params: [gala.id], query: { code: 'AB12' } }),
    ],
    'POST /orders/payments': [
      ['promoter'],
      404,
      ({ by, pending }) => ({ by, body: { orderIds: [pending.id] } }),
    ],
    'POST /orders/cancellations': [
      ['promoter'],
      404,
      ({ by, pending }) => ({ by, body: { orderIds: [pending.id] } }),
    ],
    'POST /galas/{id}/cancel-unpaid': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id] })],
    'POST /galas/{id}/expire-unpaid': [
      ['promoter'],
      404,
      async ({ by, gala }, { ctx }) => {
        const started = ctx.db.updateTable('events').set({ startsAt: ctx.clock.now() });
        await started.where('id', '=', gala.id).execute();
        return { by, params: [gala.id] };
      },
    ],
    'GET /galas/{id}/holds': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id] })],
    'PUT /galas/{id}/holds': [
      ['promoter'],
      404,
      ({ by, gala }) => ({ by, params: [gala.id], body: { confirmByMail: true } }),
    ],
    'POST /galas/{id}/holds/{origin}/cancel': [
      ['promoter'],
      404,
      async ({ by, gala }) => {
        const { origins } = await ok(by.get(`/galas/${gala.id}/holds`));
        return { by, params: [gala.id, origins[0].origin], body: {} };
      },
    ],
    'POST /galas/{id}/sales': [
      ['promoter'],
      404,
      ({ by, gala }) => ({ by, params: [gala.id], body: { lines: orderFields(gala).lines, method: 'cash' } }),
    ],
    'GET /galas/{id}/orders/{number}': [
      ['promoter'],
      404,
      ({ by, gala, pending }) => ({ by, params: [gala.id, pending.number] }),
    ],
  },
);
