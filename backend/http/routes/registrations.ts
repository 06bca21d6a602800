import { extname } from 'node:path';

import type { Registration } from '@csm/contract/schemas/registrations';
import type { FastifyRequest } from 'fastify';

import type { RegistrationRow } from '../../database/tables/board';
import { ANY_RELATION, ownRegistration, type Relation } from '../../policies/board';
import { mustManageGym } from '../../policies/gyms';
import { editEntry } from '../../services/board/edit-entry';
import { enterFighter, restoreEntry } from '../../services/board/enter-fighter';
import { listRegistrations, readRegistration } from '../../services/board/read-registrations';
import { removeEntry, withdrawEntry } from '../../services/board/take-off-board';
import { removeSong, saveSong } from '../../services/board/walk-out-song';
import { uploadPath } from '../../services/uploads/store-upload';
import { notFound } from '../../support/refusal';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { sendStoredFile } from '../files';
import { receiveBytes } from '../uploads';

export const registrationRoutes: Routes = (api, ctx) => {
  async function change(
    request: FastifyRequest<{ Params: { id: string } }>,
    as: Relation[],
    work: (entry: RegistrationRow) => Promise<void>,
  ): Promise<Registration> {
    await work(await ownRegistration(ctx, actorOf(request), request.params.id, as));
    return readRegistration(ctx, actorOf(request), request.params.id);
  }

  route(api, 'GET /registrations', (request) => listRegistrations(ctx, actorOf(request), request.query));

  route(api, 'GET /fighter/registrations', (request) =>
    listRegistrations(ctx, actorOf(request), request.query, ['fighter']),
  );

  route(api, 'POST /registrations', async (request) => {
    await mustManageGym(ctx, actorOf(request), request.body.gymId);
    return readRegistration(ctx, actorOf(request), await enterFighter(ctx, request.body));
  });

  route(api, 'GET /registrations/:id', (request) =>
    readRegistration(ctx, actorOf(request), request.params.id),
  );

  route(api, 'PUT /registrations/:id', (request) =>
    change(request, ['board'], (entry) => editEntry(ctx, entry, request.body)),
  );

  route(api, 'POST /registrations/:id/withdraw', (request) =>
    change(request, ['gym'], (entry) => withdrawEntry(ctx, entry, request.body)),
  );

  route(api, 'POST /registrations/:id/restore', (request) =>
    change(request, ['gym'], (entry) => restoreEntry(ctx, entry, request.body)),
  );

  route(api, 'POST /registrations/:id/remove', (request) =>
    change(request, ['board'], (entry) => removeEntry(ctx, entry, request.body)),
  );

  route(api, 'POST /registrations/:id/song', (request) =>
    change(request, ['fighter', 'gym'], (entry) =>
      receiveBytes(ctx, request, (song) => saveSong(ctx, actorOf(request), entry, song), { parsed: false }),
    ),
  );

  route(api, 'DELETE /registrations/:id/song', (request) =>
    change(request, ['fighter', 'gym'], (entry) => removeSong(ctx, entry)),
  );

  route(api, 'GET /registrations/:id/song', async (request, reply) => {
    const { song } = await ownRegistration(ctx, actorOf(request), request.params.id, ANY_RELATION);
    if (!song) throw notFound();
    reply.header('content-disposition', `attachment; filename="walk-out${extname(song)}"`);
    return sendStoredFile(reply, uploadPath(ctx, song));
  });
};
