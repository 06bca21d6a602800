import { sql } from 'kysely';

/** Joins `orders` to the invoice of the sale that stands, and not to one that a reversal undid. See `timesPaid`. */
export const IS_CURRENT_INVOICE = sql<boolean>`(
  invoices.order_id = orders.id and orders.paid_at is not null
  and invoices.sale = jsonb_array_length(jsonb_path_query_array(orders.history, '$[*] ? (@.step == "paid")')))`;
