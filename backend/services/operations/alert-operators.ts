import type { ServerProblem, ServerStatus } from '@csm/contract/schemas/server';
import { addSeconds } from 'date-fns/addSeconds';

import type { Context } from '../../context';
import { outageOf } from '../../database/outage';
import { hitRateLimit, resetRateLimit } from '../rate-limits/rate-limit';
import { readDiskStatus, readServerStatus } from './server-status';

const DAY_SECONDS = 86_400;
const RETRY_SECONDS = 60;

/** While the database is down, only the disks are known. */
export type ServerAlert = Pick<ServerStatus, 'problems' | 'disk'> & Partial<ServerStatus>;

/**
 * Makes a check that tells each operator of each problem once a day at most, however many processes run it. An alert
 * that `send` throws for is tried again while its problem lasts.
 */
export function operatorAlerter(
  ctx: Context,
  send: (operator: string, alert: ServerAlert) => Promise<void>,
): () => Promise<void> {
  /** A database that is down or full cannot keep count, so this process does too. */
  const quietUntil = new Map<string, Date>();
  const keepQuiet = (key: string, seconds: number): void =>
    void quietUntil.set(key, addSeconds(ctx.clock.now(), seconds));

  async function isDue(key: string): Promise<boolean> {
    if (ctx.clock.now() < (quietUntil.get(key) ?? 0)) return false;
    const wait = await hitRateLimit(ctx, { key, limit: 1, perSeconds: DAY_SECONDS }).catch(() => 0);
    keepQuiet(key, wait || DAY_SECONDS);
    return wait === 0;
  }

  async function alert(operator: string, status: ServerAlert): Promise<void> {
    const keyOf = (problem: ServerProblem): string => `operator alert ${problem} ${operator}`;
    const problems: ServerProblem[] = [];
    for (const problem of status.problems) if (await isDue(keyOf(problem))) problems.push(problem);
    if (problems.length === 0) return;

    ctx.log.warn({ problems, ...status.disk }, 'the server needs an operator');
    try {
      await send(operator, { ...status, problems });
    } catch (err) {
      ctx.log.error({ err }, 'an operator could not be mailed');
      for (const key of problems.map(keyOf)) {
        keepQuiet(key, RETRY_SECONDS);
        await resetRateLimit(ctx, key).catch(() => undefined);
      }
    }
  }

  return async () => {
    const status = await readServerStatus(ctx).catch((error: unknown) => {
      if (outageOf(error)) return readDiskStatus(ctx);
      throw error;
    });
    for (const operator of ctx.settings.operatorEmails) await alert(operator, status);
  };
}
