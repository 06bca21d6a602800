import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** What banks and spreadsheets save in our five languages. Windows-1252 includes Latin-1. */
const includeEncodings = ['utf-8', 'cp1252', 'utf-16', 'utf-16-le'];

/** The whole file is judged, since its first accent may come late. Bytes that are no text give undefined. */
export function decodeText(bytes: Buffer): string | undefined {
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length + 1 });
  return encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : undefined;
}
