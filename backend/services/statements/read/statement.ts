import type { ReviewReason } from '@csm/contract/schemas/statements';

import { invalid } from '../../../support/refusal';

export const MAX_TEXT = 1000;
/** More than 20 MB of any bank's rows, and as many as fit in the memory of one large job. */
const MAX_CREDITS = 300_000;

/** Money that the bank booked into the account or, with the doubt `taken_back`, took out of it again. */
export interface Credit {
  /** The promoter's account. Empty if the file does not name it. */
  iban: string;
  bookedOn: string | null;
  /** Above zero, also for a credit that was taken back. */
  amountCents: number;
  currency: string;
  payerName: string;
  payerIban: string;
  /** All text of the transfer. Formats wrap the payer's words in different labels of their own. */
  description: string;
  /** The bank's own name for the booking, where it gives one. Another format may give another. */
  bankReference: string;
  /** The payer's name for the transfer, where some banks put the payment reference. */
  endToEndId: string;
  /** The account's balance after this booking, where the file gives it. */
  balanceCents: number | null;
  /** The entry or row of its file, from 1. The parts of a batch share one. */
  position: number;
  /** Why it must not pay an order by itself, whatever its description says. */
  doubt?: Extract<ReviewReason, 'returned' | 'taken_back' | 'batch'>;
}

/** One file from the bank. The files of a ZIP may show the same transfer, just as two downloads may. */
export interface Statement {
  /** `camt.052`, `camt.053`, `camt.054` or a table's layout. Bank references compare only within one format. */
  format: string;
  /** The accounts that the file names: IBANs, or domestic numbers. */
  accounts: Set<string>;
  /** In the order of the file, which may be newest first. */
  credits: Credit[];
  /** The days of its bookings, debits included. */
  days: Set<string>;
  /** Counts of what was left out. */
  debits: number;
  unbooked: number;
}

export const emptyStatement = (format: string): Statement => ({
  format,
  accounts: new Set(),
  credits: [],
  days: new Set(),
  debits: 0,
  unbooked: 0,
});

export function addCredit({ credits }: Statement, credit: Credit): void {
  if (credits.push(credit) > MAX_CREDITS)
    throw invalid('statement_too_long', { values: { limit: MAX_CREDITS } });
}

export const plainText = (text: string): string =>
  text.trim().replace(/\s+/g, ' ').normalize('NFC').slice(0, MAX_TEXT);
