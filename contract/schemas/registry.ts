import { z } from 'zod';

import { licenceKey } from '../rules/folding';
import { medicalStatuses } from './codes';
import { day, id, instant, line, optionalLine, says, shownAddress } from './common';
import { ban, personInput } from './fighters';
import { recordInput } from './records';

export const REGISTRY_FILE_MB = 20;

export const registryKinds = ['passports', 'bans', 'results'] as const;
export type RegistryKind = (typeof registryKinds)[number];

export const registryColumns = {
  passports: [
    'licence_number',
    'first_name',
    'last_name',
    'birth_date',
    'gender',
    'licence_valid_until',
    'medical_status',
  ],
  bans: ['licence_number', 'from', 'to', 'reason'],
  results: ['licence_number', 'date', 'opponent', 'event', 'result', 'method'],
} as const;

// Also stops n/a, and a long number that a spreadsheet has rounded to 1.23457E+11.
const licenceNumber = line(40)
  .overwrite(licenceKey)
  .refine((key) => /^[\p{L}\d/_]+$/u.test(key) && /\d/.test(key), says('licenceNumber'));

export const licenceParams = z.object({ licenceNumber });
export const banParams = licenceParams.extend({ from: day });
export const resultParams = licenceParams.extend({ id });
export const registryParams = z.object({ kind: z.enum(registryKinds) });

export const passportInput = licenceParams.extend({
  ...personInput.shape,
  licenceValidUntil: day,
  medicalStatus: z.enum(medicalStatuses),
});
export type PassportInput = z.infer<typeof passportInput>;

export const banTerms = z
  .object({ from: day, to: day.nullable().default(null), reason: optionalLine(300).default('') })
  .refine(({ from, to }) => to === null || from <= to, says('endBeforeStart', ['to']));

export const banInput = banTerms.safeExtend(licenceParams.shape);
export type BanInput = z.infer<typeof banInput>;

export const resultTerms = z.object({
  date: recordInput.shape.date,
  opponent: recordInput.shape.opponentName,
  event: recordInput.shape.eventName,
  result: recordInput.shape.result,
  method: recordInput.shape.method,
});
export type ResultTerms = z.infer<typeof resultTerms>;

export const resultInput = licenceParams.extend(resultTerms.shape);
export type ResultInput = z.infer<typeof resultInput>;

/** A stored date may lie in the future, and must show so that it can be corrected. */
const officialResult = resultTerms.extend({ id, date: day });
export type OfficialResult = z.infer<typeof officialResult>;

export const registryEntry = passportInput.extend({
  bans: z.array(ban),
  /** Newest first. */
  results: z.array(officialResult),
  /** The e-mail address of the account that holds this passport. */
  claimedBy: shownAddress.nullable(),
});
export type RegistryEntry = z.infer<typeof registryEntry>;

export const registryStatus = z.object({ updatedAt: instant.nullable() });
export type RegistryStatus = z.infer<typeof registryStatus>;

export const registryImport = z.object({ imported: z.int() });
export type RegistryImport = z.infer<typeof registryImport>;
