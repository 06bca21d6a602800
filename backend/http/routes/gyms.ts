import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import { certificationInput, gym, gymInput, gymListing, gymSearch } from '@csm/contract/schemas/gyms';

import { managedGymIds, mustManageGym } from '../../policies/gyms';
import { listGyms, readGym, searchGyms } from '../../services/gyms/read-gyms';
import { certifyGym, createGym, editGym } from '../../services/gyms/save-gym';
import { actorOf } from '../access';
import type { Routes } from '../api';

const config = { access: ['gym_manager'] } as const;

export const gymRoutes: Routes = (api, ctx) => {
  api.get(
    '/gyms',
    {
      config: { access: ['fighter'] },
      schema: {
        summary: 'Find a gym to join, by name',
        querystring: gymSearch,
        response: { 200: pageOf(gymListing) },
      },
    },
    (request) => searchGyms(ctx, request.query),
  );

  api.post(
    '/gyms',
    {
      config,
      schema: { summary: 'Create a gym, as its first manager', body: gymInput, response: { 200: gym } },
    },
    (request) => createGym(ctx, actorOf(request), request.body),
  );

  api.get(
    '/me/gyms',
    {
      config,
      schema: {
        summary: 'The gyms that the account manages',
        querystring: pageQuery,
        response: { 200: pageOf(gym) },
      },
    },
    async (request) => listGyms(ctx, await managedGymIds(ctx, actorOf(request)), request.query),
  );

  api.get(
    '/gyms/:id',
    { config, schema: { summary: 'A gym with its certification', params: idParams, response: { 200: gym } } },
    async (request) => {
      await mustManageGym(ctx, actorOf(request), request.params.id);
      return readGym(ctx, request.params.id);
    },
  );

  api.put(
    '/gyms/:id',
    {
      config,
      schema: { summary: 'Save a gym’s profile', params: idParams, body: gymInput, response: { 200: gym } },
    },
    async (request) => {
      await mustManageGym(ctx, actorOf(request), request.params.id);
      return editGym(ctx, request.params.id, request.body);
    },
  );

  api.get(
    '/operator/gyms',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Find a gym to certify, by name',
        querystring: gymSearch,
        response: { 200: pageOf(gym) },
      },
    },
    (request) => searchGyms(ctx, request.query),
  );

  api.put(
    '/operator/gyms/:id/certification',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Set the last day of a gym’s certification',
        params: idParams,
        body: certificationInput,
        response: { 200: gym },
      },
    },
    (request) => certifyGym(ctx, request.params.id, request.body.certifiedUntil),
  );
};
