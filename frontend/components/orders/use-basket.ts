import type { OrderLine } from '@csm/contract/schemas/orders';
import { useState } from 'react';

type Offer = Omit<OrderLine, 'qty'>;

export interface Basket {
  /** The chosen tickets, as they will be once the changes are accepted. */
  lines: OrderLine[];
  /** The chosen lines whose price is another by now. A type that is no longer offered has none. */
  changes: { line: OrderLine; priceCents: number | undefined }[];
  qtyOf: (ticketTypeId: string) => number;
  setQty: (ticketTypeId: string, qty: number) => void;
  accept: () => void;
  clear: () => void;
}

/** Chosen tickets, which follow a change in what is offered only once it is accepted, and not while `frozen`. */
export function useBasket(offers: Offer[], frozen: boolean): Basket {
  const [chosen, setChosen] = useState<OrderLine[]>([]);
  const offerOf = (id: string): Offer | undefined => offers.find((offer) => offer.ticketTypeId === id);
  const place = (line: OrderLine): number =>
    offers.findIndex((offer) => offer.ticketTypeId === line.ticketTypeId);
  const current = chosen.flatMap((line) => {
    const offer = offerOf(line.ticketTypeId);
    return offer ? { ...line, name: offer.name, priceCents: offer.priceCents } : [];
  });
  const changes = chosen
    .map((line) => ({ line, priceCents: offerOf(line.ticketTypeId)?.priceCents }))
    .filter(({ line, priceCents }) => !frozen && priceCents !== line.priceCents);

  function setQty(ticketTypeId: string, qty: number): void {
    const offer = offerOf(ticketTypeId);
    if (!offer) return;
    setChosen((before) => {
      const { name, priceCents } = before.find((line) => line.ticketTypeId === ticketTypeId) ?? offer;
      return [
        ...before.filter((line) => line.ticketTypeId !== ticketTypeId),
        { ticketTypeId, name, priceCents, qty },
      ]
        .filter((line) => line.qty > 0)
        .sort((a, b) => place(a) - place(b));
    });
  }

  return {
    lines: frozen ? chosen : current,
    changes,
    qtyOf: (ticketTypeId) => chosen.find((line) => line.ticketTypeId === ticketTypeId)?.qty ?? 0,
    setQty,
    accept: () => setChosen(current),
    clear: () => setChosen([]),
  };
}
