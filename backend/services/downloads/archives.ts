import { openStates } from '@csm/contract/rules/registration-states';
import type { ArchiveSizes, DownloadArchive } from '@csm/contract/schemas/downloads';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { ArchivedFile } from '../../documents/zip';
import { uploadPath } from '../uploads/store-upload';

const uploadsOf = {
  photos: sql<
    string[]
  >`array(select upload from fighter_photos where fighter_id = fighters.id order by position)`,
  songs: sql<string[]>`array_remove(array[song], null)`,
};

/** The files of the fighters who are on the board. */
export async function filesIn(
  ctx: Context,
  eventId: string,
  archive: DownloadArchive,
): Promise<ArchivedFile[]> {
  const entries = await ctx.db
    .selectFrom('registrations')
    .innerJoin('fighters', 'fighters.id', 'registrations.fighterId')
    .innerJoin('gyms', 'gyms.id', 'registrations.gymId')
    .select(['firstName', 'lastName', 'gyms.name as gymName', uploadsOf[archive].as('uploads')])
    .where('eventId', '=', eventId)
    .where('state', 'in', openStates)
    .orderBy('registrations.createdAt')
    .orderBy('registrations.id')
    .execute();
  return entries.flatMap(({ firstName, lastName, gymName, uploads }) =>
    uploads.map((name) => ({ path: uploadPath(ctx, name), label: `${firstName} ${lastName} - ${gymName}` })),
  );
}

export const readArchiveSizes = async (ctx: Context, eventId: string): Promise<ArchiveSizes> => ({
  photos: (await filesIn(ctx, eventId, 'photos')).length,
  songs: (await filesIn(ctx, eventId, 'songs')).length,
});
