import { z } from 'zod';

import { boutWarnings } from '../rules/pairing';
import { categories, fightClasses, matchStatuses } from './codes';
import { id, says } from './common';
import { eventFacts } from './events';
import { weightKg } from './weight';
import { entrant } from './registrations';

const MAX_ROUNDS = 12;
const rounds = z.int().min(1).max(MAX_ROUNDS);

export const matchTerms = z
  .object({
    redRegId: id,
    blueRegId: id,
    category: z.enum(categories).optional(),
    class: z.enum(fightClasses).optional(),
    maxWeightOn: z.boolean().optional(),
    matchWeightKg: weightKg.optional(),
    rounds: rounds.optional(),
  })
  .refine(({ redRegId, blueRegId }) => redRegId !== blueRegId, says('sameFighter', ['blueRegId']));
export type MatchTerms = z.infer<typeof matchTerms>;

/** The API keeps or suggests a term that is left out. In a form, that would hide that the field was emptied. */
export const completeTerms = matchTerms.safeExtend({ matchWeightKg: weightKg, rounds });
export type CompleteTerms = z.infer<typeof completeTerms>;

export const matchInput = matchTerms.safeExtend({ eventId: id });
export type MatchInput = z.infer<typeof matchInput>;

export const bout = z.object({
  id,
  version: z.int(),
  eventId: id,
  redRegId: id,
  blueRegId: id,
  red: entrant,
  blue: entrant,
  category: z.enum(categories),
  class: z.enum(fightClasses),
  maxWeightOn: z.boolean(),
  matchWeightKg: z.number(),
  rounds: z.int(),
  status: z.enum(matchStatuses),
  warnings: z.array(z.enum(boutWarnings)),
});
export type Bout = z.infer<typeof bout>;

export const match = bout.extend({ event: eventFacts });
export type Match = z.infer<typeof match>;
