import { setImmediate as breathe } from 'node:timers/promises';

import { decodeBuffer } from 'encoding-sniffer';
import { SaxesParser } from 'saxes';

import { invalid, type Refusal } from '../../../support/refusal';

const SLICE_LENGTH = 32 * 1024;
const MAX_DEPTH = 40;
const MAX_PATH = 1000;
const MAX_TEXT = 32 * 1024;
/** Of a tag, or of an element's text. The parser joins these from pieces, which take many times their length in memory. */
const MAX_RUN = 8 * SLICE_LENGTH;

interface XmlElement {
  /** Names from the root down, without namespace prefixes: `Document/BkToCstmrStmt/Stmt`. */
  path: string;
  text: string;
  attributes: Record<string, string>;
}

/** In the encoding that its byte order mark or its declaration names. */
export const decodeXml = (file: Buffer): string => decodeBuffer(file, { defaultEncoding: 'utf-8' });

/**
 * Calls `closed` at the end of each element. No tree is built, no entity that the file defines is expanded, and other
 * requests get a turn after each slice.
 */
export async function readXml(file: Buffer, closed: (element: XmlElement) => void): Promise<void> {
  const parser = new SaxesParser();
  const open: XmlElement[] = [];
  let lastTagAt = 0;
  const unreadable = (): Refusal => invalid('statement_not_xml', { values: { line: parser.line } });
  const addText = (text: string): void => {
    const element = open.at(-1);
    if (element && element.text.length < MAX_TEXT) element.text += text;
  };

  parser.on('error', () => {
    throw unreadable();
  });
  parser.on('opentag', ({ name, attributes }) => {
    lastTagAt = parser.position;
    const parent = open.at(-1);
    const path = (parent ? `${parent.path}/` : '') + name.slice(name.indexOf(':') + 1);
    if (open.push({ path, text: '', attributes }) > MAX_DEPTH || path.length > MAX_PATH) throw unreadable();
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    const element = open.pop();
    if (element) closed(element);
  });

  // XML allows nothing before its declaration, but a file that went through an editor often starts with a blank line.
  const text = decodeXml(file).trimStart();
  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    parser.write(text.slice(start, start + SLICE_LENGTH));
    if (start - lastTagAt > MAX_RUN) throw unreadable();
    await breathe();
  }
  parser.close();
}
