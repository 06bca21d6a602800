import { moneyChange, moneyOf } from '@csm/contract/rules/order-money';
import type { ExpectedMoney, OrderFacts } from '@csm/contract/schemas/orders';
import { useState } from 'react';

interface SeenOrder<Order> {
  /** The order to show. */
  order: Order;
  /** To send along, so that the write acts on the money that was seen. */
  expected: ExpectedMoney;
  /** What happened to its money since, until that is accepted. */
  change: ReturnType<typeof moneyChange>;
  accept: () => void;
}

/** Holds on to an order's money as it was when a form opened. While `frozen`, the order stays as it was too. */
export function useSeenOrder<Order extends OrderFacts>(
  latest: Order,
  frozen: boolean,
  first: Order = latest,
): SeenOrder<Order> {
  const [seen, setSeen] = useState(first);
  const order = frozen ? seen : latest;
  return { order, expected: moneyOf(seen), change: moneyChange(seen, order), accept: () => setSeen(latest) };
}
