import type { OrderLine } from '@csm/contract/schemas/orders';
import type { Selectable } from 'kysely';

import type { Json, Moment } from './columns';
import type { GalaRow } from './galas';

/** All that an invoice says, copied when it is issued so that no later edit reaches it. */
export interface InvoiceFacts {
  seller: { name: string; address: string; vatNumber: string };
  gala: Pick<GalaRow, 'name' | 'startsAt' | 'timeZone' | 'venueName' | 'city' | 'currency' | 'vatPercent'>;
  buyerName: string;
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
  invoices: Numbered & { orderId: string; logo: string | null; facts: Json<InvoiceFacts> };
  creditNotes: Numbered & { refundId: string; vatCents: number };
}

export type InvoiceRow = Selectable<InvoiceTables['invoices']>;
