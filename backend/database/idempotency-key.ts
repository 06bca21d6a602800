import { conflict } from '../support/refusal';
import { digestOf } from '../support/secrets';

/** A call's `Idempotency-Key` and its input, in the form in which they are stored. */
export interface IdempotencyKey {
  key: string;
  fingerprint: string;
  /** An earlier call with this key has made the change. */
  repeated: boolean;
}

export const fingerprintOf = (input: unknown): string => digestOf(JSON.stringify(input));

export const idempotencyKeyFor = (scope: string, key: string, input: unknown): IdempotencyKey => ({
  key: digestOf(`${scope} ${key}`),
  fingerprint: fingerprintOf(input),
  repeated: false,
});

/** For a call whose key is stored already: it repeats the earlier one, or is refused if its input is another. */
export function markRepeated(idempotencyKey: IdempotencyKey, earlier: { fingerprint: string }): void {
  if (earlier.fingerprint !== idempotencyKey.fingerprint) throw conflict('key_reused');
  idempotencyKey.repeated = true;
}
