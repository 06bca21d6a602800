import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { guardAccess } from './access';
import type { Api, Routes } from './api';
import { guardDisk } from './disk-guard';
import { answerError, checkWithZod } from './errors';
import { describeApi } from './openapi';
import { writeWithZod } from './replies';
import { requestLimits } from './request-limits';
import { addSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const JSON_BYTES = 256 * 1024;

interface AppParts {
  routes: Routes[];
  webRoot: string;
  /** Runs ahead of every API call. */
  intercept?: (api: Api) => void;
}

export async function buildApp(
  ctx: Context,
  { routes, webRoot, intercept }: AppParts,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: (_address, hop) => hop < ctx.settings.trustProxy,
    bodyLimit: JSON_BYTES,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(checkWithZod).setSerializerCompiler(writeWithZod).setErrorHandler(answerError);
  app.decorate('ctx', ctx).decorateRequest('actor', null).decorateRequest('idempotencyKey');

  // Programs often label a call without a body as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  addSecurityHeaders(app, ctx.settings);
  await describeApi(app);
  await serveWebApp(app, webRoot);

  await app.register(
    async (api) => {
      api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
      // The route's pattern, never its address: a query may hold a buyer's name.
      api.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
        ctx.log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }),
      );
      intercept?.(api);
      guardAccess(api, ctx);
      guardDisk(api, ctx);
      await api.register(cookie, { hook: false });
      await api.register(rateLimit, requestLimits);
      for (const addRoutes of routes) await api.register(async (scope) => addRoutes(scope, ctx));
    },
    { prefix: '/api' },
  );
  return app;
}
