import type { CreditRow } from '../../database/tables/statements';
import { digestOf } from '../../support/secrets';
import type { Credit, Statement } from './read/statement';

type Fingerprinter = (credit: Credit) => string;

/** Identical credits in one file are different transfers, and are numbered. */
function numbering(factsOf: (credit: Credit) => unknown[]): Fingerprinter {
  const seen = new Map<string, number>();
  return (credit) => {
    const digest = digestOf(JSON.stringify(factsOf(credit)));
    const copy = (seen.get(digest) ?? 0) + 1;
    seen.set(digest, copy);
    return `${digest} ${copy}`;
  };
}

const basics = (credit: Credit): unknown[] => [
  ...[
    credit.iban,
    credit.bookedOn,
    credit.amountCents,
    credit.currency,
    credit.payerIban,
    credit.description,
  ],
  ...[credit.bankReference, credit.endToEndId, credit.doubt === 'taken_back'],
];

/**
 * A credit is known by what it says, since overlapping downloads give one booking different statement ids. Only a
 * CAMT.054 does not hold whole days, so without a reference its credit is known only within its own file.
 */
export const fingerprinter = (promoterId: string, { format }: Statement, fileKey: string): Fingerprinter =>
  numbering((credit) => [
    ...[promoterId, format, ...basics(credit), credit.payerName, credit.balanceCents],
    format === 'camt.054' && !credit.bankReference && fileKey,
  ]);

/** Equal for rows that say the same in one format, whichever copy each is. */
export const factsDigestOf = ({ fingerprint }: CreditRow): string => fingerprint.split(' ', 1).join();

/** For a row that is asked about although its fingerprint is stored. Its own file finds it again by this one. */
export const fingerprintInFile = ({ fingerprint, fileKey }: CreditRow): string => `${fingerprint} ${fileKey}`;

/** As the first release made them, whose credits are still stored. */
export const firstFingerprinter = (promoterId: string): Fingerprinter =>
  numbering((credit) => [promoterId, ...basics(credit)]);
