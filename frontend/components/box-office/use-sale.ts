import { totalOf } from '@csm/contract/rules/order-money';
import type { BoxesSnapshot } from '@csm/contract/schemas/boxes';
import { saleInput, type OrderLine, type PromoterOrder, type SaleInput } from '@csm/contract/schemas/orders';
import { useState } from 'react';
import type { z } from 'zod';

import { type FormHandle, useForm } from '@/components/forms';
import { useSell } from '@/hooks/orders';

const buyer = saleInput.omit({ lines: true, method: true });
const blankBuyer = { buyerName: '', buyerEmail: '', fighterLinkCode: '' };

export interface Sale {
  form: FormHandle<z.input<typeof buyer>, z.output<typeof buyer>>;
  lines: OrderLine[];
  totalCents: number;
  method: SaleInput['method'];
  setMethod: (method: SaleInput['method']) => void;
  setQty: (ticketTypeId: string, qty: number) => void;
}

export interface Sold {
  order: PromoterOrder;
  /** The server answered with an identical sale that it had made before, whose answer was lost. */
  repeated?: boolean;
}

/** The sale that is being rung up. It empties itself once it is made. */
export function useSale({ eventId, boxes, readAt }: BoxesSnapshot, onSold: (sold: Sold) => void): Sale {
  const sell = useSell(eventId);
  const [counts, setCounts] = useState<Record<string, number>>({});
  const [method, setMethod] = useState<SaleInput['method']>('cash');
  const lines = boxes.flatMap(({ ticketTypeId, name, priceCents }) => {
    const qty = counts[ticketTypeId];
    return qty ? { ticketTypeId, name, qty, priceCents: method === 'complimentary' ? 0 : priceCents } : [];
  });

  const form: Sale['form'] = useForm({
    schema: buyer,
    defaultValues: blankBuyer,
    async onSubmit(details) {
      if (lines.length === 0) return false;
      const wanted = lines.map(({ ticketTypeId, qty }) => ({ ticketTypeId, qty }));
      const order = await sell.mutateAsync({ ...details, method, lines: wanted });
      onSold({ order, repeated: order.createdAt < readAt });
      setCounts({});
      setMethod('cash');
      form.reset(blankBuyer);
      return false;
    },
  });

  return {
    form,
    lines,
    totalCents: totalOf(lines),
    method,
    setMethod,
    setQty: (ticketTypeId, qty) => setCounts((before) => ({ ...before, [ticketTypeId]: qty })),
  };
}
