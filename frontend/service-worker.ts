// Lets a browser start the app without a network. It keeps the app's own files, and nothing that the API answers.
import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst } from 'workbox-strategies';

/** About two releases. */
const KEPT_FILES = 30;

const onePageForAllAddresses: WorkboxPlugin = {
  cacheKeyWillBeUsed: async () => '/',
  // A proxy answers for a server that is down.
  fetchDidSucceed: async ({ response }) =>
    response.status < 500 ? response : ((await caches.match('/')) ?? response),
};

clientsClaim();
registerRoute(
  ({ url }) => /^\/(_expo|assets)\//.test(url.pathname),
  new CacheFirst({ cacheName: 'files', plugins: [new ExpirationPlugin({ maxEntries: KEPT_FILES })] }),
);
registerRoute(
  ({ url, request }) =>
    url.pathname === '/' || (request.mode === 'navigate' && !/^\/api\/|\./.test(url.pathname)),
  new NetworkFirst({ cacheName: 'page', networkTimeoutSeconds: 4, plugins: [onePageForAllAddresses] }),
);
