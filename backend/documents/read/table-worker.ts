import { decodeText } from './decode-text';
import { isZip } from './unzip';
import { workbookAsCsv } from './workbook-as-csv';
import { UNREADABLE } from './worker-process';

const file = Buffer.concat(await process.stdin.toArray());
const text = isZip(file) ? await workbookAsCsv(file).catch(() => undefined) : await decodeText(file);
if (text === undefined) process.exit(UNREADABLE);
process.stdout.write(text);
