import type { Readable } from 'node:stream';

import type { Language } from '@csm/contract/schemas/codes';
import type {
  DownloadArchive,
  DownloadBook,
  DownloadList,
  DownloadName,
  ListFormat,
} from '@csm/contract/schemas/downloads';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { writeCsv } from '../../documents/csv';
import { writeListPdf } from '../../documents/list-pdf';
import { writeZip } from '../../documents/zip';
import { textsIn } from '../../support/texts';
import { filesIn } from './archives';
import { attendanceList } from './attendance-list';
import { orderList, paymentList } from './books';
import { makeDocument } from './make-document';
import { fighterList, gymList } from './participant-lists';

const lists = { gyms: gymList, fighters: fighterList, attendance: attendanceList };
const books = { orders: orderList, payments: paymentList };

const isBook = (subject: string): subject is DownloadBook => subject in books;

/** The memory that a list takes while it is written. Measured on the attendance list as a PDF. */
const BYTES_PER_ROW = 5000;

async function* writeList(
  ctx: Context,
  gala: GalaRow,
  [subject, format]: [DownloadList, ListFormat],
  language: Language,
): AsyncGenerator<string | Uint8Array> {
  const table = await lists[subject](ctx, gala, language, format);
  const title = textsIn(language)(`documents.list.${subject}`);
  yield* format === 'csv'
    ? writeCsv(table, language)
    : writeListPdf(table, { title, gala, now: ctx.clock.now() }, language);
}

async function countRows(
  { db }: Context,
  eventId: string,
  subject: DownloadList | DownloadBook,
): Promise<number> {
  const { count } = await db
    .selectFrom(subject === 'gyms' || subject === 'fighters' ? 'registrations' : 'orders')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow();
  return count;
}

/** No transaction or connection waits for a slow reader. An archive is packed while it is read. */
export async function openDownload(
  ctx: Context,
  reader: string,
  gala: GalaRow,
  name: DownloadName,
  language: Language,
): Promise<Readable> {
  const [subject, format] = name.split('.') as
    [DownloadArchive, 'zip'] | [DownloadBook, 'csv'] | [DownloadList, ListFormat];
  if (format === 'zip') return writeZip(await filesIn(ctx, gala.id, subject));
  const memory = BYTES_PER_ROW * (await countRows(ctx, gala.id, subject));
  const content = isBook(subject)
    ? writeCsv(books[subject](ctx, gala, language), language)
    : writeList(ctx, gala, [subject, format], language);
  return makeDocument(ctx, reader, content, memory);
}
