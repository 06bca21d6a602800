import { fold } from '@csm/contract/rules/folding';
import { ORDER_NUMBER_LENGTH, referenceOf } from '@csm/contract/rules/order-codes';

import type { CreditRow } from '../../database/tables/statements';
import { UNMISTAKABLE } from '../../support/secrets';

type Texts = Pick<CreditRow, 'description' | 'endToEndId'>;

const NUMBER = new RegExp(`^[${UNMISTAKABLE}]{${ORDER_NUMBER_LENGTH}}$`);
const NUMBER_ANYWHERE = new RegExp(`(?=([${UNMISTAKABLE}]{${ORDER_NUMBER_LENGTH}}))`, 'g');
/** A payer has 140 characters. Whatever a file holds beyond them is searched only for whole words and references. */
const SEARCHED_LENGTH = 300;

export const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** The words of a name that say who it is, without initials, titles, particles and legal forms. */
export const nameWordsOf = (name: string): string[] =>
  wordsOf(name).filter(
    (word) => word.length > 2 && !/^(van|von|der|den|del|mrs?|dhr|herr|frau|gmbh)$/.test(word),
  );

/** The runs of plain letters and digits, in capitals. */
export const codeWordsOf = ({ description, endToEndId }: Texts): string[] =>
  `${description} ${endToEndId}`
    .normalize('NFKC')
    .toUpperCase()
    .match(/[A-Z0-9]+/g) ?? [];

/** Banks break lines and payers add spaces anywhere, so a reference has no visible end, and every length is tried. */
const referencedIn = (text: string): string[] =>
  [...text.matchAll(/RF(\d\d)(?=(.{1,21}))/g)].flatMap(([, check, rest = '']) =>
    Array.from(rest, (_, last) => rest.slice(0, last + 1)).filter(
      (number) => referenceOf(number) === `RF${check}${number}`,
    ),
  );

/** All that could be an order number, in the order of the text. A number has 40 random bits, so none fits by chance. */
export function numbersIn(credit: Texts): string[] {
  const words = codeWordsOf(credit);
  const text = words.join('');
  const bare = Array.from(
    text.slice(0, SEARCHED_LENGTH).matchAll(NUMBER_ANYWHERE),
    ([, number = '']) => number,
  );
  return [...new Set([...bare, ...referencedIn(text), ...words.filter((word) => NUMBER.test(word))])];
}
