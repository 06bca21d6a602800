import sharp from 'sharp';

import { UNREADABLE, type Scaling } from './scale-picture';

const { path, side, fit, format } = JSON.parse(process.argv[2] ?? '') as Scaling;

// The cache would keep what was decoded, and each further thread its own strips of it.
sharp.cache(false);
sharp.concurrency(1);

process.stdout.write(
  await sharp(path, { autoOrient: true, limitInputPixels: false })
    .resize(side, side, { fit, withoutEnlargement: true })
    .toFormat(format)
    .toBuffer()
    .catch(() => process.exit(UNREADABLE)),
);
