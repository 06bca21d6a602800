import { makeOperator } from '../../support/accounts';
import { ok } from '../../support/client';
import { addBan, makeFighter, makeGym, person, uploadRegistry } from '../../support/fighters';
import { subject } from '../table';

const from = '2024-03-09';
const result = { date: from, opponent: 'Ana Brink', event: 'Club night', result: 'win', method: 'KO' };

export default subject(
  async (server) => {
    const { licenceNumber } = await makeFighter(server);
    const file = `licence_number,${Object.keys(result)}\n${licenceNumber},${Object.values(result)}`;
    await ok(uploadRegistry(server, 'results', file));
    const { results } = await addBan(server, { licenceNumber }, { from });
    return { by: await makeOperator(server), licenceNumber, resultId: results[0].id };
  },
  {
    'GET /operator/gyms': ['operator', 'same', ({ by }) => ({ by })],
    'PUT /operator/gyms/{id}/certification': [
      'operator',
      'same',
      async ({ by }, server) => ({
        by,
        params: [(await makeGym(server)).gymId],
        body: { certifiedUntil: from },
      }),
    ],
    'GET /operator/registry': ['operator', 'same', ({ by }) => ({ by })],
    'POST /operator/registry/{kind}': [
      'operator',
      'same',
      ({ by, licenceNumber }) => ({
        by,
        params: ['bans'],
        body: Buffer.from(`licence_number,from,to,reason\n${licenceNumber},${from},,Knockout\n`),
      }),
    ],
    'GET /operator/passports/{licenceNumber}': [
      'operator',
      'same',
      ({ by, licenceNumber }) => ({ by, params: [licenceNumber] }),
    ],
    'POST /operator/passports': [
      'operator',
      'same',
      ({ by, licenceNumber }) => ({
        by,
        body: { ...person, licenceNumber, licenceValidUntil: from, medicalStatus: 'valid' },
      }),
    ],
    'POST /operator/bans': [
      'operator',
      'same',
      ({ by, licenceNumber }) => ({ by, body: { licenceNumber, from } }),
    ],
    'PUT /operator/passports/{licenceNumber}/bans/{from}': [
      'operator',
      'same',
      ({ by, licenceNumber }) => ({ by, params: [licenceNumber, from], body: { from, reason: 'Injury' } }),
    ],
    'PUT /operator/passports/{licenceNumber}/results/{id}': [
      'operator',
      'same',
      ({ by, licenceNumber, resultId }) => ({
        by,
        params: [licenceNumber, resultId],
        body: { ...result, result: 'loss' },
      }),
    ],
    'DELETE /operator/passports/{licenceNumber}/results/{id}': [
      'operator',
      'same',
      ({ by, licenceNumber, resultId }) => ({ by, params: [licenceNumber, resultId] }),
    ],
    'DELETE /operator/passports/{licenceNumber}/bans/{from}': [
      'operator',
      'same',
      ({ by, licenceNumber }) => ({ by, params: [licenceNumber, from] }),
    ],
    'DELETE /operator/passports/{licenceNumber}/claim': [
      'operator',
      'same',
      ({ by, licenceNumber }) => ({ by, params: [licenceNumber] }),
    ],
  },
);
