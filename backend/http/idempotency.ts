import { REPLAYED_HEADER, type Endpoint } from '@csm/contract/endpoints/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Context } from '../context';
import { idempotencyKeyFor, type IdempotencyKey } from '../database/idempotency-key';
import { Journal } from '../database/journal';
import { Refusal } from '../support/refusal';

declare module 'fastify' {
  interface FastifyInstance {
    ctx: Context;
  }
  interface FastifyRequest {
    idempotencyKey: IdempotencyKey | undefined;
  }
}

export const idempotencyHeader = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(200)
    .optional()
    .describe(
      'A random UUID, kept for a day per call and account. The same key and input act once, and the answer to a ' +
        `repeat has the header ${REPLAYED_HEADER}. Another input is 409 key_reused.`,
    ),
});

/** For a route whose entry says `idempotency: 'ledger'`, to hand to its service. */
export const idempotencyKeyOf = (request: FastifyRequest): IdempotencyKey | undefined =>
  request.idempotencyKey;

async function journaled<Result>(
  newJournal: () => Journal,
  isUpload: boolean,
  handle: () => Promise<Result>,
): Promise<Result> {
  const journal = newJournal();
  const isRepeat = await journal.findEarlier();
  if (!isUpload) journal.checkInput();
  try {
    return await journal.run(handle);
  } catch (error) {
    if (!(error instanceof Refusal) || isRepeat) throw error;
    await journal.forget();
    // Its original committed meanwhile, which may be the very cause: a changed password no longer fits.
    if (!isUpload && (await journal.findEarlier())) return journaled(newJournal, isUpload, handle);
    throw error;
  }
}

/** Runs a write's handler so that it acts once per `Idempotency-Key`, and marks the answer to a repeat. */
export async function actOnce<Result>(
  endpoint: Endpoint,
  request: FastifyRequest,
  reply: FastifyReply,
  handle: () => Promise<Result>,
): Promise<Result> {
  const { raw, method, routeOptions, actor, params, query, body } = request;
  const secret = raw.headers['idempotency-key'];
  if (typeof secret !== 'string') return handle();

  // A public call is the same call with a token that has run out since.
  const userId = endpoint.access === 'public' ? null : (actor?.id ?? null);
  const scope = `${routeOptions.url} ${userId ?? 'guest'}`;
  const inLedger = endpoint.idempotency === 'ledger';
  // The ledger's keys have the form that version 0.1.0 stored. Any other input may hold a password, so its
  // fingerprint is salted with the key, which the database never sees.
  const idempotencyKey = inLedger
    ? idempotencyKeyFor(scope, secret, [params, body])
    : idempotencyKeyFor(`${method} ${scope}`, secret, [secret, params, query, body]);
  request.idempotencyKey = idempotencyKey;

  const { db, clock } = request.server.ctx;
  const newJournal = (): Journal => new Journal(db, { idempotencyKey, secret, userId, now: clock.now() });
  const result = await (inLedger ? handle() : journaled(newJournal, !!endpoint.uploadBytes, handle));
  if (idempotencyKey.repeated) reply.header(REPLAYED_HEADER, 'true');
  return result;
}
