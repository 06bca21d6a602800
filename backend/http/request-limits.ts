import type { EndpointName } from '@csm/contract/endpoints/types';
import type { RateLimitPluginOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import { throttled } from '../support/refusal';
import { networkAddressOf } from './access';

/**
 * Requests a minute, each kind counted apart and per process. A hall or a mobile carrier puts thousands of guests
 * behind one address, so what they all do at once is allowed far more often than the rest.
 */
const REQUESTS_A_MINUTE = { guestReads: 60_000, guestOrders: 12_000, others: 600 };

/** A returning buyer renews their sign-in before they order. */
const ORDERING = new Set<EndpointName | undefined>([
  'POST /orders',
  'POST /orders/:id/confirm',
  'POST /auth/refresh',
]);

function kindOf({ actor, method, routeOptions }: FastifyRequest): keyof typeof REQUESTS_A_MINUTE {
  if (actor) return 'others';
  // Only `optional` reads do real work for a guest beyond the public pages, such as drawing an invoice.
  if (method === 'GET') return routeOptions.config.access === 'optional' ? 'others' : 'guestReads';
  return ORDERING.has(routeOptions.config.endpoint) ? 'guestOrders' : 'others';
}

export const requestLimits: RateLimitPluginOptions = {
  max: (request) => REQUESTS_A_MINUTE[kindOf(request)],
  timeWindow: 60_000,
  cache: 100_000,
  keyGenerator: (request) => request.actor?.id ?? `${kindOf(request)} ${networkAddressOf(request)}`,
  errorResponseBuilder: (_request, { ttl }) => throttled(ttl / 1000),
};
