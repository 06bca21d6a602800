import { z } from 'zod';

export const health = z.object({
  status: z.enum(['ok', 'starting', 'down']),
  mode: z.enum(['demo', 'serve']),
  mail: z.object({ waiting: z.int(), failed: z.int() }).optional(),
});
export type Health = z.infer<typeof health>;
