import type { Context } from '../../context';
import { notFound, invalid } from '../../support/refusal';
import { uploadPath } from './store-upload';

const PREFIX = '/api/pictures/';

export const pictureUrl = <Name extends string | null>(name: Name): string | Extract<Name, null> =>
  name === null ? (name as Extract<Name, null>) : PREFIX + name;

const findPublic = (ctx: Context, name: string): Promise<unknown> =>
  ctx.db
    .selectFrom('uploads')
    .select('name')
    .where('name', '=', name)
    .where('public', '=', true)
    .executeTakeFirst();

/** The upload that a saved form's `field` points to. Undefined stays undefined, which leaves the column as it is. */
export async function pictureNamedBy(
  ctx: Context,
  url: string | null | undefined,
  field: string,
): Promise<string | null | undefined> {
  if (!url) return url === undefined ? undefined : null;
  const name = url.slice(PREFIX.length);
  if (!url.startsWith(PREFIX) || !(await findPublic(ctx, name))) throw invalid('picture_gone', { field });
  return name;
}

export async function publicPicturePath(ctx: Context, name: string): Promise<string> {
  if (!(await findPublic(ctx, name))) throw notFound();
  return uploadPath(ctx, name);
}
