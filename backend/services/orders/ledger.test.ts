import { expect, it } from 'vitest';

import type { OrderRow } from '../../database/tables/orders';
import { moveOrder, type Ledger } from './ledger';

it.each([
  ['refunded', 'pay'],
  ['paid', 'fail'],
  ['pending', 'refundAll'],
  ['failed', 'cancel'],
] as const)('a %s order cannot %s, and stays as it was', (status, move) => {
  const order = { id: 'one', status } as OrderRow;

  expect(() => moveOrder({} as Ledger, order, move, {})).toThrow(`Order one is ${status} and cannot ${move}`);
  expect(order).toEqual({ id: 'one', status });
});
