import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Settings } from '../support/settings';

export function addSecurityHeaders(app: FastifyInstance, { publicUrl }: Settings): void {
  // Built once: Fastify's plugin for it parses these options again on every request.
  const setHeaders = helmet({
    hsts: publicUrl.startsWith('https:') && { includeSubDomains: false },
    frameguard: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The door's QR decoder is WebAssembly, and React Native for Web writes its styles at run time.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
