import { finishesAt, lastFinishedStart } from '@csm/contract/rules/gala-phase';
import { isOpen, openStatuses } from '@csm/contract/rules/order-money';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { GalaRow } from '../../database/tables/galas';
import type { OrderRow } from '../../database/tables/orders';

/** It has a valid ticket, or seats that are still to be paid for. */
export const isResendable = (order: OrderRow): boolean =>
  isOpen(order) && order.lines.some((line) => line.voided < line.qty);

/** A refusal is marked while the promoter can resend, and the buyer could still get in with that mail. */
export const showsMailRefused = (order: OrderRow, gala: Pick<GalaRow, 'startsAt'>, now: Date): boolean =>
  order.mailRefusedAt !== null && isResendable(order) && finishesAt(gala) > now;

/** The same as a condition on `orders` joined with `events`. */
export const whereMailRefused = (now: Date): Expression<SqlBool> => sql<SqlBool>`
  orders.mail_refused_at is not null
  and orders.status = any(${openStatuses})
  and jsonb_path_exists(orders.lines, '$[*] ? (@.voided < @.qty)')
  and events.starts_at > ${lastFinishedStart(now)}`;
