import { randomUUID } from 'node:crypto';

import { Client, ok } from './client';
import { linkIn, type SmtpSink } from './smtp-sink';

interface ShopGala {
  id: string;
  ticketTypes: { id: string }[];
}

/** `type` is a place in the gala's ticket types. Any other field goes into the body. */
type Wish = { qty?: number; type?: number } & Record<string, unknown>;

export const orderFields = (gala: ShopGala, { qty = 2, type = 0, ...changes }: Wish = {}) => ({
  eventId: gala.id,
  buyerName: 'Anouk Duinhoven',
  buyerEmail: `${randomUUID().slice(0, 13)}@example.org`,
  lines: [{ ticketTypeId: gala.ticketTypes[type]!.id, qty }],
  ...changes,
});

/** A pending order for two seats of the first type, by a new guest or by the given client. */
export const placeOrder = (buyer: { url: string } | Client, gala: ShopGala, wish?: Wish) =>
  ok((buyer instanceof Client ? buyer : new Client(buyer.url)).post('/orders', orderFields(gala, wish)));

/** The same once the promoter has marked it paid, as the promoter sees it, with the buyer's `secret`. */
export async function paidOrder(
  buyer: { url: string } | Client,
  promoter: Client,
  gala: ShopGala,
  wish?: Wish,
) {
  const { id, secret, totalCents } = await placeOrder(buyer, gala, wish);
  return { ...(await ok(promoter.post(`/orders/${id}/payments`, { amountCents: totalCents }))), secret };
}

/** The order as its buyer's link opens it. */
export const openOrder = ({ url }: { url: string }, { id, secret }: { id: string; secret: string }) =>
  new Client(url).get(`/orders/${id}`, { 'order-secret': secret });

/** From the link that was mailed for an order that needs confirmation. */
export async function confirmToken({ mail }: { mail: SmtpSink }, order: { id: string; buyerEmail: string }) {
  const path = `/orders/${order.id}/confirm`;
  return linkIn(await mail.waitFor(order.buyerEmail, new RegExp(path)), path).hash.slice(1);
}

/** The counts of one ticket type. */
export async function stockOf(promoter: Client, gala: ShopGala, type = 0) {
  const { sold, held } = (await ok(promoter.get(`/galas/${gala.id}`))).ticketTypes[type];
  return { sold, held };
}

export const withKey = (key: string = randomUUID()) => ({ 'idempotency-key': key });
