import { sql } from 'kysely';

import type { Context } from '../../context';
import { invalid } from '../../support/refusal';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { storePicture } from '../uploads/store-picture';

const PREFIX = '/api/photos/';

/** The addresses of the photos of the query's `fighters` row, in their order. */
export const photoUrls = sql<string[]>`array(
  select ${PREFIX}::text || upload from fighter_photos where fighter_id = fighters.id order by position)`;

/** The photo belongs to the profile once a save names the address that this answers. */
export async function uploadPhoto(ctx: Context, ownerId: string, path: string): Promise<string> {
  await enforceRateLimit(ctx, { key: `photos ${ownerId}`, limit: 60, perSeconds: 86_400 });
  return PREFIX + (await storePicture(ctx, path, { ownerId, public: false, square: true }));
}

/** The pictures that an account uploaded for its profile, saved or not. Its other private files are songs. */
export async function uploadedPhotos(ctx: Context, ownerId: string): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('uploads')
    .select('name')
    .where('ownerId', '=', ownerId)
    .where('public', '=', false)
    .where('name', '~', '\\.(jpg|png)$')
    .execute();
  return rows.map(({ name }) => name);
}

/** Answers the files that the profile had before, to discard after the commit. */
export async function setPhotos(
  tx: Context,
  ownerId: string,
  fighterId: string,
  urls: string[],
): Promise<string[]> {
  const names = [...new Set(urls)].map((url) => (url.startsWith(PREFIX) ? url.slice(PREFIX.length) : ''));
  const own = await uploadedPhotos(tx, ownerId);
  if (names.some((name) => !own.includes(name))) throw invalid('picture_gone', { field: 'photos' });

  const before = await tx.db
    .deleteFrom('fighterPhotos')
    .where('fighterId', '=', fighterId)
    .returning('upload')
    .execute();
  if (names.length > 0) {
    await tx.db
      .insertInto('fighterPhotos')
      .values(names.map((upload, position) => ({ upload, fighterId, position })))
      .execute();
  }
  return before.map(({ upload }) => upload);
}
