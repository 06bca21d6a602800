import { isShopOpen } from '@csm/contract/rules/gala-phase';
import { deadlinesFor } from '@csm/contract/rules/order-deadlines';
import { seatsOf, totalOf } from '@csm/contract/rules/order-money';
import type { Language } from '@csm/contract/schemas/codes';
import type { OrderInput, PlacedOrder } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { groupCommit } from '../../database/group-commit';
import { lookup, readTogether, type Lookup } from '../../database/lookup';
import type { GalaRow, PromoterRow } from '../../database/tables/galas';
import { notFound, conflict, refusalOr, type Refusal } from '../../support/refusal';
import { billingRow } from '../invoices/billing';
import { publicProfileColumns, type PublicProfile } from '../promoters/public-profile';
import { holdCounter, holdLookups } from './hold-limits';
import { usedKeys, storeKey, repeatedOrder, type IdempotencyKey } from './idempotency';
import { issueTickets } from './issue-tickets';
import { known, type Ledger } from './ledger';
import { linkCredits, mustCost, openOrder, priceLines, shopClosed } from './new-order';
import { inLedger } from './open-ledger';
import { presenterFor, type Viewer } from './present-order';
import { orderById, readOrder } from './read-orders';
import { signalRush } from './rush';

export interface OrderRequest extends OrderInput {
  buyer: Viewer;
  language: Language;
  network: string;
  idempotencyKey?: IdempotencyKey;
}

type Placed = PlacedOrder | { repeats: string };

const sellerOf = ({ promoterId }: GalaRow): Lookup<PublicProfile & Pick<PromoterRow, 'iban'>> =>
  lookup(
    sql<PublicProfile & Pick<PromoterRow, 'iban'>>`
      select iban, ${sql.join(publicProfileColumns.map((column) => sql.ref(column)))} from promoters where id = ${promoterId}`,
    ([promoter]) => {
      if (!promoter) throw notFound();
      return promoter;
    },
  );

/** Decides each request in turn. A refusal is an outcome and not a failure, so it never spoils the batch. */
async function takeOrders(
  ledger: Ledger,
  eventId: string,
  requests: OrderRequest[],
): Promise<(Placed | Refusal)[]> {
  const { tx } = ledger;
  const gala = known(ledger.galas, eventId);
  if (gala.status === 'draft' || !gala.firstPublishedAt) throw notFound();

  const [promoter, earlier, creditFor, mailboxes, networks] = await readTogether(
    tx.db,
    sellerOf(gala),
    usedKeys(requests.map((request) => request.idempotencyKey)),
    linkCredits(
      eventId,
      requests.map((request) => request.fighterLinkCode),
    ),
    ...holdLookups(ledger, eventId, requests),
  );
  const countHold = holdCounter(ledger, gala, mailboxes, networks);
  const open = isShopOpen(gala, new Date(ledger.now)) && promoter.iban !== null;
  const deadlines = deadlinesFor(ledger.now, gala);
  const present = presenterFor(tx, gala, promoter);

  function take(request: OrderRequest): Placed {
    const { buyer, buyerName, buyerEmail, language, network, idempotencyKey, expectedTotalCents } = request;
    const repeats = repeatedOrder(earlier, idempotencyKey);
    if (repeats) return { repeats };
    if (!open) throw shopClosed(gala);
    const credit = creditFor(request.fighterLinkCode);
    const lines = priceLines(ledger, request.lines, 'online', expectedTotalCents !== undefined);
    mustCost(expectedTotalCents, lines, gala);
    const { mailbox, needsConfirmation } = countHold(request, seatsOf(lines));

    const free = totalOf(lines) === 0;
    const order = openOrder(ledger, gala, {
      channel: 'online',
      userId: buyer?.id ?? null,
      buyerName,
      buyerEmail,
      language,
      network,
      mailbox,
      needsConfirmation,
      lines,
      iban: free ? null : promoter.iban,
      accountHolder: promoter.accountHolder,
      ...credit,
      ...deadlines,
    });
    storeKey(ledger, earlier, idempotencyKey, order.id);
    if (request.billing) ledger.billing.push(billingRow(order.id, request.billing));
    if (needsConfirmation || (!free && tx.settings.mode === 'serve')) ledger.news.due.push(order);
    const tickets = free && !needsConfirmation ? issueTickets(ledger, order) : [];
    return Object.assign(present(order, tickets, buyer), { secret: order.secret });
  }

  return requests.map((request) => refusalOr(() => take(request)));
}

async function answerAgain(ctx: Context, orderId: string, buyer: Viewer): Promise<PlacedOrder> {
  const order = await orderById(ctx, orderId);
  // Its secret was replaced to shut out whoever held the first one.
  if (order.history.some(({ step }) => step === 'address_corrected')) throw conflict('key_reused');
  return { ...(await readOrder(ctx, order, buyer)), secret: order.secret };
}

/** Answers the function that places an order. Each gala's orders commit in batches, and none is answered before. */
export function createOrderQueue(ctx: Context): (request: OrderRequest) => Promise<PlacedOrder> {
  const queue = groupCommit<OrderRequest, Placed>((eventId, requests) => {
    signalRush(ctx, requests.length);
    return inLedger(ctx, [eventId], (ledger) => takeOrders(ledger, eventId, requests), 'stock');
  });
  return async (request) => {
    const placed = await queue(request.eventId, request);
    return 'repeats' in placed ? answerAgain(ctx, placed.repeats, request.buyer) : placed;
  };
}
