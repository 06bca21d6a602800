import { foldCode } from '@csm/contract/rules/folding';

import { nameWordsOf, wordsOf } from './credit-text';
import { factsDigestOf } from './fingerprints';
import type { NamingCredit } from './named-orders';

export type Likeness = 'same' | 'unsure' | 'different';

type Test = (a: NamingCredit, b: NamingCredit) => boolean;

/** Formats give the day of booking or the value date, and a long weekend can lie between them. */
export const DAYS_APART = 5;
const DAY_MS = 86_400_000;

const given = (reference: string | null): string =>
  !reference || /^(NOTPROVIDED|NONREF)$/i.test(reference) ? '' : reference;
const differ = (a: string, b: string): boolean => a !== '' && b !== '' && a !== b;
const agree = (a: string, b: string): boolean => a !== '' && a === b;

/** Such a reference may only count the entries of its file. */
const isRunningNumber = (reference: string): boolean => /^\d{1,4}$/.test(reference);

export const bankReferenceOf = (credit: NamingCredit): string => given(credit.bankReference);

/** Without accented letters, which banks and encodings each treat in their own way. */
export const plainTextOf = ({ description }: NamingCredit): string =>
  description.replace(/[^A-Za-z0-9]/g, '').toUpperCase();

export const sameBankReference: Test = (a, b) =>
  agree(bankReferenceOf(a), bankReferenceOf(b)) && !isRunningNumber(bankReferenceOf(a));

export const sameEndToEndId: Test = (a, b) => agree(given(a.endToEndId), given(b.endToEndId));

export const shareOrder: Test = (a, b) =>
  a.orders.some(({ id }) => b.orders.some((order) => order.id === id));

export const nameOtherOrders: Test = (a, b) =>
  a.orders.length > 0 && b.orders.length > 0 && !shareOrder(a, b);

/** Undefined where one of the two does not say. */
export function samePayer(a: NamingCredit, b: NamingCredit): boolean | undefined {
  if (a.payerIban && b.payerIban) return foldCode(a.payerIban) === foldCode(b.payerIban);
  const [ours, theirs] = [nameWordsOf(a.payerName), nameWordsOf(b.payerName)];
  return ours.length > 0 && theirs.length > 0 ? ours.some((word) => theirs.includes(word)) : undefined;
}

/** A format may wrap the payer's words in labels of its own. */
export const sameText: Test = (a, b) => {
  if (plainTextOf(a) === plainTextOf(b)) return true;
  const [ours, theirs] = [wordsOf(a.description), wordsOf(b.description)];
  const [fewer, more] = ours.length < theirs.length ? [ours, theirs] : [theirs, ours];
  return fewer.length > 0 && fewer.every((word) => more.includes(word));
};

/** A domestic account number is the end of its IBAN. */
const otherAccount: Test = ({ iban: a }, { iban: b }) => !a.endsWith(b) && !b.endsWith(a);

const nearInTime: Test = ({ bookedOn: a }, { bookedOn: b }) =>
  !a || !b || Math.abs(Date.parse(a) - Date.parse(b)) <= DAYS_APART * DAY_MS;

const otherEndToEndId: Test = (a, b) => differ(given(a.endToEndId), given(b.endToEndId));

/** One format shows a transfer alike in every download, and then the fingerprints would be equal. */
function inOneFormat(fresh: NamingCredit, stored: NamingCredit): Likeness {
  if (factsDigestOf(fresh) === factsDigestOf(stored)) return 'same';
  if (sameBankReference(fresh, stored)) {
    return fresh.bookedOn === stored.bookedOn && sameText(fresh, stored) ? 'same' : 'unsure';
  }
  if (fresh.bookedOn !== stored.bookedOn || otherEndToEndId(fresh, stored)) return 'different';
  const [ours, theirs] = [bankReferenceOf(fresh), bankReferenceOf(stored)];
  const onlyOneInCamt = (!ours || !theirs) && ours !== theirs && fresh.format.startsWith('camt');
  const known = stored.bankReference !== null;
  if (differ(ours, theirs) || (known && onlyOneInCamt && !isRunningNumber(ours + theirs))) return 'different';
  if (!shareOrder(fresh, stored) && !sameText(fresh, stored)) return 'different';
  // The first release read every file as UTF-8, so the fingerprint of such a text never comes back.
  return !known && stored.description.includes('\uFFFD') ? 'same' : 'unsure';
}

function acrossFormats(fresh: NamingCredit, stored: NamingCredit): Likeness {
  const sameDay = fresh.bookedOn === stored.bookedOn;
  if (sameBankReference(fresh, stored)) return sameDay ? 'same' : 'unsure';
  const bothCamt = fresh.format.startsWith('camt') && stored.format.startsWith('camt');
  if (bothCamt && otherEndToEndId(fresh, stored)) return 'different';
  const alike = shareOrder(fresh, stored) || sameText(fresh, stored);
  if (bothCamt && differ(bankReferenceOf(fresh), bankReferenceOf(stored)))
    return alike ? 'unsure' : 'different';
  if (!sameDay) return alike ? 'unsure' : 'different';
  const textless = (!fresh.description || !stored.description) && samePayer(fresh, stored);
  return (alike || textless) && fresh.orders.length === stored.orders.length ? 'same' : 'unsure';
}

/** Whether two credits of one amount, from two files and with different fingerprints, are one transfer. */
export function compareCredits(fresh: NamingCredit, stored: NamingCredit): Likeness {
  if (otherAccount(fresh, stored) || nameOtherOrders(fresh, stored)) return 'different';
  const likeness = (fresh.format === stored.format ? inOneFormat : acrossFormats)(fresh, stored);
  if (likeness === 'different' || !nearInTime(fresh, stored)) return 'different';
  if (samePayer(fresh, stored) !== false) return likeness;
  // One bank names a joint account after either holder, so only IBANs rule out two credits for one order.
  return shareOrder(fresh, stored) && !(fresh.payerIban && stored.payerIban) ? 'unsure' : 'different';
}
