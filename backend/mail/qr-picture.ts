import { crc32, deflateSync } from 'node:zlib';

import { create } from 'qrcode';

/** One module is then one byte of a row. */
const PIXELS_PER_MODULE = 8;
const QUIET_MODULES = 4;
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function chunk(type: string, data: Buffer): Buffer {
  const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}

/** A QR code as a 1-bit PNG. The library's own PNG has full colour and takes ten times as long. */
export function qrPicture(text: string): Buffer {
  const { modules } = create(text, { errorCorrectionLevel: 'M' });
  const side = modules.size + 2 * QUIET_MODULES;
  const rows = Array.from({ length: side }, (_, y) => {
    // White, after the first byte, which says that the row is not filtered.
    const row = Buffer.alloc(1 + side, 0xff).fill(0, 0, 1);
    const moduleRow = y - QUIET_MODULES;
    if (moduleRow >= 0 && moduleRow < modules.size) {
      for (let x = 0; x < modules.size; x++) if (modules.get(moduleRow, x)) row[1 + QUIET_MODULES + x] = 0;
    }
    return Buffer.alloc(row.length * PIXELS_PER_MODULE, row);
  });

  const header = Buffer.alloc(13);
  header.writeUInt32BE(side * PIXELS_PER_MODULE, 0);
  header.writeUInt32BE(side * PIXELS_PER_MODULE, 4);
  header.writeUInt8(1, 8);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(Buffer.concat(rows))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
