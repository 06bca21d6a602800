import { inMajorUnits, minorDigits } from '@csm/contract/rules/money';
import type { Language } from '@csm/contract/schemas/codes';
import type { Page } from '@csm/contract/schemas/common';
import type { OwedOrder } from '@csm/contract/schemas/orders';

import { writeCsv } from '../../documents/csv';
import type { Cell } from '../../documents/table';
import { textsIn } from '../../support/texts';

const TITLES = [
  'holder',
  'iban',
  'amount',
  'currency',
  'reference',
  'order',
  'gala',
  'buyer',
  'email',
] as const;

/** A row for each transfer that the promoter must make. `readOwed` answers a page of Money owed. */
export async function* writeOwedCsv(
  readOwed: (cursor?: string) => Promise<Page<OwedOrder>>,
  language: Language,
): AsyncGenerator<string> {
  const rows: Cell[][] = [];
  const currencies = new Set<string>();
  let cursor: string | undefined;
  do {
    const { items, next } = await readOwed(cursor);
    for (const {
      payees,
      owedCents,
      currency,
      paymentRef,
      number,
      eventName,
      buyerName,
      buyerEmail,
    } of items) {
      currencies.add(currency);
      const about = [currency, paymentRef, number, eventName, buyerName, buyerEmail];
      for (const { name, iban, amountCents } of payees)
        rows.push([name, iban, inMajorUnits(amountCents, currency), ...about]);
      if (payees.length === 0) rows.push([null, null, inMajorUnits(owedCents, currency), ...about]);
    }
    cursor = next ?? undefined;
  } while (cursor);

  const t = textsIn(language);
  const digits = Math.max(0, ...Array.from(currencies, minorDigits));
  const columns = TITLES.map((title) => ({ title: t(`documents.owed.${title}`), share: 1, digits }));
  yield* writeCsv({ columns, batches: [rows] }, language);
}
