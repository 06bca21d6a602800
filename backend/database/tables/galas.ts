import type { Category, GalaStatus } from '@csm/contract/schemas/codes';
import type { Generated, Selectable } from 'kysely';

import type { Json, Moment, Version } from './columns';

/** A change to a gala that its orders are still following, a slice at a time. */
export interface FollowUp {
  /** A new time zone moves deadlines too, but nobody is mailed about it. */
  change: 'cancelled' | 'moved' | 'time_zone';
  at: string;
  /** The account that made the change. */
  by?: string;
  /** Where the last slice ended, going from the newest order to the oldest. */
  lastOrderId: string | null;
}

export interface GalaTables {
  promoters: {
    id: Generated<string>;
    version: Version;
    userId: string | null;
    federation: string;
    iban: string | null;
    accountHolder: string;
    address: Generated<string>;
    vatNumber: Generated<string>;
    terms: Generated<string>;
    ticketLogo: string | null;
    scannerCode: string;
    approvedAt: Moment | null;
    /** Set, perhaps empty, from a refusal until the promoter applies again. */
    refusalReason: string | null;
    createdAt: Moment;
  };
  promoterIbans: { promoterId: string; iban: string };
  events: {
    id: Generated<string>;
    promoterId: string;
    name: string;
    poster: string | null;
    startsAt: Moment;
    timeZone: string;
    venueName: string;
    city: string;
    country: string;
    categories: Category[];
    currency: string;
    commissionPercent: number;
    vatPercent: number;
    status: Exclude<GalaStatus, 'finished'>;
    ticketsOnSale: boolean;
    /** No order holds seats before its buyer has confirmed it by mail. */
    confirmByMail: Generated<boolean>;
    /** Rises with each save, and not with sales. */
    version: Generated<number>;
    /** Rises with each change to the ticket boxes. */
    figuresVersion: Generated<number>;
    followUp: Json<FollowUp> | null;
    firstPublishedAt: Moment | null;
    createdAt: Moment;
  };
  ticketTypes: {
    id: Generated<string>;
    eventId: string;
    position: number;
    name: string;
    priceCents: number;
    capacity: number;
    /** Left out of the shop; the box office still sells it. */
    hidden: Generated<boolean>;
    /** Shown in the shop, but not for sale there now. */
    paused: Generated<boolean>;
    /** Set by its first order: from then on it cannot be deleted, and the gala's currency is fixed. */
    ordered: Generated<boolean>;
    sold: Generated<number>;
    held: Generated<number>;
    scanned: Generated<number>;
    /** Paid minus refunded. */
    revenueCents: Generated<number>;
    refundedCents: Generated<number>;
  };
}

export type PromoterRow = Selectable<GalaTables['promoters']>;
export type GalaRow = Selectable<GalaTables['events']>;
export type TicketTypeRow = Selectable<GalaTables['ticketTypes']>;
