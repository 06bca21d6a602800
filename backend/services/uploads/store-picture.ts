import { readFile } from 'node:fs/promises';

import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata } from 'sharp';

import type { Context } from '../../context';
import { heavyWork, LARGE_JOB_BYTES, SMALL_JOB_BYTES } from '../../support/heavy-work';
import { invalid, Refusal, tooLarge } from '../../support/refusal';
import { memoryToScale } from './picture-memory';
import { storeUpload } from './store-upload';

const MAX_MEGAPIXELS = 50;
const LONGEST_SIDE = 1600;
const GIVE_UP_SECONDS = 60;

// The cache would keep a decoded picture, and each further thread its own strips of it.
sharp.cache(false);
sharp.concurrency(1);

/** The bytes, or the path of a file that holds them. */
export type PictureFile = Buffer | string;

interface PictureUse {
  ownerId: string;
  public: boolean;
  square?: boolean;
}

const unreadable = (): never => {
  throw invalid('not_a_picture');
};

const open = (file: PictureFile) => sharp(file, { autoOrient: true, limitInputPixels: false });

/** Reads what a picture says of itself, and decodes nothing. */
async function inspect(file: PictureFile): Promise<Metadata & { memory: number }> {
  const bytes = typeof file === 'string' ? await readFile(file) : file;
  const type = await fileTypeFromBuffer(bytes).catch(unreadable);
  if (!type || !['jpg', 'png', 'webp'].includes(type.ext)) unreadable();

  const picture = await open(bytes).metadata().catch(unreadable);
  if (picture.width * picture.height > MAX_MEGAPIXELS * 1e6) throw tooLarge(`${MAX_MEGAPIXELS} MP`);
  const memory = memoryToScale(bytes, picture, LONGEST_SIDE);
  if (memory > LARGE_JOB_BYTES) throw new Refusal('tooLarge', 'picture_too_heavy');
  return { ...picture, memory };
}

/** Stores the picture upright and re-encoded, which drops its location and all other metadata. */
export async function storePicture(
  ctx: Context,
  file: PictureFile,
  { square, ...use }: PictureUse,
): Promise<string> {
  const { width, height, hasAlpha, memory } = await heavyWork(use.ownerId, SMALL_JOB_BYTES, () =>
    inspect(file),
  );
  const side = square ? Math.min(width, height, LONGEST_SIDE) : LONGEST_SIDE;
  return heavyWork(use.ownerId, memory, async () => {
    const bytes = await open(file)
      .resize(side, side, { fit: square ? 'cover' : 'inside', withoutEnlargement: true })
      .toFormat(hasAlpha ? 'png' : 'jpeg')
      .timeout({ seconds: GIVE_UP_SECONDS })
      .toBuffer()
      .catch(unreadable);
    return storeUpload(ctx, { ...use, bytes, extension: hasAlpha ? 'png' : 'jpg' });
  });
}
