import type { Context } from '../../context';
import { undoRateLimitHit, enforceRateLimit } from '../rate-limits/rate-limit';

/** Counts a guess before it is tried, so that parallel ones cannot outrun the limit. Answers how to take it back. */
export async function countGuess(
  ctx: Context,
  userId: string,
  licence: string,
): Promise<() => Promise<void>> {
  const rateLimits = [
    { key: `passport guesses by ${userId}`, limit: 10, perSeconds: 3600 },
    { key: `passport guesses at ${licence}`, limit: 30, perSeconds: 86_400 },
  ];
  for (const rateLimit of rateLimits) await enforceRateLimit(ctx, { ...rateLimit, code: 'too_many_guesses' });
  return async () => {
    for (const rateLimit of rateLimits) await undoRateLimitHit(ctx, rateLimit);
  };
}
