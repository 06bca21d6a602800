import { z } from 'zod';

import { id } from './common';

export const downloadLists = ['gyms', 'fighters', 'attendance'] as const;
export type DownloadList = (typeof downloadLists)[number];

export const listFormats = ['csv', 'pdf'] as const;
export type ListFormat = (typeof listFormats)[number];

/** For the bookkeeper, and only as CSV. */
export const downloadBooks = ['orders', 'payments'] as const;
export type DownloadBook = (typeof downloadBooks)[number];

export const downloadArchives = ['photos', 'songs'] as const;
export type DownloadArchive = (typeof downloadArchives)[number];

const downloadName = z.enum([
  ...downloadLists.flatMap((list) => listFormats.map((format) => `${list}.${format}` as const)),
  ...downloadBooks.map((book) => `${book}.csv` as const),
  ...downloadArchives.map((archive) => `${archive}.zip` as const),
]);
export type DownloadName = z.infer<typeof downloadName>;

export const downloadParams = z.object({ id, name: downloadName });

/** How many files each archive would hold. */
export const archiveSizes = z.record(z.enum(downloadArchives), z.int());
export type ArchiveSizes = z.infer<typeof archiveSizes>;
