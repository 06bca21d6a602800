import { formatMoney } from '@csm/contract/rules/money';
import type { BankCredit, CreditAssignment } from '@csm/contract/schemas/statements';

import { inTransaction, type Context } from '../../context';
import type { CreditRow } from '../../database/tables/statements';
import { notFound, conflict } from '../../support/refusal';
import { mustHaveExpectedMoney } from '../orders/expected-money';
import { known } from '../orders/ledger';
import { withOrders } from '../orders/open-ledger';
import { bookCredits, payFrom } from './book-credits';
import { mayBeTakenBack } from './find-original';
import { linkMarks, marksOn, saveLinks, unlinkMarks } from './marked-payments';
import { findNamedOrders, naming } from './named-orders';
import { awaitsMarkAnswer, creditPresenter, leftOf } from './present-credits';
import { isDebit, lockCredits, saveCredits, setState } from './store-credits';
import { paymentsOf, reverseCredits, takeBack } from './take-back';

export interface CreditRef {
  promoterId: string;
  id: string;
}

const ownCredit = ({ db }: Context, { promoterId, id }: CreditRef): Promise<CreditRow> =>
  db
    .selectFrom('bankCredits')
    .selectAll()
    .where('id', '=', id)
    .where('promoterId', '=', promoterId)
    .executeTakeFirstOrThrow(notFound);

/** Saves the credit as `change` leaves it. */
const review = (
  ctx: Context,
  ref: CreditRef,
  change: (tx: Context, credit: CreditRow) => Promise<unknown> | void,
): Promise<BankCredit> =>
  inTransaction(ctx, async (tx) => {
    await lockCredits(tx, ref.promoterId);
    const credit = await ownCredit(tx, ref);
    await change(tx, credit);
    await saveCredits(tx, [credit]);
    return (await creditPresenter(tx, [credit]))(credit);
  });

function mustBeOpen({ state }: CreditRow): void {
  if (state !== 'open') throw conflict('credit_settled');
}

export const dismissCredit = (ctx: Context, ref: CreditRef): Promise<BankCredit> =>
  review(ctx, ref, (tx, credit) => {
    mustBeOpen(credit);
    setState(tx, credit, 'dismissed');
  });

export const assignCredit = (
  ctx: Context,
  ref: CreditRef,
  { orderId, amountCents, marked, expected }: CreditAssignment,
): Promise<BankCredit> =>
  review(ctx, ref, async (tx, credit) => {
    const orderRef = await tx.db
      .selectFrom('orders')
      .select(['id', 'eventId'])
      .where('id', '=', orderId)
      .where('promoterId', '=', ref.promoterId)
      .executeTakeFirstOrThrow(notFound);
    mustBeOpen(credit);
    if (isDebit(credit)) throw conflict('credit_taken_back');

    await withOrders(tx, [orderRef], async (ledger, orders) => {
      const order = known(orders, orderRef.id);
      const { currency } = known(ledger.galas, order.eventId);
      if (credit.currency !== currency) {
        throw conflict('credit_other_currency', { values: { credit: credit.currency, order: currency } });
      }
      mustHaveExpectedMoney(ledger, [order], { [order.id]: expected });
      if (awaitsMarkAnswer(credit)) {
        await unlinkMarks(tx, credit);
        // As long as it is stored as `marked_paid`, it counts as having shown a part of the marks.
        await saveCredits(tx, [{ ...credit, reason: 'rest' }]);
      }
      const left = leftOf(credit, await paymentsOf(tx, [credit]));
      let used = amountCents ?? left;
      if (used > left || used === 0) {
        throw conflict('credit_too_small', {
          values: (language) => ({ left: formatMoney(left, currency, language) }),
        });
      }
      if (marked) {
        const marks = (await marksOn(tx, [order.id])).get(order.id);
        if (!marks || marks.unshownCents <= 0) throw conflict('nothing_marked');
        const { usedCents, links } = linkMarks(credit, marks, used);
        // A part of a marked payment is counted by the credit's own amount, so it must be the whole credit.
        if (!links[0]?.creditId && used < credit.amountCents) throw conflict('nothing_marked');
        await saveLinks(tx, links);
        used = usedCents;
      } else {
        payFrom(ledger, credit, order, used);
      }
      const change = { orderId: order.id, relatedId: null };
      if (used < left) setState(tx, credit, 'open', { ...change, reason: 'rest' });
      else setState(tx, credit, 'recorded', { ...change, reason: marked ? 'marked_paid' : null });
    });
  });

/** Says that a possible duplicate is a transfer of its own, which then does what it would have done at its import. */
export const keepAsSeparate = (ctx: Context, ref: CreditRef): Promise<BankCredit> =>
  review(ctx, ref, async (tx, credit) => {
    mustBeOpen(credit);
    if (credit.reason !== 'possible_duplicate') throw conflict('credit_changed');
    const booked = naming({ ...credit, relatedId: null });
    await findNamedOrders(tx, ref.promoterId, [booked]);
    await bookCredits(tx, [booked], async () => void Object.assign(credit, booked));
  });

/** Says which credit the bank took back with this debit. */
export const takeBackCredit = (ctx: Context, ref: CreditRef, creditId: string): Promise<BankCredit> =>
  review(ctx, ref, async (tx, debit) => {
    const credit = await ownCredit(tx, { ...ref, id: creditId });
    mustBeOpen(debit);
    const fits = credit.amountCents === debit.amountCents && credit.currency === debit.currency;
    if (!isDebit(debit) || !fits || !mayBeTakenBack(credit)) throw conflict('credit_not_original');
    debit.reason = 'taken_back';
    await takeBack(tx, [{ debit, credit }]);
  });

/** Undoes what was done with a credit, by hand or by an import, and puts it back under review. */
export const reopenCredit = (ctx: Context, ref: CreditRef, seenSettledAt?: string): Promise<BankCredit> =>
  review(ctx, ref, async (tx, credit) => {
    const { state, reason, relatedId, settledAt } = credit;
    if (!settledAt) throw conflict('credit_open');
    if (state === 'taken_back') throw conflict('credit_taken_back');
    if (seenSettledAt && Date.parse(seenSettledAt) !== Date.parse(settledAt))
      throw conflict('credit_changed');
    if (state === 'dismissed') return setState(tx, credit, 'open');

    if (isDebit(credit)) {
      const original = await ownCredit(tx, { ...ref, id: relatedId ?? '' });
      setState(tx, original, 'open', { reason: 'reversed' });
      await saveCredits(tx, [original]);
      // `relatedId` stays, which keeps the next import from pairing it again.
      return setState(tx, credit, 'open', { reason });
    }
    await reverseCredits(tx, [credit], 'keep');
    await unlinkMarks(tx, credit);
    setState(tx, credit, 'open', { reason: 'reversed', orderId: null });
  });
