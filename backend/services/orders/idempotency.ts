import { sql } from 'kysely';

import { markRepeated, type IdempotencyKey } from '../../database/idempotency-key';
import { lookup, readTogether, type Lookup } from '../../database/lookup';
import type { KeyRow } from '../../database/tables/orders';
import type { Ledger } from './ledger';

export type { IdempotencyKey };

type UsedKeys = Map<string, Pick<KeyRow, 'fingerprint' | 'orderId'>>;

/** Read under the gala's lock, so that a retry that overtakes its original waits for it. */
export const usedKeys = (idempotencyKeys: (IdempotencyKey | undefined)[]): Lookup<UsedKeys> =>
  lookup(
    // The limit makes it an index look-up each, whatever the statistics say at the start of a rush.
    sql<Omit<KeyRow, 'createdAt'>>`
      select earlier.* from unnest(${idempotencyKeys.flatMap((idempotencyKey) => idempotencyKey?.key ?? [])}::text[]) wanted,
        lateral (select key, fingerprint, order_id from idempotency_keys where key = wanted limit 1) earlier`,
    (rows) => new Map(rows.map((row) => [row.key, row])),
  );

/** The order of the earlier call that this one repeats, if there is one. */
export function repeatedOrder(
  earlier: UsedKeys,
  idempotencyKey: IdempotencyKey | undefined,
): string | undefined {
  const first = idempotencyKey && earlier.get(idempotencyKey.key);
  if (first) markRepeated(idempotencyKey, first);
  return first?.orderId;
}

export function storeKey(
  ledger: Ledger,
  earlier: UsedKeys,
  idempotencyKey: IdempotencyKey | undefined,
  orderId: string,
): void {
  if (!idempotencyKey) return;
  const { key, fingerprint } = idempotencyKey;
  const row = { key, fingerprint, orderId, createdAt: ledger.now };
  ledger.keys.push(row);
  earlier.set(row.key, row);
}

/** Runs `work` unless this key was used before. Either way, answers the id of the order concerned. */
export async function idempotently(
  ledger: Ledger,
  idempotencyKey: IdempotencyKey | undefined,
  work: () => Promise<{ id: string }> | { id: string },
): Promise<string> {
  const [earlier] = await readTogether(ledger.tx.db, usedKeys([idempotencyKey]));
  const repeated = repeatedOrder(earlier, idempotencyKey);
  if (repeated) return repeated;
  const { id } = await work();
  storeKey(ledger, earlier, idempotencyKey, id);
  return id;
}
