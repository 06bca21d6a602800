import {
  banInput,
  banParams,
  licenceParams,
  passportInput,
  REGISTRY_FILE_MB,
  registryEntry,
  registryImport,
  registryParams,
  registryStatus,
} from '@csm/contract/schemas/registry';

import { enterBan, importRegistry } from '../../services/registry/import-registry';
import { readEntry } from '../../services/registry/read-entry';
import { readRegistryStatus } from '../../services/registry/registry-lock';
import { undoClaim } from '../../services/registry/undo-claim';
import { liftBan, savePassports } from '../../services/registry/write-registry';
import type { Routes } from '../api';
import { fileOf, withFileBodies } from '../files';

const config = { access: 'operator' } as const;
const response = { 200: registryEntry };

export const registryRoutes: Routes = (api, ctx) => {
  api.get(
    '/operator/registry',
    { config, schema: { summary: 'When the registry last changed', response: { 200: registryStatus } } },
    () => readRegistryStatus(ctx),
  );

  withFileBodies(api, (files) =>
    files.post(
      '/operator/registry/:kind',
      {
        config,
        bodyLimit: REGISTRY_FILE_MB * 1024 * 1024,
        schema: {
          summary: 'Import a CSV file of passports, bans or results, as the request body',
          params: registryParams,
          response: { 200: registryImport },
        },
      },
      (request) => importRegistry[request.params.kind](ctx, fileOf(request)),
    ),
  );

  api.get(
    '/operator/passports/:licenceNumber',
    { config, schema: { summary: 'One passport with its open bans', params: licenceParams, response } },
    ({ params }) => readEntry(ctx, params.licenceNumber),
  );

  api.post(
    '/operator/passports',
    { config, schema: { summary: 'Add or change one passport', body: passportInput, response } },
    async ({ body }) => {
      await savePassports(ctx, [body]);
      return readEntry(ctx, body.licenceNumber);
    },
  );

  api.post(
    '/operator/bans',
    { config, schema: { summary: 'Add or change one ban', body: banInput, response } },
    async ({ body }) => {
      await enterBan(ctx, body);
      return readEntry(ctx, body.licenceNumber);
    },
  );

  api.delete(
    '/operator/passports/:licenceNumber/bans/:from',
    { config, schema: { summary: 'Lift a ban', params: banParams, response } },
    async ({ params }) => {
      await liftBan(ctx, params.licenceNumber, params.from);
      return readEntry(ctx, params.licenceNumber);
    },
  );

  api.delete(
    '/operator/passports/:licenceNumber/claim',
    {
      config,
      schema: {
        summary: 'Take a passport from the account that claimed it',
        params: licenceParams,
        response,
      },
    },
    async ({ params }) => {
      await undoClaim(ctx, params.licenceNumber);
      return readEntry(ctx, params.licenceNumber);
    },
  );
};
