import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { boundedQueue } from '../../support/bounded-queue';
import { withinSite } from '../../support/network-address';
import { invalid, type RefusalCode } from '../../support/refusal';
import type { StrengthAnswer, StrengthQuestion } from './strength-worker';

const LOWEST_SCORE = 3;

const adviceFor: Record<string, RefusalCode> = {
  userInputs: 'password_personal',
  straightRow: 'password_pattern',
  keyPattern: 'password_pattern',
  simpleRepeat: 'password_pattern',
  extendedRepeat: 'password_pattern',
  sequences: 'password_pattern',
  recentYears: 'password_date',
  dates: 'password_date',
};

const inTurn = boundedQueue({ atOnce: 1, waiting: 100 });
let worker: Worker | undefined;

/** zxcvbn and its dictionaries live in a thread that starts with the first new password. */
async function estimate(question: StrengthQuestion): Promise<StrengthAnswer> {
  const thread = (worker ??= new Worker(new URL(import.meta.resolve('#dist/strength-worker.js')), {
    // Loading the dictionaries would otherwise leave it 30 MB that it never needs again.
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  }));
  thread.postMessage(question);
  try {
    const [answer] = (await once(thread, 'message')) as [StrengthAnswer];
    return answer;
  } catch (error) {
    worker = undefined;
    throw error;
  } finally {
    thread.unref();
  }
}

const personalWordsOf = (email: string, name: string): string[] =>
  [email, email.split('@')[0] ?? '', name]
    .flatMap((text) => {
      const parts = text.split(/[^\p{L}\p{N}]+/u).filter(Boolean);
      return [text, parts.join(''), ...parts];
    })
    .filter(Boolean);

/** `source` is the network address or the account that asks. */
export async function mustBeHardToGuess(
  password: string,
  { email, displayName = '' }: { email: string; displayName?: string },
  { source = '', field = 'password' }: { source?: string; field?: string } = {},
): Promise<void> {
  const { score, warning } = await inTurn([...withinSite(source), email], () =>
    estimate({ password, personalWords: personalWordsOf(email, displayName) }),
  );
  if (score < LOWEST_SCORE) throw invalid(adviceFor[warning ?? ''] ?? 'password_common', { field });
}
