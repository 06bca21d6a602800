import type { FastifyRequest } from 'fastify';

import { idempotencyKeyFor, type IdempotencyKey } from '../services/orders/idempotency';

/** An `Idempotency-Key` counts per call and account. What it is compared on is the input as it was understood. */
export function idempotencyKeyOf({
  raw,
  routeOptions,
  actor,
  params,
  body,
}: FastifyRequest): IdempotencyKey | undefined {
  const key = raw.headers['idempotency-key'];
  return key
    ? idempotencyKeyFor(`${routeOptions.url} ${actor?.id ?? 'guest'}`, String(key), [params, body])
    : undefined;
}
