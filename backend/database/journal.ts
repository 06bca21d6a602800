import { AsyncLocalStorage } from 'node:async_hooks';
import { deserialize, serialize } from 'node:v8';

import { decrypt, encrypt } from '../support/encryption';
import type { Database } from './connect';
import { fingerprintOf, markRepeated, type IdempotencyKey } from './idempotency-key';

interface KeyedCall {
  idempotencyKey: IdempotencyKey;
  /** The header as it was sent. It is never stored, so only the caller can open the results. */
  secret: string;
  userId: string | null;
  now: Date;
}

const current = new AsyncLocalStorage<Journal | undefined>();
const running = new Set<Journal>();

/**
 * Makes one run of a call with an `Idempotency-Key` act once. Each of its transactions commits together with its
 * result. A repeat runs the same code, policies and reads included, and gets those results in place of the changes.
 */
export class Journal {
  private transactions = 0;
  private readonly stored: string[] = [];
  private earlier: { fingerprint: string } | undefined;

  constructor(
    private readonly db: Database,
    private readonly call: KeyedCall,
  ) {}

  get isRepeat(): boolean {
    return this.earlier !== undefined;
  }

  /** Only the first transaction is known to be stored before it is reached. */
  get willReplay(): boolean {
    return this.isRepeat && this.transactions === 0;
  }

  /** Says if a call with this key has committed, with whatever input. */
  async findEarlier(): Promise<boolean> {
    this.earlier = await this.db
      .selectFrom('idempotencyKeys')
      .select('fingerprint')
      .where('key', '=', this.call.idempotencyKey.key)
      .executeTakeFirst();
    return this.isRepeat;
  }

  /** Refuses an input that is not the earlier call's. An upload passes the digest of its file, once that has come. */
  checkInput(fileDigest?: string): void {
    const { idempotencyKey } = this.call;
    if (fileDigest) idempotencyKey.fingerprint = fingerprintOf([idempotencyKey.fingerprint, fileDigest]);
    if (this.earlier) markRepeated(idempotencyKey, this.earlier);
  }

  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    running.add(this);
    try {
      return await current.run(this, work);
    } finally {
      running.delete(this);
      // While it is enabled, it slows down every promise of the process, also those of a rush of orders.
      if (running.size === 0) current.disable();
    }
  }

  /** Runs `work` in the transaction `tx`, unless another run of this call has. Waits for one that is at it. */
  async record<Result>(tx: Database, work: () => Promise<Result>): Promise<Result> {
    const { idempotencyKey, secret, userId, now } = this.call;
    const place = this.transactions++;
    const key = place === 0 ? idempotencyKey.key : `${idempotencyKey.key} ${place}`;
    // The update changes nothing. It makes the statement answer the row that was there.
    const { fingerprint, result } = await tx
      .insertInto('idempotencyKeys')
      .values({ key, fingerprint: idempotencyKey.fingerprint, userId, createdAt: now })
      .onConflict((taken) => taken.column('key').doUpdateSet({ userId }))
      .returning(['fingerprint', 'result'])
      .executeTakeFirstOrThrow();
    if (result !== null) {
      if (place === 0) markRepeated(idempotencyKey, { fingerprint });
      return deserialize(decrypt(secret, result)) as Result;
    }

    const answer = await work();
    await tx
      .updateTable('idempotencyKeys')
      .set({ result: encrypt(secret, serialize(answer)) })
      .where('key', '=', key)
      .execute();
    this.stored.push(key);
    return answer;
  }

  /** Frees the key of a call that was refused after one of its transactions had committed. */
  async forget(): Promise<void> {
    if (this.stored.length === 0) return;
    await this.db.deleteFrom('idempotencyKeys').where('key', 'in', this.stored).execute();
  }
}

/** The journal of the call that is being answered, if it came with a key. */
export function currentJournal(): Journal | undefined {
  const journal = current.getStore();
  // A timer or a connection that a call started outlives it.
  return journal && running.has(journal) ? journal : undefined;
}

/** Whether the call that is being answered has made its change before. */
export const isRepeat = (): boolean => currentJournal()?.isRepeat ?? false;

/** Whether the transaction ahead will not run again, so that its guards, which the original passed, can be skipped. */
export const willReplay = (): boolean => currentJournal()?.willReplay ?? false;

/** For transactions beside the call's own change, which a repeat may run more or less often than its original did. */
export const outsideJournal = <Result>(work: () => Result): Result =>
  currentJournal() ? current.run(undefined, work) : work();
