import type { Health } from '@csm/contract/schemas/server';

import type { Context } from '../context';
import { countMail } from '../database/job-table';

export async function readHealth(ctx: Context): Promise<Health> {
  const { mode } = ctx.settings;
  try {
    return { status: 'ok', mode, mail: await countMail(ctx.db) };
  } catch (err) {
    ctx.log.error({ err }, 'the database does not answer');
    return { status: 'down', mode };
  }
}
