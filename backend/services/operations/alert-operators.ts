import type { ServerProblem } from '@csm/contract/schemas/server';

import { inTransaction, type Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import { hitRateLimits, rateLimitResetsAt, type RateLimit } from '../rate-limits/rate-limit';
import { readServerStatus } from './server-status';

export const ALERT_EVERY_SECONDS = 86_400;

const onceADay = (problem: ServerProblem): RateLimit => ({
  key: `operator-alert:${problem}`,
  limit: 1,
  perSeconds: ALERT_EVERY_SECONDS,
});

/** Mails the operators about each problem once a day at most, however many processes look. Answers what was new. */
export async function alertOperators(ctx: Context, except: ServerProblem[] = []): Promise<ServerProblem[]> {
  const status = await readServerStatus(ctx);
  const due: ServerProblem[] = [];
  // Read first, so that a lasting problem costs a full disk no writes.
  for (const problem of status.problems)
    if (!except.includes(problem) && !(await rateLimitResetsAt(ctx, onceADay(problem)))) due.push(problem);
  if (due.length === 0) return [];

  return inTransaction(ctx, async (tx) => {
    const waits = await hitRateLimits(tx, due.map(onceADay));
    const problems = due.filter((_problem, index) => waits[index] === 0);
    if (problems.length === 0) return [];
    ctx.log.warn({ problems, ...status.disk }, 'the server needs an operator');
    const alert = {
      at: ctx.clock.now().toISOString(),
      ...(problems.includes('disk') && { disk: status.disk }),
      ...(problems.includes('backup') && { backup: status.backup }),
      ...(problems.includes('mail') && { mail: status.mail }),
    };
    await queueMail(
      tx,
      'serverAlert',
      ctx.settings.operatorEmails.map((operator) => ({ operator, ...alert })),
    );
    return problems;
  });
}
