import { randomUUID } from 'node:crypto';

import type { ScanOutcome } from '@csm/contract/schemas/door';

import { inTransaction, type Context } from '../../context';
import { notFound, conflict } from '../../support/refusal';
import { lockGala } from '../galas/stock';
import { scanTicket } from './scan-ticket';

/** For a guest whose phone is flat: the promoter finds the order, and its ticket counts as scanned. */
export const admitTicket = (ctx: Context, orderId: string, ticketId: string): Promise<ScanOutcome> =>
  inTransaction(ctx, async (tx) => {
    const ticket = tx.db.selectFrom('tickets').where('id', '=', ticketId).where('orderId', '=', orderId);
    const { eventId } = await ticket.select('eventId').executeTakeFirstOrThrow(notFound);
    // Correcting the buyer's address replaces the code, so it is read under the lock.
    await lockGala(tx, eventId);
    const { code } = await ticket.select('code').executeTakeFirstOrThrow();
    const outcome = await scanTicket(tx, { eventId, ticketCode: code, scanId: randomUUID() });
    if (outcome.result !== 'ok') throw conflict(outcome.result === 'used' ? 'admit_used' : 'admit_void');
    return outcome;
  });
