import type { Access } from '@csm/contract/endpoints/endpoint';
import type { EndpointName } from '@csm/contract/endpoints/types';
import { PROMOTER_HEADER, type Permission } from '@csm/contract/rules/permissions';
import { languages, type Language } from '@csm/contract/schemas/codes';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

import { actingAs, type Context } from '../context';
import type { Actor } from '../policies/actor';
import { actorFor } from '../services/accounts/actor';
import { networkOf } from '../support/network-address';
import { forbidden, unauthenticated } from '../support/refusal';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: EndpointName;
    access?: Access;
    permission?: Permission;
  }
  interface FastifyRequest {
    /** Null for a guest. Behind an access rule that needs an account, use `actorOf`. */
    actor: Actor | null;
  }
}

export function actorOf(request: FastifyRequest): Actor {
  if (!request.actor) throw unauthenticated();
  return request.actor;
}

/** For a service that changes orders, whose history then names the caller. */
export const contextOf = (request: FastifyRequest): Context => actingAs(request.server.ctx, actorOf(request));

export const languageOf = (request: FastifyRequest): Language =>
  request.actor?.language ??
  (new Negotiator(request.raw).language([...languages]) as Language | undefined) ??
  'en';

export const networkAddressOf = (request: FastifyRequest): string => networkOf(request.ip);

export function enforce(request: FastifyRequest, access: Access): void {
  if (access === 'public' || (access === 'optional' && !request.headers.authorization)) return;
  const actor = actorOf(request);
  if (access === 'optional' || access === 'account') return;
  const allowed = access === 'operator' ? actor.operator : access.some((role) => actor.roles.includes(role));
  if (!allowed) throw forbidden('role_missing');
}

export function guardAccess(api: Api, ctx: Context): void {
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${String(route.method)} ${route.url} is not in the contract’s endpoints`);
    const security = access === 'public' ? [] : [{ bearer: [] }, ...(access === 'optional' ? [{}] : [])];
    route.schema = Object.assign(
      { security, 'x-access': access, 'x-permission': route.config?.permission },
      route.schema,
    );
  });
  api.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token && (await actorFor(ctx, token));
    if (!actor) return;
    const { permission } = request.routeOptions.config;
    request.actor = { ...actor, permission, chosenPromoterId: request.headers[PROMOTER_HEADER]?.toString() };
  });
  // After the rate limit, so that refused requests count too, and before the body is read.
  api.addHook('preParsing', async (request) =>
    enforce(request, request.routeOptions.config.access ?? 'public'),
  );
}
