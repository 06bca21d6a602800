import {
  correctBan,
  correctResult,
  enterBan,
  enterPassport,
  liftBan,
  removeResult,
} from '../../services/registry/edit-registry';
import { importRegistry } from '../../services/registry/import-registry';
import { readEntry } from '../../services/registry/read-entry';
import { readRegistryStatus } from '../../services/registry/registry-lock';
import { undoClaim } from '../../services/registry/undo-claim';
import type { Routes } from '../api';
import { route } from '../route';
import { receiveBytes } from '../uploads';

export const registryRoutes: Routes = (api, ctx) => {
  route(api, 'GET /operator/registry', () => readRegistryStatus(ctx));

  route(api, 'POST /operator/registry/:kind', (request) =>
    receiveBytes(ctx, request, (file) => importRegistry(ctx, request.params.kind, file)),
  );

  route(api, 'GET /operator/passports/:licenceNumber', ({ params }) => readEntry(ctx, params.licenceNumber));

  route(api, 'POST /operator/passports', async ({ body }) => {
    await enterPassport(ctx, body);
    return readEntry(ctx, body.licenceNumber);
  });

  route(api, 'POST /operator/bans', async ({ body }) => {
    await enterBan(ctx, body);
    return readEntry(ctx, body.licenceNumber);
  });

  route(api, 'PUT /operator/passports/:licenceNumber/bans/:from', async ({ params, body }) => {
    await correctBan(ctx, params.from, { ...body, licenceNumber: params.licenceNumber });
    return readEntry(ctx, params.licenceNumber);
  });

  route(api, 'DELETE /operator/passports/:licenceNumber/bans/:from', async ({ params }) => {
    await liftBan(ctx, params.licenceNumber, params.from);
    return readEntry(ctx, params.licenceNumber);
  });

  route(api, 'PUT /operator/passports/:licenceNumber/results/:id', async ({ params, body }) => {
    await correctResult(ctx, params.id, { ...body, licenceNumber: params.licenceNumber });
    return readEntry(ctx, params.licenceNumber);
  });

  route(api, 'DELETE /operator/passports/:licenceNumber/results/:id', async ({ params }) => {
    await removeResult(ctx, params.licenceNumber, params.id);
    return readEntry(ctx, params.licenceNumber);
  });

  route(api, 'DELETE /operator/passports/:licenceNumber/claim', async ({ params }) => {
    await undoClaim(ctx, params.licenceNumber);
    return readEntry(ctx, params.licenceNumber);
  });
};
