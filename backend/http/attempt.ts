import type { FastifyRequest } from 'fastify';

import { attemptOf, type Attempt } from '../services/orders/attempts';

/** An `Idempotency-Key` counts per call and account. What it is compared on is the input as it was understood. */
export function attemptIn({ raw, routeOptions, actor, params, body }: FastifyRequest): Attempt | undefined {
  const key = raw.headers['idempotency-key'];
  return key
    ? attemptOf(`${routeOptions.url} ${actor?.id ?? 'guest'}`, String(key), [params, body])
    : undefined;
}
