import type { CreditRow } from '../../database/tables/statements';
import {
  nameOtherOrders,
  sameBankReference,
  sameEndToEndId,
  samePayer,
  sameText,
  shareOrder,
} from './compare-credits';
import type { KnownTransfer } from './known-transfers';
import type { NamingCredit } from './named-orders';

type Evidence = (debit: NamingCredit, credit: NamingCredit) => boolean;

/** Strongest first. An amount alone is no evidence. */
const EVIDENCE: Evidence[] = [
  sameBankReference,
  sameEndToEndId,
  (debit, credit) => shareOrder(debit, credit) || debit.orders.some(({ id }) => id === credit.orderId),
  (debit, credit) => !!samePayer(debit, credit) && sameText(debit, credit),
  (debit, credit) => !!samePayer(debit, credit),
];

export const mayBeTakenBack = ({ doubt, state, reason }: CreditRow): boolean =>
  doubt !== 'taken_back' &&
  state !== 'taken_back' &&
  state !== 'duplicate' &&
  reason !== 'possible_duplicate';

/** It makes no difference to any order which of the two is taken back. */
const interchangeable = (a: NamingCredit, b: NamingCredit): boolean =>
  (shareOrder(a, b) && a.orders.length === b.orders.length) || (a.orderId === b.orderId && sameText(a, b));

/** It may have been dismissed because its order was marked by hand, and only the promoter knows which. */
const dismissedUnbooked = ({ state, reason }: CreditRow): boolean =>
  state === 'dismissed' && !(reason === 'marked_paid' || reason === 'rest' || reason === 'reversed');

/** The credit that the bank took back with this debit, among the transfers of its amount, if that is beyond doubt. */
export function findOriginal(debit: NamingCredit, transfers: KnownTransfer[]): NamingCredit | undefined {
  const possible = transfers.filter(
    ({ id, rows: [credit] }) =>
      credit?.id === id &&
      mayBeTakenBack(credit) &&
      !nameOtherOrders(debit, credit) &&
      !(credit.bookedOn && debit.bookedOn && credit.bookedOn > debit.bookedOn),
  );
  const fitting = EVIDENCE.reduce<KnownTransfer[] | undefined>((left, fits) => {
    const fewer = (left ?? possible).filter(({ rows }) => rows.some((row) => fits(debit, row)));
    return fewer.length > 0 ? fewer : left;
  }, undefined);
  const credits = fitting?.flatMap(({ rows }) => rows.slice(0, 1)) ?? [];
  const latest = credits.at(-1);
  if (!latest || dismissedUnbooked(latest)) return undefined;
  return credits.every((credit) => interchangeable(credit, latest)) ? latest : undefined;
}
