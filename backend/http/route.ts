import { endpoints } from '@csm/contract/endpoints/all';
import { splitName } from '@csm/contract/endpoints/address';
import { takesIdempotencyKey, type Endpoint } from '@csm/contract/endpoints/endpoint';
import type { EndpointName, ParsedOf, ReplyOf } from '@csm/contract/endpoints/types';
import type {
  FastifyContextConfig,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteOptions,
} from 'fastify';

import type { Api } from './api';
import { actOnce, idempotencyHeader } from './idempotency';
import { withFileBodies } from './uploads';
import { bodyOf } from './versioned-body';

export type RequestTo<Name extends EndpointName> = FastifyRequest<{
  Params: ParsedOf<Name, 'params'>;
  Querystring: ParsedOf<Name, 'query'>;
  Headers: ParsedOf<Name, 'headers'>;
  Body: ParsedOf<Name, 'body'>;
}>;

type Handler<Name extends EndpointName> = (
  request: RequestTo<Name>,
  reply: FastifyReply,
) => Promise<ReplyOf<Name>> | ReplyOf<Name>;

type Options = Pick<FastifyContextConfig, 'rateLimit'> & Pick<RouteOptions, 'errorHandler'>;

function schemaOf({
  summary,
  params,
  query,
  headers,
  body,
  reply,
  statuses = [200],
}: Endpoint): FastifySchema {
  return {
    summary,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    ...(typeof reply !== 'string' && {
      response: Object.fromEntries(statuses.map((status) => [status, reply])),
    }),
  };
}

/** Serves an endpoint of the contract, which gives the route its access rule, its checks and its reply. */
export function route<Name extends EndpointName>(
  api: Api,
  name: Name,
  handler: Handler<NoInfer<Name>>,
  { rateLimit, ...options }: Options = {},
): void {
  const endpoint: Endpoint = endpoints[name];
  const { method, pattern } = splitName(name);
  const keyed = takesIdempotencyKey(method, endpoint);
  const headers = keyed ? idempotencyHeader.extend(endpoint.headers?.shape ?? {}) : endpoint.headers;
  const definition: RouteOptions = {
    ...options,
    method,
    url: pattern,
    config: { endpoint: name, access: endpoint.access, permission: endpoint.permission, rateLimit },
    schema: schemaOf({ ...endpoint, headers, body: bodyOf(endpoint) }),
    bodyLimit: endpoint.uploadBytes,
    exposeHeadRoute: endpoint.reply !== 'events',
    async handler(request, reply) {
      const handle = async (): Promise<ReplyOf<Name>> => handler(request as RequestTo<Name>, reply);
      const result = await (keyed ? actOnce(endpoint, request, reply, handle) : handle());
      if (endpoint.reply === 'none') return reply.code(204).send();
      return endpoint.reply === 'accepted' ? reply.code(202).send({}) : result;
    },
  };
  if (endpoint.uploadBytes) withFileBodies(api, (files) => files.route(definition));
  else api.route(definition);
}
