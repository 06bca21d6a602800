import type { OrderFacts } from '@csm/contract/schemas/orders';

import { i18n } from '@/lib/i18n';

/** A box-office sale needs no name. */
export const buyerOf = (order: Pick<OrderFacts, 'buyerName'>): string =>
  order.buyerName || i18n.t('boxes.boxOffice');

export const orderTitle = (order: OrderFacts): string => `${order.number} · ${buyerOf(order)}`;

export const linesOf = (order: OrderFacts): string =>
  order.lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
