import pLimit from 'p-limit';

import { ApiError } from './api-error';
import { storage } from '@/platform/storage';
import { newUuid } from '@/platform/uuid';

const storageKey = 'unanswered-calls';
const keptByServerMs = 24 * 60 * 60 * 1000;

interface Unanswered {
  call: string;
  key: string;
  at: number;
}

const inTurn = pLimit(1);

/** Changes run one after another, so that a double tap finds the key of the first tap. */
function change(edit: (calls: Unanswered[]) => Unanswered[]): Promise<Unanswered[]> {
  return inTurn(async () => {
    const stored = JSON.parse((await storage.getItem(storageKey)) ?? '[]') as Unanswered[];
    const calls = edit(stored.filter(({ at }) => Date.now() - at < keptByServerMs));
    await storage.setItem(storageKey, JSON.stringify(calls));
    return calls;
  });
}

/** Sends a call with the same key until the server has answered it, also after a restart. */
export async function withIdempotencyKey<Reply>(
  call: string,
  send: (key: string) => Promise<Reply>,
): Promise<Reply> {
  let entry = { call, key: newUuid(), at: Date.now() };
  await change((calls) => {
    entry = calls.find((other) => other.call === call) ?? entry;
    return calls.includes(entry) ? calls : [...calls, entry];
  });
  const release = (): Promise<unknown> => change((calls) => calls.filter(({ key }) => key !== entry.key));
  try {
    const reply = await send(entry.key);
    await release();
    return reply;
  } catch (error) {
    // Only these say that the call itself was judged. After any other failure an earlier try may have counted.
    if (error instanceof ApiError && [409, 422].includes(error.status)) await release();
    throw error;
  }
}
