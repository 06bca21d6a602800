import type { Metadata } from 'sharp';

const START_OF_FRAME = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];

/** From the sampling factors in a JPEG's frame header, since sharp calls every subsampled picture 4:2:0. */
function samplesPerPixel(jpeg: Buffer, channels: number): number {
  let at = 2;
  const startsSegment = (): boolean =>
    jpeg[at] === 0xff && /^(c4|d[bd]|e.|fe)$/.test(jpeg.toString('hex', at + 1, at + 2));
  while (startsSegment()) at += 2 + jpeg.readUInt16BE(at + 2);
  if (jpeg[at] !== 0xff || !START_OF_FRAME.includes(jpeg[at + 1] ?? 0)) return channels;

  const factors = Array.from({ length: channels }, (_, channel) => jpeg.readUInt8(at + 11 + 3 * channel));
  const [across, down] = [factors.map((both) => both >> 4), factors.map((both) => both & 15)];
  const samples = factors.reduce((sum, both) => sum + (both >> 4) * (both & 15), 0);
  return samples / (Math.max(...across) * Math.max(...down));
}

const pixelBytes = ({ channels, depth }: Metadata): number => channels * (depth === 'ushort' ? 2 : 1);

/** Most pictures are decoded a strip at a time. These kinds are held whole, however small the result is to be. */
function bytesHeldPerPixel(file: Buffer, picture: Metadata): number {
  if (picture.format === 'webp') return picture.hasAlpha || picture.pages || file.includes('VP8L') ? 5 : 0;
  if (!picture.isProgressive) return 0;
  return picture.format === 'jpeg' ? 2 * samplesPerPixel(file, picture.channels) : pixelBytes(picture);
}

/** About how many bytes libvips needs to scale a picture down to fit a square. The factors were measured. */
export function memoryToScale(file: Buffer, picture: Metadata, side: number): number {
  const { width, height, format } = picture;
  // JPEG and WebP shrink while they are decoded.
  const strips = width * Math.min(2 * height, format === 'png' ? 1400 : 350);
  const result = width * height * Math.min(1, side / Math.max(width, height)) ** 2;
  return width * height * bytesHeldPerPixel(file, picture) + (strips + 2.5 * result) * pixelBytes(picture);
}
