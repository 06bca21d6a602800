import { z } from 'zod';

import { categories, fightClasses, genders } from './codes';
import { id, instant, pageQuery, says } from './common';
import { eventFacts } from './events';
import { bout } from './matches';
import { entrant } from './registrations';

export const boardSummary = eventFacts.extend({ unpaired: z.int(), bouts: z.int() });
export type BoardSummary = z.infer<typeof boardSummary>;

export const board = z.object({
  event: eventFacts,
  /** Those on the board, by category, class and weight. */
  registrations: z.array(entrant),
  /** Proposed and confirmed, oldest first. */
  matches: z.array(bout),
  /** When gyms can be mailed again; null if they can be now. */
  nextWantedMailAt: instant.nullable(),
});
export type Board = z.infer<typeof board>;

export const wantedMailReceipt = z.object({ recipients: z.int() });
export type WantedMailReceipt = z.infer<typeof wantedMailReceipt>;

const amount = z.number().min(0).max(200);

/** Text in a query, and a number in the filter form, where a blank must not be read as zero. */
const bound = z
  .preprocess((value) => (value && typeof value === 'string' ? Number(value) : value), amount)
  .optional();

/** Bounds include their own value. */
export const wantedFilters = z
  .object({
    eventId: id.optional(),
    category: z.enum(categories).optional(),
    class: z.enum(fightClasses).optional(),
    gender: z.enum(genders).optional(),
    minWeightKg: bound,
    maxWeightKg: bound,
    minAge: bound,
    maxAge: bound,
  })
  .refine(
    ({ minWeightKg = 0, maxWeightKg = Infinity }) => minWeightKg <= maxWeightKg,
    says('belowLowest', ['maxWeightKg']),
  )
  .refine(({ minAge = 0, maxAge = Infinity }) => minAge <= maxAge, says('belowLowest', ['maxAge']));
export type WantedFilters = z.infer<typeof wantedFilters>;

export const wantedQuery = wantedFilters.safeExtend(pageQuery.shape);
export type WantedQuery = z.infer<typeof wantedQuery>;

/** Holds nothing that leads to a person or a gym. */
export const wantedFighter = z.object({
  eventId: id,
  event: eventFacts,
  category: z.enum(categories),
  class: z.enum(fightClasses),
  weightKg: z.int(),
  gender: z.enum(genders),
  age: z.int(),
});
export type WantedFighter = z.infer<typeof wantedFighter>;
