import { roles } from '@csm/contract/schemas/codes';

import { makeBout, makeEntry, makeMatchmaker, silentMp3 } from '../../support/board';
import { ok } from '../../support/client';
import { makeFighter } from '../../support/fighters';
import { makeGala, makePromoter } from '../../support/galas';
import { subject } from '../table';

const BOARD = ['matchmaker', 'promoter'] as const;
const CORNER = ['fighter', 'gym_manager'] as const;
const terms = { category: 'kickboxing', class: 'c', weightKg: 71 };

export default subject(
  async (server) => {
    const promoter = await makePromoter(server);
    const { id: eventId } = await makeGala(server, promoter);
    const matchmaker = await makeMatchmaker(server, { id: eventId });
    const bout = await makeBout(server, matchmaker, { id: eventId });
    const entry = await makeEntry(server, { id: eventId }, { gym: bout.red.gym });
    await ok(entry.fighter.post(`/registrations/${entry.id}/song`, silentMp3()));
    return {
      eventId,
      bout,
      entry,
      onGala: { by: matchmaker, params: [eventId] },
      onBout: { by: matchmaker, params: [bout.id] },
      onEntry: { by: entry.gym, params: [entry.id] },
    };
  },
  {
    'GET /boards': [BOARD, 'own', ({ onGala }) => onGala],
    'GET /galas/{id}/board': [BOARD, 404, ({ onGala }) => onGala],
    'POST /galas/{id}/fighters-wanted': [BOARD, 404, ({ onGala }) => onGala],
    'GET /fighters-wanted': [['gym_manager'], 'same', ({ onEntry }) => onEntry],
    'GET /fighter/matches': [['fighter'], 'own', ({ bout }) => ({ by: bout.red.fighter })],
    'GET /gyms/{id}/matches': [
      ['gym_manager'],
      404,
      ({ entry }) => ({ by: entry.gym, params: [entry.gym.gymId] }),
    ],
    'GET /matches/{id}': [roles, 404, ({ onBout }) => onBout],
    'POST /matches': [
      BOARD,
      404,
      async ({ onGala, eventId, entry }, server) => ({
        ...onGala,
        body: { eventId, redRegId: entry.id, blueRegId: (await makeEntry(server, { id: eventId })).id },
      }),
    ],
    'PUT /matches/{id}': [
      BOARD,
      404,
      ({ onBout, bout }) => ({
        ...onBout,
        body: { redRegId: bout.red.id, blueRegId: bout.blue.id, rounds: 5 },
      }),
    ],
    'POST /matches/{id}/confirm': [BOARD, 404, ({ onBout }) => onBout],
    'POST /matches/{id}/cancel': [BOARD, 404, ({ onBout }) => onBout],
    'GET /registrations': [roles, 'own', ({ onEntry, eventId }) => ({ ...onEntry, query: { eventId } })],
    'GET /fighter/registrations': [['fighter'], 'own', ({ entry }) => ({ by: entry.fighter })],
    'POST /registrations': [
      ['gym_manager'],
      404,
      async ({ entry: { gym, body } }, server) => ({
        by: gym,
        body: { ...body, fighterId: (await makeFighter(server, { gym })).fighterId },
      }),
    ],
    'GET /registrations/{id}': [roles, 404, ({ onEntry }) => onEntry],
    'PUT /registrations/{id}': [
      BOARD,
      404,
      ({ onEntry, onGala }) => ({ ...onEntry, by: onGala.by, body: terms }),
    ],
    'POST /registrations/{id}/withdraw': [['gym_manager'], 404, ({ onEntry }) => onEntry],
    'POST /registrations/{id}/restore': [
      ['gym_manager'],
      404,
      async ({ onEntry, entry }) => {
        await ok(entry.gym.post(`/registrations/${entry.id}/withdraw`));
        return onEntry;
      },
    ],
    'POST /registrations/{id}/remove': [BOARD, 404, ({ onEntry, onGala }) => ({ ...onEntry, by: onGala.by })],
    'POST /registrations/{id}/song': [CORNER, 404, ({ onEntry }) => ({ ...onEntry, body: silentMp3() })],
    'DELETE /registrations/{id}/song': [CORNER, 404, ({ onEntry }) => onEntry],
    'GET /registrations/{id}/song': [roles, 404, ({ onEntry }) => onEntry],
  },
);
