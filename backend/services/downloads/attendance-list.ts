import { atVenue } from '@csm/contract/rules/venue-time';
import type { Language } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import type { Cell, Table } from '../../documents/table';
import { textsIn } from '../../support/texts';
import { byName } from './by-name';

const ORDERS_AT_A_TIME = 250;

/** Sorted here and once: an index on the name would slow every order, and without one each batch would sort again. */
async function paidOrderIds({ db }: Context, eventId: string, language: Language): Promise<string[]> {
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'buyerName as name'])
    .where('eventId', '=', eventId)
    .where('status', 'in', ['paid', 'partially_refunded'])
    .orderBy('createdAt')
    .execute();
  return orders.sort(byName(language)).map(({ id }) => id);
}

const validTicketsOf = ({ db }: Context, orderIds: string[]) =>
  db
    .selectFrom('tickets')
    .innerJoin('orders', 'orders.id', 'tickets.orderId')
    .innerJoin('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
    .select(['buyerName', 'orders.number', 'tickets.position', 'ticketTypes.name as typeName', 'scannedAt'])
    .where('orders.id', '=', sql<string>`any(${orderIds})`)
    .where('tickets.orderId', '=', sql<string>`any(${orderIds})`)
    .where('void', '=', false)
    .orderBy(sql`array_position(${orderIds}::uuid[], orders.id)`)
    .orderBy('tickets.position')
    .execute();

/** A row for each valid ticket. It names no ticket code and no address, because it lies about at the door. */
export async function attendanceList(ctx: Context, gala: GalaRow, language: Language): Promise<Table> {
  const t = textsIn(language);
  const [yes, no] = [t('documents.yes'), t('documents.no')];
  const orderIds = await paidOrderIds(ctx, gala.id, language);

  async function* batches(): AsyncGenerator<Cell[][]> {
    for (let from = 0; from < orderIds.length; from += ORDERS_AT_A_TIME) {
      const tickets = await validTicketsOf(ctx, orderIds.slice(from, from + ORDERS_AT_A_TIME));
      yield tickets.map(({ buyerName, number, position, typeName, scannedAt }) => [
        buyerName,
        number,
        position + 1,
        typeName,
        scannedAt ? yes : no,
        scannedAt && atVenue(scannedAt, gala.timeZone).slice(0, 16).replace('T', ' '),
      ]);
    }
  }

  return {
    columns: [
      { title: t('documents.column.name'), share: 30 },
      { title: t('documents.column.order'), share: 14 },
      { title: t('documents.column.ticket'), share: 10, digits: 0 },
      { title: t('documents.column.ticketType'), share: 19 },
      { title: t('documents.column.scanned'), share: 13 },
      { title: t('documents.column.scannedAt'), share: 19 },
    ],
    batches: batches(),
  };
}
