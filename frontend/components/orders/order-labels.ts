import { formatMoney } from '@csm/contract/rules/money';
import { missingOn } from '@csm/contract/rules/order-money';
import { sumOf } from '@csm/contract/rules/split';
import type { OrderStatus } from '@csm/contract/schemas/codes';
import type { GalaHolds, Origin } from '@csm/contract/schemas/holds';
import type { OrderFacts } from '@csm/contract/schemas/orders';
import type { TFunction } from 'i18next';

import { currentLanguage, i18n } from '@/i18n/i18n';

/** A box-office sale needs no name. */
export const buyerOf = (order: Pick<OrderFacts, 'buyerName'>): string =>
  order.buyerName || i18n.t('boxes.boxOffice');

export const orderTitle = (order: OrderFacts): string => `${order.number} · ${buyerOf(order)}`;

const hasRefund = (status: OrderStatus): status is 'refunded' | 'partially_refunded' =>
  status === 'refunded' || status === 'partially_refunded';

export type Standing = Pick<OrderFacts, 'status' | 'needsConfirmation' | 'owedCents'>;

/** An order is called refunded only once the money has been sent. A partly refunded one gets a second badge until then. */
export function statusLabel(t: TFunction, { status, needsConfirmation, owedCents }: Standing): string {
  if (needsConfirmation) return t('checkout.confirm.badge');
  return t(
    status === 'refunded' && owedCents > 0 ? 'checkout.refundDue.refunded' : `codes.orderStatus.${status}`,
  );
}

/** A status finds refunds whether or not they are sent. */
export const statusFilterLabel = (t: TFunction, status: OrderStatus): string =>
  t(hasRefund(status) ? `orders.filter.${status}` : `codes.orderStatus.${status}`);

export const linesOf = (order: OrderFacts): string =>
  order.lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ');

/** A payment mails its buyer, so one that does not fit its order is pointed out beforehand. */
export function paymentWarning(order: OrderFacts, cents: number): string | undefined {
  const surplus = cents - missingOn(order);
  if (!cents || !surplus || (surplus < 0 && order.shortfallCents > 0)) return undefined;
  const amount = formatMoney(Math.abs(surplus), order.currency, currentLanguage());
  return i18n.t(surplus > 0 ? 'orders.pay.surplus' : 'orders.pay.short', { amount });
}

/** One amount per currency, since galas may differ in theirs. */
export const amountsOf = (orders: OrderFacts[], figure: 'dueCents' | 'receivedCents'): string =>
  [...new Set(orders.map((order) => order.currency))]
    .map((currency) => {
      const cents = sumOf(
        orders.filter((order) => order.currency === currency),
        figure,
      );
      return formatMoney(cents, currency, currentLanguage());
    })
    .join(' + ');

/** Enough of its code to tell the groups on one screen apart. */
export const originName = (origin: string): string =>
  i18n.t('orders.holds.origin', { code: origin.slice(0, 4) });

export const holdFigures = (counts: GalaHolds | Origin): { caption: string; value: number }[] => [
  { caption: i18n.t('orders.holds.held'), value: counts.heldSeats },
  { caption: i18n.t('orders.holds.free'), value: counts.freeSeats },
  { caption: i18n.t('orders.holds.unconfirmed'), value: counts.unconfirmedOrders },
];
