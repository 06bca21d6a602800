import type { Language } from '@csm/contract/schemas/codes';
import type { ListFormat } from '@csm/contract/schemas/downloads';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { minuteCell, type Cell, type Table } from '../../documents/table';
import { textsIn, type Translate } from '../../support/texts';
import { byName } from './by-name';

/** Few enough to be written out before the garbage collector takes them for long-lived. */
const ORDERS_AT_A_TIME = 100;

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

type Ticket = Awaited<ReturnType<typeof validTicketsOf>>[number];
type Layout = Pick<Table, 'columns'> & { rowsOf: (tickets: Ticket[]) => Cell[][] };

function rowPerTicket(t: Translate, timeZone: string): Layout {
  const [yes, no] = [t('documents.yes'), t('documents.no')];
  return {
    columns: [
      { title: t('documents.column.name') },
      { title: t('documents.column.order') },
      { title: t('documents.column.ticket'), digits: 0 },
      { title: t('documents.column.ticketType') },
      { title: t('documents.column.scanned') },
      { title: t('documents.column.scannedAt') },
    ].map((column) => ({ ...column, share: 1 })),
    rowsOf: (tickets) =>
      tickets.map(({ buyerName, number, position, typeName, scannedAt }) => [
        buyerName,
        number,
        position + 1,
        typeName,
        scannedAt ? yes : no,
        minuteCell(scannedAt, timeZone),
      ]),
  };
}

/** For paper: an order's tickets of one type share a row, each as a box to tick. */
const rowPerParty = (t: Translate): Layout => ({
  columns: [
    { title: t('documents.column.name'), share: 33, distinct: true },
    { title: t('documents.column.order'), share: 14, distinct: true },
    { title: t('documents.column.tickets'), share: 10, digits: 0 },
    { title: t('documents.column.ticketType'), share: 20 },
    { title: t('documents.column.scanned'), share: 23 },
  ],
  rowsOf(tickets) {
    const parties = new Map<string, { ticket: Ticket; boxes: string[] }>();
    for (const ticket of tickets) {
      const key = `${ticket.number} ${ticket.typeName}`;
      const party = parties.get(key) ?? { ticket, boxes: [] };
      party.boxes.push(ticket.scannedAt ? '☒' : '☐');
      parties.set(key, party);
    }
    return Array.from(parties.values(), ({ ticket: { buyerName, number, typeName }, boxes }) => [
      buyerName,
      number,
      boxes.length,
      typeName,
      boxes.join(' '),
    ]);
  },
});

/** The valid tickets. It names no ticket code and no address, because it lies about at the door. */
export async function attendanceList(
  ctx: Context,
  gala: GalaRow,
  language: Language,
  format: ListFormat,
): Promise<Table> {
  const t = textsIn(language);
  const { columns, rowsOf } = format === 'pdf' ? rowPerParty(t) : rowPerTicket(t, gala.timeZone);
  const orderIds = await paidOrderIds(ctx, gala.id, language);

  async function* batches(): AsyncGenerator<Cell[][]> {
    for (let from = 0; from < orderIds.length; from += ORDERS_AT_A_TIME)
      yield rowsOf(await validTicketsOf(ctx, orderIds.slice(from, from + ORDERS_AT_A_TIME)));
  }
  return { columns, batches: batches() };
}
