import { isOpen } from '@csm/contract/rules/order-money';
import type { ResendInput } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { rowsLike } from '../../database/rows';
import type { OrderRow } from '../../database/tables/orders';
import { queueMail } from '../../mail/queue-mail';
import { conflict, invalid } from '../../support/refusal';
import { newSecret } from '../../support/secrets';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { releaseClaim } from './claim-orders';
import { mailboxKeyOf } from './hold-limits';
import { newTicketCodes } from './issue-tickets';
import { amend, known, type Ledger } from './ledger';
import { searchTextOf } from './new-order';
import { isPending, withOrders, type OrderRef } from './open-ledger';
import { ticketsOf } from './read-orders';
import { isResendable } from './resendable';

/** Whoever got the earlier mail keeps nothing that opens the order or the door. */
async function correctAddress(ledger: Ledger, order: OrderRow, buyerEmail: string): Promise<void> {
  const search = searchTextOf({ ...order, buyerEmail });
  const mailbox = order.mailbox && mailboxKeyOf(buyerEmail);
  amend(ledger, order, { buyerEmail, mailbox, search, secret: newSecret() }, { step: 'address_corrected' });
  await releaseClaim(ledger.tx, order.id);
  const tickets = (await ticketsOf(ledger.tx, [order])).map(({ id }) => ({ id, ...newTicketCodes() }));
  await sql`
    update tickets set code = new.code, short_code = new.short_code
    from ${rowsLike('tickets', tickets)} new
    where tickets.order_id = ${order.id} and tickets.id = new.id`.execute(ledger.tx.db);
}

/** Mails the tickets again, or for a pending order the payment instructions or the link that confirms it. */
export const resendOrder = (ctx: Context, ref: OrderRef, input: ResendInput): Promise<string> =>
  withOrders(ctx, [ref], async (ledger, orders) => {
    const order = known(orders, ref.id);
    const address = input.buyerEmail ?? order.buyerEmail;
    if (!isOpen(order)) throw conflict('order_closed');
    if (!isResendable(order)) throw conflict('nothing_to_resend');
    if (!address) throw invalid('address_needed', { field: 'buyerEmail' });
    await enforceRateLimit(ledger.tx, {
      key: `resend ${order.id}`,
      limit: 5,
      perSeconds: 86_400,
      code: 'resent_too_often',
    });

    // A first address corrects nothing: the tickets that the box office handed over stay good.
    if (!order.buyerEmail) {
      amend(ledger, order, { buyerEmail: address, search: searchTextOf({ ...order, buyerEmail: address }) });
    }
    if (address !== order.buyerEmail) await correctAddress(ledger, order, address);
    amend(ledger, order, { mailRefusedAt: null }, { step: 'resent' });
    if (isPending(order)) ledger.news.due.push(order);
    else await queueMail(ledger.tx, 'tickets', [{ orderId: order.id }]);
    return order.id;
  });
