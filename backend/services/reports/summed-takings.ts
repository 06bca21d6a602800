import { sql } from 'kysely';

/** For a select over `salesByLink`. */
export const summedTakings = [
  sql<number>`coalesce(sum(tickets), 0)`.as('tickets'),
  sql<number>`coalesce(sum(revenue_cents), 0)`.as('revenueCents'),
];
