import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../support/refusal';

const FINGERPRINTED = /[.-][0-9a-f]{32}\./;

/** Serves the web build. Any other page address gets the app, which reads the address itself. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.br', '**/*.gz'],
    cacheControl: false,
    setHeaders(response, path) {
      if (!path.startsWith(root)) return;
      response.setHeader(
        'cache-control',
        FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const page = ['GET', 'HEAD'].includes(request.method) && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
    if (!page) throw notFound();
    return reply.sendFile('index.html');
  });
}
