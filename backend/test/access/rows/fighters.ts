import { ok } from '../../support/client';
import { fighterFields, makeFighter } from '../../support/fighters';
import { picture, subject } from '../table';

const body = { date: '2024-03-09', opponentName: 'Mila Dorrestein', eventName: 'Polder Cup', result: 'win' };

export default subject(
  async (server) => {
    const by = await makeFighter(server);
    return { by, record: await ok(by.post('/fighter/records', body)) };
  },
  {
    'GET /fighter': [['fighter'], 'own', ({ by }) => ({ by })],
    'PUT /fighter': [['fighter'], 'own', ({ by }) => ({ by, body: fighterFields })],
    'GET /fighter/passport': [['fighter'], 'own', ({ by }) => ({ by })],
    'POST /fighter/photos': [['fighter'], 'own', ({ by }) => ({ by, body: picture })],
    'GET /photos/{name}': [
      'account',
      404,
      async ({ by }) => {
        const { url } = await ok(by.post('/fighter/photos', picture));
        await ok(by.put('/fighter', { ...fighterFields, photos: [url] }));
        return { by, params: [url.split('/').at(-1)] };
      },
    ],
    'GET /fighter/records': [['fighter'], 'own', ({ by }) => ({ by })],
    'POST /fighter/records': [['fighter'], 'own', ({ by }) => ({ by, body })],
    'PUT /fighter/records/{id}': [['fighter'], 404, ({ by, record }) => ({ by, params: [record.id], body })],
    'DELETE /fighter/records/{id}': [['fighter'], 404, ({ by, record }) => ({ by, params: [record.id] })],
    'GET /gyms': [['fighter'], 'same', ({ by }) => ({ by })],
  },
);
