import { z } from 'zod';

import { queues } from '../../database/job-queue';

/**
 * A backup is a gzipped tar of `manifest.json`, `tables/NAME.jsonl` and `uploads/`. It names the migration that its
 * rows fit: a restore builds that schema, loads them, and leaves the later migrations to the next start.
 */
export const manifest = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  migration: z.string(),
  /** Row counts by table. */
  tables: z.record(z.string().regex(/^\w+$/), z.int()),
  /** How many files. The first release did not count them. */
  uploads: z.int().optional(),
  sequences: z.array(z.object({ name: z.string(), value: z.int() })),
  /** Mail that was still waiting. */
  jobs: z.array(z.object({ name: z.enum(queues), data: z.looseObject({}), startAfter: z.string() })),
});
export type Manifest = z.infer<typeof manifest>;
