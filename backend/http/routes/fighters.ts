import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import { fighterInput, fighterProfile, passportStatus } from '@csm/contract/schemas/fighters';
import { fightRecord, recordInput } from '@csm/contract/schemas/records';
import { storedPicture, uploadParams } from '@csm/contract/schemas/uploads';
import type { FastifyRequest } from 'fastify';

import { fighterOf, mustSeePhoto, ownFighter } from '../../policies/fighters';
import { uploadPhoto } from '../../services/fighters/photos';
import { readPassport } from '../../services/fighters/read-passport';
import { readProfile } from '../../services/fighters/read-profile';
import { addRecord, deleteRecord, editRecord, listRecords } from '../../services/fighters/records';
import { saveProfile } from '../../services/fighters/save-profile';
import { PICTURE_BYTES } from '../../services/uploads/store-picture';
import { uploadPath } from '../../services/uploads/store-upload';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { fileOf, sendStoredFile, withFileBodies } from '../files';

const config = { access: ['fighter'] } as const;

export const fighterRoutes: Routes = (api, ctx) => {
  const ownId = async (request: FastifyRequest): Promise<string> =>
    (await ownFighter(ctx, actorOf(request))).id;

  api.get(
    '/fighter',
    {
      config,
      schema: {
        summary: 'The fighter’s own profile, or null before its first save',
        response: { 200: fighterProfile.nullable() },
      },
    },
    (request) => readProfile(ctx, actorOf(request).id),
  );

  api.put(
    '/fighter',
    {
      config,
      schema: {
        summary: 'Save the fighter’s profile',
        body: fighterInput,
        response: { 200: fighterProfile },
      },
    },
    (request) => saveProfile(ctx, actorOf(request), request.body),
  );

  api.get(
    '/fighter/passport',
    { config, schema: { summary: 'Licence, medical status and bans', response: { 200: passportStatus } } },
    async (request) => readPassport(ctx, await fighterOf(ctx, actorOf(request))),
  );

  withFileBodies(api, (files) =>
    files.post(
      '/fighter/photos',
      {
        config,
        bodyLimit: PICTURE_BYTES,
        schema: {
          summary: 'Upload a photo for the profile, as the request body',
          response: { 200: storedPicture },
        },
      },
      async (request) => ({ url: await uploadPhoto(ctx, actorOf(request).id, fileOf(request)) }),
    ),
  );

  api.get(
    '/photos/:name',
    { config: { access: 'account' }, schema: { summary: 'A fighter’s photo', params: uploadParams } },
    async (request, reply) => {
      await mustSeePhoto(ctx, actorOf(request), request.params.name);
      return sendStoredFile(
        reply.header('cache-control', 'private, no-cache'),
        uploadPath(ctx, request.params.name),
      );
    },
  );

  api.get(
    '/fighter/records',
    {
      config,
      schema: {
        summary: 'Official and own fight records, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(fightRecord) },
      },
    },
    async (request) => listRecords(ctx, await fighterOf(ctx, actorOf(request)), request.query),
  );

  api.post(
    '/fighter/records',
    { config, schema: { summary: 'Add an own record', body: recordInput, response: { 200: fightRecord } } },
    async (request) => addRecord(ctx, await fighterOf(ctx, actorOf(request)), request.body),
  );

  api.put(
    '/fighter/records/:id',
    {
      config,
      schema: {
        summary: 'Change an own record',
        params: idParams,
        body: recordInput,
        response: { 200: fightRecord },
      },
    },
    async (request) => editRecord(ctx, await ownId(request), request.params.id, request.body),
  );

  api.delete(
    '/fighter/records/:id',
    { config, schema: { summary: 'Delete an own record', params: idParams, response: { 200: fightRecord } } },
    async (request) => deleteRecord(ctx, await ownId(request), request.params.id),
  );
};
