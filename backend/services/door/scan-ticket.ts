import { statusAt } from '@csm/contract/rules/gala-phase';
import { SHORT_CODE_LENGTH } from '@csm/contract/rules/order-codes';
import { atVenue } from '@csm/contract/rules/venue-time';
import type { ScanInput, ScanOutcome } from '@csm/contract/schemas/door';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { conflict } from '../../support/refusal';
import { figuresChanged, lockGala } from '../galas/stock';
import { isVoid } from '../orders/catch-up';

/** Lets a ticket in once. The gala's lock decides between two doors, and between a door and a refund. */
export const scanTicket = (
  ctx: Context,
  { eventId, ticketCode, scanId }: Omit<ScanInput, 'scannerCode'>,
): Promise<ScanOutcome> =>
  inTransaction(ctx, async (tx) => {
    const gala = await lockGala(tx, eventId);
    const now = tx.clock.now();
    if (statusAt(gala, now) === 'finished') throw conflict('door_closed');

    const ticket = await tx.db
      .selectFrom('tickets')
      .innerJoin('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
      .selectAll('tickets')
      .select('ticketTypes.name as typeName')
      .where('shortCode', '=', ticketCode.slice(0, SHORT_CODE_LENGTH))
      .executeTakeFirst();
    if (!ticket || ![ticket.code, ticket.shortCode].includes(ticketCode)) return { result: 'unknown' };
    if (ticket.eventId !== eventId) return { result: 'wrong_event' };
    const { typeName } = ticket;
    if (isVoid(ticket, gala)) return { result: 'void', typeName };

    if (!ticket.scannedAt) {
      await tx.db
        .updateTable('tickets')
        .set({ scannedAt: now, scanId })
        .where('id', '=', ticket.id)
        .execute();
      await tx.db
        .updateTable('ticketTypes')
        .set({ scanned: sql`scanned + 1` })
        .where('id', '=', ticket.ticketTypeId)
        .execute();
      await figuresChanged(tx, [eventId]);
    }
    const scannedAt = ticket.scannedAt ?? now.toISOString();
    return {
      result: ticket.scannedAt && ticket.scanId !== scanId ? 'used' : 'ok',
      typeName,
      scannedAt,
      scannedAtLocal: atVenue(scannedAt, gala.timeZone),
    };
  });
