import { formatAtVenue } from '@csm/contract/rules/venue-time';
import type { Language } from '@csm/contract/schemas/codes';

import type { InvoiceFacts } from '../database/tables/invoices';
import { textsIn } from '../support/texts';
import { closePdf, openPdf, startUnderBanner, type Bytes } from './pdf';
import { drawTable } from './pdf-table';
import type { Table } from './table';

type Gala = InvoiceFacts['gala'];

const MOST_COLUMNS_UPRIGHT = 6;

export const galaLine = (gala: Gala, language: Language): string =>
  `${gala.name} · ${formatAtVenue(gala.startsAt, gala.timeZone, language)} · ${gala.venueName}, ${gala.city}`;

export async function* writeListPdf(
  table: Table,
  { title, gala, now }: { title: string; gala: Gala; now: Date },
  language: Language,
): Bytes {
  const layout = table.columns.length > MOST_COLUMNS_UPRIGHT ? 'landscape' : 'portrait';
  const pdf = await openPdf(`${title} · ${gala.name}`, language, layout);
  const time = formatAtVenue(now, gala.timeZone, language);
  pdf.foot = `${textsIn(language)('documents.asOf', { time })} · ${gala.name}`;
  yield* startUnderBanner(pdf, title, galaLine(gala, language));
  yield* drawTable(pdf, table);
  yield* closePdf(pdf);
}
