import { z } from 'zod';

import { fightResults } from './codes';
import { day, id, line, optionalLine, pastDay } from './common';

export const recordInput = z.object({
  date: pastDay,
  opponentName: line(160),
  eventName: line(160),
  result: z.enum(fightResults),
  method: optionalLine(80).default(''),
});
export type RecordInput = z.infer<typeof recordInput>;

export const fightRecord = z.object({
  id,
  fighterId: id,
  source: z.enum(['official', 'self']),
  date: day,
  opponentName: z.string(),
  eventName: z.string(),
  result: z.enum(fightResults),
  method: z.string(),
});
export type FightRecord = z.infer<typeof fightRecord>;
