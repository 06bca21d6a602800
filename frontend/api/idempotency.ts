import { REPLAYED_HEADER } from '@csm/contract/endpoints/endpoint';
import type { AxiosResponse } from 'axios';
import pLimit from 'p-limit';

import { ApiError, isUnanswered } from './api-error';
import { i18n } from '@/i18n/i18n';
import { storage } from '@/platform/storage';
import { newUuid } from '@/platform/uuid';

const storageKey = 'unanswered-calls';
const keptByServerMs = 24 * 60 * 60 * 1000;

/**
 * A secret is never stored, not even as a hash. Taking too much for one is safe, since the server notices when a repeat
 * brings another value. A fighter's code is public, and part of the calls that version 0.1.0 stored.
 */
const isSecret = (field: string): boolean =>
  /password|token|secret|code/i.test(field) && field !== 'fighterLinkCode';

interface Write {
  method: string;
  url: string;
  /** The body, or what tells one file from another. */
  input: unknown;
  /** Another input for this address may be the same write, edited after its reply was lost. */
  editable: boolean;
}

interface Unanswered {
  /** Method, address and input, as JSON. */
  call: string;
  key: string;
  at: number;
}

/** The unanswered try that a write shares its key with. */
type Follows = 'nothing' | 'same' | 'edited';

type Send<Reply> = (key: string) => Promise<AxiosResponse<Reply>>;

/** An earlier try whose reply was lost had gone through, so this one, with other input, did nothing. */
export class EarlierTryCounted extends ApiError {
  constructor(
    /** The answer to that try, if it could be fetched. */
    readonly reply: unknown,
  ) {
    super('refused', { code: 'earlier_try_counted', message: i18n.t('common.earlierTryCounted') }, 409);
  }
}

/** The tries that got no reply since the app started, by their key. */
const lostTries = new Map<string, Send<unknown>[]>();
const underWay = new Set<Unanswered>();
let repeats = 0;

/** Rises with each answer that says that its write had gone through before. */
export const repeatCount = (): number => repeats;

const inTurn = pLimit(1);
/** What a full disk has refused. It must not stop a write, nor make one that counted look failed. */
let unsaved: string | undefined;

/** Changes run one after another, so that a double tap finds the key of the first tap. */
function change(edit: (calls: Unanswered[]) => Unanswered[]): Promise<void> {
  return inTurn(async () => {
    const stored = JSON.parse(unsaved ?? (await storage.getItem(storageKey)) ?? '[]') as Unanswered[];
    const calls = edit(stored.filter(({ at }) => Date.now() - at < keptByServerMs));
    const text = JSON.stringify(calls);
    const saving = calls.length > 0 ? storage.setItem(storageKey, text) : storage.removeItem(storageKey);
    unsaved = await saving.then(
      () => undefined,
      () => text,
    );
    for (const key of lostTries.keys()) if (!calls.some((call) => call.key === key)) lostTries.delete(key);
  });
}

const partsOf = ({ call }: Unanswered): [method: string, url: string, input: unknown] =>
  JSON.parse(call) as [string, string, unknown];

export const versionOf = (record: unknown): number | undefined =>
  (record as { version?: number } | null | undefined)?.version;

/** Stores the write's key: that of the same write, that of a lost try which it edits, or a new one. */
async function takeKey({
  method,
  url,
  input,
  editable,
}: Write): Promise<{ entry: Unanswered; follows: Follows }> {
  const call = JSON.stringify([method, url, input], (field, value: unknown) =>
    isSecret(field) ? undefined : value,
  );
  const entry: Unanswered = { call, key: newUuid(), at: Date.now() };
  let follows: Follows = 'nothing';
  await change((calls) => {
    const same = calls.find((other) => other.call === call);
    const edited = calls.find((other) => {
      const [otherMethod, otherUrl] = partsOf(other);
      return editable && lostTries.has(other.key) && otherMethod === method && otherUrl === url;
    });
    entry.key = (same ?? edited ?? entry).key;
    follows = same ? 'same' : edited ? 'edited' : 'nothing';
    underWay.add(entry);
    return same ? calls : [...calls, entry];
  });
  return { entry, follows };
}

/** The registry is one record, since a ban is added at one address and lifted at another. */
const recordOf = (url: string): string => url.split('/', url.startsWith('/operator/') ? 2 : 3).join('/');

/** Only its key tells a new order from a second one. A payment or a refund also names the money that it saw. */
const makesOrder = (url: string): boolean => url === '/orders' || url.endsWith('/sales');

/**
 * Whoever withdraws, restores and withdraws again means the second withdrawal, so a write ends the open keys of its
 * record. That of a new order stays, and so does that of a save with a version, which cannot be meant twice.
 */
function isOvertaken(call: Unanswered, doneUrl: string): boolean {
  const [method, url, input] = partsOf(call);
  const stays = makesOrder(url) || (method === 'PUT' && versionOf(input) !== undefined);
  const isUnderWay = [...underWay].some(({ key }) => key === call.key);
  return !stays && !isUnderWay && `${doneUrl}/`.startsWith(`${recordOf(url)}/`);
}

/** Only the try that counted is answered, and the server refuses the others. */
async function replyToEarlierTry(key: string): Promise<unknown> {
  for (const send of lostTries.get(key) ?? []) {
    try {
      return (await send(key)).data;
    } catch (error) {
      if (isUnanswered(error)) throw error;
    }
  }
  return undefined;
}

/** Sends a write with the same key until the server has answered it, also after a restart. */
export async function withIdempotencyKey<Reply>(write: Write, send: Send<Reply>): Promise<Reply> {
  const { entry, follows } = await takeKey(write);
  const { key } = entry;
  const release = (doneUrl = ''): Promise<void> =>
    change((calls) => calls.filter((call) => call.key !== key && !isOvertaken(call, doneUrl)));
  try {
    const { data, headers } = await send(key);
    await release(write.url);
    if (headers[REPLAYED_HEADER]) repeats++;
    return data;
  } catch (error) {
    const { status, code } = error instanceof ApiError ? error : { status: 0, code: '' };
    if (code === 'key_reused' && follows !== 'nothing') {
      const reply = await replyToEarlierTry(key);
      await release();
      throw new EarlierTryCounted(reply);
    }
    if (isUnanswered(error)) lostTries.set(key, [send, ...(lostTries.get(key) ?? [])]);
    // Only 409 and 422 say that the write itself was judged. After any other refusal an earlier try may have counted.
    else if (follows === 'nothing' || (follows === 'same' && [409, 422].includes(status))) await release();
    throw error;
  } finally {
    underWay.delete(entry);
  }
}
