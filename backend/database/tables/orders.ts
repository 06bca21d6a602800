import type { Language, OrderStatus } from '@csm/contract/schemas/codes';
import type {
  FailureReason,
  OrderFacts,
  OrderLine,
  OrderStep,
  MeansOfPayment,
} from '@csm/contract/schemas/orders';
import type { Generated, Selectable } from 'kysely';

import type { Day, Json, Moment } from './columns';

/** A line keeps the name and price that it was bought at. */
export interface StoredLine extends OrderLine {
  voided: number;
  refundedCents: number;
}

/** `by` is the account that took the step. Its name is looked up, so a deleted account leaves none. */
export type StoredStep = Omit<OrderStep, 'byName'> & { by?: string };

/** Valid tickets, and paid minus refunded. A refund counts at the moment of its sale. */
interface Takings {
  eventId: string;
  tickets: number;
  revenueCents: number;
}

export interface OrderTables {
  orders: {
    id: string;
    /** The bank reference is `RF`, two check digits and this. */
    number: string;
    eventId: string;
    promoterId: string;
    userId: string | null;
    channel: OrderFacts['channel'];
    status: OrderStatus;
    failureReason: FailureReason | null;
    buyerName: string;
    buyerEmail: string;
    language: Language;
    /** Kept as it is, like the ticket codes that it opens, because every mail about the order links to it. */
    secret: string;
    /** Number, name and address, folded. */
    search: string;
    /** The buyer's IPv4 address or IPv6 /48, while the order is unpaid or free and its gala is not finished. */
    network: string | null;
    /** The digest of the mailbox whose limit the order counts against, for just as long. */
    mailbox: string | null;
    /** Its buyer never opened the mailed link, so it holds no seats. It stays set when the order ends so. */
    needsConfirmation: boolean;
    /** Cancelled with many others for not being paid, so money that was on its way can still buy its tickets. */
    cancelledUnpaid: boolean;
    lines: Json<StoredLine[]>;
    seats: number;
    totalCents: number;
    receivedCents: number;
    refundedCents: number;
    /** What the promoter marked as sent back. */
    repaidCents: number;
    owedCents: number;
    /** The registration whose link code was used. */
    fighterLinkId: string | null;
    gymId: string | null;
    /** Null when nothing is to be transferred. */
    iban: string | null;
    accountHolder: string;
    dueAt: Moment;
    expiresAt: Moment;
    history: Json<StoredStep[]>;
    createdAt: Moment;
    /** When its tickets were issued. It stays through refunds and cancellation, and goes if the order is reopened. */
    paidAt: Moment | null;
    /** Set while the last mail about it was refused for good. */
    mailRefusedAt: Moment | null;
  };
  tickets: {
    id: string;
    orderId: string;
    eventId: string;
    ticketTypeId: string;
    position: number;
    code: string;
    /** The start of `code`. Its index finds a ticket by either. */
    shortCode: string;
    void: Generated<boolean>;
    /** Voided by a reversal. Paying again issues another in its place, which takes over its scan. */
    superseded: Generated<boolean>;
    scannedAt: Moment | null;
    scanId: string | null;
  };
  payments: {
    id: string;
    orderId: string;
    amountCents: number;
    method: MeansOfPayment;
    payerName: string | null;
    payerIban: string | null;
    /** Its place among the order's payments, from 0. */
    position: Generated<number>;
    /** The bank credit that it came from. One credit can pay several orders. */
    creditId: string | null;
    recordedBy: string | null;
    createdAt: Moment;
    /** A reversed payment stays, and counts for nothing. */
    reversedAt: Moment | null;
    reversedBy: string | null;
    reversalReason: string | null;
  };
  refunds: {
    id: string;
    orderId: string;
    amountCents: number;
    /** How the amount falls on the order's lines. */
    lines: Json<{ ticketTypeId: string; amountCents: number }[]>;
    createdAt: Moment;
    sentAt: Moment | null;
  };
  /** A promoter's request to free the seats of many orders, until its last slice is done. */
  releases: {
    id: string;
    eventId: string;
    kind: 'cancel_unpaid' | 'cancel_origin' | 'expire_unpaid';
    orderIds: string[];
    createdAt: Moment;
  };
  /** The ledger's keys name their order. Any other holds the encrypted result of one transaction. */
  idempotencyKeys: {
    key: string;
    fingerprint: string;
    orderId: string | null;
    userId: string | null;
    result: string | null;
    createdAt: Moment;
  };
  /** The ticket types whose promoter has heard that unpaid orders hold the last seats. */
  heldSeatWarnings: { ticketTypeId: string; sentAt: Moment };
  salesByMinute: Takings & { minute: Moment };
  /** By the day at the venue. */
  salesByDay: Takings & { day: Day };
  salesByLink: Takings & { fighterLinkId: string; gymId: string };
}

/** Read-only, because an order changes only through the ledger, which keeps the figures right and saves it. */
export type OrderRow = Readonly<Selectable<OrderTables['orders']>>;
export type TicketRow = Selectable<OrderTables['tickets']>;
export type PaymentRow = Selectable<OrderTables['payments']>;
export type RefundRow = Selectable<OrderTables['refunds']>;
export type ReleaseRow = Selectable<OrderTables['releases']>;
export type KeyRow = Omit<Selectable<OrderTables['idempotencyKeys']>, 'userId' | 'result'> & {
  orderId: string;
};
