import { z } from 'zod';

const mailCount = z.object({ waiting: z.int(), failed: z.int() });

export const health = z.object({
  /** Under `disk_full` the server still reads, signs people in and scans tickets, but refuses other writes. */
  status: z.enum(['ok', 'starting', 'down', 'disk_full']),
  mode: z.enum(['demo', 'serve']),
  /** The operator's privacy policy, which the app links to. */
  privacyUrl: z.string().optional(),
  mail: mailCount.optional(),
  disk: z.object({ freeBytes: z.int() }).optional(),
  backup: z.object({ lastGoodAt: z.string().nullable() }).optional(),
});
export type Health = z.infer<typeof health>;

/** `disk` is that of `DATA_DIR`, and `database_disk` that of a PostgreSQL server. */
const serverProblems = ['disk', 'database_disk', 'backup', 'mail'] as const;
export type ServerProblem = (typeof serverProblems)[number];

/** What the operators are mailed about, and what their screen shows. */
export const serverStatus = z.object({
  problems: z.array(z.enum(serverProblems)),
  /** Of the disk that holds `DATA_DIR`. Once it is `full`, the server refuses what would be written to it. */
  disk: z.object({ freeBytes: z.int(), full: z.boolean() }),
  backup: z.object({
    lastGoodAt: z.string().nullable(),
    /** Why the last try failed, in the system's words. */
    failure: z.string().nullable(),
    /** Uploads that the last backup had to go without. */
    missingUploads: z.array(z.string()),
  }),
  /** `stuck` counts mail that has failed again and again. */
  mail: mailCount.extend({ stuck: z.int() }),
});
export type ServerStatus = z.infer<typeof serverStatus>;
