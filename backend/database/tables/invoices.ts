import type { BillingDetails } from '@csm/contract/schemas/documents';
import type { OrderLine } from '@csm/contract/schemas/orders';
import type { ColumnType, Selectable } from 'kysely';

import type { Json, Moment } from './columns';
import type { GalaRow } from './galas';
import type { RefundRow } from './orders';

/** All that an invoice says, copied when it is issued so that no later edit reaches it. */
export interface InvoiceFacts {
  seller: { name: string; address: string; vatNumber: string };
  gala: Pick<GalaRow, 'name' | 'startsAt' | 'timeZone' | 'venueName' | 'city' | 'currency' | 'vatPercent'>;
  buyerName: string;
  billing?: BillingDetails;
  /** Missing from the invoices that were issued with gross prices only, which stay as they were. */
  netPrices?: true;
  orderNumber: string;
  paidAt: string;
  lines: OrderLine[];
}

/** Each table is a series of its own per promoter, counted from 1. */
interface Numbered {
  promoterId: string;
  number: number;
  issuedAt: Moment;
}

export interface InvoiceTables {
  /** `sale` counts from 1 the times that the order was paid. After a reversal, paying again makes another. */
  invoices: Numbered & {
    orderId: string;
    sale: number;
    logo: string | null;
    facts: Json<InvoiceFacts>;
    /** These two are there for the report's index. */
    eventId: string;
    vatPercent: number;
  };
  /** For a refund, for the whole invoice of a sale that a reversal undid, or for an order's shortfall. */
  creditNotes: Numbered & {
    refundId: string | null;
    invoiceNumber: number | null;
    orderId: string | null;
    /** Only for a shortfall. They are negative in the note that withdraws an earlier one. */
    lines: ColumnType<RefundRow['lines'] | null, string | undefined, never>;
    vatCents: number;
  };
}

export type InvoiceRow = Selectable<InvoiceTables['invoices']>;
