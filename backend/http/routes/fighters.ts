import type { FastifyRequest } from 'fastify';

import { fighterOf, mustSeePhoto, ownFighter } from '../../policies/fighters';
import { uploadPhoto } from '../../services/fighters/photos';
import { readPassport } from '../../services/fighters/read-passport';
import { readProfile } from '../../services/fighters/read-profile';
import { addRecord, deleteRecord, editRecord, listRecords } from '../../services/fighters/records';
import { saveProfile } from '../../services/fighters/save-profile';
import { uploadPath } from '../../services/uploads/store-upload';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { sendStoredFile } from '../files';
import { receiveFile } from '../uploads';

export const fighterRoutes: Routes = (api, ctx) => {
  const ownId = async (request: FastifyRequest): Promise<string> =>
    (await ownFighter(ctx, actorOf(request))).id;

  route(api, 'GET /fighter', (request) => readProfile(ctx, actorOf(request).id));

  route(api, 'PUT /fighter', (request) => saveProfile(ctx, actorOf(request), request.body));

  route(api, 'GET /fighter/passport', async (request) =>
    readPassport(ctx, await fighterOf(ctx, actorOf(request))),
  );

  route(api, 'POST /fighter/photos', async (request) => ({
    url: await receiveFile(ctx, request, (path) => uploadPhoto(ctx, actorOf(request).id, path)),
  }));

  route(api, 'GET /photos/:name', async (request, reply) => {
    await mustSeePhoto(ctx, actorOf(request), request.params.name);
    return sendStoredFile(
      reply.header('cache-control', 'private, no-cache'),
      uploadPath(ctx, request.params.name),
    );
  });

  route(api, 'GET /fighter/records', async (request) =>
    listRecords(ctx, await fighterOf(ctx, actorOf(request)), request.query),
  );

  route(api, 'POST /fighter/records', async (request) =>
    addRecord(ctx, await fighterOf(ctx, actorOf(request)), request.body),
  );

  route(api, 'PUT /fighter/records/:id', async (request) =>
    editRecord(ctx, await ownId(request), request.params.id, request.body),
  );

  route(api, 'DELETE /fighter/records/:id', async (request) =>
    deleteRecord(ctx, await ownId(request), request.params.id),
  );
};
