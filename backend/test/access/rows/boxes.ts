import { PASSWORD } from '../../support/accounts';
import { ok, type Client } from '../../support/client';
import { makeGym } from '../../support/fighters';
import { makeGala, makePromoter, promoterFields } from '../../support/galas';
import { paidOrder } from '../../support/orders';
import { camt, PAYER_IBAN, uploadStatement } from '../../support/statements';
import { subject } from '../table';

async function ownStatement({ by }: { by: Client }) {
  await ok(by.put('/promoter', { ...promoterFields, iban: PAYER_IBAN, password: PASSWORD }));
  return { by, body: Buffer.from(camt([{}], { iban: PAYER_IBAN })) };
}

const latestCreditOf = async (by: Client): Promise<string> =>
  (await ok(by.get('/promoter/credits'))).items[0].id;

export default subject(
  async (server) => {
    const by = await makePromoter(server);
    const gala = await makeGala(server, by);
    const order = await paidOrder(server, by, gala);
    await ok(uploadStatement(by, camt([{ text: 'sponsor' }])));
    return { by, gala, order, creditId: await latestCreditOf(by) };
  },
  {
    'GET /galas/{id}/boxes': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id] })],
    'PATCH /galas/{id}/boxes/{ticketTypeId}': [
      ['promoter'],
      404,
      ({ by, gala }) => ({ by, params: [gala.id, gala.ticketTypes[0].id], body: { paused: true } }),
    ],
    'GET /galas/{id}/report': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id] })],
    'GET /gyms/{id}/commission': [
      ['gym_manager'],
      404,
      (_scene, server) => makeGym(server).then((by) => ({ by, params: [by.gymId] })),
    ],
    'POST /promoter/statements': [['promoter'], 422, ownStatement],
    'POST /promoter/statements/preview': [['promoter'], 422, ownStatement],
    'GET /promoter/credits': [['promoter'], 'own', ({ by }) => ({ by })],
    'POST /promoter/credits/{id}/assign': [
      ['promoter'],
      404,
      ({ by, creditId, order }) => ({ by, params: [creditId], body: { orderId: order.id } }),
    ],
    'POST /promoter/credits/{id}/dismiss': [
      ['promoter'],
      404,
      ({ by, creditId }) => ({ by, params: [creditId] }),
    ],
    'POST /promoter/credits/{id}/separate': [
      ['promoter'],
      404,
      async ({ by }) => {
        await ok(uploadStatement(by, camt([{ text: 'our sponsor' }])));
        return { by, params: [await latestCreditOf(by)] };
      },
    ],
    'POST /promoter/credits/{id}/take-back': [
      ['promoter'],
      404,
      async ({ by }) => {
        await ok(uploadStatement(by, camt([{ text: 'advert' }])));
        const creditId = await latestCreditOf(by);
        await ok(uploadStatement(by, camt([{ direction: 'DBIT', reversal: true }])));
        return { by, params: [await latestCreditOf(by)], body: { creditId } };
      },
    ],
    'POST /promoter/credits/{id}/reopen': [
      ['promoter'],
      404,
      async ({ by, creditId }) => {
        await ok(by.post(`/promoter/credits/${creditId}/dismiss`));
        return { by, params: [creditId] };
      },
    ],
    'POST /promoter/scanner-code': [['promoter'], 'own', ({ by }) => ({ by })],
    'POST /orders/{id}/tickets/{ticketId}/admit': [
      ['promoter'],
      404,
      ({ by, order }) => ({ by, params: [order.id, order.tickets[0].id] }),
    ],
    // The scanner code in the body is the door's sign-in, whoever sends it.
    'POST /door/galas': ['public', 'same', ({ by }) => ({ by, body: { scannerCode: by.scannerCode } })],
    'POST /door/scans': [
      'public',
      'same',
      ({ by, gala, order }) => ({
        by,
        body: {
          scannerCode: by.scannerCode,
          eventId: gala.id,
          ticketCode: order.tickets[0].code,
          scanId: '1',
        },
      }),
    ],
  },
);
