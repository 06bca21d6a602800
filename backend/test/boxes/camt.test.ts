import { describe, expect, it } from 'vitest';

import { readCamt } from '../../services/statements/read/read-camt';
import { IBAN } from '../support/galas';
import { camt, PAYER_IBAN } from '../support/statements';

const creditsIn = async (xml: string) => (await readCamt(Buffer.from(xml))).credits;
const amountsIn = async (xml: string) => (await creditsIn(xml)).map((credit) => credit.amountCents);
const batch = [
  { amount: '10.00', text: 'one' },
  { amount: '20.50', text: 'two' },
];

describe('a CAMT.053 file', () => {
  it.each([2, 3, 4, 5, 6, 7, 8])(
    'of version %i gives its credits, also those of a batch',
    async (version) => {
      const xml = camt(
        [
          { amount: '8.85', text: 'hello' },
          { amount: '30.50', batch },
        ],
        { version },
      );
      const common = {
        iban: IBAN,
        bookedOn: '2027-03-01',
        currency: 'EUR',
        payerName: 'Zoë & Co',
        payerIban: PAYER_IBAN,
      };
      expect(await creditsIn(xml)).toMatchObject([
        { ...common, amountCents: 885, description: 'hello' },
        { ...common, amountCents: 1000, description: 'one' },
        { ...common, amountCents: 2050, description: 'two' },
      ]);
    },
  );

  const plain = camt([{ text: 'two words' }]);
  it.each([
    ['a byte order mark', `\uFEFF${plain}`],
    ['a blank first line', `\r\n${plain}`],
    ['a namespace prefix', plain.replace(/<(\/?)(?=\w)/g, '<$1ns2:').replace('xmlns=', 'xmlns:ns2=')],
    ['indented values', plain.replace(/>([^<\n]+)</g, '>\r\n\t$1\r\n<')],
    ['CDATA and a comment', plain.replace('two words', '<![CDATA[two]]> <!-- x -->words')],
    [
      'the account under Othr, with spaces',
      plain.replace(`<IBAN>${IBAN}</IBAN>`, '<Othr><Id>nl91 abna 0417 1643 00</Id></Othr>'),
    ],
    ['a booking time', plain.replace('<Dt>2027-03-01</Dt>', '<DtTm>2027-03-01T00:15:00+01:00</DtTm>')],
  ])('reads the same with %s', async (_form, xml) => {
    expect(await creditsIn(xml)).toEqual(await creditsIn(plain));
  });

  it.each([
    ['8.850', 'EUR', 885],
    ['1.500', 'EUR', 150],
    ['1.15', 'EUR', 115],
    ['35', 'EUR', 3500],
    ['.5', 'EUR', 50],
    ['10000.00', 'JPY', 10_000],
    ['1.234', 'KWD', 1234],
  ])('reads %s %s as %i', async (amount, currency, cents) => {
    expect(await amountsIn(camt([{ amount, currency }]))).toEqual([cents]);
  });

  it('leaves out debits and entries that are not booked', async () => {
    const entries = [
      { direction: 'DBIT' },
      { status: 'PDNG' },
      { status: 'INFO' },
      { amount: '0.00' },
      { amount: '1' },
    ];
    expect(await amountsIn(camt(entries))).toEqual([100]);
  });

  it('counts the entry’s amount, not that of its single detail', async () => {
    expect(await amountsIn(camt([{ amount: '8.85', batch: [{ amount: '0', currency: 'SEK' }] }]))).toEqual([
      885,
    ]);
  });

  it('keeps a batch whole, and in doubt, when its parts do not add up', async () => {
    expect(await creditsIn(camt([{ amount: '30.00', batch }]))).toMatchObject([
      { amountCents: 3000, description: 'one two', doubt: 'batch' },
    ]);
  });

  it.each([
    ['no XML', 'date;amount\n2027-03-01;30,00', 'statement_not_xml'],
    ['nothing', '', 'statement_not_xml'],
    ['a download that broke off', plain.slice(0, -20), 'statement_not_xml'],
    [
      'an entity of its own',
      plain.replace('<Document', '<!DOCTYPE d [<!ENTITY a "b">]><Document').replace('two', '&a;'),
      'statement_not_xml',
    ],
    ['endless nesting', '<a>'.repeat(100_000), 'statement_not_xml'],
    ['another kind of report', plain.replaceAll('BkToCstmrStmt', 'CstmrPmtStsRpt'), 'statement_missing'],
    ['no account', camt([{}], { iban: '' }), 'statement_without_account'],
    ['an entry without a status', camt([{ status: '' }]), 'statement_bad_entry'],
    ['half a cent', camt([{ amount: '8.855' }]), 'statement_bad_amount'],
    ['a decimal comma', camt([{ amount: '8,85' }]), 'statement_bad_amount'],
    ['a negative credit', camt([{ amount: '-8.85' }]), 'statement_bad_amount'],
  ])('is refused when it holds %s', async (_fault, xml, code) => {
    await expect(creditsIn(xml)).rejects.toMatchObject({ code });
  });

  it.each([
    ['an endless entry', '<TxDtls/>'.repeat(200_000), 'statement_long_entry'],
    ['an endless text', '&amp;'.repeat(100_000), 'statement_not_xml'],
  ])('with %s is refused before it fills the memory', async (_what, filling, code) => {
    await expect(creditsIn(camt([{}]).replace('<NtryDtls>', `$&${filling}`))).rejects.toThrow(code);
  });

  it('lets other work run while a large one is read', async () => {
    let turns = 0;
    let reading = true;
    const count = () => reading && setImmediate(count) && turns++;
    count();
    expect(await creditsIn(camt(Array(5000).fill({})))).toHaveLength(5000);
    reading = false;
    expect(turns).toBeGreaterThan(30);
  });
});
