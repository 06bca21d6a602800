import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { z } from 'zod';

import { promoterRoles } from '../rules/permissions';
import { id, instant, line, optionalLine, paragraphs, says, shownAddress } from './common';
import { pictureField } from './uploads';

const iban = line(60)
  .overwrite((typed) => electronicFormatIBAN(typed.replace(/^IBAN:?/i, '')) ?? typed)
  .refine((value) => isValidIBAN(value), says('iban'));

/** A field that is left out keeps its saved value. */
export const promoterInput = z.object({
  federation: optionalLine(120),
  iban,
  // A bank transfer carries at most 70 characters of the name.
  accountHolder: line(70),
  address: paragraphs(300).optional(),
  vatNumber: optionalLine(30).optional(),
  terms: paragraphs(10_000).optional(),
  ticketLogoUrl: pictureField,
  /** Needed to change a saved IBAN. */
  password: z.string().normalize('NFC').max(1024).optional(),
});
export type PromoterInput = z.infer<typeof promoterInput>;

export const promoterProfile = z.object({
  id,
  version: z.int(),
  userId: id.nullable(),
  federation: z.string(),
  iban: z.string().nullable(),
  accountHolder: z.string(),
  address: z.string(),
  vatNumber: z.string(),
  terms: z.string(),
  ticketLogoUrl: z.string().nullable(),
  /** The caller's own: each team member has another. */
  scannerCode: z.string(),
  approved: z.boolean(),
  /** Set while the application stands refused; empty if no reason was given. The next save applies again. */
  refusalReason: z.string().nullable(),
});
export type PromoterProfile = z.infer<typeof promoterProfile>;

/** A promoter that the account works for, as its owner or in its team. */
export const workplace = z.object({ id, name: z.string(), role: z.enum(promoterRoles) });
export type Workplace = z.infer<typeof workplace>;

export const refusalInput = z.object({ reason: paragraphs(500).optional() });
export type RefusalInput = z.infer<typeof refusalInput>;

export const promoterForReview = promoterProfile
  .pick({
    id: true,
    version: true,
    federation: true,
    iban: true,
    accountHolder: true,
    address: true,
    vatNumber: true,
    approved: true,
    refusalReason: true,
  })
  .extend({
    email: shownAddress,
    /** The address's domain, if it has letters beyond ASCII. In this form one that imitates another shows. */
    punycodeDomain: z.string().nullable(),
    emailVerified: z.boolean(),
    createdAt: instant,
  });
export type PromoterForReview = z.infer<typeof promoterForReview>;
