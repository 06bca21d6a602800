import { basename } from 'node:path';

import { links } from '@csm/contract/rules/links';
import { mailboxOf } from '@csm/contract/rules/mailbox';
import { formatMoney } from '@csm/contract/rules/money';
import { formatAtVenue } from '@csm/contract/rules/venue-time';
import type { Order } from '@csm/contract/schemas/orders';

import type { Context } from '../context';
import type { OrderRow } from '../database/tables/orders';
import { drawLogo, LOGO_BOX } from '../documents/logo';
import { laneOf, type MailData, type MailName } from '../mail/kinds';
import type { Block, MailContent, BatchMailTemplate } from '../mail/template';
import { markMailRefused } from '../services/orders/mark-mail-refused';
import { ordersById, viewOf } from '../services/orders/read-orders';
import { undoRateLimitHit, hitRateLimits, type RateLimit } from '../services/rate-limits/rate-limit';
import { uploadPath } from '../services/uploads/store-upload';
import { textsIn, type Translate } from '../support/texts';

/** An order with the means to write about it in its buyer's language. */
export interface OrderView {
  ctx: Context;
  order: Order;
  t: Translate;
  /** The values that most texts name. */
  about: { gala: string; number: string; promoter: string };
  money(cents: number): string;
  time(moment: string): string;
  /** The link that opens the order. */
  button: Block;
  /** The promoter's ticket logo, if they have one. */
  logo(): Promise<Block[]>;
}

export type MailBody = Pick<MailContent, 'subject' | 'blocks'> | null;

type OrderMailName = {
  [Name in MailName]: MailData[Name] extends { orderId: string } ? Name : never;
}[MailName];

interface OrderMail<Data> {
  /** Whether the mail still applies when it leaves. */
  applies?(order: OrderRow): boolean;
  body(view: OrderView, data: Data): MailBody | Promise<MailBody>;
}

/** Anyone can order for any address. Past this limit a mail waits for the next hour, so none is lost. */
const rateLimitOf = (address: string): RateLimit => ({
  key: `order mail ${mailboxOf(address)}`,
  limit: 10,
  perSeconds: 3600,
});

type LogoReader = (promoter: Order['promoter']) => Promise<Block[]>;

/** Draws each logo once for a batch of mail. Tickets do not wait for a logo that cannot be read. */
function logoReader(ctx: Context): LogoReader {
  const drawn: Record<string, Promise<Buffer | void>> = {};
  return async ({ name, ticketLogoUrl: url }) => {
    if (!url) return [];
    const picture = await (drawn[url] ??= drawLogo(uploadPath(ctx, basename(url)), 'centre').catch(
      (err: unknown) => ctx.log.warn({ err }, 'ticket logo could not be read'),
    ));
    return picture ? [{ picture, filename: 'logo.jpg', caption: name, width: LOGO_BOX[0] }] : [];
  };
}

function orderView(
  ctx: Context,
  { id, language, secret }: OrderRow,
  order: Order,
  logoOf: LogoReader,
): OrderView {
  const t = textsIn(language);
  return {
    ctx,
    order,
    t,
    about: { gala: order.event.name, number: order.number, promoter: order.promoter.name },
    money: (cents) => formatMoney(cents, order.currency, language),
    time: (moment) => formatAtVenue(moment, order.event.timeZone, language),
    button: { button: t('mail.orders.open'), path: links.order(id, secret) },
    logo: () => logoOf(order.promoter),
  };
}

/** Nobody floods a stranger with orders that cost them money, and tickets that were paid for must not wait. */
const isLimited = (name: MailName, order: OrderRow): boolean =>
  laneOf[name] === 'tickets' && order.receivedCents === 0;

/** A kind of mail to the buyer of an order. */
export const orderMail = <Name extends OrderMailName>(
  name: Name,
  { applies = () => true, body }: OrderMail<MailData[Name]>,
): BatchMailTemplate<Name> => ({
  async read(ctx, batch) {
    const rows = await ordersById(
      ctx,
      batch.map((data) => data.orderId),
    );
    const wanted = batch.flatMap((data) => {
      const row = rows.get(data.orderId);
      return row && applies(row) ? [{ data, row }] : [];
    });
    const show = await viewOf(
      ctx,
      wanted.map(({ row }) => row),
      null,
    );
    const rowOf = new Map(wanted.map(({ data, row }) => [data, row]));
    const limited = wanted.filter(({ row }) => isLimited(name, row));
    const waits = await hitRateLimits(
      ctx,
      limited.map(({ row }) => rateLimitOf(row.buyerEmail)),
    );
    const waitOf = new Map(limited.map(({ data }, index) => [data, waits[index]]));
    const logoOf = logoReader(ctx);

    return {
      async write(data) {
        const [row, postponeSeconds] = [rowOf.get(data), waitOf.get(data)];
        if (!row) return null;
        if (postponeSeconds) return { postponeSeconds };
        const written = await body(orderView(ctx, row, show(row), logoOf), data);
        return written && { to: row.buyerEmail, language: row.language, ...written };
      },
      async settle(data, outcome) {
        const row = rowOf.get(data);
        const refused = outcome === 'refused';
        if (row && (refused || row.mailRefusedAt)) await markMailRefused(ctx, row, refused);
      },
      async release(data) {
        const row = rowOf.get(data);
        if (row && waitOf.has(data)) await undoRateLimitHit(ctx, rateLimitOf(row.buyerEmail));
      },
    };
  },
});
