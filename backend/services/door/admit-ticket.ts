import { randomUUID } from 'node:crypto';

import type { ScanOutcome } from '@csm/contract/schemas/door';

import type { Context } from '../../context';
import { notFound, conflict } from '../../support/refusal';
import { scanTicket } from './scan-ticket';

/** For a guest whose phone is flat: the promoter finds the order, and its ticket counts as scanned. */
export async function admitTicket(ctx: Context, orderId: string, ticketId: string): Promise<ScanOutcome> {
  const { eventId, code } = await ctx.db
    .selectFrom('tickets')
    .select(['eventId', 'code'])
    .where('id', '=', ticketId)
    .where('orderId', '=', orderId)
    .executeTakeFirstOrThrow(notFound);
  const outcome = await scanTicket(ctx, { eventId, ticketCode: code, scanId: randomUUID() });
  if (outcome.result !== 'ok') throw conflict(outcome.result === 'used' ? 'admit_used' : 'admit_void');
  return outcome;
}
