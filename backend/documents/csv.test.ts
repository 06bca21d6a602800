import { text } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { writeCsv } from './csv';

async function lineOf(cells, language) {
  const columns = cells.map(() => ({ title: 'a', share: 1, digits: 2 }));
  return (await text(writeCsv({ columns, batches: [[cells]] }, language))).split('\r\n')[1];
}

it('keeps a formula and a phone number as text, and a negative amount as a number', async () => {
  expect(await lineOf(['=1+1', '+31 6 1234', -20], 'en')).toBe("'=1+1,'+31 6 1234,-20.00");
  expect(await lineOf(['-20', '@home', '0612345678', '1234E567'], 'en')).toBe(
    "'-20,'@home,'0612345678,'1234E567",
  );
});

it.each(['nl', 'de', 'fr', 'it'])('uses semicolons and a decimal comma in %s', async (language) => {
  expect(await lineOf(['Çağrı Müller', -20.5, null], language)).toBe('Çağrı Müller;-20,50;');
});

it('quotes a separator of either kind, a quote and a line break', async () => {
  expect(await lineOf(['a;=1', 'b,c', 'd"', 'e\nf'], 'en')).toBe('"a;=1","b,c","d""","e\nf"');
});
