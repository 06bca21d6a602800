import { extname } from 'node:path';

import { roles, type Role } from '@csm/contract/schemas/codes';
import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import {
  entryTerms,
  registration,
  registrationInput,
  registrationsQuery,
  SONG_MEGABYTES,
  type Registration,
} from '@csm/contract/schemas/registrations';
import type { FastifyRequest } from 'fastify';

import type { RegistrationRow } from '../../database/tables/board';
import { ANY_TIE, BOARD_ROLES, ownRegistration, type Tie } from '../../policies/board';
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
import { fileOf, sendStoredFile, withFileBodies } from '../files';

const GYM: Role[] = ['gym_manager'];
const CORNER: Role[] = ['fighter', 'gym_manager'];

export const registrationRoutes: Routes = (api, ctx) => {
  const response = { 200: registration };
  const list = { 200: pageOf(registration) };
  const onOne = (access: readonly Role[], summary: string) => ({
    config: { access },
    schema: { summary, params: idParams, response },
  });

  async function change(
    request: FastifyRequest<{ Params: { id: string } }>,
    as: Tie[],
    work: (entry: RegistrationRow) => Promise<void>,
  ): Promise<Registration> {
    await work(await ownRegistration(ctx, actorOf(request), request.params.id, as));
    return readRegistration(ctx, actorOf(request), request.params.id);
  }

  api.get(
    '/registrations',
    {
      config: { access: roles },
      schema: {
        summary: 'The registrations that the caller may see',
        querystring: registrationsQuery,
        response: list,
      },
    },
    (request) => listRegistrations(ctx, actorOf(request), request.query),
  );

  api.get(
    '/fighter/registrations',
    {
      config: { access: ['fighter'] },
      schema: { summary: 'The fighter’s own registrations', querystring: pageQuery, response: list },
    },
    (request) => listRegistrations(ctx, actorOf(request), request.query, ['fighter']),
  );

  api.post(
    '/registrations',
    {
      config: { access: GYM },
      schema: { summary: 'Enter a fighter for a gala', body: registrationInput, response },
    },
    async (request) => {
      await mustManageGym(ctx, actorOf(request), request.body.gymId);
      return readRegistration(ctx, actorOf(request), await enterFighter(ctx, request.body));
    },
  );

  api.get('/registrations/:id', onOne(roles, 'A registration with its history'), (request) =>
    readRegistration(ctx, actorOf(request), request.params.id),
  );

  api.put(
    '/registrations/:id',
    {
      config: { access: BOARD_ROLES },
      schema: { summary: 'Correct category, class and weight', params: idParams, body: entryTerms, response },
    },
    (request) => change(request, ['board'], (entry) => editEntry(ctx, entry, request.body)),
  );

  api.post(
    '/registrations/:id/withdraw',
    onOne(GYM, 'Withdraw an entry, which cancels its bout'),
    (request) => change(request, ['gym'], (entry) => withdrawEntry(ctx, entry)),
  );

  api.post('/registrations/:id/restore', onOne(GYM, 'Restore a withdrawn entry'), (request) =>
    change(request, ['gym'], (entry) => restoreEntry(ctx, entry)),
  );

  api.post(
    '/registrations/:id/remove',
    onOne(BOARD_ROLES, 'Take a fighter and their bout off the board'),
    (request) => change(request, ['board'], (entry) => removeEntry(ctx, entry)),
  );

  withFileBodies(api, (files) =>
    files.post(
      '/registrations/:id/song',
      {
        ...onOne(CORNER, 'Upload the walk-out song, as the request body'),
        bodyLimit: SONG_MEGABYTES * 1024 * 1024,
      },
      (request) =>
        change(request, ['fighter', 'gym'], (entry) =>
          saveSong(ctx, actorOf(request), entry, fileOf(request)),
        ),
    ),
  );

  api.delete('/registrations/:id/song', onOne(CORNER, 'Remove the walk-out song'), (request) =>
    change(request, ['fighter', 'gym'], (entry) => removeSong(ctx, entry)),
  );

  api.get(
    '/registrations/:id/song',
    { config: { access: roles }, schema: { summary: 'The walk-out song', params: idParams } },
    async (request, reply) => {
      const { song } = await ownRegistration(ctx, actorOf(request), request.params.id, ANY_TIE);
      if (!song) throw notFound();
      reply.header('content-disposition', `attachment; filename="walk-out${extname(song)}"`);
      return sendStoredFile(reply, uploadPath(ctx, song));
    },
  );
};
