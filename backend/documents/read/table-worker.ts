import { buffer } from 'node:stream/consumers';

import { decodeText } from './decode-text';
import { isZip } from './unzip';
import { workbookAsCsv } from './workbook-as-csv';
import { UNREADABLE } from './worker-process';

const file = await buffer(process.stdin);
const text = isZip(file) ? await workbookAsCsv(file).catch(() => undefined) : decodeText(file);
if (text === undefined) process.exit(UNREADABLE);
process.stdout.write(text);
