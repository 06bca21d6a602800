import { z } from 'zod';

import { optionalLine } from './common';

export const PICTURE_BYTES = 10 * 1024 * 1024;

export const uploadParams = z.object({ name: z.string().regex(/^[0-9a-f-]{36}\.[a-z0-9]{3}$/) });

/** `url` is relative to the server. */
export const storedPicture = z.object({ url: z.string() });
export type StoredPicture = z.infer<typeof storedPicture>;

/** In a saved form: the address of an uploaded picture, null to remove it, or absent to keep it. */
export const pictureField = optionalLine(200).nullable().optional();
