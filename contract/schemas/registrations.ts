import { z } from 'zod';

import { categories, fightClasses, genders, registrationStates } from './codes';
import { id, instant, pageQuery } from './common';
import { eventFacts } from './events';
import { weightKg } from './weight';

export const SONG_MEGABYTES = 15;

/** What a fighter is entered as. */
export const entryTerms = z.object({ category: z.enum(categories), class: z.enum(fightClasses), weightKg });
export type EntryTerms = z.infer<typeof entryTerms>;

export const registrationInput = entryTerms.extend({ eventId: id, gymId: id, fighterId: id });
export type RegistrationInput = z.infer<typeof registrationInput>;

export const registrationsQuery = pageQuery.extend({ eventId: id.optional(), gymId: id.optional() });
export type RegistrationsQuery = z.infer<typeof registrationsQuery>;

/** A registration as the board and the opponent see it. The person is null once their account is deleted. */
export const entrant = z.object({
  id,
  version: z.int(),
  fighterId: id.nullable(),
  name: z.string().nullable(),
  gender: z.enum(genders).nullable(),
  /** On the gala's day. */
  age: z.int().nullable(),
  gymId: id,
  gymName: z.string(),
  category: z.enum(categories),
  class: z.enum(fightClasses),
  weightKg: z.number(),
  state: z.enum(registrationStates),
  matchId: id.nullable(),
  /** Never with the reason, which is for the fighter and their gym. */
  eligible: z.boolean(),
  /** The licence is valid today and runs out before the gala. */
  licenceRunsOut: z.boolean(),
});
export type Entrant = z.infer<typeof entrant>;

export const registration = entrant.extend({
  eventId: id,
  event: eventFacts,
  history: z.array(z.object({ state: z.enum(registrationStates), at: instant })),
  linkCode: z.string(),
  songFormat: z.enum(['mp3', 'm4a']).nullable(),
  /** Null for a matchmaker, who sees no sales. */
  ticketsSold: z.int().nullable(),
});
export type Registration = z.infer<typeof registration>;
