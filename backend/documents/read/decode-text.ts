import iconv from 'iconv-lite';

/** What banks and spreadsheets save in our five languages. Windows-1252 includes Latin-1. */
const includeEncodings = ['utf-8', 'cp1252', 'utf-16', 'utf-16-le'];

/** The whole file is judged, since its first accent may come late. Bytes that are no text give undefined. */
export async function decodeText(bytes: Buffer): Promise<string | undefined> {
  // Its language models take memory that most processes never need.
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length + 1 });
  return encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : undefined;
}
