import type { BankCredit } from '@csm/contract/schemas/statements';

import type { Context } from '../../context';
import { recordPayments } from '../orders/record-payments';

/** Pays the orders of those credits that are marked as recorded. */
export async function recordCredits(tx: Context, credits: BankCredit[]): Promise<void> {
  const payments = credits.flatMap(({ id, state, orderId, amountCents, payerName, payerIban }) =>
    state === 'recorded' && orderId
      ? {
          orderId,
          creditId: id,
          amountCents,
          method: 'transfer' as const,
          payerName: payerName || undefined,
          payerIban: payerIban || undefined,
        }
      : [],
  );
  await recordPayments(tx, payments);
}
