import { storedPicture, uploadParams } from '@csm/contract/schemas/uploads';

import { enforceRateLimit } from '../../services/rate-limits/rate-limit';
import { pictureUrl, publicPicturePath } from '../../services/uploads/public-pictures';
import { PICTURE_BYTES, storePicture } from '../../services/uploads/store-picture';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { fileOf, sendStoredFile, withFileBodies } from '../files';

export const pictureRoutes: Routes = (api, ctx) => {
  withFileBodies(api, (files) =>
    files.post(
      '/pictures',
      {
        config: { access: ['promoter', 'gym_manager'] },
        bodyLimit: PICTURE_BYTES,
        schema: {
          summary: 'Upload a poster or a logo, as the request body',
          response: { 200: storedPicture },
        },
      },
      async (request) => {
        const ownerId = actorOf(request).id;
        await enforceRateLimit(ctx, { key: `pictures ${ownerId}`, limit: 100, perSeconds: 86_400 });
        return { url: pictureUrl(await storePicture(ctx, fileOf(request), { ownerId, public: true })) };
      },
    ),
  );

  api.get(
    '/pictures/:name',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'A poster or a logo', params: uploadParams },
    },
    async (request, reply) => {
      const path = await publicPicturePath(ctx, request.params.name);
      return sendStoredFile(reply.header('cache-control', 'public, max-age=31536000, immutable'), path);
    },
  );
};
