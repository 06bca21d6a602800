import sharp from 'sharp';

import { palette } from '../support/palette';

/** The room for a promoter's logo, in points or CSS pixels. */
export const LOGO_BOX: [width: number, height: number] = [150, 56];

/** The logo on white, filled out to that box at three times its size. */
export const drawLogo = (path: string, position: 'left' | 'centre'): Promise<Buffer> =>
  sharp(path)
    .flatten({ background: palette.card })
    .resize(LOGO_BOX[0] * 3, LOGO_BOX[1] * 3, { fit: 'contain', position, background: palette.card })
    .jpeg({ quality: 90 })
    .toBuffer();
