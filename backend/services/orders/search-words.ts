import { storedForm } from '@csm/contract/rules/address-forms';
import { fold, foldCode } from '@csm/contract/rules/folding';
import { orderNumberIn } from '@csm/contract/rules/order-codes';
import { sql, type RawBuilder } from 'kysely';

/** The index needs three characters in a row. With the space before it, a shorter word finds the start of one. */
const patternFor = (word: string): string =>
  `%${word.length < 3 ? ' ' : ''}${word.replace(/[\\%_]/g, '\\$&')}%`;

/**
 * The index reads a list of orders for every three characters in a row, and thousands of buyers share a mail domain or
 * the end of a name. So it is asked only for the start of those, and the orders that it finds are checked for the rest.
 */
function holds(word: string): RawBuilder<boolean> {
  const start = /^[^@]{3,}@|^\p{L}{6}(?=\p{L}+$)/u.exec(word)?.[0];
  return start
    ? sql`search like ${patternFor(start)} and strpos(search, ${word}) <> 0`
    : sql`search like ${patternFor(word)}`;
}

function wordsIn(q: string): string[] {
  const code = foldCode(q);
  const number = orderNumberIn(code);
  const text = q.toLowerCase().replace(/^#/, '').replace(/\S+/g, storedForm);
  return fold(number === code ? text : number)
    .split(' ')
    .filter(Boolean);
}

/** A condition on `orders` for each word that was typed. */
export const searchConditions = (q: string): RawBuilder<boolean>[] => wordsIn(q).map(holds);
