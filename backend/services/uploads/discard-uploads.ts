import { rm } from 'node:fs/promises';

import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { uploadPath } from './store-upload';

export const inUse = sql<boolean>`exists (
  select from (
    select poster from events union all select ticket_logo from promoters union all select logo from gyms
    union all select upload from fighter_photos union all select song from registrations
    union all select logo from invoices
  ) used (name) where used.name = uploads.name)`;

async function discardWhere(ctx: Context, chosen: ReturnType<typeof sql<boolean>>): Promise<void> {
  const gone = await ctx.db
    .deleteFrom('uploads')
    .where(chosen)
    .where((eb) => eb.not(inUse))
    .returning('name')
    .execute();
  await Promise.all(gone.map(({ name }) => rm(uploadPath(ctx, name), { force: true })));
}

/** Removes these files now, unless a record still refers to them. Call it after the commit that let go of them. */
export const discardUploads = (ctx: Context, names: string[]): Promise<void> =>
  discardWhere(ctx, sql<boolean>`uploads.name = any(${names})`);

export const discardUnusedUploads = (ctx: Context): Promise<void> =>
  discardWhere(ctx, sql<boolean>`uploads.created_at < ${subDays(ctx.clock.now(), 1)}`);
