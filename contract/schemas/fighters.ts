import { z } from 'zod';

import { expiryStates, fightClasses, fightStyles, genders, medicalStatuses, memberStates } from './codes';
import { day, id, instant, line, optionalLine, pastDay } from './common';
import { weightKg } from './weight';

export const MAX_PHOTOS = 6;

export const personInput = z.object({
  firstName: line(80),
  lastName: line(80),
  birthDate: pastDay,
  gender: z.enum(genders),
});

/** An optional field that is left out keeps its saved value. */
export const fighterInput = personInput.extend({
  weightKg,
  class: z.enum(fightClasses),
  style: z.enum(fightStyles).nullable().optional(),
  licenceNumber: optionalLine(40).optional(),
  vaNumber: optionalLine(40).optional(),
  /** A new gym is asked to take the fighter; null leaves the present one. */
  gymId: id.nullable().optional(),
  /** Addresses that the photo upload gave, in the order to show them. */
  photos: z.array(line(200)).max(MAX_PHOTOS).optional(),
});
export type FighterInput = z.infer<typeof fighterInput>;

/** A profile that a gym imported has no weight or class yet. */
export const fighterFacts = z.object({
  version: z.int(),
  firstName: z.string(),
  lastName: z.string(),
  birthDate: day,
  gender: z.enum(genders),
  weightKg: z.number().nullable(),
  class: z.enum(fightClasses).nullable(),
  style: z.enum(fightStyles).nullable(),
  licenceNumber: z.string(),
  vaNumber: z.string(),
  photos: z.array(z.string()),
});

export const fighterProfile = fighterFacts.extend({
  id,
  userId: id.nullable(),
  gymId: id.nullable(),
  gym: z.object({ id, name: z.string(), state: z.enum(memberStates) }).nullable(),
  passportLinked: z.boolean(),
});
export type FighterProfile = z.infer<typeof fighterProfile>;

/** A ban that has not ended. It is not `active` before its first day. */
export const ban = z.object({ from: day, to: day.nullable(), reason: z.string(), active: z.boolean() });
export type Ban = z.infer<typeof ban>;

/** The licence fields are null while no passport is linked. */
export const passportStanding = z.object({
  licenceValidUntil: day.nullable(),
  licenceState: z.enum(expiryStates).nullable(),
  licenceDaysLeft: z.int().nullable(),
  medicalStatus: z.enum(medicalStatuses),
  bans: z.array(ban),
});
export type PassportStanding = z.infer<typeof passportStanding>;

export const passportStatus = passportStanding.extend({
  fighterId: id.nullable(),
  name: z.string(),
  /** The number that the profile names, also if the registry does not confirm it. */
  licenceNumber: z.string(),
  fetchedAt: instant,
  registryUpdatedAt: instant.nullable(),
});
export type PassportStatus = z.infer<typeof passportStatus>;
