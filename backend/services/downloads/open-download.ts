import type { Language } from '@csm/contract/schemas/codes';
import type {
  DownloadArchive,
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
import { fighterList, gymList } from './participant-lists';

const lists = { gyms: gymList, fighters: fighterList, attendance: attendanceList };

/** The file is made while it is read, and no transaction or connection waits for a slow reader. */
export async function openDownload(
  ctx: Context,
  gala: GalaRow,
  name: DownloadName,
  language: Language,
): Promise<AsyncIterable<string | Uint8Array>> {
  const [subject, format] = name.split('.') as [DownloadArchive, 'zip'] | [DownloadList, ListFormat];
  if (format === 'zip') return writeZip(await filesIn(ctx, gala.id, subject));
  const table = await lists[subject](ctx, gala, language, format);
  if (format === 'csv') return writeCsv(table, language);
  const title = textsIn(language)(`documents.list.${subject}`);
  return writeListPdf(table, { title, gala, now: ctx.clock.now() }, language);
}
