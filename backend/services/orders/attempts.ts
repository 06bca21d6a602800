import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { lookup, readTogether, type Lookup } from '../../database/lookup';
import type { KeyRow } from '../../database/tables/sales';
import { conflict } from '../../support/refusal';
import { digestOf } from '../../support/secrets';
import type { Ledger } from './ledger';

/** A call that came with an `Idempotency-Key`. */
export type Attempt = Pick<KeyRow, 'key' | 'fingerprint'>;

type EarlierAttempts = Map<string, Pick<KeyRow, 'fingerprint' | 'orderId'>>;

export const attemptOf = (scope: string, key: string, input: unknown): Attempt => ({
  key: digestOf(`${scope} ${key}`),
  fingerprint: digestOf(JSON.stringify(input)),
});

/** Read under the gala's lock, so that a retry that overtakes its original waits for it. */
export const earlierAttempts = (attempts: (Attempt | undefined)[]): Lookup<EarlierAttempts> =>
  lookup(
    // The limit makes it an index look-up each, whatever the statistics say at the start of a rush.
    sql<Omit<KeyRow, 'createdAt'>>`
      select earlier.* from unnest(${attempts.flatMap((attempt) => attempt?.key ?? [])}::text[]) wanted,
        lateral (select key, fingerprint, order_id from idempotency_keys where key = wanted limit 1) earlier`,
    (rows) => new Map(rows.map((row) => [row.key, row])),
  );

/** The order of the earlier call that this one repeats, if there is one. */
export function repeatedOrder(earlier: EarlierAttempts, attempt: Attempt | undefined): string | undefined {
  const first = attempt && earlier.get(attempt.key);
  if (first && first.fingerprint !== attempt.fingerprint) throw conflict('key_reused');
  return first?.orderId;
}

export function remember(
  ledger: Ledger,
  earlier: EarlierAttempts,
  attempt: Attempt | undefined,
  orderId: string,
): void {
  if (!attempt) return;
  const row = { ...attempt, orderId, createdAt: ledger.now };
  ledger.keys.push(row);
  earlier.set(row.key, row);
}

/** Runs `work` unless this attempt was made before. Either way, answers the id of the order concerned. */
export async function once(
  ledger: Ledger,
  attempt: Attempt | undefined,
  work: () => Promise<{ id: string }> | { id: string },
): Promise<string> {
  const [earlier] = await readTogether(ledger.tx.db, earlierAttempts([attempt]));
  const repeated = repeatedOrder(earlier, attempt);
  if (repeated) return repeated;
  const { id } = await work();
  remember(ledger, earlier, attempt, id);
  return id;
}

export async function forgetOldAttempts({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subHours(clock.now(), 24).toISOString())
    .execute();
}
