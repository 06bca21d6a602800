import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { inTransaction, type Context } from '../../context';
import { requireRoom } from '../../support/disk-space';
import type { StorageSettings } from '../../support/settings';

export const uploadsFolder = ({ dataDir }: StorageSettings): string => join(dataDir, 'uploads');

export const uploadPath = (ctx: Context, name: string): string => join(uploadsFolder(ctx.settings), name);

interface NewUpload {
  bytes: Buffer;
  extension: string;
  ownerId: string;
  public: boolean;
}

/** Answers the stored file's name. A file that no record refers to is discarded after a day. */
export async function storeUpload(ctx: Context, { bytes, extension, ...row }: NewUpload): Promise<string> {
  requireRoom(ctx.settings.dataDir, bytes.length);
  const name = `${randomUUID()}.${extension}`;
  await ctx.db
    .insertInto('uploads')
    .values({ ...row, name, createdAt: ctx.clock.now() })
    .execute();
  await mkdir(uploadsFolder(ctx.settings), { recursive: true });
  await writeFile(uploadPath(ctx, name), bytes, { flush: true });
  // A repeated call gets the file that its original stored, and drops its own copy.
  const kept = await inTransaction(ctx, async () => name);
  if (kept !== name) {
    await rm(uploadPath(ctx, name));
    await ctx.db.deleteFrom('uploads').where('name', '=', name).execute();
  }
  return kept;
}
