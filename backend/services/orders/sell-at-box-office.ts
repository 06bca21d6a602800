import { statusAt } from '@csm/contract/rules/gala-phase';
import type { Language } from '@csm/contract/schemas/codes';
import type { SaleInput } from '@csm/contract/schemas/orders';

import type { Context } from '../../context';
import { readTogether } from '../../database/lookup';
import { conflict } from '../../support/refusal';
import { idempotently, type IdempotencyKey } from './idempotency';
import { known } from './ledger';
import { linkCredits, mustCost, openOrder, priceLines } from './new-order';
import { inLedger } from './open-ledger';
import { receive } from './record-payments';

const CLOSED = {
  draft: 'publish_before_selling',
  cancelled: 'gala_cancelled',
  finished: 'gala_finished',
} as const;

interface Sale extends SaleInput {
  eventId: string;
  language: Language;
}

/** Works until the gala is finished, also while the shop is closed. Answers the paid order's id. */
export const sellAtBoxOffice = (ctx: Context, sale: Sale, idempotencyKey?: IdempotencyKey): Promise<string> =>
  inLedger(ctx, [sale.eventId], (ledger) =>
    idempotently(ledger, idempotencyKey, async () => {
      const { eventId, method, fighterLinkCode, language, buyerName = '', buyerEmail = '' } = sale;
      const gala = known(ledger.galas, eventId);
      const status = statusAt(gala, new Date(ledger.now));
      if (status !== 'published') throw conflict(CLOSED[status]);

      const [creditFor] = await readTogether(ledger.tx.db, linkCredits(eventId, [fighterLinkCode]));
      const priced = priceLines(ledger, sale.lines, 'box_office', sale.expectedTotalCents !== undefined);
      const lines = method === 'complimentary' ? priced.map((line) => ({ ...line, priceCents: 0 })) : priced;
      mustCost(sale.expectedTotalCents, lines, gala);
      const order = openOrder(ledger, gala, {
        channel: 'box_office',
        userId: null,
        buyerName,
        buyerEmail,
        language,
        network: null,
        lines,
        iban: null,
        accountHolder: '',
        dueAt: ledger.now,
        expiresAt: ledger.now,
        ...creditFor(fighterLinkCode),
      });
      receive(ledger, order, { amountCents: order.totalCents, method });
      return order;
    }),
  );
