import { epcPayload } from '@csm/contract/rules/epc-qr';
import { referenceOf } from '@csm/contract/rules/order-codes';
import { standingRepayments } from '@csm/contract/rules/order-history';
import type { Payee } from '@csm/contract/schemas/orders';
import { isValidIBAN } from 'ibantools';

import type { OrderRow, PaymentRow } from '../../database/tables/orders';

interface Share {
  payment: PaymentRow;
  cents: number;
}

/** Takes an amount off the first shares, and answers what it took of each. */
function takeFrom(shares: Share[], wanted: number): Share[] {
  let rest = wanted;
  return shares.flatMap((share) => {
    const cents = Math.min(rest, share.cents);
    rest -= cents;
    share.cents -= cents;
    return cents > 0 ? { payment: share.payment, cents } : [];
  });
}

/** The money that came last goes back first, as it did each time that some was sent. */
function owedShares(order: OrderRow, payments: PaymentRow[]): Share[] {
  const [waiting, repayments] = [[...payments], standingRepayments(order)];
  const held: Share[] = [];
  for (const entry of order.history) {
    const payment = entry.step === 'payment' && waiting.shift();
    if (payment && !payment.reversedAt) held.unshift({ payment, cents: payment.amountCents });
    if (repayments.includes(entry)) takeFrom(held, entry.amountCents ?? 0);
  }
  return takeFrom(held, order.owedCents);
}

/**
 * How much of an order's debt goes to each account that paid it. Money whose account is unknown goes to the account
 * that paid last. `payments` are all of the order's, oldest first.
 */
export function payeesOf(order: OrderRow, currency: string, payments: PaymentRow[]): Payee[] {
  const latest = payments.findLast((payment) => payment.payerIban && !payment.reversedAt);
  const accounts = new Map<string, { name: string; amountCents: number }>();
  for (const { payment, cents } of owedShares(order, payments)) {
    const { payerIban, payerName } = payment.payerIban ? payment : (latest ?? payment);
    if (!payerIban) continue;
    const account = accounts.get(payerIban) ?? { name: payerName ?? order.buyerName, amountCents: 0 };
    account.amountCents += cents;
    accounts.set(payerIban, account);
  }
  const reference = referenceOf(order.number);
  return Array.from(accounts, ([iban, { name, amountCents }]) => ({
    name,
    iban,
    amountCents,
    epcQr:
      currency === 'EUR' && name && isValidIBAN(iban)
        ? epcPayload({ iban, accountHolder: name, reference, euroCents: amountCents })
        : null,
  }));
}
