import { z } from 'zod';

import { errorReply } from './common';
import { bankCredit } from './statements';

export const MAX_COLUMNS = 200;
export const MAX_HEADING = 100;
export const MAX_TEXT_COLUMNS = 12;

/** A column by its heading, or by its number from 1. */
const column = z.union([z.string().min(1).max(MAX_HEADING), z.int().min(1).max(MAX_COLUMNS)]);
export type LayoutColumn = z.infer<typeof column>;

const marks = z.array(z.string().max(MAX_HEADING)).max(20);

const columnRoles = {
  date: column,
  /** Signed, or marked by `direction`, or the money that came in where `debit` has what went out. */
  amount: column,
  debit: column.optional(),
  direction: column.optional(),
  status: column.optional(),
  currency: column.optional(),
  balance: column.optional(),
  /** The promoter's own account. */
  account: column.optional(),
  payerName: column.optional(),
  payerIban: column.optional(),
  bankReference: column.optional(),
  endToEndId: column.optional(),
  /** The bank's name for the kind of booking, which tells a reversal. */
  kind: column.optional(),
  /** Filled only for a reversal or a return. */
  returnReason: column.optional(),
};
export type ColumnRole = keyof typeof columnRoles;
export const columnRoleNames = Object.keys(columnRoles) as ColumnRole[];

/** How to read a bank's table. */
export const bankLayout = z.object({
  ...columnRoles,
  /** Joined, these are the description. */
  text: z.array(column).max(MAX_TEXT_COLUMNS),
  /** The values of `direction` that mean a credit, and of `status` that mean booked, besides the usual words. */
  creditMarks: marks.optional(),
  bookedMarks: marks.optional(),
  /** Decide what a value leaves open, as `1.250` and `01/02/2027` do. */
  decimalMark: z.enum([',', '.']).optional(),
  dayOrder: z.enum(['dmy', 'mdy']).optional(),
  /** For rows that name no currency. */
  defaultCurrency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
});
export type BankLayout = z.infer<typeof bankLayout>;

/** The preview of a CAMT file has the layout `null`, which may be passed on like any other. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return text;
  }
}

export const layoutQuery = z.object({
  layout: z.string().max(8000).transform(parseJson).pipe(bankLayout.optional()).optional(),
});

const previewedColumn = z.object({
  column,
  /** The first values that differ. */
  examples: z.array(z.string()),
  /** Of `direction` and `status`: the values that are no usual word, for the promoter to explain. */
  unknownMarks: z.array(z.string()),
});
export type PreviewedColumn = z.infer<typeof previewedColumn>;

export const statementPreview = z.object({
  /** Whether the file can be imported without a `layout`. */
  known: z.boolean(),
  /** Null for CAMT, which needs none. */
  layout: bankLayout.nullable(),
  columns: z.array(previewedColumn),
  /** The first of `creditCount`. Repeats of earlier uploads are among them. */
  credits: z.array(
    bankCredit.pick({
      bookedOn: true,
      amountCents: true,
      currency: true,
      payerName: true,
      payerIban: true,
      description: true,
    }),
  ),
  creditCount: z.int(),
  takenBack: z.int(),
  /** Counts of what is left out. */
  debits: z.int(),
  unbooked: z.int(),
  /** Why the table would be refused with this layout. */
  problem: errorReply.nullable(),
});
export type StatementPreview = z.infer<typeof statementPreview>;
