import { sumOf } from '@csm/contract/rules/split';
import type { BankCredit } from '@csm/contract/schemas/statements';

import type { Context } from '../../context';
import type { PaymentRow } from '../../database/tables/orders';
import type { CreditRow } from '../../database/tables/statements';
import { byId } from '../orders/ledger';
import { creditsById, isDebit } from './store-credits';
import { paymentsOf } from './take-back';

/** The import took it for money that was marked by hand, and the promoter has yet to say so. */
export const awaitsMarkAnswer = ({ state, reason }: CreditRow): boolean =>
  state === 'open' && reason === 'marked_paid';

export const leftOf = (credit: CreditRow, payments: PaymentRow[]): number =>
  credit.amountCents - (awaitsMarkAnswer(credit) ? 0 : sumOf(payments, 'amountCents'));

/** Loads what these credits need to be shown, and answers the function that shows one. */
export async function creditPresenter(
  ctx: Context,
  credits: CreditRow[],
): Promise<(credit: CreditRow) => BankCredit> {
  const payments = await paymentsOf(ctx, credits);
  const related = byId(
    await creditsById(
      ctx,
      credits.flatMap(({ relatedId }) => relatedId ?? []),
    ),
  );
  return (credit) => {
    const own = payments.filter(({ creditId }) => creditId === credit.id);
    const assignable = credit.state === 'open' && !isDebit(credit);
    return {
      ...credit,
      debit: isDebit(credit),
      payments: awaitsMarkAnswer(credit) ? [] : own,
      leftCents: assignable ? leftOf(credit, own) : 0,
      related: related.get(credit.relatedId ?? '') ?? null,
    };
  };
}
