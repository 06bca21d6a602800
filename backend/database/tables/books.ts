import type { BillingDetails } from '@csm/contract/schemas/documents';
import type { MeansOfPayment } from '@csm/contract/schemas/orders';
import type { Generated, Selectable } from 'kysely';

import type { Moment } from './columns';

export interface BookTables {
  /** How many orders of each total have each revenue. VAT is rounded per order, and this gives its sum at any rate. */
  salesByAmount: { eventId: string; totalCents: number; revenueCents: number; orders: number };
  /** The payments that stand, by method, and what was sent back or is still owed back. */
  moneyTotals: { eventId: string; kind: MeansOfPayment | 'repaid' | 'owed'; cents: number };
  /** The company that an order's next invoice is made out to. */
  billingDetails: Required<BillingDetails> & { orderId: string };
  commissionPayouts: {
    id: Generated<string>;
    eventId: string;
    gymId: string;
    /** Its place among the gym's payouts for this gala, from 0. */
    position: number;
    /** Negative when the gym gave back what it had been paid too much. */
    amountCents: number;
    recordedBy: string | null;
    createdAt: Moment;
    /** An undone payout stays, and counts for nothing. */
    undoneAt: Moment | null;
    undoneBy: string | null;
  };
}

export type SalesByAmountRow = Selectable<BookTables['salesByAmount']>;
export type MoneyTotalRow = Selectable<BookTables['moneyTotals']>;
export type BillingRow = Selectable<BookTables['billingDetails']>;
