import type { CreditState, ReviewReason } from '@csm/contract/schemas/statements';
import type { Generated, Selectable } from 'kysely';

import type { Day, Moment } from './columns';

export interface StatementTables {
  /** A row for each way in which a statement has shown a credit, or the bank's taking back of one. */
  bankCredits: {
    id: Generated<string>;
    promoterId: string;
    /** Counts the promoter's rows from 1, in the order in which they were committed. */
    position: number;
    /** The same whenever a statement of this format holds this credit again. */
    fingerprint: string;
    format: Generated<string>;
    /** The promoter's account. Empty if it is not known. */
    iban: Generated<string>;
    bookedOn: Day | null;
    amountCents: number;
    currency: string;
    payerName: string;
    payerIban: string;
    description: string;
    /** Null in the rows of the first release, which kept it only within the fingerprint. */
    bankReference: string | null;
    endToEndId: Generated<string>;
    balanceCents: number | null;
    /** Tells the file that brought this row from other files. Empty in the rows of the first release. */
    fileKey: Generated<string>;
    /** Whether that file plainly shows the row's day from its start, and to its end. */
    fromDayStart: Generated<boolean>;
    toDayEnd: Generated<boolean>;
    doubt: Extract<ReviewReason, 'returned' | 'taken_back' | 'batch'> | null;
    state: CreditState;
    reason: ReviewReason | null;
    orderId: string | null;
    /** The credit that this row repeats, may repeat or takes back. */
    relatedId: string | null;
    /** The payments that were marked by hand before this credit showed their money. */
    markedIds: Generated<string[]>;
    createdAt: Moment;
    /** Null while it is open, and for a duplicate. */
    settledAt: Moment | null;
  };
  lastStatements: { promoterId: string; importedAt: Moment };
  /** About an order for its buyer, or about a gala for its promoter. Each deadline has one. */
  paymentReminders: { aboutId: string; expiresAt: Moment };
}

export type CreditRow = Selectable<StatementTables['bankCredits']>;
