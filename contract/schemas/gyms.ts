import { z } from 'zod';

import { asTyped } from '../rules/folding';
import { expiryStates } from './codes';
import {
  day,
  emailAddress,
  id,
  line,
  optionalLine,
  pageQuery,
  paragraphs,
  says,
  shownAddress,
} from './common';
import { pictureField } from './uploads';

const phone = optionalLine(40)
  .overwrite(asTyped)
  .refine((typed) => /^$|^[\d\s+()./-]*\d[\d\s+()./-]*$/.test(typed), says('phone'));

/** An optional field that is left out keeps its saved value. */
export const gymInput = z.object({
  name: line(120),
  address: paragraphs(300).min(1),
  contactEmail: emailAddress,
  contactPhone: phone.optional(),
  logoUrl: pictureField,
});
export type GymInput = z.infer<typeof gymInput>;

/** What a fighter who looks for a gym sees. */
export const gymListing = z.object({
  id,
  name: z.string(),
  address: z.string(),
  logoUrl: z.string().nullable(),
});
export type GymListing = z.infer<typeof gymListing>;

/** The certification fields are null for a gym that was never certified. */
export const gym = gymListing.extend({
  version: z.int(),
  contactPhone: z.string(),
  contactEmail: shownAddress,
  certifiedUntil: day.nullable(),
  certificationState: z.enum(expiryStates).nullable(),
  certificationDaysLeft: z.int().nullable(),
  activeFighters: z.int(),
  pendingFighters: z.int(),
});
export type Gym = z.infer<typeof gym>;

export const gymSearch = pageQuery.extend({ q: optionalLine(120).default('') });
export type GymSearch = z.infer<typeof gymSearch>;

export const certificationInput = z.object({ certifiedUntil: day.nullable() });
