import { makeOperator } from '../../support/accounts';
import { ok } from '../../support/client';
import { galaFields, makeApplicant, makeGala, makePromoter, promoterFields } from '../../support/galas';
import { picture, subject } from '../table';

export default subject(
  async (server) => {
    const by = await makePromoter(server);
    return { by, gala: await makeGala(server, by) };
  },
  {
    'GET /health': ['public', 'same', ({ by }) => ({ by })],
    'GET /openapi.json': ['public', 'same', ({ by }) => ({ by })],
    'GET /events': ['public', 'same', ({ by }) => ({ by })],
    'GET /events/{id}': ['public', 'same', ({ by, gala }) => ({ by, params: [gala.id] })],
    'GET /galas': [['promoter'], 'own', ({ by }) => ({ by })],
    'POST /galas': [
      ['promoter'],
      'own',
      ({ by }, server) => ({ by, body: galaFields(server.clock.now(), { status: 'draft' }) }),
    ],
    'GET /galas/{id}': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id] })],
    'PUT /galas/{id}': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id], body: gala })],
    'POST /galas/{id}/cancel': [['promoter'], 404, ({ by, gala }) => ({ by, params: [gala.id] })],
    'GET /promoter': [['promoter'], 'own', ({ by }) => ({ by })],
    'PUT /promoter': [['promoter'], 'own', ({ by }) => ({ by, body: promoterFields })],
    'POST /pictures': [['promoter', 'gym_manager'], 'own', ({ by }) => ({ by, body: picture })],
    'GET /pictures/{name}': [
      'public',
      'same',
      async ({ by }) => ({ by, params: [(await ok(by.post('/pictures', picture))).url.split('/').at(-1)] }),
    ],
    'GET /operator/server': [
      'operator',
      'same',
      async (_scene, server) => ({ by: await makeOperator(server) }),
    ],
    'GET /operator/promoters': [
      'operator',
      'same',
      async (_scene, server) => ({ by: await makeOperator(server) }),
    ],
    'POST /operator/promoters/{id}/refuse': [
      'operator',
      'same',
      async (_scene, server) => ({
        by: await makeOperator(server),
        params: [(await makeApplicant(server)).promoterId],
      }),
    ],
    'POST /operator/promoters/{id}/approve': [
      'operator',
      'same',
      async ({ by }, server) => ({ by: await makeOperator(server), params: [by.promoterId] }),
    ],
  },
);
