import { enforceRateLimit } from '../../services/rate-limits/rate-limit';
import { pictureUrl, publicPicturePath } from '../../services/uploads/public-pictures';
import { storePicture } from '../../services/uploads/store-picture';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { sendStoredFile } from '../files';
import { receiveFile } from '../uploads';

export const pictureRoutes: Routes = (api, ctx) => {
  route(api, 'POST /pictures', async (request) => {
    const ownerId = actorOf(request).id;
    await enforceRateLimit(ctx, { key: `pictures ${ownerId}`, limit: 100, perSeconds: 86_400 });
    const name = await receiveFile(ctx, request, (path) =>
      storePicture(ctx, path, { ownerId, public: true }),
    );
    return { url: pictureUrl(name) };
  });

  route(
    api,
    'GET /pictures/:name',
    async (request, reply) => {
      const path = await publicPicturePath(ctx, request.params.name);
      return sendStoredFile(reply.header('cache-control', 'public, max-age=31536000, immutable'), path);
    },
    { rateLimit: false },
  );
};
