import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import type { Context } from '../../context';
import { invalid, tooLarge } from '../../support/refusal';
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

/** Stores the picture upright and re-encoded, which drops its location and all other metadata. */
export async function storePicture(
  ctx: Context,
  file: Buffer,
  { square, ...use }: PictureUse,
): Promise<string> {
  const type = await fileTypeFromBuffer(file).catch(unreadable);
  if (!type || !['jpg', 'png', 'webp'].includes(type.ext)) unreadable();

  const picture = sharp(file, { autoOrient: true, limitInputPixels: false });
  const { width, height, hasAlpha } = await picture.metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) throw tooLarge(`${MAX_MEGAPIXELS} MP`);

  const side = square ? Math.min(width, height, LONGEST_SIDE) : LONGEST_SIDE;
  const bytes = await picture
    .resize(side, side, { fit: square ? 'cover' : 'inside', withoutEnlargement: true })
    .toFormat(hasAlpha ? 'png' : 'jpeg')
    .toBuffer()
    .catch(unreadable);
  return storeUpload(ctx, { ...use, bytes, extension: hasAlpha ? 'png' : 'jpg' });
}
