import { makeOperator } from '../../support/accounts';
import { addBan, makeFighter, makeGym, person } from '../../support/fighters';
import { subject } from '../table';

const from = '2024-03-09';

export default subject(
  async (server) => {
    const { licenceNumber } = await makeFighter(server);
    await addBan(server, { licenceNumber }, { from });
    return { by: await makeOperator(server), licenceNumber };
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
