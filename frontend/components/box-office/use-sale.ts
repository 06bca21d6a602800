import { totalOf } from '@csm/contract/rules/order-money';
import type { TillSnapshot } from '@csm/contract/schemas/boxes';
import { saleInput, type OrderLine, type PromoterOrder, type SaleInput } from '@csm/contract/schemas/orders';
import { useState } from 'react';
import type { z } from 'zod';

import { repeatCount } from '@/api/idempotency';
import { type FormHandle, useForm } from '@/components/forms';
import { type Basket, useBasket } from '@/components/orders/use-basket';
import { useSell } from '@/hooks/orders';
import { isInDoubt } from '@/hooks/shared/in-doubt';

const buyer = saleInput.omit({ lines: true, method: true });
const blankBuyer = { buyerName: '', buyerEmail: '', fighterLinkCode: '' };

export interface Sale {
  form: FormHandle<z.input<typeof buyer>, z.output<typeof buyer>>;
  basket: Basket;
  /** The basket's lines, at no charge if they are complimentary. */
  lines: OrderLine[];
  totalCents: number;
  method: SaleInput['method'];
  setMethod: (method: SaleInput['method']) => void;
}

export interface Sold {
  order: PromoterOrder;
  /** What the cashier took, which for a partly paid order is less than its total. */
  takenCents: number;
  /** The server answered with an identical sale that it had made before, whose answer was lost. */
  repeated?: boolean;
}

/** The sale that is being rung up. It empties itself once it is made. */
export function useSale({ eventId, boxes }: TillSnapshot, onSold: (sold: Sold) => void): Sale {
  const sell = useSell(eventId);
  const basket = useBasket(boxes, isInDoubt(sell));
  const [method, setMethod] = useState<SaleInput['method']>('cash');
  const lines = basket.lines.map((line) => (method === 'complimentary' ? { ...line, priceCents: 0 } : line));
  const totalCents = totalOf(lines);

  const form: Sale['form'] = useForm({
    schema: buyer,
    defaultValues: blankBuyer,
    async onSubmit(details) {
      if (lines.length === 0 || basket.changes.length > 0) return false;
      const wanted = lines.map(({ ticketTypeId, qty }) => ({ ticketTypeId, qty }));
      const repeats = repeatCount();
      const order = await sell.mutateAsync({
        ...details,
        method,
        lines: wanted,
        expectedTotalCents: totalCents,
      });
      onSold({ order, takenCents: order.totalCents, repeated: repeatCount() > repeats });
      basket.clear();
      setMethod('cash');
      form.reset(blankBuyer);
      return false;
    },
  });

  return {
    form,
    basket,
    lines,
    totalCents,
    method,
    setMethod,
  };
}
