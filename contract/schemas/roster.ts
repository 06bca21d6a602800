import { z } from 'zod';

import { blockReasons, memberStates } from './codes';
import { id, instant, line, pageQuery, pastDay } from './common';
import { fighterFacts, passportStanding } from './fighters';

export const rosterQuery = pageQuery.extend({ state: z.enum(['pending', 'active']).optional() });
export type RosterQuery = z.infer<typeof rosterQuery>;

export const memberParams = z.object({ id, fighterId: id });

export const membership = z.object({
  gymId: id,
  fighterId: id,
  state: z.enum(memberStates),
  joinedAt: instant,
});
export type Membership = z.infer<typeof membership>;

/** Photos, passport and block are withheld until the fighter is the gym's own. */
export const rosterFighter = membership.extend({
  ...fighterFacts.shape,
  age: z.int(),
  hasAccount: z.boolean(),
  passport: passportStanding.nullable(),
  /** What keeps the fighter from a gala today. */
  blockedBy: z.enum(blockReasons).nullable(),
});
export type RosterFighter = z.infer<typeof rosterFighter>;

export const registrySearch = z.object({ licenceNumber: line(40) });

/** `importable` is false for a fighter who has an account or a gym. */
export const registryHit = z.object({
  licenceNumber: z.string(),
  initials: z.string(),
  importable: z.boolean(),
});
export type RegistryHit = z.infer<typeof registryHit>;

export const rosterImport = registrySearch.extend({ birthDate: pastDay });
export type RosterImport = z.infer<typeof rosterImport>;

export const rosterRefresh = z.object({ updated: z.int() });
export type RosterRefresh = z.infer<typeof rosterRefresh>;
