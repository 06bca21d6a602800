import { readFile } from 'node:fs/promises';

import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata } from 'sharp';

import type { Context } from '../../context';
import { heavyWork, LARGE_JOB_BYTES, SMALL_JOB_BYTES } from '../../support/heavy-work';
import { invalid, Refusal, tooLarge } from '../../support/refusal';
import { memoryToScale } from './picture-memory';
import { scalePicture } from './scale-picture';
import { storeUpload } from './store-upload';

const MAX_MEGAPIXELS = 50;
const LONGEST_SIDE = 1600;

interface PictureUse {
  ownerId: string;
  public: boolean;
  square?: boolean;
}

const unreadable = (): never => {
  throw invalid('not_a_picture');
};

/** Reads what a picture says of itself, and decodes nothing. */
async function inspect(path: string): Promise<Metadata & { memory: number }> {
  const bytes = await readFile(path);
  const type = await fileTypeFromBuffer(bytes).catch(unreadable);
  if (!type || !['jpg', 'png', 'webp'].includes(type.ext)) unreadable();

  const picture = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  if (picture.width * picture.height > MAX_MEGAPIXELS * 1e6) throw tooLarge(`${MAX_MEGAPIXELS} MP`);
  const memory = memoryToScale(bytes, picture, LONGEST_SIDE);
  if (memory > LARGE_JOB_BYTES) throw new Refusal('tooLarge', 'picture_too_heavy');
  return { ...picture, memory };
}

/** Stores the picture upright and re-encoded, which drops its location and all other metadata. */
export async function storePicture(
  ctx: Context,
  path: string,
  { square, ...use }: PictureUse,
): Promise<string> {
  const { width, height, hasAlpha, memory } = await heavyWork(use.ownerId, SMALL_JOB_BYTES, () =>
    inspect(path),
  );
  const side = square ? Math.min(width, height, LONGEST_SIDE) : LONGEST_SIDE;
  return heavyWork(use.ownerId, memory, async () => {
    const scaling = {
      path,
      side,
      fit: square ? 'cover' : 'inside',
      format: hasAlpha ? 'png' : 'jpeg',
    } as const;
    const bytes = (await scalePicture(scaling)) ?? unreadable();
    return storeUpload(ctx, { ...use, bytes, extension: hasAlpha ? 'png' : 'jpg' });
  });
}
